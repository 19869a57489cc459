import { Injectable } from '@nestjs/common';
import { pathBlock, type Body, type Order } from '@tallyrun/contract';
import { BooksService } from '../books/books.service';
import { takeOrderNumbers } from '../companies/companies.repository';
import { Refusal, refuseIf } from '../http/refusal';
import { lockActiveWorker } from '../members/lock-worker';
import type { Caller } from '../platform/actor';
import { fieldWork, refuseIfSuspended, shiftOfWork } from '../shifts/field-work';
import { DispatchService } from './dispatch.service';
import {
  applyStep,
  atTheDoor,
  lockForWork,
  recordStep,
  type DoorStep,
  type Step,
} from './order-steps';
import { insertOrders, type NewOrderRow, type OrderRow } from './orders.repository';
import { OrdersService } from './orders.service';

function detailsOf(order: OrderRow) {
  const { reference, runId, stop, customerId, address, lat, lng, items, note } = order;
  const prices = { amountToCollect: order.amountToCollect, courierFee: order.courierFee };
  return { ...prices, reference, runId, stop, customerId, address, lat, lng, items, note };
}

/** Goods still in a worker's hands stay on board with them. Returned goods go to the pool. */
const placingOf = ({ goodsInHand, assigneeId }: OrderRow, at: string) =>
  goodsInHand
    ? ({ status: 'picked_up', assigneeId, assignedAt: at, pickedUpAt: at } as const)
    : ({ status: 'open' } as const);

@Injectable()
export class RedeliveryService {
  constructor(
    private readonly orders: OrdersService,
    private readonly dispatch: DispatchService,
    private readonly books: BooksService,
  ) {}

  async redeliver(caller: Caller, id: string, body: Body<'redeliverOrder'>): Promise<Order> {
    const { db, company, now } = caller;
    if (caller.isOwner) {
      const { goodsInHand, assigneeId } = await this.orders.get(caller, id);
      if (goodsInHand && assigneeId) await lockActiveWorker(caller, assigneeId);
    }
    const { order, overtaken } = await lockForWork(caller, id, body);
    if (!overtaken) {
      refuseIf(pathBlock(order, 'redeliver'));
      if (!order.goodsInHand && !caller.isOwner) throw new Refusal('wrong_status');
    }
    refuseIfSuspended(caller, body);
    const door = atTheDoor(fieldWork(caller, body, await shiftOfWork(caller, body)), body);
    const step = { ...door, action: 'redeliver' } as const;
    const copyId = await this.books.newEventId(caller, body.id);

    await caller.asCompany(async () => {
      const placing = overtaken
        ? await this.keepAsCancelled(caller, order, step)
        : await this.closeAsReturned(caller, order, step, copyId);
      const copy: NewOrderRow = {
        ...detailsOf(order),
        ...placing,
        id: copyId,
        copyOfId: id,
        number: await takeOrderNumbers(db, company.id, 1),
        createdAt: door.occurredAt,
        updatedAt: now,
      };
      await insertOrders(db, [copy]);
      recordStep(caller, [copy], { ...door, action: 'create', status: copy.status });
      if (caller.isOwner) await this.dispatch.tellAssignees(caller, 'orders_assigned', [copy]);
    });
    return this.orders.get(caller, copyId);
  }

  private async closeAsReturned(
    caller: Caller,
    order: OrderRow,
    step: Step & DoorStep,
    copyId: string,
  ) {
    await applyStep(caller, [order], { status: 'returned', goodsInHand: false, copyId }, step);
    return placingOf(order, step.occurredAt);
  }

  /** The phone may have delivered its copy since. A cancelled copy lets that delivery be held. */
  private async keepAsCancelled(caller: Caller, order: OrderRow, step: Step) {
    const assigneeId = caller.member.id;
    const goodsInHand = order.goodsInHand && order.assigneeId === assigneeId;
    const late = { ...step, workerId: assigneeId };
    if (goodsInHand) await applyStep(caller, [order], { goodsInHand: false }, late);
    else recordStep(caller, [order], late);
    return { status: 'cancelled', assigneeId, goodsInHand } as const;
  }
}
