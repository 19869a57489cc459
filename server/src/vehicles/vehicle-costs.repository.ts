import type { OdometerGap } from '@tallyrun/contract';
import { and, desc, eq, gte, ne, sql, type Column } from 'drizzle-orm';
import { journal } from '../books/books.tables';
import type { Db } from '../database/connection';
import { total } from '../database/statements';
import { members } from '../members/members.tables';
import { shifts } from '../shifts/shifts.tables';

const MOST_GAPS = 20;

/** The stretch of a vehicle's history that is read. Older rows are never touched. */
interface Stretch {
  vehicleId: string;
  since: string;
  /** The instants at which its months begin. PostgreSQL does not know every timezone's name. */
  monthStarts: string[];
}

/** The index of the month that holds an instant. */
const monthOf = (instant: Column, monthStarts: string[]) =>
  sql<number>`width_bucket(${instant}, ${sql.param(monthStarts)}::timestamptz[]) - 1`.as('month');

const ODO_START = sql`coalesce((correction ->> 'odoStart')::numeric, odo_start)`;
const ODO_END = sql`coalesce((correction ->> 'odoEnd')::numeric, odo_end)`;

export function costsByMonth(db: Db, { vehicleId, since, monthStarts }: Stretch) {
  // Without its original, a correction would take back a cost that was never counted here.
  const beganInside = sql`(cause <> 'correction' or ${since} <= (
    select min(occurred_at) from journal as same where same.event_id = journal.event_id))`;
  return db
    .select({
      month: monthOf(journal.occurredAt, monthStarts),
      mileage: total(sql`case when event_kind = 'mileage' then expenses end`),
      receipts: total(sql`case when event_kind = 'entry' and not at_desk then expenses end`),
      upkeep: total(sql`case when event_kind = 'entry' and at_desk then expenses end`),
    })
    .from(journal)
    .where(and(eq(journal.vehicleId, vehicleId), gte(journal.occurredAt, since), beganInside))
    .groupBy(({ month }) => month);
}

/** A shift counts in the month of its end, as its mileage expense does. */
export function kmByMonth(db: Db, { vehicleId, since, monthStarts }: Stretch) {
  // The index is on the start, which this bounds generously.
  const startedNear = sql`started_at >= ${since}::timestamptz - interval '3 months'`;
  return db
    .select({
      month: monthOf(shifts.endedAt, monthStarts),
      km: total(sql`${ODO_END} - ${ODO_START}`),
    })
    .from(shifts)
    .where(and(eq(shifts.vehicleId, vehicleId), startedNear, gte(shifts.endedAt, since)))
    .groupBy(({ month }) => month);
}

export function listGaps(db: Db, { vehicleId, since }: Stretch): Promise<OdometerGap[]> {
  const previous = sql`lag(correction) over (order by started_at, seq)`;
  const gap = sql`case when (${previous} ->> 'at')::timestamptz > recorded_at
    then ${ODO_START} - (${previous} ->> 'odoEnd')::numeric
    else ${ODO_START} - odo_start + odometer_gap end`;
  const starts = db
    .select({
      shiftId: shifts.id,
      memberId: shifts.memberId,
      startedAt: shifts.startedAt,
      km: gap.mapWith(Number).as('km'),
    })
    .from(shifts)
    .where(and(eq(shifts.vehicleId, vehicleId), gte(shifts.startedAt, since)))
    .as('starts');
  const { shiftId, startedAt, km } = starts;
  return db
    .select({ shiftId, memberName: members.name, startedAt, km })
    .from(starts)
    .innerJoin(members, eq(members.id, starts.memberId))
    .where(ne(km, 0))
    .orderBy(desc(startedAt))
    .limit(MOST_GAPS);
}
