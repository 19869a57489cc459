import { pathBlock, pinOf, type OrderAction, type OrderStatus } from '@tallyrun/contract';
import { Refusal, refuseIf, visible } from '../http/refusal';
import { Caller, type Actor } from '../platform/actor';
import type { FieldWork } from '../shifts/field-work';
import { lockOrder, updateOrders, type OrderChanges, type OrderRow } from './orders.repository';
import { insertTimeline, wasEverAssigned, type NewTimelineRow } from './timeline.repository';

type Subject = Pick<OrderRow, 'id' | 'status'> & { assigneeId?: string | null };
export type Step = Pick<NewTimelineRow, 'action'> & Partial<Omit<NewTimelineRow, 'orderId'>>;

/** Puts a step on the timelines of orders, and tells those who could see them. */
export function recordStep(
  actor: Actor,
  orders: Subject[],
  step: Step | ((order: Subject) => Step),
): void {
  const rows = orders.map((order): NewTimelineRow => ({
    orderId: order.id,
    actorId: actor instanceof Caller ? actor.member.id : null,
    workerId: order.status === 'draft' ? null : order.assigneeId,
    occurredAt: actor.now,
    recordedAt: actor.now,
    ...(typeof step === 'function' ? step(order) : step),
  }));
  actor.tx.unawaited(insertTimeline(actor.db, rows));

  const concerned = [
    ...orders.map((order) => order.assigneeId),
    ...rows.map((row) => row.workerId),
  ];
  for (const workerId of new Set(concerned)) actor.announce('orders', workerId);
  if ([...orders, ...rows].some(({ status }) => status === 'open')) actor.announce('pool');
}

/** The one way that locked orders change: new values, a new version and a row on each timeline. */
export async function applyStep(
  actor: Actor,
  orders: Subject[],
  changes: OrderChanges & { status?: OrderStatus },
  step: Step,
): Promise<void> {
  if (orders.length === 0) return;
  const ids = orders.map((order) => order.id);
  await actor.asCompany(() => updateOrders(actor.db, ids, changes, actor.now));
  recordStep(actor, orders, { status: changes.status, ...step });
}

/** Locks an order that the caller can see, if the action is open to it. */
export async function lockFor(caller: Caller, id: string, action: OrderAction): Promise<OrderRow> {
  const order = visible(await lockOrder(caller.db, id));
  refuseIf(pathBlock(order, action));
  return order;
}

/**
 * Locks an order for work at the door. Queued work is `overtaken` when the order was cancelled or
 * left the worker while their phone was offline; it is then kept, whatever the order's status.
 */
export async function lockForWork(
  caller: Caller,
  id: string,
  { occurredAt }: { occurredAt?: string },
) {
  if (occurredAt === undefined || caller.isOwner) {
    return { order: visible(await lockOrder(caller.db, id)), overtaken: false };
  }
  return caller.asCompany(async () => {
    const order = visible(await lockOrder(caller.db, id));
    if (order.assigneeId === caller.member.id && order.status !== 'draft') {
      return { order, overtaken: order.status === 'cancelled' };
    }
    const overtaken = await wasEverAssigned(caller.db, id, caller.member.id);
    if (!overtaken && order.status !== 'open') throw new Refusal('access_denied');
    return { order, overtaken };
  });
}

/** When and where a worker took a step. A position is kept only during a shift. */
export function atTheDoor(
  { occurredAt, shiftId }: FieldWork,
  place: { lat?: number | null; lng?: number | null },
) {
  return { occurredAt, shiftId, ...(shiftId ? pinOf(place) : null) };
}

export type DoorStep = ReturnType<typeof atTheDoor>;

/** Delivering or refusing an assigned order records the pick-up with it. Gives the time of pick-up. */
export function implyPickUp(
  caller: Caller,
  order: OrderRow,
  { occurredAt, shiftId, lat, lng }: DoorStep,
): string {
  if (order.status === 'assigned') {
    recordStep(caller, [order], {
      action: 'pickup',
      status: 'picked_up',
      occurredAt,
      shiftId,
      lat,
      lng,
    });
  }
  return order.pickedUpAt ?? occurredAt;
}
