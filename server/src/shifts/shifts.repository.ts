import type { Page, Query, Shift } from '@tallyrun/contract';
import { and, desc, eq, getTableColumns, lte, ne, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { mapPage, pageByTime } from '../database/paging';
import { asRecord } from '../database/records';
import { eqIfGiven } from '../database/statements';
import { IS_OPEN_SHIFT, shifts } from './shifts.tables';

type NewShift = typeof shifts.$inferInsert;

const { seq, recordedAt: _, ...stored } = getTableColumns(shifts);
const shift = {
  ...stored,
  memberName: sql<string>`(select name from members where id = shifts.member_id)`,
  vehiclePlate: sql<string | null>`(select plate from vehicles where id = shifts.vehicle_id)`,
};

const selectShifts = (db: Db) => db.select(shift).from(shifts);
const ofMember = eq(shifts.memberId, sql.placeholder('memberId'));

const byId = prepared((db) => selectShifts(db).where(eq(shifts.id, sql.placeholder('id'))));

export async function findShift(db: Db, id: string): Promise<Shift | undefined> {
  return (await byId(db).execute({ id }))[0];
}

const openOne = prepared((db) => selectShifts(db).where(and(ofMember, IS_OPEN_SHIFT)));

export async function findOpenShift(db: Db, memberId: string): Promise<Shift | undefined> {
  return (await openOne(db).execute({ memberId }))[0];
}

const lastStarted = prepared((db) =>
  selectShifts(db)
    .where(and(ofMember, lte(shifts.startedAt, sql.placeholder('instant'))))
    .orderBy(desc(shifts.startedAt), desc(seq))
    .limit(1),
);

export async function findShiftStartedBy(
  db: Db,
  memberId: string,
  instant: string,
): Promise<Shift | undefined> {
  return (await lastStarted(db).execute({ memberId, instant }))[0];
}

export const listOpenSince = (db: Db, instant: string): Promise<Shift[]> =>
  selectShifts(db).where(and(IS_OPEN_SHIFT, lte(shifts.startedAt, instant)));

const listed = asRecord(shift);

export async function listShifts(db: Db, query: Query<'listShifts'>): Promise<Page<Shift>> {
  const { where, order, take, page } = pageByTime(query, shifts.startedAt, seq);
  const status =
    query.status && { open: IS_OPEN_SHIFT, closed: ne(shifts.status, 'open') }[query.status];
  const rows = await db
    .select({ shift: listed, seq })
    .from(shifts)
    .where(
      and(
        eqIfGiven(shifts.memberId, query.memberId),
        eqIfGiven(shifts.vehicleId, query.vehicleId),
        status,
        where,
      ),
    )
    .orderBy(...order)
    .limit(take);
  return mapPage(
    page(rows, (last) => [last.shift.startedAt, last.seq]),
    (row) => row.shift,
  );
}

/** Whether a later shift has given the vehicle an end reading since this one began. */
export async function hasLaterReading(db: Db, { id, vehicleId }: Shift): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    select from shifts
    where vehicle_id = ${vehicleId} and (odo_end is not null or correction is not null)
      and (started_at, seq) > (select started_at, seq from shifts where id = ${id})
    limit 1`);
  return rowCount === 1;
}

export async function insertShift(db: Db, values: NewShift): Promise<void> {
  await db.insert(shifts).values(values);
}

export async function updateShift(db: Db, id: string, changes: Partial<NewShift>): Promise<void> {
  await db.update(shifts).set(changes).where(eq(shifts.id, id));
}
