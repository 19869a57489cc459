import {
  add,
  kmDriven,
  subtract,
  summedCosts,
  vehicleSpend,
  type MoneyRow,
  type Vehicle,
  type VehicleCosts,
  type VehicleSpend,
} from '@tallyrun/contract';
import type { Format } from '@/utils/format';
import type { OutboxItem } from '../outbox/outbox-item';
import { changesOf, previewedList, previewedRows, type Shown } from '../outbox/preview';

type QueuedSpend = Partial<VehicleSpend> & { vehicleId: string | null; at: string };

function partOf({ eventKind, atDesk }: MoneyRow) {
  if (eventKind === 'mileage') return 'mileage';
  return atDesk ? 'upkeep' : 'receipts';
}

const queuedExpenses = (writes: readonly OutboxItem[]): QueuedSpend[] =>
  previewedRows(writes)
    .filter((row) => row.kind === 'expense')
    .map((row) => ({ vehicleId: row.vehicleId, at: row.occurredAt, [partOf(row)]: row.amount }));

/** What queued ends and corrections of shifts do to the kilometres. */
export const queuedDistances = (writes: readonly OutboxItem[]) =>
  writes
    .flatMap((write) => changesOf(write, 'shift'))
    .flatMap(({ record, patch }) => {
      if (!record) return [];
      const shift = { ...record, ...patch };
      if (!shift.endedAt) return [];
      return {
        vehicleId: shift.vehicleId,
        at: shift.endedAt,
        km: subtract(kmDriven(shift), kmDriven(record)),
        misread: (record.correction ?? record).odoEnd,
        reading: (shift.correction ?? shift).odoEnd,
      };
    });

function drivenBy(write: OutboxItem, vehicle: Shown<Vehicle>): Shown<Vehicle> {
  const drive = queuedDistances([write]).find(({ vehicleId }) => vehicleId === vehicle.id);
  if (!drive) return vehicle;
  const { km, misread, reading } = drive;
  return {
    ...vehicle,
    mileage: Math.max(0, add(vehicle.mileage, km)),
    // Correcting an older shift leaves a later one's reading alone.
    ...(vehicle.odometer === misread && reading !== null && { odometer: reading }),
  };
}

/** One write at a time, since a mileage that is retyped replaces the kilometres before it. */
export const previewedVehicles = (writes: readonly OutboxItem[], read: readonly Vehicle[]) =>
  writes.reduce<Shown<Vehicle>[]>(
    (vehicles, write) =>
      previewedList([write], 'vehicle', vehicles).map((vehicle) => drivenBy(write, vehicle)),
    [...read],
  );

/** A vehicle's costs as they will be after those writes. */
export function previewedCosts(
  writes: readonly OutboxItem[],
  vehicleId: string,
  costs: VehicleCosts,
  format: Format,
): VehicleCosts {
  const queued = [...queuedExpenses(writes), ...queuedDistances(writes)]
    .filter((spend) => spend.vehicleId === vehicleId)
    .map((spend) => ({ ...spend, date: format.dateOf(spend.at) }));
  const months = costs.months.map((month) => {
    const added = queued.filter(({ date }) => date >= month.from && date <= month.to);
    return { ...month, ...vehicleSpend([month, ...added]) };
  });
  return { ...costs, ...summedCosts(months) };
}
