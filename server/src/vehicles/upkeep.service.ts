import { Injectable } from '@nestjs/common';
import type { Body, Vehicle } from '@tallyrun/contract';
import { LedgerService } from '../ledger/ledger.service';
import type { Caller } from '../platform/actor';
import type { VehicleChanges } from './vehicles.repository';
import { VehiclesService } from './vehicles.service';

type Cost = Omit<Body<'renewInsurance'>, 'insuranceUntil'> & { category: 'service' | 'insurance' };

/** Books what the owner paid for a vehicle, and moves what is due, in one step. */
@Injectable()
export class UpkeepService {
  constructor(
    private readonly vehicles: VehiclesService,
    private readonly ledger: LedgerService,
  ) {}

  recordService(caller: Caller, id: string, body: Body<'recordService'>): Promise<Vehicle> {
    const { nextServiceAt = null, nextServiceKm = null, ...cost } = body;
    return this.record(
      caller,
      id,
      { ...cost, category: 'service' },
      { nextServiceAt, nextServiceKm },
    );
  }

  renewInsurance(caller: Caller, id: string, body: Body<'renewInsurance'>): Promise<Vehicle> {
    const { insuranceUntil, ...cost } = body;
    return this.record(caller, id, { ...cost, category: 'insurance' }, { insuranceUntil });
  }

  private async record(
    caller: Caller,
    vehicleId: string,
    { amount, ...cost }: Cost,
    next: VehicleChanges,
  ): Promise<Vehicle> {
    await this.vehicles.change(caller, await this.vehicles.getForChange(caller, vehicleId), next);
    if (amount) await this.ledger.add(caller, { ...cost, type: 'expense', amount, vehicleId });
    return this.vehicles.get(caller, vehicleId);
  }
}
