import {
  add,
  categoryTotals,
  totalsAfter,
  type Report,
  type Totals,
  type Vehicle,
} from '@tallyrun/contract';
import type { Format } from '@/utils/format';
import type { OutboxItem } from '../outbox/outbox-item';
import type { Dates } from '../reports.api';
import { counting, NOTHING, queuedWork, rowsOf } from './overview';
import { queuedDistances } from './vehicles';

const byProfit = (a: Totals, b: Totals) => b.profit - a.profit;

/** A report with the queued work of its dates. `fleet` names the vehicles that it does not list yet. */
export function previewedReport(
  writes: readonly OutboxItem[],
  read: Report,
  { from, to, fleet, format }: Dates & { fleet: readonly Vehicle[]; format: Format },
): Report {
  const isOfDates = (date: string) => date >= from && date <= to;
  const work = queuedWork(writes, format).filter(({ date }) => isOfDates(date));
  const drives = queuedDistances(writes).filter(({ at }) => isOfDates(format.dateOf(at)));
  if (work.length + drives.length === 0) return read;

  const workers = new Map(read.workers.map((worker) => [worker.memberId, worker]));
  for (const one of work) {
    const { memberId, name } = one;
    workers.set(memberId, counting(workers.get(memberId) ?? { ...NOTHING, memberId, name }, [one]));
  }

  const vehicles = new Map(read.vehicles.map((vehicle) => [vehicle.vehicleId, vehicle]));
  const uses = [
    ...rowsOf(work).map((row) => ({ vehicleId: row.vehicleId, km: 0, rows: [row] })),
    ...drives.map((drive) => ({ ...drive, rows: [] })),
  ];
  for (const { vehicleId, km, rows } of uses) {
    if (!vehicleId) continue;
    const plate = fleet.find(({ id }) => id === vehicleId)?.plate ?? '';
    const vehicle = vehicles.get(vehicleId) ?? { ...NOTHING, vehicleId, plate, km: 0 };
    vehicles.set(vehicleId, { ...totalsAfter(vehicle, rows), km: add(vehicle.km, km) });
  }

  const booked = read.categories.map(({ type, ...total }) => ({ ...total, kind: type }));
  return {
    ...read,
    totals: counting(read.totals, work),
    days: read.days.map((day) =>
      counting(
        day,
        work.filter(({ date }) => date === day.date),
      ),
    ),
    // A transfer names a member too, and moves none of their totals.
    workers: [...workers.values()]
      .filter(({ memberId, name, ...totals }) => Object.values(totals).some(Boolean))
      .sort(byProfit),
    vehicles: [...vehicles.values()].sort(byProfit),
    categories: categoryTotals([...booked, ...rowsOf(work)]),
  };
}
