import {
  shiftSummary,
  type Shift,
  type ShiftSummary,
  type ShiftWithSummary,
  type WriteName,
} from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewedList, previewedRows, type Shown } from '../outbox/preview';

/** Its summary is null when the phone has neither read one nor seen the shift from its start. */
export type ShownShift = Shown<Shift> & { summary: ShiftSummary | null };

const NOTHING_YET = { categories: [], deliveries: 0, refusals: 0 };

/** Shifts as they will be after those writes, with queued work in their summaries. */
export function previewedShifts(
  writes: readonly OutboxItem[],
  read: readonly (Shift & Partial<ShiftWithSummary>)[],
  now: string,
): ShownShift[] {
  const queued = previewedRows(writes);

  function summaryOf(shift: Shift): ShiftSummary | null {
    const count = (name: WriteName) =>
      writes.filter(
        ({ op, subject, needs = [] }) => op === name && [subject, ...needs].includes(shift.id),
      ).length;
    const saved = read.find(({ id }) => id === shift.id)?.summary;
    if (!saved && count('startShift') === 0) return null;

    const { categories, deliveries, refusals } = saved ?? NOTHING_YET;
    const work = {
      lines: [
        ...categories.map(({ type, ...total }) => ({ ...total, kind: type })),
        ...queued.filter((row) => row.shiftId === shift.id),
      ],
      deliveries: deliveries + count('deliverOrder'),
      refusals: refusals + count('refuseOrder'),
    };
    return shiftSummary(shift, work, now);
  }

  return previewedList(writes, 'shift', read).map((shift) => ({
    ...shift,
    summary: summaryOf(shift),
  }));
}
