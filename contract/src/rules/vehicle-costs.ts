import type { VehicleCosts, VehicleSpend } from '../domains/vehicles';
import { add, sumOf } from './amounts';

export function vehicleSpend(pieces: readonly Partial<VehicleSpend>[]): VehicleSpend {
  const sum = (part: keyof VehicleSpend) => sumOf(pieces, (piece) => piece[part] ?? 0);
  const costs = { mileage: sum('mileage'), receipts: sum('receipts'), upkeep: sum('upkeep') };
  return { ...costs, total: add(...Object.values(costs)), km: sum('km') };
}

/** Months with their totals, and what a kilometre cost in all, to the four decimals of a rate. */
export function summedCosts(months: VehicleCosts['months']): Omit<VehicleCosts, 'gaps'> {
  const totals = vehicleSpend(months);
  const [cents, tenthsOfKm] = [Math.round(totals.total * 100), Math.round(totals.km * 10)];
  const fullCostPerKm = tenthsOfKm > 0 ? Math.round((cents * 1000) / tenthsOfKm) / 10_000 : null;
  return { months, totals, fullCostPerKm };
}
