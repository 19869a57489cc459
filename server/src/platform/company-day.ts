import type { CompanyDay } from '@tallyrun/contract';
import { DateTime } from 'luxon';

/** From `startsAt` up to, but without, `endsAt`. */
export type Period = Pick<CompanyDay, 'startsAt' | 'endsAt'>;

/** The company's day that holds an instant, or that a date names. It is not always 24 hours. */
export function companyDay(instantOrDate: string, timezone: string): CompanyDay {
  const start = DateTime.fromISO(instantOrDate, { zone: timezone }).startOf('day');
  return {
    date: start.toFormat('yyyy-MM-dd'),
    startsAt: start.toJSDate().toISOString(),
    endsAt: start.plus({ days: 1 }).startOf('day').toJSDate().toISOString(),
  };
}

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
