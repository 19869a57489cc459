import type { HeldDelivery } from '@tallyrun/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { eqIfGiven, isAnyOf } from '../database/statements';
import { heldDeliveries as held } from './orders.tables';

export type HeldRow = typeof held.$inferSelect;

const { companyId: _companyId, shiftId: _shiftId, ...shown } = getTableColumns(held);

export const heldDeliveriesOf = (db: Db, orderIds: string[]): Promise<HeldDelivery[]> =>
  db
    .select({
      ...shown,
      memberName: sql<string>`(select name from members where id = held_deliveries.member_id)`,
    })
    .from(held)
    .where(isAnyOf(held.orderId, orderIds))
    .orderBy(held.occurredAt);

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
