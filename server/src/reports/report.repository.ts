import { ENTRY_TYPES, type ReasonCode } from '@tallyrun/contract';
import { and, count, desc, gte, lt, sql, type Column } from 'drizzle-orm';
import { journal } from '../books/books.tables';
import { during, SUMS } from '../books/journal.repository';
import type { Db } from '../database/connection';
import { isAnyOf, total } from '../database/statements';
import { members } from '../members/members.tables';
import { timeline } from '../orders/orders.tables';
import type { Period } from '../platform/company-day';
import { shifts } from '../shifts/shifts.tables';
import { vehicles } from '../vehicles/vehicles.tables';

const within = (time: Column, { startsAt, endsAt }: Period) =>
  and(gte(time, startsAt), lt(time, endsAt));

/** Days are given by their starts, so PostgreSQL needs no timezone rules. */
const indexOfDay = (dayStarts: string[]) =>
  sql<number | null>`width_bucket(occurred_at, ${sql.param(dayStarts)}::timestamptz[]) - 1`;

/** A row for each day, each member and each vehicle, from one reading of the journal. */
export function sumMoneyThreeWays(db: Db, period: Period, dayStarts: string[]) {
  const byShift = sql`(
    select ${indexOfDay(dayStarts)} as day, member_id,
      coalesce(vehicle_id, (select vehicle_id from shifts where id = shift_id)) as vehicle_id,
      sum(income) as income, sum(expenses) as expenses, sum(earnings) as earnings, sum(differences) as differences
    from journal where ${during(period)} group by 1, 2, journal.vehicle_id, shift_id) as journal`;
  return db
    .select({
      day: sql<number | null>`day`,
      memberId: sql<string | null>`member_id`,
      vehicleId: sql<string | null>`vehicle_id`,
      sums: SUMS,
      differences: total(journal.differences),
    })
    .from(byShift)
    .groupBy(sql`grouping sets (1, 2, 3)`)
    .execute();
}

/** A row for each day and each member. */
export const countDeliveredTwoWays = (db: Db, period: Period, dayStarts: string[]) =>
  db
    .select({ day: indexOfDay(dayStarts), memberId: timeline.workerId, delivered: count() })
    .from(timeline)
    .where(and(sql`tally = 'delivered'`, within(timeline.occurredAt, period)))
    .groupBy(sql`grouping sets (1, 2)`)
    .execute();

export const memberNames = (db: Db) =>
  db.select({ memberId: members.id, name: members.name }).from(members).execute();

export async function firstActivity(db: Db): Promise<string | undefined> {
  const { rows } = await db.execute<{ first: string | null }>(sql`
    select least((select min(occurred_at) from journal), (select min(occurred_at) from timeline where tally is not null)) as first`);
  return rows[0]?.first ? new Date(rows[0].first).toISOString() : undefined;
}

export const vehiclePlates = (db: Db) =>
  db.select({ vehicleId: vehicles.id, plate: vehicles.plate }).from(vehicles).execute();

export function sumKilometres(db: Db, period: Period) {
  const reading = (corrected: string, original: Column) =>
    sql`coalesce((correction ->> ${corrected})::numeric, ${original})`;
  const driven = sql`${reading('odoEnd', shifts.odoEnd)} - ${reading('odoStart', shifts.odoStart)}`;
  return db
    .select({ vehicleId: shifts.vehicleId, km: total(driven) })
    .from(shifts)
    .where(and(sql`vehicle_id is not null`, within(shifts.endedAt, period)))
    .groupBy(shifts.vehicleId)
    .execute();
}

export const sumByCategory = (db: Db, period: Period) =>
  db
    .select({ kind: journal.kind, category: journal.category, amount: total(journal.amount) })
    .from(journal)
    .where(and(during(period), isAnyOf(journal.kind, ENTRY_TYPES)))
    .groupBy(journal.kind, journal.category)
    .execute();

export const countRefusals = (db: Db, period: Period) =>
  db
    .select({ reasonCode: sql<ReasonCode>`reason_code`, count: count() })
    .from(timeline)
    .where(and(sql`status = 'refused'`, within(timeline.occurredAt, period)))
    .groupBy(timeline.reasonCode)
    .orderBy(desc(count()), timeline.reasonCode)
    .execute();
