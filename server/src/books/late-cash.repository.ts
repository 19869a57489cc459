import { and, eq, gt, ne, or, sql } from 'drizzle-orm';
import { handoffs } from '../cash/cash.tables';
import { prepared, type Db } from '../database/connection';
import { theRow, total } from '../database/statements';
import { journal } from './books.tables';

const firstAfter = prepared((db) =>
  db
    .select({ id: handoffs.id })
    .from(handoffs)
    .where(
      and(
        eq(handoffs.memberId, sql.placeholder('memberId')),
        gt(handoffs.createdAt, sql.placeholder('instant')),
        ne(handoffs.status, 'cancelled'),
      ),
    )
    .orderBy(handoffs.createdAt)
    .limit(1),
);

export async function firstHandoffAfter(db: Db, memberId: string, instant: string) {
  const [handoff] = await firstAfter(db).execute({ memberId, instant });
  return handoff?.id;
}

/** A hand-off's difference, the cash that missed it, and how much of one explains the other so far. */
export async function overageOf(db: Db, handoffId: string) {
  return theRow(
    await db
      .select({
        difference: total(sql`case when kind = 'difference' then amount end`),
        missed: total(sql`case when kind = 'income' then cash end`),
        explained: total(sql`case when kind = 'late_cash' then amount end`),
        countedAt: sql`max(occurred_at) filter (where kind = 'difference')`.mapWith(
          journal.occurredAt,
        ),
      })
      .from(journal)
      .where(or(eq(journal.eventId, handoffId), eq(journal.missedHandoffId, handoffId))),
  );
}
