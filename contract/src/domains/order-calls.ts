import { gives, type Page } from '../api/call';
import { LIMITS } from '../api/limits';
import {
  choice,
  date,
  fieldWorkFields,
  filledText,
  flag,
  id,
  ids,
  pageFields,
  phone,
  positionFields,
  requiredText,
  shape,
  text,
} from '../input/fields';
import { amountOrZero, wholeNumber } from '../input/number-fields';
import { METHODS } from '../rules/money-lines';
import { ORDER_STATUSES, REASON_CODES } from '../rules/order-path';
import type { ListedHeldDelivery, Order, OrderCounts, OrderDetail, OrderView } from './orders';

/** `stop` is the order to drive them in. `nearest` needs `lat` and `lng`. */
export const ORDER_SORTS = ['newest', 'oldest', 'fee', 'nearest', 'stop'] as const;
export type OrderSort = (typeof ORDER_SORTS)[number];

const orderFields = {
  ...positionFields,
  customerId: id(),
  customer: shape({ name: text(), phone: phone().nullable() }).optional().default(undefined),
  address: filledText(),
  items: text(),
  amountToCollect: amountOrZero(),
  courierFee: amountOrZero(),
  note: text().nullable(),
  reference: text().nullable(),
};

const atTheDoor = { ...fieldWorkFields, ...positionFields };

const reasonFields = {
  ...atTheDoor,
  reasonCode: choice(REASON_CODES),
  reasonNote: text()
    .nullable()
    .when('reasonCode', { is: 'other', then: () => requiredText() }),
};

const read = { method: 'GET', access: 'member', topics: ['orders', 'pool'] } as const;
const step = { method: 'POST', answer: gives<Order>() } as const;
const selection = ids(LIMITS.runRows).required('required');

/** What came of an action on many orders: those that it did not fit are left as they were. */
export interface BulkOutcome {
  changed: number;
  skipped: number;
}

export const orderCalls = {
  listOrders: {
    ...read,
    summary: 'Orders: all for the owner; their own and the pool for a worker',
    path: '/orders',
    query: shape({
      ...pageFields,
      ...positionFields,
      status: choice<OrderView>([...ORDER_STATUSES, 'active', 'goods']),
      runId: id(),
      assigneeId: id(),
      customerId: id(),
      deliveredOn: date(),
      q: text(),
      sort: choice(ORDER_SORTS),
    }),
    answer: gives<Page<Order>>(),
  },
  countOrders: {
    ...read,
    summary: 'How many orders wait at each step',
    path: '/orders/counts',
    answer: gives<OrderCounts>(),
  },
  listOrdersInHand: {
    ...read,
    summary: "The worker's active orders and goods in hand in full, for working offline",
    path: '/orders/in-hand',
    access: 'worker',
    query: shape(pageFields),
    topics: ['orders', 'money'],
    answer: gives<Page<OrderDetail>>(),
  },
  getOrder: {
    ...read,
    summary: 'An order with its timeline, proof and money',
    path: '/orders/:id',
    topics: ['orders', 'pool', 'money'],
    answer: gives<OrderDetail>(),
  },
  createOrder: {
    ...step,
    summary: 'Creates an order: in the pool, assigned, or a draft',
    path: '/orders',
    access: 'owner',
    body: shape({
      ...orderFields,
      id: id(),
      address: orderFields.address.required('required'),
      amountToCollect: orderFields.amountToCollect.required('required'),
      courierFee: orderFields.courierFee.required('required'),
      assigneeId: id().nullable(),
      draft: flag(),
    }),
  },
  editOrder: {
    ...step,
    summary: 'Changes an order until it is finished',
    method: 'PATCH',
    path: '/orders/:id',
    access: 'owner',
    body: shape(orderFields),
  },
  publishOrder: {
    ...step,
    summary: 'Sends a draft to its worker or the pool, with the given pin if any',
    path: '/orders/:id/publish',
    access: 'owner',
    body: shape({ ...positionFields, address: filledText() }),
  },
  assignOrder: {
    ...step,
    summary: 'Gives an order to a worker, or to the pool with null',
    path: '/orders/:id/assign',
    access: 'owner',
    body: shape({ assigneeId: id().nullable().defined('required') }),
  },
  cancelOrder: {
    ...step,
    summary: 'Cancels an order that is not delivered',
    path: '/orders/:id/cancel',
    access: 'owner',
  },
  assignOrders: {
    ...step,
    summary: 'Gives many orders to a worker or to the pool',
    path: '/orders/assign',
    access: 'owner',
    body: shape({ ids: selection, assigneeId: id().nullable().defined('required') }),
    answer: gives<BulkOutcome>(),
  },
  cancelOrders: {
    ...step,
    summary: 'Cancels many orders',
    path: '/orders/cancel',
    access: 'owner',
    body: shape({ ids: selection }),
    answer: gives<BulkOutcome>(),
  },
  claimOrder: {
    ...step,
    summary: 'Takes an order from the pool, as it was at `version`',
    path: '/orders/:id/claim',
    access: 'worker',
    body: shape({ ...positionFields, version: wholeNumber(0, 2 ** 31 - 1).required('required') }),
  },
  releaseOrder: {
    ...step,
    summary: 'Gives an order back to the pool before pick-up',
    path: '/orders/:id/release',
    access: 'worker',
    body: shape(atTheDoor),
  },
  pickUpOrder: {
    ...step,
    summary: 'Records that the goods are on board',
    path: '/orders/:id/pickup',
    access: 'worker',
    body: shape(atTheDoor),
  },
  deliverOrder: {
    ...step,
    summary: 'Delivers with proof, and books income, earning and debt. 202 when held',
    path: '/orders/:id/deliver',
    access: 'worker',
    body: shape({
      ...atTheDoor,
      recipientName: requiredText(),
      collectedAmount: amountOrZero().required('required'),
      method: choice(METHODS),
      proofPhotoKey: id().nullable(),
      signature: text(LIMITS.signatureLength).nullable(),
      amountDue: amountOrZero(),
    }),
  },
  refuseOrder: {
    ...step,
    summary: 'Records a refusal; the goods stay in hand',
    path: '/orders/:id/refuse',
    access: 'worker',
    body: shape({ ...reasonFields, reasonCode: reasonFields.reasonCode.required('required') }),
  },
  returnOrder: {
    ...step,
    summary: 'Records that the goods are back. Goods in hand need no second reason',
    path: '/orders/:id/return',
    access: 'member',
    body: shape(reasonFields),
  },
  redeliverOrder: {
    ...step,
    summary: 'Closes a refused order as returned, and answers with a linked copy to deliver',
    path: '/orders/:id/redeliver',
    access: 'member',
    body: shape({ ...atTheDoor, id: id() }),
  },
  correctDelivery: {
    ...step,
    summary: "Corrects a delivered order's money",
    path: '/orders/:id/corrections',
    access: 'owner',
    body: shape({
      collectedAmount: amountOrZero().required('required'),
      method: choice(METHODS),
      amountToCollect: amountOrZero(),
      courierFee: amountOrZero(),
      reason: requiredText(),
    }),
  },
  listHeldDeliveries: {
    summary:
      'Held deliveries that wait, newest first; a worker also gets their dismissed ones for a day',
    method: 'GET',
    path: '/held-deliveries',
    access: 'member',
    query: shape(pageFields),
    topics: ['orders', 'money'],
    answer: gives<Page<ListedHeldDelivery>>(),
  },
  acceptHeldDelivery: {
    ...step,
    summary: 'Delivers the order with a held proof',
    path: '/held-deliveries/:id/accept',
    access: 'owner',
  },
  dismissHeldDelivery: {
    ...step,
    summary: 'Sets a held delivery aside; what was paid stays as credit',
    path: '/held-deliveries/:id/dismiss',
    access: 'owner',
  },
} as const;
