import { and, gte, sql, type SQL } from 'drizzle-orm';
import { balances, journal } from '../books/books.tables';
import { during } from '../books/journal.repository';
import type { Db } from '../database/connection';
import { recordsOf } from '../database/records';
import { isAnyOf, total } from '../database/statements';
import { selectOrders } from '../orders/orders.repository';
import { orders } from '../orders/orders.tables';
import type { Period } from '../platform/company-day';

export async function numbersOfOrders(db: Db, { startsAt, endsAt }: Period): Promise<number[]> {
  const then = sql`occurred_at >= ${startsAt} and occurred_at < ${endsAt}`;
  const { rows } = await db.execute<{ number: number }>(sql`
    select (select number from orders where id = order_id)
    from (
      select order_id from timeline where action = 'create' and ${then}
      union select order_id from timeline where tally = 'delivered' and ${then}) as found
    order by 1`);
  return rows.map((row) => row.number);
}

export const ordersNumbered = (db: Db, numbers: number[]) =>
  recordsOf(selectOrders(db).where(isAnyOf(orders.number, numbers)).orderBy(orders.number));

/** From the journal, so that the differences add up to those of the report. */
export const handoffMovements = (db: Db, period: Period) =>
  db
    .select({
      type: sql<string>`case when kind in ('late_cash', 'write_off') then kind when cause = 'correction' then cause else 'handoff' end`,
      time: journal.occurredAt,
      worker: sql<string>`(select name from members where id = journal.member_id)`,
      expected: total(sql`-cash`),
      counted: total(journal.desk),
      difference: total(journal.differences),
      note: sql<
        string | null
      >`coalesce(reason, (select note from handoffs where id = journal.event_id))`,
    })
    .from(journal)
    .where(and(during(period), sql`event_kind in ('handoff', 'write_off')`))
    .groupBy(sql`1`, journal.occurredAt, journal.memberId, journal.eventId, journal.reason)
    .orderBy(journal.occurredAt, sql`min(seq)`)
    .execute();

/** Counted back from today's balances, so that only the rows since the period's start are read. */
export function debtMovements(db: Db, period: Period) {
  const inPeriod = (kind: string): SQL =>
    sql`sum(amount) filter (where kind = ${kind} and occurred_at < ${period.endsAt})`;
  const facts = sql`(
    select customer_id, -sum(debt) as opening, ${inPeriod('charge')} as charged, ${inPeriod('income')} as paid,
      ${inPeriod('adjustment')} as adjusted, -sum(debt) filter (where occurred_at >= ${period.endsAt}) as balance
    from journal where debt <> 0 and ${gte(journal.occurredAt, period.startsAt)} group by 1
    union all
    select holder_id, amount, null, null, null, amount from ${balances} where account = 'debt' and amount <> 0) as facts`;
  // Not a join, which the planner would feed with every customer that the company ever had.
  const ofCustomer = <Text>(column: string) =>
    sql<Text>`(select ${sql.identifier(column)} from customers where id = customer_id)`;
  const balance = total(sql`balance`);
  const opening = total(sql`opening`);
  return db
    .select({
      customer: ofCustomer<string>('name'),
      phone: ofCustomer<string | null>('phone'),
      address: ofCustomer<string>('address'),
      opening,
      charged: total(sql`charged`),
      paid: total(sql`paid`),
      adjusted: total(sql`adjusted`),
      balance,
    })
    .from(facts)
    .groupBy(sql`customer_id`)
    .having(sql`${opening} <> 0 or ${balance} <> 0`)
    .orderBy(sql`${balance} desc`, ofCustomer('name'))
    .execute();
}
