import {
  kmDriven,
  summedCosts,
  vehicleSpend,
  type MoneyRow,
  type Shift,
  type VehicleCosts,
} from '@tallyrun/contract';
import type { Format } from '@/utils/format';
import type { OutboxItem } from './outbox/outbox-item';
import { previewedList, previewedRows } from './outbox/preview';

function partOf({ eventKind, atDesk }: MoneyRow) {
  if (eventKind === 'mileage') return 'mileage';
  return atDesk ? 'upkeep' : 'receipts';
}

/** A vehicle's costs with queued expenses, and the kilometres of shifts whose end is queued. */
export function previewedCosts(
  writes: readonly OutboxItem[],
  vehicleId: string,
  costs: VehicleCosts,
  format: Format,
): VehicleCosts {
  const endings = writes.filter(({ op }) => op === 'closeShift');
  const queued = [
    ...previewedRows(writes)
      .filter((row) => row.vehicleId === vehicleId && row.kind === 'expense')
      .map((row) => ({ date: format.dateOf(row.occurredAt), km: 0, [partOf(row)]: row.amount })),
    ...previewedList<'shift', Shift>(endings, 'shift', [])
      .filter((shift) => shift.vehicleId === vehicleId)
      .map((shift) => ({ date: format.dateOf(shift.endedAt ?? ''), km: kmDriven(shift) })),
  ];
  const months = costs.months.map((month) => ({
    ...month,
    ...vehicleSpend([
      month,
      ...queued.filter(({ date }) => date >= month.from && date <= month.to),
    ]),
  }));
  return { ...costs, ...summedCosts(months) };
}
