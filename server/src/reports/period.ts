import type { CompanyDay } from '@tallyrun/contract';
import { companyDay, type Period } from '../platform/company-day';

export interface Dates {
  from: string;
  to: string;
}

export const periodOf = ({ from, to }: Dates, timezone: string): Period => ({
  startsAt: companyDay(from, timezone).startsAt,
  endsAt: companyDay(to, timezone).endsAt,
});

export function daysOf({ startsAt, endsAt }: Period, timezone: string): CompanyDay[] {
  const days: CompanyDay[] = [];
  for (
    let day = companyDay(startsAt, timezone);
    day.startsAt < endsAt;
    day = companyDay(day.endsAt, timezone)
  ) {
    days.push(day);
  }
  return days;
}
