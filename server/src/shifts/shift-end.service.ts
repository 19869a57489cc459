import { Injectable } from '@nestjs/common';
import {
  kmDriven,
  mileageCost,
  mileageLines,
  subtract,
  type Body,
  type Shift,
  type ShiftWithSummary,
} from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { BooksService, type BookLine } from '../books/books.service';
import { invalid, Refusal, visible } from '../http/refusal';
import { forgetPosition } from '../members/presence.repository';
import type { Caller } from '../platform/actor';
import { laterOf } from '../platform/durations';
import { VehiclesService } from '../vehicles/vehicles.service';
import { wasClosedUnawares } from './field-work';
import { findShift, hasLaterReading, updateShift } from './shifts.repository';
import { ShiftsService } from './shifts.service';

type Ending = Pick<Shift, 'odoEnd' | 'closedBy'> & { endedAt: string };

const mileageEvent = ({ id, memberId }: Shift) =>
  ({ eventId: id, eventKind: 'mileage', memberId, shiftId: id }) as const;

function linesFor({ company }: Caller, { vehicleId, costPerKm }: Shift, km: number): BookLine[] {
  return mileageLines(mileageCost(km, costPerKm ?? 0, company.currency)).map((line) => ({
    ...line,
    vehicleId,
  }));
}

function checkReadings(odoStart: number | null, odoEnd: number | null): void {
  if (odoEnd === null) return;
  if (odoStart === null) throw invalid({ odoEnd: 'not_allowed' });
  if (odoEnd < odoStart) throw invalid({ odoEnd: 'below_start' });
}

@Injectable()
export class ShiftEndService {
  constructor(
    private readonly shifts: ShiftsService,
    private readonly vehicles: VehiclesService,
    private readonly books: BooksService,
    private readonly alerts: AlertsService,
  ) {}

  async close(
    caller: Caller,
    id: string,
    { odoEnd = null, occurredAt }: Body<'closeShift'>,
  ): Promise<ShiftWithSummary> {
    const shift = await this.lock(caller, id);
    const overtaken = !caller.isOwner && occurredAt !== undefined && wasClosedUnawares(shift);
    if (shift.status === 'closed' && !overtaken) throw new Refusal('shift_closed');
    if (shift.vehicleId && odoEnd === null && !caller.isOwner)
      throw invalid({ odoEnd: 'required' });
    checkReadings(shift.odoStart, odoEnd);

    if (overtaken) await this.compareReadings(caller, shift, odoEnd);
    else
      await this.finish(caller, shift, {
        odoEnd,
        endedAt: caller.timeOf(occurredAt),
        closedBy: caller.member.id,
      });
    return this.shifts.get(caller, id);
  }

  async finish(caller: Caller, shift: Shift, ending: Ending): Promise<void> {
    const endedAt = laterOf(ending.endedAt, shift.startedAt);
    await caller.asCompany(() =>
      updateShift(caller.db, shift.id, { ...ending, endedAt, status: 'closed' }),
    );
    await forgetPosition(caller.db, shift.memberId);
    await this.alerts.clear(caller, 'long_shift', shift.id);
    caller.announce('shifts', shift.memberId);
    if (shift.vehicleId) caller.announce('vehicles');
    if (ending.odoEnd === null) return;

    const km = kmDriven({ ...shift, ...ending });
    await this.moveVehicle(caller, shift, km, ending.odoEnd);
    await this.books.record(
      caller,
      { ...mileageEvent(shift), occurredAt: endedAt },
      linesFor(caller, shift, km),
    );
  }

  async correct(
    caller: Caller,
    id: string,
    { odoEnd, reason, ...body }: Body<'correctShift'>,
  ): Promise<ShiftWithSummary> {
    const shift = await this.lock(caller, id);
    if (shift.status === 'open' || shift.odoStart === null) throw new Refusal('wrong_status');
    const odoStart = body.odoStart ?? shift.correction?.odoStart ?? shift.odoStart;
    checkReadings(odoStart, odoEnd);

    const km = kmDriven({ odoStart, odoEnd });
    await updateShift(caller.db, id, { correction: { odoStart, odoEnd, reason, at: caller.now } });
    await this.moveVehicle(caller, shift, subtract(km, kmDriven(shift)), odoEnd);
    await this.books.correct(caller, mileageEvent(shift), linesFor(caller, shift, km), reason);
    await this.alerts.clear(caller, 'odometer_dispute', id);
    await this.alerts.clear(caller, 'shift_clash', id);
    if (subtract(shift.odoStart, odoStart) === shift.odometerGap)
      await this.alerts.clear(caller, 'odometer_gap', id);
    caller.announce('shifts', shift.memberId);
    return this.shifts.get(caller, id);
  }

  /** A shift changes only under its worker's lock. */
  private async lock(caller: Caller, id: string): Promise<Shift> {
    const shift = visible(await findShift(caller.db, id));
    if (!caller.isOwner) return shift;
    caller.tx.lock(shift.memberId);
    return visible(await findShift(caller.db, id));
  }

  private async moveVehicle(
    caller: Caller,
    shift: Shift,
    km: number,
    odoEnd: number,
  ): Promise<void> {
    if (!shift.vehicleId) return;
    const vehicle = await this.vehicles.lock(caller, shift.vehicleId);
    const superseded = await caller.asCompany(() => hasLaterReading(caller.db, shift));
    await this.vehicles.drive(caller, vehicle, km, superseded ? vehicle.odometer : odoEnd);
  }

  private async compareReadings(
    caller: Caller,
    shift: Shift,
    reported: number | null,
  ): Promise<void> {
    const closedWith = (shift.correction ?? shift).odoEnd;
    if (reported === null || reported === closedWith) return;
    const { id: subjectId, memberId, vehicleId } = shift;
    await this.alerts.raise(caller, {
      kind: 'odometer_dispute',
      subjectId,
      memberId,
      vehicleId,
      values: { closedWith, reported },
    });
  }
}
