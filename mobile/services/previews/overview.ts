import {
  add,
  effectOf,
  totalsAfter,
  type CommandCentre,
  type MoneyRow,
  type PeriodTotals,
} from '@tallyrun/contract';
import type { Format } from '@/utils/format';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewedRows } from '../outbox/preview';
import { previewedAlerts } from './alerts';
import { previewedMembers } from './members';
import { netOf, orderMoves } from './order-moves';

export const NOTHING: PeriodTotals = {
  income: 0,
  expenses: 0,
  earnings: 0,
  profit: 0,
  delivered: 0,
  differences: 0,
};

/** A queued money row or, without one, a delivery. */
interface Work {
  date: string;
  memberId: string;
  name: string;
  row?: MoneyRow;
}

export function queuedWork(writes: readonly OutboxItem[], { dateOf }: Format): Work[] {
  const booked = previewedRows(writes).map((row) => ({
    date: dateOf(row.occurredAt),
    memberId: row.memberId,
    name: row.memberName,
    row,
  }));
  const delivered = orderMoves(writes).flatMap(({ before, after }) => {
    const { deliveredAt, assigneeId: memberId, assigneeName } = after;
    if (!deliveredAt || !memberId || before?.status === 'delivered') return [];
    return { date: dateOf(deliveredAt), memberId, name: assigneeName ?? '' };
  });
  return [...booked, ...delivered];
}

export const rowsOf = (work: readonly Work[]) => work.flatMap(({ row }) => row ?? []);

export function counting<Sums extends PeriodTotals>(totals: Sums, work: readonly Work[]): Sums {
  const rows = rowsOf(work);
  return {
    ...totalsAfter(totals, rows),
    differences: add(totals.differences, effectOf(rows).differences),
    delivered: totals.delivered + work.length - rows.length,
  };
}

/** The company's day with queued work. It turns over at midnight, whether or not it can be read. */
export function previewedDay(
  writes: readonly OutboxItem[],
  read: { date: string; totals: PeriodTotals },
  format: Format,
) {
  const today = format.today();
  const { date, totals } = read.date < today ? { date: today, totals: NOTHING } : read;
  // Work that a wrong clock put in the future will be dated back.
  const work = queuedWork(writes, format).filter((one) => one.date >= date);
  return { date, totals: counting(totals, work) };
}

export function previewedCentre(
  writes: readonly OutboxItem[],
  read: CommandCentre,
  format: Format,
) {
  const { date, totals } = previewedDay(writes, { ...read.day, totals: read.totals }, format);
  const moves = orderMoves(writes);
  return {
    day: { date },
    totals,
    openPool: read.openPool + netOf(moves, ({ status }) => status === 'open'),
    hasOrders: read.hasOrders || moves.length > 0,
    workers: previewedMembers(writes, read.workers),
    alerts: previewedAlerts(writes, read.alerts),
  };
}
