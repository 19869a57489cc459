import { gives, type Page } from '../api/call';
import {
  choice,
  date,
  fieldWorkFields,
  filledText,
  flag,
  id,
  pageFields,
  shape,
  text,
} from '../input/fields';
import { positiveAmount } from '../input/number-fields';
import { ENTRY_TYPES, METHODS, type EntryType, type Totals } from '../rules/money-lines';
import type { MoneyRow } from './books';

/** The categories that the app offers. The API takes any short text. */
export const OFFERED_CATEGORIES = {
  expense: [
    'fuel',
    'parking',
    'toll',
    'repair',
    'service',
    'insurance',
    'meal',
    'supplies',
    'other',
  ],
  income: ['fare', 'tip', 'sale', 'other'],
  earning: ['bonus', 'share', 'other'],
} as const satisfies Record<EntryType, readonly string[]>;

/** Income, an expense or an earning as it stands after edits. It keeps its id through them. */
export interface LedgerEntry extends MoneyRow {
  companyId: string;
  type: EntryType;
  category: string;
  /** Why it can no longer be edited or deleted, or null while it can. */
  lock: 'automatic' | 'shift_closed' | 'day_ended' | 'corrected' | null;
  /** When it happened; the same as `occurredAt`. */
  createdAt: string;
}

export interface CategoryTotal {
  type: EntryType;
  category: string;
  amount: number;
}

const filterFields = {
  memberId: id(),
  shiftId: id(),
  vehicleId: id(),
  type: choice(ENTRY_TYPES),
  category: text(),
  from: date(),
  to: date(),
  /** Typed expenses that have no receipt. */
  noReceipt: flag(),
};

const entryFields = {
  type: choice(ENTRY_TYPES),
  category: filledText(60),
  amount: positiveAmount(),
  method: choice(METHODS),
  note: text().nullable(),
  receiptKey: id().nullable(),
};

export const ledgerCalls = {
  listLedger: {
    summary: "Ledger entries, newest first: the company's for the owner, their own for a worker",
    method: 'GET',
    path: '/ledger',
    access: 'member',
    query: shape({ ...pageFields, ...filterFields }),
    topics: ['money', 'shifts'],
    answer: gives<Page<LedgerEntry>>(),
  },
  getLedgerTotals: {
    summary: 'The totals of the entries that a filter finds',
    method: 'GET',
    path: '/ledger/totals',
    access: 'member',
    query: shape(filterFields),
    topics: ['money'],
    answer: gives<Totals>(),
  },
  getEntry: {
    summary: 'One ledger entry',
    method: 'GET',
    path: '/ledger/:id',
    access: 'member',
    topics: ['money', 'shifts'],
    answer: gives<LedgerEntry>(),
  },
  addEntry: {
    summary: 'Records income or an expense; the owner can also credit an earning to `memberId`',
    method: 'POST',
    path: '/ledger',
    access: 'member',
    body: shape({
      ...entryFields,
      ...fieldWorkFields,
      id: id(),
      type: entryFields.type.required('required'),
      category: entryFields.category.required('required'),
      amount: entryFields.amount.required('required'),
      memberId: id(),
      vehicleId: id(),
    }),
    answer: gives<LedgerEntry>(),
  },
  editEntry: {
    summary: 'Changes a typed entry until its shift closes',
    method: 'PATCH',
    path: '/ledger/:id',
    access: 'member',
    body: shape({ ...entryFields, ...fieldWorkFields }),
    answer: gives<LedgerEntry>(),
  },
  deleteEntry: {
    summary: 'Deletes a typed entry until its shift closes',
    method: 'DELETE',
    path: '/ledger/:id',
    access: 'member',
    // Some clients and proxies drop the body of a DELETE.
    query: shape(fieldWorkFields),
    body: shape(fieldWorkFields),
    answer: gives<LedgerEntry>(),
  },
} as const;
