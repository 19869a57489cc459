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
