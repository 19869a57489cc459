import {
  add,
  effectOf,
  subtract,
  sumOf,
  type Customer,
  type Debtor,
  type DebtTotals,
  type Order,
} from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import { previewedList, previewedRows, type Shown } from '../outbox/preview';

/** `readBalance` is the balance before the queued writes. */
type PreviewedDebtor = Shown<Debtor> & { readBalance: number };

export const settledDebtor = (customer: Customer): Debtor => ({
  ...customer,
  customerId: customer.id,
  balance: 0,
  owingSince: null,
});

/**
 * The customers of these orders and writes that a whole list of debts lacks. They had no balance
 * when it was read, so the phone can count on from 0 without asking.
 */
export function unlistedCustomers(
  listed: readonly Debtor[],
  orders: readonly Order[],
  writes: readonly OutboxItem[],
): Debtor[] {
  const known = new Map<string, Customer>();
  for (const { customerId: id, customerName: name } of previewedRows(writes)) {
    if (id && name) known.set(id, { id, name, phone: null, address: '' });
  }
  for (const { customer, address } of orders) {
    if (customer) known.set(customer.id, { ...customer, address });
  }
  for (const { id } of previewedList(writes, 'customer', listed)) known.delete(id);
  return [...known.values()].map(settledDebtor);
}

/** A write brings a customer along as the screen showed them, with the work queued before it counted. */
function balanceBefore(writes: readonly OutboxItem[], { id, balance }: Debtor): number {
  const broughtBy = writes.findIndex(({ preview }) =>
    preview?.records?.some((change) => change.id === id && change.record),
  );
  const earlier = previewedRows(writes.slice(0, broughtBy)).filter((row) => row.customerId === id);
  return subtract(balance, effectOf(earlier).debt);
}

/** Customers with queued deliveries, payments and adjustments in their balances. */
export function previewedDebtors(
  writes: readonly OutboxItem[],
  read: readonly Debtor[],
): PreviewedDebtor[] {
  const wasRead = new Set(read.map(({ id }) => id));
  const debtors = new Map<string | null, PreviewedDebtor>();
  for (const debtor of previewedList(writes, 'customer', read)) {
    const balance = wasRead.has(debtor.id) ? debtor.balance : balanceBefore(writes, debtor);
    debtors.set(debtor.id, { ...debtor, balance, readBalance: balance });
  }
  for (const row of previewedRows(writes).reverse()) {
    const debtor = debtors.get(row.customerId);
    if (!debtor) continue;
    debtor.balance = add(debtor.balance, effectOf([row]).debt);
    debtor.owingSince = debtor.balance > 0 ? (debtor.owingSince ?? row.occurredAt) : null;
    debtor.pending ??= row.pending;
  }
  return [...debtors.values()];
}

export function debtTotalsAfter(
  totals: DebtTotals,
  debtors: readonly PreviewedDebtor[],
): DebtTotals {
  const moved = (total: number, partOf: (balance: number) => number) =>
    add(
      total,
      sumOf(debtors, ({ balance, readBalance }) => subtract(partOf(balance), partOf(readBalance))),
    );
  return {
    owed: moved(totals.owed, (balance) => Math.max(0, balance)),
    credit: moved(totals.credit, (balance) => Math.max(0, -balance)),
    debtors: moved(totals.debtors, (balance) => Number(balance > 0)),
  };
}
