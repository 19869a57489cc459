import type { CategoryTotal } from '../domains/ledger';
import type { Shift, ShiftSummary } from '../domains/shifts';
import { subtract, sumOf } from './amounts';
import { effectOf, ENTRY_TYPES, withProfit, type MoneyLine } from './money-lines';

type Readings = Pick<Shift, 'odoStart' | 'odoEnd'>;

/** The kilometres of a shift, as corrected if they were. */
export function kmDriven(shift: Readings & { correction?: Readings | null }): number {
  const { odoStart, odoEnd } = shift.correction ?? shift;
  return odoStart === null || odoEnd === null ? 0 : subtract(odoEnd, odoStart);
}

/** Lines added up by type and category, the largest of each type first. */
export function categoryTotals(lines: readonly MoneyLine[]): CategoryTotal[] {
  return ENTRY_TYPES.flatMap((type) => {
    const ofType = lines.filter((line) => line.kind === type);
    return [...new Set(ofType.map((line) => line.category ?? ''))]
      .map((category) => {
        const amount = sumOf(ofType, (line) => (line.category === category ? line.amount : 0));
        return { type, category, amount };
      })
      .filter(({ amount }) => amount !== 0)
      .sort((a, b) => b.amount - a.amount);
  });
}

interface ShiftWork {
  lines: readonly MoneyLine[];
  deliveries: number;
  refusals: number;
}

export function shiftSummary(
  shift: Shift,
  { lines, ...stops }: ShiftWork,
  now: string,
): ShiftSummary {
  const { income, expenses, earnings } = effectOf(lines);
  const milliseconds = Math.max(0, Date.parse(shift.endedAt ?? now) - Date.parse(shift.startedAt));
  return {
    ...withProfit({ income, expenses, earnings }),
    ...stops,
    hours: Math.round(milliseconds / 36_000) / 100,
    km: kmDriven(shift),
    categories: categoryTotals(lines),
  };
}
