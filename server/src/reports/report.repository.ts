import { ENTRY_TYPES, type ReasonCode } from '@tallyrun/contract';
import { and, count, desc, eq, gte, lt, sql, type Column, type SQL } from 'drizzle-orm';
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

async function grouped<Key>(db: Db, period: Period, ofRow: SQL<Key>, ofStep: SQL<Key>) {
  const [money, stops] = await Promise.all([
    db
      .select({ key: ofRow, ...SUMS, differences: total(journal.differences) })
      .from(journal)
      .where(during(period))
      .groupBy(sql`1`),
    db
      .select({ key: ofStep, delivered: count() })
      .from(timeline)
      .where(and(sql`tally = 'delivered'`, within(timeline.occurredAt, period)))
      .groupBy(sql`1`),
  ]);
  return {
    money: new Map(money.map(({ key, ...sums }) => [key, sums])),
    delivered: new Map(stops.map(({ key, delivered }) => [key, delivered])),
  };
}

export type Groups<Key> = Awaited<ReturnType<typeof grouped<Key>>>;

/** Keyed by each day's index. Days are given by their starts, so PostgreSQL needs no timezone rules. */
export function groupByDay(db: Db, period: Period, dayStarts: string[]): Promise<Groups<number>> {
  const day = sql<number>`width_bucket(occurred_at, ${sql.param(dayStarts)}::timestamptz[]) - 1`;
  return grouped(db, period, day, day);
}

export const groupByMember = (db: Db, period: Period) =>
  grouped(db, period, sql<string>`member_id`, sql<string>`worker_id`);

export const memberNames = (db: Db) =>
  db.select({ memberId: members.id, name: members.name }).from(members).execute();

export async function firstActivity(db: Db): Promise<string | undefined> {
  const { rows } = await db.execute<{ first: string | null }>(sql`
    select least((select min(occurred_at) from journal), (select min(occurred_at) from timeline where tally is not null)) as first`);
  return rows[0]?.first ? new Date(rows[0].first).toISOString() : undefined;
}

export function sumByVehicle(db: Db, period: Period) {
  const reading = (corrected: string, original: Column) =>
    sql`coalesce((correction ->> ${corrected})::numeric, ${original})`;
  const facts = sql`(
    select coalesce(journal.vehicle_id, (select vehicle_id from shifts where id = shift_id)) as vehicle_id,
      sum(income) as income, sum(expenses) as expenses, sum(earnings) as earnings, 0 as km
    from journal where ${during(period)} group by journal.vehicle_id, shift_id
    union all
    select vehicle_id, 0, 0, 0, ${reading('odoEnd', shifts.odoEnd)} - ${reading('odoStart', shifts.odoStart)}
    from shifts where vehicle_id is not null and ${within(shifts.endedAt, period)}) as facts`;
  return db
    .select({
      vehicleId: vehicles.id,
      plate: vehicles.plate,
      km: total(sql`km`),
      income: total(sql`income`),
      expenses: total(sql`expenses`),
      earnings: total(sql`earnings`),
    })
    .from(vehicles)
    .innerJoin(facts, eq(vehicles.id, sql`facts.vehicle_id`))
    .groupBy(vehicles.id, vehicles.plate)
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
