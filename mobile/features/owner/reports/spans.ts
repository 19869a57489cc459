import dayjs, { type Dayjs } from 'dayjs';
import type { Dates } from '@/services/reports.api';
import { isoDate } from '@/utils/iso-date';

const SPAN_DATES = {
  today: (today) => [today, today],
  week: (today) => [today.subtract(6, 'day'), today],
  thirty: (today) => [today.subtract(29, 'day'), today],
  month: (today) => [today.startOf('month'), today],
  lastMonth: (today) => [
    today.subtract(1, 'month').startOf('month'),
    today.subtract(1, 'month').endOf('month'),
  ],
} satisfies Record<string, (today: Dayjs) => [Dayjs, Dayjs]>;

export type Span = keyof typeof SPAN_DATES;
export const SPANS = Object.keys(SPAN_DATES) as Span[];

export function datesOf(span: Span, today: string): Dates {
  const [from, to] = SPAN_DATES[span](dayjs(today));
  return { from: isoDate(from), to: isoDate(to) };
}
