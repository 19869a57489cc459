import { STANDING_ALERTS, type Alert, type AlertKind, type Page } from '@tallyrun/contract';
import { and, eq, getTableColumns, isNull, not, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { mapPage, pageByNumber, type PageQuery } from '../database/paging';
import { isAnyOf } from '../database/statements';
import { members } from '../members/members.tables';
import { vehicles } from '../vehicles/vehicles.tables';
import { alerts } from './alerts.tables';

/** A worker's id, or null for the owner. */
export type Recipient = string | null;

const sentTo = (recipient: Recipient) =>
  recipient === null ? isNull(alerts.recipientId) : eq(alerts.recipientId, recipient);

const TELLS_OF_AN_EVENT = not(isAnyOf(alerts.kind, STANDING_ALERTS));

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
    .where(and(sentTo(recipient), where))
    .orderBy(...order)
    .limit(take);
  return mapPage(
    page(rows, (last) => last.seq),
    ({ seq: _, ...alert }) => alert as Alert,
  );
}

export const countUnread = async (db: Db, recipient: Recipient) =>
  await db.$count(alerts, and(sentTo(recipient), not(alerts.read)));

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
