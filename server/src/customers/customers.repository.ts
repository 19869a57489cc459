import type { Debtor, DebtTotals, Page, Query } from '@tallyrun/contract';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { balances } from '../books/books.tables';
import type { Db } from '../database/connection';
import { mapPage, pageByNumber, pageByOffset, type PageQuery } from '../database/paging';
import { countWhere, insertAll, isAnyOf, theRow, total } from '../database/statements';
import { searchNewestFirst } from '../search/search.repository';
import { customerTexts } from '../search/search.tables';
import { holdsWords } from '../search/search-words';
import { customers } from './customers.tables';

export type NewCustomer = typeof customers.$inferInsert;

const debtor = {
  id: customers.id,
  customerId: customers.id,
  name: customers.name,
  phone: customers.phone,
  address: customers.address,
  balance: sql`coalesce(${balances.amount}, 0)`.mapWith(Number),
  owingSince: balances.positiveSince,
};

const IS_DEBT = sql`balances.account = 'debt'`;
const theirBalance = and(IS_DEBT, eq(balances.holderId, customers.id));

export async function findDebtor(db: Db, id: string): Promise<Debtor | undefined> {
  const [found] = await db
    .select(debtor)
    .from(customers)
    .leftJoin(balances, theirBalance)
    .where(eq(customers.id, id));
  return found;
}

export async function searchCustomers(
  db: Db,
  query: Query<'listCustomers'>,
): Promise<Page<Debtor>> {
  const { where, order, take, page } = pageByNumber(query, customers.seq);
  const read = (stretch?: SQL) =>
    db
      .select({ ...debtor, seq: customers.seq })
      .from(customers)
      .leftJoin(balances, theirBalance)
      .where(and(where, stretch, query.q ? holdsWords(customers.searchText, query.q) : undefined))
      .orderBy(...order)
      .limit(take);
  const list = { texts: customerTexts, position: customers.seq, among: where, take, read };
  const rows = await (query.q ? searchNewestFirst(db, query.q, list) : read());
  return mapPage(
    page(rows, (last) => last.seq),
    ({ seq: _, ...customer }) => customer,
  );
}

/** Customers with a balance: all of them, or only those named. */
export async function listDebtors(
  db: Db,
  query: PageQuery,
  among?: string[],
): Promise<Page<Debtor> & { totals: DebtTotals }> {
  const { offset, take, page } = pageByOffset(query);
  const unsettled = and(
    IS_DEBT,
    sql`balances.amount <> 0`,
    among && isAnyOf(balances.holderId, among),
  );
  const [rows, totals] = await Promise.all([
    db
      .select(debtor)
      .from(balances)
      .innerJoin(customers, eq(customers.id, balances.holderId))
      .where(unsettled)
      .orderBy(desc(balances.amount), balances.holderId)
      .offset(offset)
      .limit(take),
    db
      .select({
        owed: total(sql`greatest(amount, 0)`),
        credit: total(sql`greatest(-amount, 0)`),
        debtors: countWhere(sql`amount > 0`),
      })
      .from(balances)
      .where(unsettled),
  ]);
  return { ...page(rows), totals: theRow(totals) };
}

export const findByKeys = (db: Db, phoneKeys: string[], nameKeys: string[]) =>
  db
    .select({
      id: customers.id,
      phone: customers.phone,
      phoneKey: customers.phoneKey,
      nameKey: customers.nameKey,
    })
    .from(customers)
    .where(or(isAnyOf(customers.phoneKey, phoneKeys), isAnyOf(customers.nameKey, nameKeys)))
    .orderBy(customers.seq);

export const insertCustomers = (db: Db, rows: NewCustomer[]) => insertAll(db, customers, rows);

export async function updateCustomer(
  db: Db,
  id: string,
  changes: Partial<NewCustomer>,
): Promise<void> {
  await db.update(customers).set(changes).where(eq(customers.id, id));
}
