import type { ExpectedLine } from '@tallyrun/contract';
import { and, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { journal } from '../books/books.tables';
import type { Db } from '../database/connection';
import { theRow, total } from '../database/statements';
import { handoffs } from './cash.tables';
import type { StoredHandoff } from './handoffs.repository';

const source = sql<ExpectedLine['source']>`case
  when cause = 'correction' or kind in ('late_cash', 'write_off') then 'corrections'
  when kind = 'float' then 'float'
  when kind = 'expense' then 'expenses'
  when event_kind = 'entry' then 'income'
  when category = 'delivery' then 'deliveries'
  else 'debt_payments' end`;

/** What a worker took and spent between their last confirmed hand-off and this one. */
export async function takingsBefore(db: Db, { handoff, seq, lastRowSeq }: StoredHandoff) {
  const [previous] = await db
    .select({ lastRowSeq: handoffs.lastRowSeq, createdAt: handoffs.createdAt })
    .from(handoffs)
    .where(
      and(
        eq(handoffs.memberId, handoff.memberId),
        eq(handoffs.status, 'confirmed'),
        lt(handoffs.seq, seq),
      ),
    )
    .orderBy(desc(handoffs.createdAt), desc(handoffs.seq))
    .limit(1);
  const theirs = eq(journal.memberId, handoff.memberId);

  const [cash, cashless] = await Promise.all([
    db
      .select({
        source,
        amount: total(journal.cash),
        count: total(sql`case when reverses_id is null then 1 else -1 end`),
      })
      .from(journal)
      .where(
        and(
          theirs,
          // What earlier hand-offs took is already inside the amount carried over.
          sql`cash <> 0 and (kind <> 'handoff' or cause = 'correction')`,
          gt(journal.seq, previous?.lastRowSeq ?? 0),
          lte(journal.seq, lastRowSeq),
        ),
      )
      .groupBy(source),
    db
      .select({
        cardTotal: total(sql`case when method = 'card' then income end`),
        transferTotal: total(sql`case when method = 'transfer' then income end`),
      })
      .from(journal)
      .where(
        and(
          theirs,
          previous && gt(journal.occurredAt, previous.createdAt),
          lte(journal.occurredAt, handoff.createdAt),
        ),
      ),
  ]);
  return { cash, ...theRow(cashless) };
}

/** When the server last heard from a worker's phone, by a ping or by money that it recorded. */
export async function lastHeardFrom(db: Db, memberId: string): Promise<string | null> {
  const { rows } = await db.execute<{ at: string | null }>(sql`
    select greatest(
      (select pinged_at from presences where member_id = ${memberId}),
      (select recorded_at from journal where member_id = ${memberId} and recorded_by = member_id
       order by occurred_at desc, seq desc limit 1)) as at`);
  const { at } = theRow(rows);
  return at && new Date(at).toISOString();
}
