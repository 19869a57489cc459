import {
  kmDriven,
  mileageCost,
  mileageLines,
  subtract,
  type Query,
  type Shift,
  type Vehicle,
} from '@tallyrun/contract';
import { t } from 'i18next';
import type { Author } from './author';
import { listed } from './listed';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import type { RecordChange } from './outbox/preview';
import { rowsFor } from './outbox/preview-rows';
import { read, readPages } from './reads';
import { serverNow } from './server-clock';

export type ShiftFilter = Pick<Query<'listShifts'>, 'memberId' | 'vehicleId' | 'status'>;

/** Null on foot. */
type Ride = { vehicle: Vehicle; odoStart: number } | null;

const vehicleChanges = (id: string | null, patch: Partial<Vehicle>): RecordChange<'vehicle'>[] =>
  id ? [{ kind: 'vehicle', id, patch }] : [];

const newShift = ({ member }: Author, id: string, ride: Ride): Shift => ({
  id,
  companyId: member.companyId,
  memberId: member.id,
  memberName: member.name,
  status: 'open',
  transport: ride?.vehicle.type ?? 'foot',
  vehicleId: ride?.vehicle.id ?? null,
  vehiclePlate: ride?.vehicle.plate ?? null,
  costPerKm: ride?.vehicle.costPerKm ?? null,
  odoStart: ride?.odoStart ?? null,
  odoEnd: null,
  odometerGap: ride ? subtract(ride.odoStart, ride.vehicle.odometer) : 0,
  startedAt: serverNow(),
  endedAt: null,
  closedBy: null,
  correction: null,
});

export const shiftsApi = {
  list: (query: ShiftFilter) => readPages('listShifts', { query }),
  one: (id: string) => ({
    ...read('getShift', { params: { id } }),
    placeholderData: () => listed('listShifts', id),
  }),

  start(author: Author, ride: Ride, origin: FormOrigin) {
    const shift = newShift(author, origin.id, ride);
    const { id, transport, vehicleId, odoStart, startedAt } = shift;
    return enqueue(
      'startShift',
      { body: { id, transport, vehicleId, odoStart, occurredAt: startedAt } },
      {
        label: t('shifts.startOf', { name: shift.vehiclePlate ?? t('transports.foot') }),
        subject: id,
        preview: {
          records: [
            { kind: 'shift', id, record: shift },
            ...vehicleChanges(vehicleId, { taken: true }),
          ],
        },
        origin,
      },
    );
  },

  end(
    { member }: Author,
    shift: Shift,
    { odoEnd, currency }: { odoEnd: number | null; currency: string },
    origin: FormOrigin,
  ) {
    const { id, memberId, memberName, vehicleId } = shift;
    const patch = { status: 'closed', odoEnd, endedAt: serverNow(), closedBy: member.id } as const;
    const cost = mileageCost(kmDriven({ ...shift, odoEnd }), shift.costPerKm ?? 0, currency);
    const freed = { taken: false, driver: null, ...(odoEnd !== null && { odometer: odoEnd }) };
    return enqueue(
      'closeShift',
      { params: { id }, body: { odoEnd, occurredAt: patch.endedAt } },
      {
        label: t('shifts.endOf', { name: memberName }),
        subject: id,
        preview: {
          records: [
            { kind: 'shift', id, record: shift, patch },
            ...vehicleChanges(vehicleId, freed),
          ],
          rows: rowsFor(
            { eventId: id, eventKind: 'mileage', memberId, memberName, shiftId: id, vehicleId },
            mileageLines(cost),
          ),
          settles: { kind: 'long_shift', subjectId: id },
        },
        origin,
      },
    );
  },
};
