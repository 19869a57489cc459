import {
  ENTRY_TYPES,
  shiftSummary,
  type EntryType,
  type Shift,
  type ShiftWithSummary,
} from '@tallyrun/contract';
import { and, sql } from 'drizzle-orm';
import { journal } from '../books/books.tables';
import type { Db } from '../database/connection';
import { countWhere, isAnyOf, total } from '../database/statements';
import { timeline } from '../orders/orders.tables';

export async function withSummaries(
  db: Db,
  shifts: Shift[],
  now: string,
): Promise<ShiftWithSummary[]> {
  const ids = shifts.map((shift) => shift.id);
  const [lines, stops] = await Promise.all([
    db
      .select({
        shiftId: journal.shiftId,
        kind: sql<EntryType>`${journal.kind}`,
        category: journal.category,
        amount: total(journal.amount),
      })
      .from(journal)
      .where(and(isAnyOf(journal.shiftId, ids), isAnyOf(journal.kind, ENTRY_TYPES)))
      .groupBy(journal.shiftId, journal.kind, journal.category),
    db
      .select({
        shiftId: timeline.shiftId,
        deliveries: countWhere(sql`status = 'delivered'`),
        refusals: countWhere(sql`status = 'refused'`),
      })
      .from(timeline)
      .where(isAnyOf(timeline.shiftId, ids))
      .groupBy(timeline.shiftId),
  ]);
  return shifts.map((shift) => {
    const ofShift = (row: { shiftId: string | null }) => row.shiftId === shift.id;
    const { deliveries = 0, refusals = 0 } = stops.find(ofShift) ?? {};
    return {
      ...shift,
      summary: shiftSummary(shift, { lines: lines.filter(ofShift), deliveries, refusals }, now),
    };
  });
}
