import type { EntryType, LedgerEntry } from '@tallyrun/contract';
import { extended } from '../database/records';
import type { Caller } from '../platform/actor';
import type { StoredEntry } from './ledger.repository';

function lockOf(
  caller: Caller,
  { row, reversedBy, shiftClosed }: StoredEntry,
): LedgerEntry['lock'] {
  if (row.eventKind !== 'entry') return 'automatic';
  if (row.cause === 'correction' || reversedBy !== null) return 'corrected';
  if (row.shiftId !== null) return shiftClosed ? 'shift_closed' : null;
  // The owner's entries have no shift, so the end of the day on which they were typed closes them.
  if (!caller.isOwner) return 'automatic';
  return row.recordedAt < caller.today.startsAt ? 'day_ended' : null;
}

export function toLedgerEntry(caller: Caller, stored: StoredEntry): LedgerEntry {
  const { row } = stored;
  return extended(row, {
    id: row.cause === 'edit' ? row.eventId : row.id,
    companyId: caller.company.id,
    type: row.kind as EntryType,
    category: row.category ?? '',
    lock: lockOf(caller, stored),
    createdAt: row.occurredAt,
  });
}
