import type { Page, Query, Vehicle } from '@tallyrun/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { pageByOffset } from '../database/paging';
import { vehicles } from './vehicles.tables';

export type VehicleRow = typeof vehicles.$inferSelect;
type NewVehicle = typeof vehicles.$inferInsert;

const onItsOpenShift = sql`shifts.vehicle_id = vehicles.id and shifts.status = 'open'`;

const selectVehicles = (db: Db) =>
  db
    .select({
      ...getTableColumns(vehicles),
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
      .where(eq(vehicles.archived, query.archived ?? false))
      .orderBy(vehicles.plate, vehicles.id)
      .offset(offset)
      .limit(take),
  );
}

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

export async function updateVehicle(
  db: Db,
  id: string,
  changes: Partial<NewVehicle>,
): Promise<void> {
  await db.update(vehicles).set(changes).where(eq(vehicles.id, id));
}
