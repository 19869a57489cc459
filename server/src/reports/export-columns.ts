import type { MoneyRow, Order } from '@tallyrun/contract';
import type { debtMovements, handoffMovements } from './exports.repository';
import type { Columns } from './spreadsheet';

type RowOf<Query extends (...input: never[]) => Promise<unknown[]>> = Awaited<
  ReturnType<Query>
>[number];

const moneyOf = (order: Order) => order.correction ?? order;

export const ORDER_COLUMNS: Columns<Order> = {
  number: (order) => String(order.number),
  reference: (order) => order.reference,
  created: (order) => new Date(order.createdAt),
  status: (order) => order.status,
  run: (order) => order.runName,
  customer: (order) => order.customer?.name,
  phone: (order) => order.customer?.phone,
  address: (order) => order.address,
  items: (order) => order.items,
  note: (order) => order.note,
  worker: (order) => order.assigneeName,
  amountToCollect: (order) => moneyOf(order).amountToCollect,
  collectedAmount: (order) => moneyOf(order).collectedAmount,
  method: (order) => moneyOf(order).method,
  courierFee: (order) => moneyOf(order).courierFee,
  delivered: (order) => order.deliveredAt && new Date(order.deliveredAt),
  receivedBy: (order) => order.recipientName,
  reasonCode: (order) => order.reasonCode,
  reasonNote: (order) => order.reasonNote,
  correction: (order) => order.correction?.reason,
};

export const LEDGER_COLUMNS: Columns<MoneyRow> = {
  time: (row) => new Date(row.occurredAt),
  worker: (row) => row.memberName,
  type: (row) => row.kind,
  category: (row) => row.category,
  amount: (row) => row.amount,
  method: (row) => row.method,
  order: (row) => row.orderNumber?.toString(),
  customer: (row) => row.customerName,
  note: (row) => row.note,
  receipt: (row) => (row.receiptKey ? 'yes' : 'no'),
  correction: (row) => row.reason,
};

export const HANDOFF_COLUMNS: Columns<RowOf<typeof handoffMovements>> = {
  time: (row) => new Date(row.time),
  worker: (row) => row.worker,
  type: (row) => row.type,
  expected: (row) => row.expected,
  counted: (row) => row.counted,
  difference: (row) => row.difference,
  note: (row) => row.note,
};

export const DEBT_COLUMNS: Columns<RowOf<typeof debtMovements>> = {
  customer: (row) => row.customer,
  phone: (row) => row.phone,
  address: (row) => row.address,
  opening: (row) => row.opening,
  charged: (row) => row.charged,
  paid: (row) => row.paid,
  adjusted: (row) => row.adjusted,
  balance: (row) => row.balance,
};
