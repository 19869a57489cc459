import { Injectable } from '@nestjs/common';
import { add, type Body, type Page, type Query, type Vehicle } from '@tallyrun/contract';
import { mapPage } from '../database/paging';
import { Refusal, visible } from '../http/refusal';
import type { Actor, Caller } from '../platform/actor';
import { RemindersService } from './reminders.service';
import {
  findVehicle,
  listVehicles,
  updateVehicle,
  upsertVehicle,
  type VehicleChanges,
} from './vehicles.repository';

/** A deleted vehicle keeps its row, because a phone without signal may have started a shift on it. */
const isDeleted = ({ archived, hasHistory }: Vehicle) => archived && !hasHistory;

@Injectable()
export class VehiclesService {
  constructor(private readonly reminders: RemindersService) {}

  async list(caller: Caller, query: Query<'listVehicles'>): Promise<Page<Vehicle>> {
    // A worker learns that a vehicle is on someone's shift, but not whose.
    const page = await caller.asCompany(() => listVehicles(caller.db, query));
    return caller.isOwner ? page : mapPage(page, (vehicle) => ({ ...vehicle, driver: null }));
  }

  async get(caller: Caller, id: string): Promise<Vehicle> {
    const vehicle = visible(await findVehicle(caller.db, id));
    if (isDeleted(vehicle)) throw new Refusal('access_denied');
    return vehicle;
  }

  /** For a shift, which also finds a deleted vehicle. */
  async lock(actor: Actor, id: string): Promise<Vehicle> {
    actor.tx.lock(id);
    return visible(await actor.asCompany(() => findVehicle(actor.db, id)));
  }

  getForChange(caller: Caller, id: string): Promise<Vehicle> {
    caller.tx.lock(id);
    return this.get(caller, id);
  }

  async save(caller: Caller, id: string, details: Body<'saveVehicle'>): Promise<Vehicle> {
    caller.tx.lock(id);
    const earlier = await findVehicle(caller.db, id);
    const odometer = details.mileage === earlier?.mileage ? undefined : details.mileage;
    const archived = earlier?.archived && earlier.hasHistory;
    await upsertVehicle(caller.db, { ...details, id, odometer, archived });
    return this.changed(caller, await this.get(caller, id));
  }

  async remove(caller: Caller, id: string): Promise<Vehicle> {
    const vehicle = await this.getForChange(caller, id);
    if (vehicle.taken) throw new Refusal('vehicle_taken');
    return this.change(caller, vehicle, { archived: true });
  }

  async restore(caller: Caller, id: string): Promise<Vehicle> {
    return this.change(caller, await this.getForChange(caller, id), { archived: false });
  }

  /** Adds driven kilometres, or takes back those of a wrong reading, to a locked vehicle. */
  async drive(actor: Actor, vehicle: Vehicle, km: number, odometer: number): Promise<void> {
    await this.change(actor, vehicle, { mileage: Math.max(0, add(vehicle.mileage, km)), odometer });
  }

  /** Changes a locked vehicle. */
  async change(actor: Actor, vehicle: Vehicle, changes: VehicleChanges): Promise<Vehicle> {
    await actor.asCompany(() => updateVehicle(actor.db, vehicle.id, changes));
    return this.changed(actor, { ...vehicle, ...changes });
  }

  private async changed(actor: Actor, vehicle: Vehicle): Promise<Vehicle> {
    await this.reminders.review(actor, vehicle);
    actor.announce('vehicles');
    return vehicle;
  }
}
