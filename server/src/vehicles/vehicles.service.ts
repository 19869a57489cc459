import { Injectable } from '@nestjs/common';
import { add, type Body, type Page, type Query, type Vehicle } from '@tallyrun/contract';
import { mapPage } from '../database/paging';
import { visible } from '../http/refusal';
import type { Actor, Caller } from '../platform/actor';
import { findVehicle, listVehicles, updateVehicle, upsertVehicle } from './vehicles.repository';

@Injectable()
export class VehiclesService {
  async list(caller: Caller, query: Query<'listVehicles'>): Promise<Page<Vehicle>> {
    // A worker learns that a vehicle is on someone's shift, but not whose.
    const page = await caller.asCompany(() => listVehicles(caller.db, query));
    return caller.isOwner ? page : mapPage(page, (vehicle) => ({ ...vehicle, driver: null }));
  }

  async get(actor: Actor, id: string): Promise<Vehicle> {
    return visible(await actor.asCompany(() => findVehicle(actor.db, id)));
  }

  lock(actor: Actor, id: string): Promise<Vehicle> {
    actor.tx.lock(id);
    return this.get(actor, id);
  }

  async save(caller: Caller, id: string, details: Body<'saveVehicle'>): Promise<Vehicle> {
    caller.tx.lock(id);
    const earlier = await findVehicle(caller.db, id);
    const odometer = details.mileage === earlier?.mileage ? undefined : details.mileage;
    await upsertVehicle(caller.db, { ...details, id, odometer });
    caller.announce('vehicles');
    return this.get(caller, id);
  }

  /** Adds driven kilometres, or takes back those of a wrong reading, to a locked vehicle. */
  async drive(actor: Actor, vehicle: Vehicle, km: number, odometer: number): Promise<void> {
    const mileage = Math.max(0, add(vehicle.mileage, km));
    await actor.asCompany(() => updateVehicle(actor.db, vehicle.id, { mileage, odometer }));
    actor.announce('vehicles');
  }
}
