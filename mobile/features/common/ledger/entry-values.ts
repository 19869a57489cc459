import {
  calls,
  id,
  type EntryType,
  type LedgerEntry,
  type Method,
  type Transport,
} from '@tallyrun/contract';
import type { PhotoRef } from '@/hooks/media.hooks';
import type { Format } from '@/utils/format';

export interface EntryValues {
  type: EntryType;
  category: string;
  amount: string;
  method: Method;
  note: string;
  memberId: string;
  vehicleId: string;
  /** Only a photo taken in this form. The entry's own may still be waiting in the outbox. */
  newReceipt: PhotoRef | null;
  keepsReceipt: boolean;
}

const chosenId = () => id().transform((value: unknown) => (value === '' ? undefined : value));

export const ENTRY_SCHEMA = calls.addEntry.body
  .pick(['type', 'category', 'amount', 'method', 'note'])
  .shape({
    memberId: chosenId().when('type', { is: 'earning', then: (it) => it.required('required') }),
    vehicleId: chosenId(),
  });

/** Only a taxi's income has a usual category. A guessed one would end up in the reports. */
export const usualCategory = (type: EntryType, transport?: Transport) =>
  ({ expense: '', income: transport === 'taxi' ? 'fare' : '', earning: 'bonus' })[type];

export const blankEntry = (type: EntryType, memberId = '', transport?: Transport): EntryValues => ({
  type,
  category: usualCategory(type, transport),
  amount: '',
  method: 'cash',
  note: '',
  memberId,
  vehicleId: '',
  newReceipt: null,
  keepsReceipt: true,
});

export const valuesOf = (entry: LedgerEntry, format: Format): EntryValues => ({
  ...blankEntry(entry.type, entry.memberId),
  category: entry.category,
  amount: format.typedAmount(entry.amount),
  method: entry.method ?? 'cash',
  note: entry.note ?? '',
});

/** An earning is a worker's and other office entries are the owner's, so neither becomes the other. */
export function typesOnOffer(isOwner: boolean, entry: LedgerEntry | undefined): EntryType[] {
  if (entry?.type === 'earning') return ['earning'];
  return isOwner && !entry ? ['expense', 'income', 'earning'] : ['expense', 'income'];
}
