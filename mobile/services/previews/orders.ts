import {
  ACTIVE_STATUSES,
  add,
  effectOf,
  mentions,
  type Order,
  type OrderCounts,
  type OrderDetail,
  type OrderView,
  type Query,
} from '@tallyrun/contract';
import type { OutboxItem } from '../outbox/outbox-item';
import {
  type OrderStanding,
  previewedList,
  previewedRows,
  type RecordChange,
  type Shown,
  unmarked,
} from '../outbox/preview';
import { serverNow } from '../server-clock';
import { netOf, orderMoves } from './order-moves';
import { queuedSteps } from './timeline';

export type ShownOrder = Shown<OrderDetail>;

const BLANK_DETAILS: Omit<OrderDetail, keyof Order> = {
  customerBalance: null,
  runStops: null,
  copyOfId: null,
  signature: null,
  timeline: [],
  heldDeliveries: [],
  moneyRows: [],
};

export const withBlankDetails = (order: Shown<Order>): ShownOrder => ({
  ...BLANK_DETAILS,
  ...order,
});

/** What any order starts with. Its number is 0 until the server has given it one. */
export const freshOrder = () => ({
  ...BLANK_DETAILS,
  number: 0,
  version: 0,
  goodsInHand: false,
  held: false,
  copyId: null,
  flag: null,
  suggestion: null,
  claimedAt: null,
  pickedUpAt: null,
  deliveredAt: null,
  recipientName: null,
  proofPhotoKey: null,
  collectedAmount: null,
  method: null,
  reasonCode: null,
  reasonNote: null,
  correction: null,
  createdAt: serverNow(),
});

export function orderChange(
  order: Shown<Order>,
  patch: Partial<OrderDetail> = {},
): RecordChange<'order'> {
  // The details that a screen shows hold earlier queued money, which must not count twice.
  const record = { ...unmarked(order), ...BLANK_DETAILS };
  return { kind: 'order', id: order.id, record, patch };
}

export function isInView(order: OrderStanding, view: OrderView | undefined): boolean {
  if (view === 'active') return ACTIVE_STATUSES.includes(order.status);
  if (view === 'goods') return order.goodsInHand === true;
  return view === undefined || order.status === view;
}

/** A list after queued writes, which may have moved orders into it or out of it. */
export function previewedOrders(
  writes: readonly OutboxItem[],
  orders: readonly Order[],
  { status, assigneeId, runId, q = '' }: Query<'listOrders'>,
): Shown<Order>[] {
  const found = new Set(orders.map((order) => order.id));
  const matchesSearch = ({ id, address, customer }: Order) =>
    found.has(id) || mentions(`${address} ${customer?.name ?? ''}`, q);
  return previewedList(writes, 'order', orders).filter(
    (order) =>
      isInView(order, status) &&
      (!assigneeId || order.assigneeId === assigneeId) &&
      (!runId || order.runId === runId) &&
      matchesSearch(order),
  );
}

/** The counts after queued writes, each of which takes its orders out of some views and into others. */
export function previewedCounts(writes: readonly OutboxItem[], read: OrderCounts): OrderCounts {
  const counts = { ...read };
  const moves = orderMoves(writes);
  for (const view of Object.keys(counts) as (keyof OrderCounts)[])
    counts[view] += netOf(moves, (order) => isInView(order, view));
  return counts;
}

/** Orders in full after queued writes, with the money that those will book. */
export function previewedDetails(
  writes: readonly OutboxItem[],
  orders: readonly OrderDetail[],
): ShownOrder[] {
  const rows = previewedRows(writes).reverse();
  const steps = queuedSteps(writes);
  return previewedList(writes, 'order', orders).map((listed) => {
    const order = 'timeline' in listed ? listed : withBlankDetails(listed);
    const ofCustomer = rows.filter((row) => row.customerId === order.customerId);
    const ofOrder = rows.filter((row) => row.orderId === order.id);
    const ownSteps = steps.get(order.id) ?? [];
    // An order that no write touches stays the same object, so nothing draws it again.
    if (ofCustomer.length + ofOrder.length + ownSteps.length === 0) return order;
    const { debt } = effectOf(ofCustomer);
    return {
      ...order,
      customerBalance: order.customerBalance === null ? null : add(order.customerBalance, debt),
      timeline: [...order.timeline, ...ownSteps],
      moneyRows: [...order.moneyRows, ...ofOrder],
    };
  });
}
