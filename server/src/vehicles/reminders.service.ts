import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DUE_KINDS, vehicleDues, type Vehicle } from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import type { Actor } from '../platform/actor';
import { Sweeps } from '../platform/sweeps';
import { findVehicle, listVehiclesInUse } from './vehicles.repository';

/** Keeps the owner's insurance and service alerts equal to what is due. */
@Injectable()
export class RemindersService implements OnModuleInit {
  constructor(
    private readonly alerts: AlertsService,
    private readonly sweeps: Sweeps,
  ) {}

  // Requests lock a worker before a vehicle, so this must follow the sweeps that lock workers.
  onModuleInit(): void {
    this.sweeps.forEachCompany((actor) => this.sweep(actor));
  }

  async review(actor: Actor, vehicle: Vehicle): Promise<void> {
    const { id } = vehicle;
    const dues = vehicleDues(vehicle, actor.today.date);
    for (const kind of DUE_KINDS) {
      const due = dues.find((one) => one.kind === kind);
      if (due) await this.alerts.raise(actor, { ...due, subjectId: id, vehicleId: id });
      else await this.alerts.clear(actor, kind, id);
    }
  }

  private async sweep(actor: Actor): Promise<void> {
    const today = actor.today.date;
    for (const listed of await listVehiclesInUse(actor.db)) {
      if (vehicleDues(listed, today).length === 0) continue;
      // Read again under its lock, or a renewal made meanwhile would get its alert back.
      actor.tx.lock(listed.id);
      const vehicle = await findVehicle(actor.db, listed.id);
      if (vehicle) await this.review(actor, vehicle);
    }
  }
}
