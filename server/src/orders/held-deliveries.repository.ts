import type { HeldDelivery, ListedHeldDelivery, Page } from '@tallyrun/contract';
import { and, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { pageByOffset, type PageQuery } from '../database/paging';
import { eqIfGiven, isAnyOf } from '../database/statements';
import { heldDeliveries as held, orders } from './orders.tables';

export type HeldRow = typeof held.$inferSelect;

const { companyId: _companyId, shiftId: _shiftId, ...stored } = getTableColumns(held);
const shown = {
  ...stored,
  memberName: sql<string>`(select name from members where id = held_deliveries.member_id)`,
};

export const heldDeliveriesOf = (db: Db, orderIds: string[]): Promise<HeldDelivery[]> =>
  db.select(shown).from(held).where(isAnyOf(held.orderId, orderIds)).orderBy(held.occurredAt);

const dismissedSince = (instant: string) => sql`(${held.status} = 'dismissed' and exists (
  select from timeline
  where order_id = ${held.orderId} and worker_id = ${held.memberId}
    and action = 'dismiss' and occurred_at >= ${instant}))`;

/** All that wait; or one worker's, with those that were dismissed lately. */
export async function listHeld(
  db: Db,
  query: PageQuery,
  worker?: { id: string; dismissedSince: string },
): Promise<Page<ListedHeldDelivery>> {
  const { offset, take, page } = pageByOffset(query);
  const ofInterest = or(
    eq(held.status, 'waiting'),
    worker && dismissedSince(worker.dismissedSince),
  );
  return page(
    await db
      .select({ ...shown, orderNumber: orders.number, address: orders.address })
      .from(held)
      .innerJoin(orders, eq(orders.id, held.orderId))
      .where(and(eqIfGiven(held.memberId, worker?.id), ofInterest))
      .orderBy(desc(held.occurredAt), held.id)
      .offset(offset)
      .limit(take),
  );
}

export async function findHeld(db: Db, id: string): Promise<HeldRow | undefined> {
  return (await db.select().from(held).where(eq(held.id, id)))[0];
}

export async function hasWaiting(db: Db, orderId: string, memberId?: string): Promise<boolean> {
  const waiting = and(
    eq(held.orderId, orderId),
    eq(held.status, 'waiting'),
    eqIfGiven(held.memberId, memberId),
  );
  return (await db.$count(held, waiting)) > 0;
}

export async function insertHeld(db: Db, delivery: typeof held.$inferInsert): Promise<void> {
  await db.insert(held).values(delivery);
}

/** False when it has been decided already. */
export async function decideHeld(db: Db, id: string, status: HeldRow['status']): Promise<boolean> {
  const { rowCount } = await db
    .update(held)
    .set({ status })
    .where(and(eq(held.id, id), eq(held.status, 'waiting')));
  return rowCount === 1;
}
