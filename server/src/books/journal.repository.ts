import type { MoneyRow, Page } from '@tallyrun/contract';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/pg-core';
import { prepared, type Db } from '../database/connection';
import { mapPage, pageByTime, type PageQuery } from '../database/paging';
import { asRecord, extended, recordsOf } from '../database/records';
import { eqIfGiven, insertAll, isAnyOf, theRow, total } from '../database/statements';
import type { Period } from '../platform/company-day';
import { HOLDERS, journal, type BookAccount } from './books.tables';

export type JournalRow = typeof journal.$inferSelect;
export type NewJournalRow = typeof journal.$inferInsert;

const moneyRow = asRecord({
  id: journal.id,
  eventId: journal.eventId,
  eventKind: journal.eventKind,
  cause: journal.cause,
  reversesId: journal.reversesId,
  reason: journal.reason,
  kind: journal.kind,
  amount: journal.amount,
  method: journal.method,
  category: journal.category,
  atDesk: journal.atDesk,
  note: journal.note,
  receiptKey: journal.receiptKey,
  memberId: journal.memberId,
  memberName: sql<string>`(select name from members where id = journal.member_id)`,
  customerId: journal.customerId,
  customerName: sql<string | null>`(select name from customers where id = journal.customer_id)`,
  orderId: journal.orderId,
  orderNumber: sql<number | null>`(select number from orders where id = journal.order_id)`,
  shiftId: journal.shiftId,
  vehicleId: journal.vehicleId,
  late: journal.late,
  occurredAt: journal.occurredAt,
  recordedAt: journal.recordedAt,
});

/** Rows in the shape that the API gives, as `row`, beside any other columns. */
export const selectMoneyRows = <More extends SelectedFields>(db: Db, more: More) =>
  db.select({ row: moneyRow, seq: journal.seq, ...more }).from(journal);

export const insertRows = (db: Db, rows: NewJournalRow[]) => insertAll(db, journal, rows);

const ofEvent = prepared((db) =>
  db
    .select()
    .from(journal)
    .where(eq(journal.eventId, sql.placeholder('eventId')))
    .orderBy(journal.seq),
);

export const storedRowsOfEvent = (db: Db, eventId: string) => ofEvent(db).execute({ eventId });

const oldestFirst = (db: Db, where: SQL): Promise<MoneyRow[]> =>
  recordsOf(
    db.select({ record: moneyRow }).from(journal).where(where).orderBy(journal.seq).execute(),
  );

export const rowsOfEvent = (db: Db, eventId: string) =>
  oldestFirst(db, eq(journal.eventId, eventId));

export const rowsOfOrders = (db: Db, orderIds: string[]) =>
  oldestFirst(db, isAnyOf(journal.orderId, orderIds));

/** Cash is asked for in other words than `journal_of_cash` uses: that index is in the wrong order. */
const moves = (account: BookAccount) =>
  account === 'cash' ? sql`abs(cash) > 0` : sql`${journal[account]} <> 0`;

export const statementRows = (db: Db, account: BookAccount, holderId: string, query: PageQuery) =>
  rowsChanging(db, account, eq(journal[HOLDERS[account]], holderId), query);

export const differenceRows = (db: Db, period: Period, query: PageQuery) =>
  rowsChanging(db, 'differences', during(period), query);

async function rowsChanging(
  db: Db,
  account: BookAccount,
  wanted: SQL | undefined,
  query: PageQuery,
): Promise<Page<MoneyRow>> {
  const { where, order, take, page } = pageByTime(query, journal.occurredAt, journal.seq);
  const rows = await selectMoneyRows(db, { change: journal[account], companyId: journal.companyId })
    .where(and(wanted, moves(account), where))
    .orderBy(...order)
    .limit(take);
  return mapPage(
    page(rows, (last) => [last.row.occurredAt, last.seq]),
    ({ row, change, companyId }) =>
      extended(row, { companyId, createdAt: row.occurredAt, amount: change }),
  );
}

export const during = ({ startsAt, endsAt }: Period) =>
  and(gte(journal.occurredAt, startsAt), lt(journal.occurredAt, endsAt));

/** The sums behind every total that the product shows. */
export const SUMS = {
  income: total(journal.income),
  expenses: total(journal.expenses),
  earnings: total(journal.earnings),
};

export async function sumPeriod(db: Db, period: Period, memberId?: string) {
  return theRow(
    await db
      .select({ ...SUMS, differences: total(journal.differences) })
      .from(journal)
      .where(and(during(period), eqIfGiven(journal.memberId, memberId))),
  );
}

export async function hasAnyRow(db: Db): Promise<boolean> {
  return (await db.select({ id: journal.id }).from(journal).limit(1)).length > 0;
}

/** Orders, shifts and hand-offs lend their ids to events, also before they have any row. */
export async function isEventIdTaken(db: Db, id: string): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    select from journal where event_id = ${id} or id = ${id}
    union all select from orders where id = ${id}
    union all select from shifts where id = ${id}
    union all select from handoffs where id = ${id}
    limit 1`);
  return rowCount === 1;
}
