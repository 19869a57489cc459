import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { eqIfGiven, insertAll, isAnyOf } from '../database/statements';
import type { Period } from '../platform/company-day';
import { timeline } from './orders.tables';

export type NewTimelineRow = typeof timeline.$inferInsert;

export const insertTimeline = (db: Db, rows: NewTimelineRow[]) => insertAll(db, timeline, rows);

export const timelinesOf = (db: Db, orderIds: string[]) =>
  db
    .select({
      orderId: timeline.orderId,
      actorId: timeline.actorId,
      id: timeline.id,
      action: timeline.action,
      status: timeline.status,
      actorName: sql<string | null>`(select name from members where id = timeline.actor_id)`,
      workerName: sql<string | null>`(select name from members where id = timeline.worker_id)`,
      reasonCode: timeline.reasonCode,
      note: timeline.note,
      lat: timeline.lat,
      lng: timeline.lng,
      occurredAt: timeline.occurredAt,
    })
    .from(timeline)
    .where(isAnyOf(timeline.orderId, orderIds))
    .orderBy(timeline.id);

export async function wasEverAssigned(db: Db, orderId: string, workerId: string): Promise<boolean> {
  return (
    (await db.$count(
      timeline,
      and(eq(timeline.orderId, orderId), eq(timeline.workerId, workerId)),
    )) > 0
  );
}

export const countDelivered = async (db: Db, { startsAt, endsAt }: Period, workerId?: string) =>
  await db.$count(
    timeline,
    and(
      sql`tally = 'delivered'`,
      gte(timeline.occurredAt, startsAt),
      lt(timeline.occurredAt, endsAt),
      eqIfGiven(timeline.workerId, workerId),
    ),
  );
