import type { Page, Query, Vehicle } from '@tallyrun/contract';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { pageByOffset } from '../database/paging';
import { vehicles } from './vehicles.tables';

type NewVehicle = typeof vehicles.$inferInsert;
export type VehicleChanges = Partial<typeof vehicles.$inferSelect>;

const onItsOpenShift = sql`shifts.vehicle_id = vehicles.id and shifts.status = 'open'`;

const hasHistory = sql<boolean>`(
  exists (select from shifts where shifts.vehicle_id = vehicles.id)
  or exists (select from journal where journal.vehicle_id = vehicles.id))`;

const selectVehicles = (db: Db) =>
  db
    .select({
      ...getTableColumns(vehicles),
      hasHistory,
      taken: sql<boolean>`exists (select from shifts where ${onItsOpenShift})`,
      driver: sql<Vehicle['driver']>`(
        select json_build_object('id', members.id, 'name', members.name)
        from shifts join members on members.id = shifts.member_id
        where ${onItsOpenShift} order by shifts.seq desc limit 1)`,
    })
    .from(vehicles);

export async function listVehicles(db: Db, query: Query<'listVehicles'>): Promise<Page<Vehicle>> {
  const { offset, take, page } = pageByOffset(query);
  return page(
    await selectVehicles(db)
      .where(query.archived ? and(eq(vehicles.archived, true), hasHistory) : not(vehicles.archived))
      .orderBy(vehicles.plate, vehicles.id)
      .offset(offset)
      .limit(take),
  );
}

export const listVehiclesInUse = (db: Db) =>
  db.select().from(vehicles).where(not(vehicles.archived));

export async function findVehicle(db: Db, id: string): Promise<Vehicle | undefined> {
  const [vehicle] = await selectVehicles(db).where(eq(vehicles.id, id));
  return vehicle;
}

export async function upsertVehicle(db: Db, vehicle: NewVehicle): Promise<void> {
  await db
    .insert(vehicles)
    .values(vehicle)
    .onConflictDoUpdate({ target: [vehicles.companyId, vehicles.id], set: vehicle });
}

export async function updateVehicle(db: Db, id: string, changes: VehicleChanges): Promise<void> {
  await db.update(vehicles).set(changes).where(eq(vehicles.id, id));
}
