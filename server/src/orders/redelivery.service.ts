import { Injectable } from '@nestjs/common';
import type { Body, Order } from '@tallyrun/contract';
import { BooksService } from '../books/books.service';
import { takeOrderNumbers } from '../companies/companies.repository';
import { Refusal } from '../http/refusal';
import { lockActiveWorker } from '../members/lock-worker';
import type { Caller } from '../platform/actor';
import { fieldWork, refuseIfSuspended, shiftOfWork } from '../shifts/field-work';
import { DispatchService } from './dispatch.service';
import { applyStep, atTheDoor, lockFor, recordStep } from './order-steps';
import { insertOrders, type NewOrderRow, type OrderRow } from './orders.repository';
import { OrdersService } from './orders.service';

/** Goods still in a worker's hands stay on board with them. Returned goods go to the pool. */
function copyOf(order: OrderRow, at: string) {
  const {
    reference,
    runId,
    stop,
    customerId,
    address,
    lat,
    lng,
    items,
    note,
    amountToCollect,
    courierFee,
  } = order;
  const holder = order.goodsInHand
    ? ({
        status: 'picked_up',
        assigneeId: order.assigneeId,
        assignedAt: at,
        pickedUpAt: at,
      } as const)
    : ({ status: 'open' } as const);
  return {
    ...holder,
    copyOfId: order.id,
    reference,
    runId,
    stop,
    customerId,
    address,
    lat,
    lng,
    items,
    note,
    amountToCollect,
    courierFee,
  };
}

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
    const order = await lockFor(caller, id, 'redeliver');
    if (!order.goodsInHand && !caller.isOwner) throw new Refusal('wrong_status');
    refuseIfSuspended(caller, body);
    const door = atTheDoor(fieldWork(caller, body, await shiftOfWork(caller, body)), body);
    const copyId = await this.books.newEventId(caller, body.id);

    await applyStep(
      caller,
      [order],
      { status: 'returned', goodsInHand: false, copyId },
      { ...door, action: 'redeliver' },
    );
    await caller.asCompany(async () => {
      const number = await takeOrderNumbers(db, company.id, 1);
      const copy: NewOrderRow = {
        ...copyOf(order, door.occurredAt),
        id: copyId,
        number,
        createdAt: door.occurredAt,
        updatedAt: now,
      };
      await insertOrders(db, [copy]);
      await recordStep(caller, [copy], { ...door, action: 'create', status: copy.status });
      if (caller.isOwner) await this.dispatch.tellAssignees(caller, 'orders_assigned', [copy]);
    });
    return this.orders.get(caller, copyId);
  }
}
