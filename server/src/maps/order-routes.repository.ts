import type { Point, Transport } from '@tallyrun/contract';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { orders } from '../orders/orders.tables';
import { IS_OPEN_SHIFT } from '../shifts/shifts.tables';

const traveller = sql`coalesce(${sql.placeholder('workerId')}::uuid, orders.assignee_id)`;

const journey = prepared((db) =>
  db
    .select({
      lat: orders.lat,
      lng: orders.lng,
      assigneeId: orders.assigneeId,
      transport: sql<Transport | null>`(
        select transport from shifts where member_id = ${traveller} and ${IS_OPEN_SHIFT})`,
      courier: sql<Point | null>`(
        select json_build_object('lat', lat, 'lng', lng) from presences
        where member_id = orders.assignee_id and lat is not null)`,
      base: sql<Point | null>`(select base from companies where id = orders.company_id)`,
    })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId'))),
);

/** Where an order lies, where a way to it may start, and how that worker or its courier travels. */
export async function findJourney(db: Db, orderId: string, workerId: string | null) {
  return (await journey(db).execute({ orderId, workerId }))[0];
}
