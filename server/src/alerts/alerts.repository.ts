import { STANDING_ALERTS, type Alert, type AlertKind, type Page } from '@tallyrun/contract';
import { and, eq, getTableColumns, isNull, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { mapPage, pageByNumber, type PageQuery } from '../database/paging';
import { isAnyOf } from '../database/statements';
import { members } from '../members/members.tables';
import { HAS_GOODS_IN_HAND, IS_ACTIVE, orders } from '../orders/orders.tables';
import { vehicles } from '../vehicles/vehicles.tables';
import { alerts } from './alerts.tables';

/** A worker's id, or null for the owner. */
export type Recipient = string | null;

const sentTo = (recipient: Recipient) =>
  recipient === null ? isNull(alerts.recipientId) : eq(alerts.recipientId, recipient);

const TELLS_OF_AN_EVENT = not(isAnyOf(alerts.kind, STANDING_ALERTS));

const ownOrders = (which: SQL) =>
  sql`select from ${orders} where orders.assignee_id = alerts.recipient_id and ${which}`;

/**
 * Whether a worker's alert about orders has lost its cause. It is worked out when alerts are read,
 * so that no claim, pick-up or delivery pays for it.
 */
const OVERTAKEN = sql`case alerts.kind
  when 'orders_assigned' then not exists (${ownOrders(
    sql`${IS_ACTIVE} and orders.picked_up_at is null and orders.assigned_at = alerts.created_at`,
  )})
  when 'orders_taken_back' then exists (${ownOrders(sql`orders.id = alerts.order_id`)})
  when 'orders_cancelled' then
    exists (${ownOrders(sql`orders.id = alerts.order_id and orders.picked_up_at is not null`)})
    and not exists (${ownOrders(sql`${HAS_GOODS_IN_HAND} and orders.status = 'cancelled'`)})
  else false end`;

const currentFor = (recipient: Recipient) =>
  and(sentTo(recipient), recipient === null ? undefined : not(OVERTAKEN));

const { companyId, recipientId, ...shown } = getTableColumns(alerts);

export async function listAlerts(
  db: Db,
  recipient: Recipient,
  query: PageQuery,
): Promise<Page<Alert>> {
  const { where, order, take, page } = pageByNumber(query, alerts.seq);
  const rows = await db
    .select({ ...shown, memberName: members.name, vehiclePlate: vehicles.plate })
    .from(alerts)
    .leftJoin(members, eq(members.id, alerts.memberId))
    .leftJoin(vehicles, eq(vehicles.id, alerts.vehicleId))
    .where(and(currentFor(recipient), where))
    .orderBy(...order)
    .limit(take);
  return mapPage(
    page(rows, (last) => last.seq),
    ({ seq: _, ...alert }) => alert as Alert,
  );
}

export const countUnread = async (db: Db, recipient: Recipient) =>
  await db.$count(alerts, and(currentFor(recipient), not(alerts.read)));

/** Adds an alert, or brings the values of the one that stands up to date. False if neither. */
export async function upsertAlert(db: Db, alert: typeof alerts.$inferInsert): Promise<boolean> {
  const { rowCount } = await db
    .insert(alerts)
    .values(alert)
    .onConflictDoUpdate({
      target: [companyId, alerts.kind, alerts.subjectId, recipientId],
      set: { values: alert.values },
      setWhere: sql`${alerts.values} <> excluded.values`,
    });
  return rowCount === 1;
}

export async function deleteAlert(
  db: Db,
  recipient: Recipient,
  kind: AlertKind,
  subjectId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(alerts)
    .where(and(sentTo(recipient), eq(alerts.kind, kind), eq(alerts.subjectId, subjectId)));
  return rowCount === 1;
}

export async function markRead(db: Db, recipient: Recipient, ids: string[]): Promise<void> {
  await db
    .update(alerts)
    .set({ read: true })
    .where(and(sentTo(recipient), isAnyOf(alerts.id, ids)));
}

export async function deleteEventAlerts(db: Db, recipient: Recipient, ids: string[]) {
  await db.delete(alerts).where(and(sentTo(recipient), isAnyOf(alerts.id, ids), TELLS_OF_AN_EVENT));
}

/** Gives those who lost an alert. */
export async function deleteSpentAlerts(db: Db, raisedBefore: string): Promise<Set<Recipient>> {
  const rows = await db
    .delete(alerts)
    .where(and(TELLS_OF_AN_EVENT, or(lt(alerts.createdAt, raisedBefore), OVERTAKEN)))
    .returning({ recipientId });
  return new Set(rows.map((row) => row.recipientId));
}
