import { gives, type Page } from '../api/call';
import { choice, date, pageFields, requiredText, shape } from '../input/fields';
import { signedAmount } from '../input/number-fields';
import type { EventKind } from '../rules/money-events';
import { METHODS, type MoneyLine } from '../rules/money-lines';

export const ROW_CAUSES = ['original', 'edit', 'correction'] as const;
export type RowCause = (typeof ROW_CAUSES)[number];

/** A line as the books keep it. Rows are only ever added. */
export interface MoneyRow extends Required<MoneyLine> {
  id: string;
  /** Shared by the rows of one delivery, entry, hand-off or other event, and by their corrections. */
  eventId: string;
  eventKind: EventKind;
  cause: RowCause;
  /** The row that this one takes back; its amount is then the opposite of that row's. */
  reversesId: string | null;
  /** Why it was corrected. */
  reason: string | null;
  memberId: string;
  memberName: string;
  shiftId: string | null;
  vehicleId: string | null;
  orderId: string | null;
  orderNumber: number | null;
  customerName: string | null;
  note: string | null;
  receiptKey: string | null;
  /** It reached the server after its shift had closed. */
  late: boolean;
  occurredAt: string;
  recordedAt: string;
}

/** A balance and the rows behind it, newest first. Each `amount` is what its row did to the balance. */
export interface Statement extends Page<MoneyRow> {
  balance: number;
}

export interface MoneyEvent {
  id: string;
  /** Oldest first, with edits and corrections. */
  rows: MoneyRow[];
}

/** What a finished record should have said. The record itself keeps its original values. */
export type Correction<Values> = Values & { reason: string; at: string };

/** The rows of an event that still count: neither reversals nor reversed. */
export function standingRows<Row extends Pick<MoneyRow, 'id' | 'reversesId'>>(rows: Row[]): Row[] {
  const reversed = new Set(rows.map((row) => row.reversesId));
  return rows.filter((row) => row.reversesId === null && !reversed.has(row.id));
}

const statement = {
  method: 'GET',
  query: shape(pageFields),
  topics: ['money'],
  answer: gives<Statement>(),
} as const;

export const bookCalls = {
  getCashStatement: {
    ...statement,
    summary: "A worker's cash in hand and the rows behind it",
    path: '/members/:id/cash',
    access: 'member',
  },
  getEarningsStatement: {
    ...statement,
    summary: "A worker's earnings: credited, paid, still owed, and the rows behind them",
    path: '/members/:id/earnings',
    access: 'member',
    answer: gives<Statement & { credited: number; paid: number }>(),
  },
  getDesk: {
    ...statement,
    summary: "The desk's balance and the rows behind it",
    path: '/desk',
    access: 'owner',
  },
  getDifferences: {
    ...statement,
    summary: 'The sum of the shortages and overages of some dates, and the rows behind it',
    path: '/differences',
    access: 'owner',
    query: shape({
      ...pageFields,
      from: date().required('required'),
      to: date().required('required'),
    }),
  },
  getMoneyEvent: {
    summary: 'The rows of one money event, with its edits and corrections',
    method: 'GET',
    path: '/money-events/:id',
    access: 'member',
    topics: ['money'],
    answer: gives<MoneyEvent>(),
  },
  correctMoneyEvent: {
    summary: 'Corrects an entry, payment, adjustment, transfer or write-off; 0 takes it back whole',
    method: 'POST',
    path: '/money-events/:id/corrections',
    access: 'owner',
    body: shape({
      amount: signedAmount().required('required'),
      method: choice(METHODS),
      reason: requiredText(),
    }),
    answer: gives<MoneyEvent>(),
  },
} as const;
