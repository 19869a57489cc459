import {
  add,
  effectOf,
  type Effect,
  type MoneyLine,
  type MoneyRow,
  type Statement,
} from '@tallyrun/contract';
import { newId } from '@/utils/new-id';
import { serverNow } from '../server-clock';
import type { OutboxItem } from './outbox-item';
import { previewedRows, type Shown } from './preview';

type PreviewEvent = Pick<MoneyRow, 'eventId' | 'eventKind' | 'memberId' | 'memberName'> &
  Partial<MoneyRow>;

/** The rows that the server will book for an event's lines. */
export function rowsFor(event: PreviewEvent, lines: (MoneyLine & Partial<MoneyRow>)[]): MoneyRow[] {
  const now = serverNow();
  return lines.map((line) => ({
    id: newId(),
    cause: 'original',
    reversesId: null,
    reason: null,
    method: null,
    category: null,
    atDesk: false,
    note: null,
    receiptKey: null,
    customerId: null,
    customerName: null,
    orderId: null,
    orderNumber: null,
    shiftId: null,
    vehicleId: null,
    late: false,
    occurredAt: now,
    recordedAt: now,
    ...event,
    ...line,
  }));
}

/** A statement of one account with the queued rows of its holder on top, and in its balance. */
export function previewedStatement<Read extends Statement>(
  writes: readonly OutboxItem[],
  statement: Read,
  account: keyof Effect,
  isTheirs: (row: MoneyRow) => boolean = () => true,
): Omit<Read, 'items'> & { items: Shown<MoneyRow>[] } {
  const queued = previewedRows(writes)
    .filter(isTheirs)
    .map((row) => ({ ...row, amount: effectOf([row])[account] }))
    .filter((row) => row.amount !== 0);
  return {
    ...statement,
    balance: add(statement.balance, ...queued.map((row) => row.amount)),
    items: [...queued, ...statement.items],
  };
}
