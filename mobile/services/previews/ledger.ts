import {
  ENTRY_TYPES,
  type LedgerEntry,
  type MoneyRow,
  type Query,
  type Shift,
} from '@tallyrun/contract';
import type { Format } from '@/utils/format';
import { matches } from '@/utils/matches';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewedList, previewedRows, type Shown } from '../outbox/preview';

export type LedgerFilter = Query<'getLedgerTotals'>;

/** A line of the ledger's list. What a delivery collected carries the fee that it earned. */
export type LedgerLine = Shown<LedgerEntry> & { earned?: number };

/** The server's filter, for rows that it does not have yet. */
export function isFoundBy(filter: LedgerFilter, row: Shown<MoneyRow>, format: Format): boolean {
  const { type, from, to, noReceipt, ...same } = filter;
  const receipt = row.reversesId ? row.receiptKey : (row.localFile ?? row.receiptKey);
  const lacksReceipt = row.kind === 'expense' && row.eventKind === 'entry' && !receipt;
  return (
    matches(row, { ...same, kind: type }) &&
    (!noReceipt || lacksReceipt) &&
    (!from || format.dateOf(row.occurredAt) >= from) &&
    (!to || format.dateOf(row.occurredAt) <= to)
  );
}

/** Entries as they will be after those writes, newest first. */
export function previewedEntries(
  writes: readonly OutboxItem[],
  read: readonly LedgerEntry[],
  companyId: string,
): Shown<LedgerEntry>[] {
  // Typed entries come as records, which their edits replace. All else is known by its rows.
  const booked = previewedRows(writes).flatMap((row): Shown<LedgerEntry>[] => {
    const type = ENTRY_TYPES.find((entryType) => entryType === row.kind);
    const typed = row.eventKind === 'entry';
    if (!type || (typed && row.cause !== 'correction')) return [];
    const [category, createdAt] = [row.category ?? '', row.occurredAt];
    return [
      { ...row, companyId, type, category, createdAt, lock: typed ? 'corrected' : 'automatic' },
    ];
  });
  const ended = previewedList<'shift', Shift>(writes, 'shift', []).filter(({ endedAt }) => endedAt);

  function lockOf({ lock, eventId, shiftId }: LedgerEntry): LedgerEntry['lock'] {
    if (lock) return lock;
    if (booked.some((entry) => entry.eventId === eventId)) return 'corrected';
    return ended.some(({ id }) => id === shiftId) ? 'shift_closed' : null;
  }

  return [...booked, ...previewedList(writes, 'entry', read)]
    .map((entry) => ({ ...entry, lock: lockOf(entry) }))
    .sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
}

/** Makes one line of each delivery's collection and fee. */
export function withFeesFolded(entries: readonly Shown<LedgerEntry>[]): LedgerLine[] {
  const ofDeliveries = entries.filter((entry) =>
    matches(entry, { eventKind: 'delivery', cause: 'original' }),
  );
  const byEvent = (type: LedgerEntry['type']) =>
    new Map(ofDeliveries.filter((one) => one.type === type).map((one) => [one.eventId, one]));
  const [collections, fees] = [byEvent('income'), byEvent('earning')];

  return entries.flatMap((entry) => {
    const [collection, fee] = [collections.get(entry.eventId), fees.get(entry.eventId)];
    if (entry === fee && collection) return [];
    return entry === collection ? { ...entry, earned: fee?.amount } : entry;
  });
}
