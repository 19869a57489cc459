import { NO_EFFECT, type Effect } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { total } from '../database/statements';
import { ACCOUNTS, balances, HOLDERS, journal } from './books.tables';

export interface Mismatch extends Record<string, unknown> {
  what: string;
  stored: string;
  recomputed: string;
}

const fromRows = sql.join(
  ACCOUNTS.map(
    (account) => sql`
      select ${account}::text as account, ${journal[HOLDERS[account]]} as holder_id, sum(${journal[account]}) as amount
      from ${journal} where ${journal[account]} <> 0 group by 2`,
  ),
  sql` union all `,
);

/** Balances that differ from the sum of their rows. */
export async function unevenBalances(db: Db): Promise<Mismatch[]> {
  const { rows } = await db.execute<Mismatch>(sql`
    select account || ' balance of ' || holder_id as what,
      coalesce(kept.amount, 0) as stored, coalesce(summed.amount, 0) as recomputed
    from ${balances} kept full join (${fromRows}) summed using (account, holder_id)
    where coalesce(kept.amount, 0) <> coalesce(summed.amount, 0)`);
  return rows;
}

/** Orders and hand-offs whose rows do not add up to what the record, or its correction, says. */
export async function unevenRecords(db: Db): Promise<Mismatch[]> {
  const { rows } = await db.execute<Mismatch>(sql`
    with stated as (
      select 'order ' || number as record, event_id, kind, coalesce((correction ->> field)::numeric, amount) as amount
      from orders, lateral (values
        ('charge', 'amountToCollect', amount_to_collect),
        ('income', 'collectedAmount', collected_amount),
        ('earning', 'courierFee', courier_fee)) as line (kind, field, amount)
      where status = 'delivered'
      union all
      select 'hand-off ' || id, id, kind, coalesce((correction ->> field)::numeric, amount)
      from handoffs, lateral (values
        ('handoff', 'expected', expected),
        ('difference', 'difference', difference)) as line (kind, field, amount)
      where status = 'confirmed'
    ), booked as (
      select event_id, kind, sum(amount) as amount, bool_or(event_kind in ('delivery', 'handoff')) as has_record
      from journal where kind <> 'late_cash' group by 1, 2
    )
    select kind || ' of ' || coalesce(record, 'event ' || event_id) as what,
      coalesce(stated.amount, 0) as stored, coalesce(booked.amount, 0) as recomputed
    from stated full join booked using (event_id, kind)
    where (record is not null or has_record) and coalesce(stated.amount, 0) <> coalesce(booked.amount, 0)`);
  return rows;
}

const storedEffect = Object.fromEntries(
  Object.keys(NO_EFFECT).map((key) => [key, total(journal[key as keyof Effect])]),
) as Record<keyof Effect, ReturnType<typeof total>>;

/** The journal folded to one line for each shape of line, beside the effect stored for it. */
export const linesByShape = (db: Db) =>
  db
    .select({
      line: {
        kind: journal.kind,
        method: journal.method,
        atDesk: journal.atDesk,
        customerId: sql<string | null>`min(customer_id::text)`,
        amount: total(journal.amount),
      },
      stored: storedEffect,
    })
    .from(journal)
    .groupBy(journal.kind, journal.method, journal.atDesk, sql`customer_id is null`);
