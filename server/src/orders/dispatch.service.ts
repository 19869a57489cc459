import { Injectable } from '@nestjs/common';
import { allows, type BulkOutcome, type Order, type OrderAction } from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { Refusal } from '../http/refusal';
import { lockActiveWorker } from '../members/lock-worker';
import type { Actor, Caller } from '../platform/actor';
import { applyStep, lockFor } from './order-steps';
import { CANCELLATION, lockOrders, type OrderRow } from './orders.repository';
import { OrdersService } from './orders.service';

type News = 'orders_assigned' | 'orders_taken_back' | 'orders_cancelled';
type Told = Pick<OrderRow, 'id' | 'number' | 'status'> & { assigneeId?: string | null };

/** The owner's say over who has an order. */
@Injectable()
export class DispatchService {
  constructor(
    private readonly orders: OrdersService,
    private readonly alerts: AlertsService,
  ) {}

  async assignOne(caller: Caller, id: string, assigneeId: string | null): Promise<Order> {
    if (assigneeId) await lockActiveWorker(caller, assigneeId);
    await this.assign(caller, [await lockFor(caller, id, 'assign')], assigneeId);
    return this.orders.get(caller, id);
  }

  async assignMany(caller: Caller, ids: string[], assigneeId: string | null): Promise<BulkOutcome> {
    if (assigneeId) await lockActiveWorker(caller, assigneeId);
    return this.forEachThatAllows(caller, ids, 'assign', (orders) =>
      this.assign(caller, orders, assigneeId),
    );
  }

  async cancelOne(caller: Caller, id: string): Promise<Order> {
    await this.cancel(caller, [await lockFor(caller, id, 'cancel')]);
    return this.orders.get(caller, id);
  }

  cancelMany(caller: Caller, ids: string[]): Promise<BulkOutcome> {
    return this.forEachThatAllows(caller, ids, 'cancel', (orders) => this.cancel(caller, orders));
  }

  /** Gives locked orders to a locked worker, or to the pool. Those that are there already stay as they are. */
  async assign(
    actor: Actor,
    orders: OrderRow[],
    assigneeId: string | null,
    action: 'assign' | 'publish' = 'assign',
  ): Promise<void> {
    const moving = orders.filter(
      (order) => order.status === 'draft' || order.assigneeId !== assigneeId,
    );
    const status = assigneeId ? 'assigned' : 'open';
    await applyStep(
      actor,
      moving,
      {
        status,
        assigneeId,
        assignedAt: assigneeId && actor.now,
        claimedAt: null,
        pickedUpAt: null,
        flag: null,
        suggestion: null,
      },
      { action, workerId: assigneeId },
    );
    await this.tellAssignees(actor, 'orders_taken_back', moving);
    await this.tellAssignees(
      actor,
      'orders_assigned',
      moving.map((order) => ({ ...order, status, assigneeId })),
    );
  }

  /** One alert for each worker, however many of their orders it is about. */
  async tellAssignees(actor: Actor, kind: News, orders: Told[]): Promise<void> {
    const known = orders.filter((order) => order.status !== 'draft');
    for (const workerId of new Set(known.map((order) => order.assigneeId))) {
      const theirs = known.filter((order) => order.assigneeId === workerId);
      const [first] = theirs;
      if (!workerId || !first) continue;
      const values = { count: theirs.length, orderNumber: first.number };
      await this.alerts.tell(actor, workerId, {
        kind,
        subjectId: first.id,
        orderId: first.id,
        values,
      });
    }
  }

  private async cancel(caller: Caller, orders: OrderRow[]): Promise<void> {
    await applyStep(caller, orders, CANCELLATION, { action: 'cancel' });
    await this.tellAssignees(caller, 'orders_cancelled', orders);
  }

  private async forEachThatAllows(
    caller: Caller,
    ids: string[],
    action: OrderAction,
    act: (orders: OrderRow[]) => Promise<void>,
  ): Promise<BulkOutcome> {
    const orders = await lockOrders(caller.db, ids);
    if (orders.length < new Set(ids).size) throw new Refusal('access_denied');
    const fitting = orders.filter((order) => allows(order, action));
    await act(fitting);
    return { changed: fitting.length, skipped: orders.length - fitting.length };
  }
}
