import type { Point } from '../rules/geometry';
import type { DeliveryMoney } from '../rules/money-events';
import type { Method } from '../rules/money-lines';
import type { OrderAction, OrderState, OrderStatus, ReasonCode } from '../rules/order-path';
import type { Correction, MoneyRow } from './books';

/** Why a draft waits for the owner. `locating` passes by itself. */
export const ORDER_FLAGS = [
  'not_found',
  'check_spelling',
  'ambiguous',
  'far_away',
  'locating',
] as const;
export type OrderFlag = (typeof ORDER_FLAGS)[number];

export interface Place extends Point {
  label: string;
}

export interface Order extends OrderState {
  id: string;
  companyId: string;
  number: number;
  reference: string | null;
  version: number;
  flag: OrderFlag | null;
  /** What a flagged address may have meant. */
  suggestion: Place | null;
  runId: string | null;
  runName: string | null;
  stop: number | null;
  /** The customer and the note are null in the pool, until the order is the worker's. */
  customerId: string | null;
  customer: { id: string; name: string; phone: string | null } | null;
  note: string | null;
  address: string;
  lat: number | null;
  lng: number | null;
  items: string;
  amountToCollect: number;
  courierFee: number;
  /** On a draft, the worker that it goes to once published. */
  assigneeId: string | null;
  assigneeName: string | null;
  claimedAt: string | null;
  pickedUpAt: string | null;
  deliveredAt: string | null;
  recipientName: string | null;
  proofPhotoKey: string | null;
  collectedAmount: number | null;
  method: Method | null;
  reasonCode: ReasonCode | null;
  reasonNote: string | null;
  correction: Correction<Omit<DeliveryMoney, 'customerId'>> | null;
  createdAt: string;
}

export type TimelineAction = OrderAction | 'create' | 'hold' | 'accept' | 'dismiss' | 'correct';

export interface TimelineRow {
  id: number;
  action: TimelineAction;
  /** The status that it led to; null where it changed none, like a former assignee's late work. */
  status: OrderStatus | null;
  /** Names are null where a worker reads of another worker. */
  actorName: string | null;
  workerName: string | null;
  reasonCode: ReasonCode | null;
  note: string | null;
  lat: number | null;
  lng: number | null;
  occurredAt: string;
}

export interface Proof {
  recipientName: string;
  collectedAmount: number;
  method: Method;
  proofPhotoKey: string | null;
  /** SVG path data, drawn in `SIGNATURE_BOX`. */
  signature: string | null;
}

export const SIGNATURE_BOX = { width: 600, height: 300 } as const;

export const HOLD_CAUSES = ['cancelled', 'reassigned', 'repriced', 'right_lost'] as const;
export type HoldCause = (typeof HOLD_CAUSES)[number];

export const HOLD_STATUSES = ['waiting', 'accepted', 'dismissed'] as const;

/** A delivery made offline while its order changed. Its money is booked; the owner decides the rest. */
export interface HeldDelivery extends Proof {
  id: string;
  orderId: string;
  memberId: string;
  memberName: string;
  cause: HoldCause;
  status: (typeof HOLD_STATUSES)[number];
  /** The amount due as the phone showed it. */
  amountDue: number | null;
  lat: number | null;
  lng: number | null;
  occurredAt: string;
}

export interface ListedHeldDelivery extends HeldDelivery {
  orderNumber: number;
  address: string;
}

export interface OrderDetail extends Order {
  /** Null where the caller may not see it. */
  customerBalance: number | null;
  /** How many stops its run has. */
  runStops: number | null;
  copyOfId: string | null;
  signature: string | null;
  timeline: TimelineRow[];
  heldDeliveries: HeldDelivery[];
  moneyRows: MoneyRow[];
}

/** Besides a status, a list can ask for the active orders or the goods in hand. */
export type OrderView = OrderStatus | 'active' | 'goods';

/** How many orders still need something done. */
export type OrderCounts = Record<
  'draft' | 'open' | 'assigned' | 'picked_up' | 'active' | 'goods',
  number
>;
