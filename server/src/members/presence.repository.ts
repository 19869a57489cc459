import { pinOf, type Point, type Presence } from '@tallyrun/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { asRecord } from '../database/records';
import { IS_OPEN_SHIFT, shifts } from '../shifts/shifts.tables';
import { presences } from './members.tables';

export interface Ping {
  memberId: string;
  now: string;
  /** Null when the phone has no new fix; the last position then stands, and ages. */
  position: Point | null;
  locationOff: boolean;
}

const { placeholder } = sql;

const newestOf = (column: string) =>
  sql.raw(
    `case when not excluded.location_off then coalesce(excluded.${column}, presences.${column}) end`,
  );

const pinging = prepared((db) =>
  db
    .insert(presences)
    .select(
      sql`select company_id, member_id, ${placeholder('now')}::timestamptz, ${placeholder('lat')}::float8,
            ${placeholder('lng')}::float8, ${placeholder('locatedAt')}::timestamptz,
            ${placeholder('locationOff')}::boolean
          from ${shifts} where member_id = ${placeholder('memberId')} and status = 'open'`,
    )
    .onConflictDoUpdate({
      target: [presences.companyId, presences.memberId],
      set: {
        pingedAt: sql`excluded.pinged_at`,
        locationOff: sql`excluded.location_off`,
        lat: newestOf('lat'),
        lng: newestOf('lng'),
        locatedAt: newestOf('located_at'),
      },
    }),
);

/** Keeps a ping only while the member has an open shift, and says whether they have. */
export async function savePing(
  db: Db,
  { memberId, now, position, locationOff }: Ping,
): Promise<boolean> {
  const fix = { lat: position?.lat, lng: position?.lng, locatedAt: position && now };
  const { rowCount } = await pinging(db).execute({ memberId, now, locationOff, ...fix });
  return rowCount === 1;
}

export async function forgetPosition(db: Db, memberId: string): Promise<void> {
  await db
    .update(presences)
    .set({ lat: null, lng: null, locatedAt: null, locationOff: false })
    .where(eq(presences.memberId, memberId));
}

export function presenceOf(row: typeof presences.$inferSelect | null): Omit<Presence, 'id'> {
  const pin = row && pinOf(row);
  return {
    lastPingAt: row?.pingedAt ?? null,
    lastLocation: pin && row.locatedAt ? { ...pin, at: row.locatedAt } : null,
    locationOff: row?.locationOff ?? false,
  };
}

export const presenceRecord = asRecord(getTableColumns(presences));

export async function listPresences(db: Db): Promise<Presence[]> {
  const rows = await db
    .select({ presence: presenceRecord })
    .from(presences)
    .innerJoin(shifts, and(eq(shifts.memberId, presences.memberId), IS_OPEN_SHIFT))
    .orderBy(presences.memberId);
  return rows.map(({ presence }) => ({ id: presence.memberId, ...presenceOf(presence) }));
}
