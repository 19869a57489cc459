import type { Order } from '@tallyrun/contract';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { prepared, type Db } from '../database/connection';
import { asRecord } from '../database/records';
import { insertAll, isAnyOf, theRow } from '../database/statements';
import type { Json } from '../http/written-json';
import { searchable } from '../search/search-words';
import { IS_OPEN_SHIFT } from '../shifts/shifts.tables';
import { IN_THE_POOL, IS_ACTIVE, orders } from './orders.tables';

export type OrderRow = typeof orders.$inferSelect;
export type NewOrderRow = Omit<typeof orders.$inferInsert, 'searchText'> & { id: string };
export type OrderChanges = PgUpdateSetSource<typeof orders>;

const { placeholder } = sql;
const {
  searchText: _searchText,
  signature: _signature,
  shiftId: _shiftId,
  eventId: _eventId,
  copyOfId: _copyOfId,
  assignedAt: _assignedAt,
  updatedAt: _updatedAt,
  ...listed
} = getTableColumns(orders);

export const assigneeName = sql<
  string | null
>`(select name from members where id = orders.assignee_id)`;

/** An order as the API gives it, before anything is withheld. */
const record = asRecord({
  ...listed,
  customer: sql<Order['customer']>`(
    select json_build_object('id', id, 'name', name, 'phone', phone) from customers where id = orders.customer_id)`,
  assigneeName,
  runName: sql<string | null>`(select name from runs where id = orders.run_id)`,
});

export const selectOrders = (db: Db) => db.select({ record }).from(orders);

export const selectOrderJson = (db: Db) =>
  db
    .select({
      number: orders.number,
      assigneeId: orders.assigneeId,
      json: sql<Json<Order>>`${record}::text`,
    })
    .from(orders);

export const searchTextOf = ({
  number,
  reference,
  address,
  items,
}: Pick<NewOrderRow, 'number' | 'reference' | 'address' | 'items'>) =>
  searchable(`${number} ${reference ?? ''} ${address} ${items}`);

const thatOrder = eq(orders.id, placeholder('id'));

const byId = prepared((db) => selectOrders(db).where(thatOrder));

export async function findOrder(db: Db, id: string): Promise<Order | undefined> {
  return (await byId(db).execute({ id }))[0]?.record;
}

const lockingOne = prepared((db) => db.select().from(orders).where(thatOrder).for('no key update'));

export async function lockOrder(db: Db, id: string): Promise<OrderRow | undefined> {
  return (await lockingOne(db).execute({ id }))[0];
}

/** Always in the order of their numbers, so that two bulk actions cannot lock each other out. */
export const lockOrdersWhere = (db: Db, where: SQL | undefined): Promise<OrderRow[]> =>
  db.select().from(orders).where(where).orderBy(orders.number).for('no key update');

export const lockOrders = (db: Db, ids: string[]) => lockOrdersWhere(db, isAnyOf(orders.id, ids));

export const insertOrders = (db: Db, rows: NewOrderRow[]) =>
  insertAll(
    db,
    orders,
    rows.map((row) => ({ ...row, searchText: searchTextOf(row) })),
  );

const nextVersion = sql`${orders.version} + 1`;

export async function updateOrders(
  db: Db,
  ids: string[],
  changes: OrderChanges,
  now: string,
): Promise<void> {
  await db
    .update(orders)
    .set({ ...changes, version: nextVersion, updatedAt: now })
    .where(isAnyOf(orders.id, ids));
}

export const CANCELLATION = {
  status: 'cancelled',
  flag: null,
  goodsInHand: sql`goods_in_hand or status = 'picked_up'`,
  // The worker that a draft was meant for never had it.
  assigneeId: sql`case when status <> 'draft' then assignee_id end`,
} as const;

const loadOfWorker = prepared((db) =>
  db
    .select({
      activeOrders: sql<number>`count(*)::int`,
      shiftId: sql<
        string | null
      >`(select id from shifts where member_id = ${placeholder('memberId')} and ${IS_OPEN_SHIFT})`,
    })
    .from(orders)
    .where(and(eq(orders.assigneeId, placeholder('memberId')), IS_ACTIVE)),
);

export const workloadOf = async (db: Db, memberId: string) =>
  theRow(await loadOfWorker(db).execute({ memberId }));

const taking = prepared((db) => {
  const now = sql`${placeholder('now')}`;
  return db
    .update(orders)
    .set({
      status: 'assigned',
      assigneeId: sql`${placeholder('memberId')}`,
      assignedAt: now,
      claimedAt: now,
      updatedAt: now,
      version: nextVersion,
    })
    .where(and(thatOrder, eq(orders.version, placeholder('version')), IN_THE_POOL))
    .returning({ record });
});

/** Gives the order to the one claim that finds it still in the pool at that version. */
export async function takeFromPool(
  db: Db,
  claim: { id: string; version: number; memberId: string; now: string },
): Promise<Order | undefined> {
  return (await taking(db).execute(claim))[0]?.record;
}
