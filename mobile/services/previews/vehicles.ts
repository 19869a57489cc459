import {
  kmDriven,
  subtract,
  summedCosts,
  vehicleSpend,
  type MoneyRow,
  type VehicleCosts,
  type VehicleSpend,
} from '@tallyrun/contract';
import type { Format } from '@/utils/format';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewedRows } from '../outbox/preview';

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
const queuedDistances = (writes: readonly OutboxItem[]): QueuedSpend[] =>
  writes
    .flatMap((write) => write.preview?.records ?? [])
    .flatMap((change) => {
      if (change.kind !== 'shift' || !change.record) return [];
      const shift = { ...change.record, ...change.patch };
      const km = subtract(kmDriven(shift), kmDriven(change.record));
      return shift.endedAt ? { vehicleId: shift.vehicleId, at: shift.endedAt, km } : [];
    });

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
