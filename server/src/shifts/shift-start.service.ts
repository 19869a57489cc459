import { Injectable } from '@nestjs/common';
import { subtract, type Body, type Shift, type Vehicle } from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { BooksService } from '../books/books.service';
import { invalid, Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { VehiclesService } from '../vehicles/vehicles.service';
import { refuseIfSuspended } from './field-work';
import { ShiftEndService } from './shift-end.service';
import { findOpenShift, findShift, insertShift } from './shifts.repository';
import { ShiftsService } from './shifts.service';

/** A start that was queued has happened already, so what would refuse it alerts the owner instead. */
@Injectable()
export class ShiftStartService {
  constructor(
    private readonly shifts: ShiftsService,
    private readonly vehicles: VehiclesService,
    private readonly ending: ShiftEndService,
    private readonly books: BooksService,
    private readonly alerts: AlertsService,
  ) {}

  async start(caller: Caller, body: Body<'startShift'>): Promise<Shift> {
    const { db, member, now } = caller;
    const vehicle = await this.vehicleFor(caller, body);
    const running = await findOpenShift(db, member.id);
    refuseIfSuspended(caller, body);
    if (body.occurredAt === undefined) {
      if (running) throw new Refusal('shift_open');
      if (vehicle?.archived) throw new Refusal('vehicle_archived');
      if (vehicle?.taken) throw new Refusal('vehicle_taken');
    }

    const id = await this.books.newEventId(caller, body.id);
    const startedAt = caller.timeOf(body.occurredAt);
    if (running)
      await this.ending.finish(caller, running, {
        endedAt: startedAt,
        odoEnd: null,
        closedBy: null,
      });

    const readings = vehicle && readingsOf(vehicle, body.odoStart ?? vehicle.odometer);
    await insertShift(db, {
      ...readings,
      id,
      memberId: member.id,
      transport: body.transport,
      startedAt,
      recordedAt: now,
    });
    caller.announce('shifts', member.id);
    if (vehicle) caller.announce('vehicles');

    const about = { subjectId: id, memberId: member.id, vehicleId: vehicle?.id };
    if (running)
      await this.alerts.raise(caller, {
        ...about,
        subjectId: running.id,
        kind: 'shift_clash',
        values: {},
      });
    if (vehicle?.taken)
      await this.alerts.raise(caller, { ...about, kind: 'vehicle_clash', values: {} });
    if (readings?.odometerGap) {
      await this.alerts.raise(caller, {
        ...about,
        kind: 'odometer_gap',
        values: { km: readings.odometerGap },
      });
    }
    await this.shifts.alertOfLongShifts(caller);
    return visible(await findShift(db, id));
  }

  private async vehicleFor(
    caller: Caller,
    { transport, vehicleId, odoStart }: Body<'startShift'>,
  ): Promise<Vehicle | undefined> {
    if (!vehicleId) {
      if (transport !== 'foot') throw invalid({ vehicleId: 'required' });
      if (typeof odoStart === 'number') throw invalid({ odoStart: 'not_allowed' });
      return undefined;
    }
    const vehicle = await this.vehicles.lock(caller, vehicleId);
    if (vehicle.type !== transport) throw invalid({ vehicleId: 'not_allowed' });
    return vehicle;
  }
}

const readingsOf = (vehicle: Vehicle, odoStart: number) => ({
  vehicleId: vehicle.id,
  costPerKm: vehicle.costPerKm,
  odoStart,
  odometerGap: subtract(odoStart, vehicle.odometer),
});
