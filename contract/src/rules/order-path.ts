export const ORDER_STATUSES = [
  'draft',
  'open',
  'assigned',
  'picked_up',
  'delivered',
  'refused',
  'returned',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ACTIVE_STATUSES: readonly OrderStatus[] = ['assigned', 'picked_up'];
export const UNFINISHED_STATUSES: readonly OrderStatus[] = ['draft', 'open', ...ACTIVE_STATUSES];

export const isUnfinished = ({ status }: { status: OrderStatus }) =>
  UNFINISHED_STATUSES.includes(status);

/** The statuses that each action starts from. */
const PATH = {
  edit: UNFINISHED_STATUSES,
  publish: ['draft'],
  assign: UNFINISHED_STATUSES,
  claim: ['open'],
  release: ['assigned'],
  pickup: ['assigned'],
  deliver: ACTIVE_STATUSES,
  refuse: ACTIVE_STATUSES,
  return: ['picked_up', 'refused', 'cancelled'],
  cancel: [...UNFINISHED_STATUSES, 'refused'],
  redeliver: ['refused', 'returned'],
} satisfies Record<string, readonly OrderStatus[]>;

export type OrderAction = keyof typeof PATH;

export interface OrderState {
  status: OrderStatus;
  /** Refused, or cancelled after pick-up, and not yet brought back. */
  goodsInHand: boolean;
  /** A late delivery waits for the owner's decision. */
  held: boolean;
  /** The copy that "deliver again" made. */
  copyId: string | null;
}

/** Why an action is not open to an order, or null when it is. */
export function pathBlock(order: OrderState, action: OrderAction) {
  const starts: readonly OrderStatus[] = PATH[action];
  const nothingToReturn = action === 'return' && order.status === 'cancelled' && !order.goodsInHand;
  const copiedAlready = action === 'redeliver' && order.copyId !== null;
  if (!starts.includes(order.status) || nothingToReturn || copiedAlready) return 'wrong_status';
  return order.held && action !== 'pickup' ? 'delivery_held' : null;
}

export const allows = (order: OrderState, action: OrderAction) => pathBlock(order, action) === null;

const COURIER_FAULTS = ['late', 'damaged', 'lost'] as const;

export const REASON_CODES = [
  'customer_refused',
  'not_home',
  'wrong_address',
  'unreachable',
  'no_money',
  'wrong_item',
  ...COURIER_FAULTS,
  'other',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

export const isCourierFault = (reason: ReasonCode) => COURIER_FAULTS.some((f) => f === reason);
