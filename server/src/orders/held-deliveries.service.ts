import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  ACTIVE_STATUSES,
  deliveryLines,
  standingRows,
  type HoldCause,
  type ListedHeldDelivery,
  type Order,
  type Page,
  type Proof,
} from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { BooksService } from '../books/books.service';
import { storedRowsOfEvent } from '../books/journal.repository';
import type { PageQuery } from '../database/paging';
import { Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { before, DAY } from '../platform/durations';
import type { FieldWork } from '../shifts/field-work';
import { findShift } from '../shifts/shifts.repository';
import { DispatchService } from './dispatch.service';
import {
  decideHeld,
  findHeld,
  hasWaiting,
  insertHeld,
  listHeld,
  type HeldRow,
} from './held-deliveries.repository';
import { applyStep, type DoorStep } from './order-steps';
import { lockOrder, type OrderRow } from './orders.repository';
import { OrdersService } from './orders.service';

type LateDelivery = Proof & DoorStep & { cause: HoldCause; amountDue: number | undefined };

/** The payment is read from the books, where the owner may have corrected it while it waited. */
async function provenBy({ db }: Caller, delivery: HeldRow): Promise<Proof> {
  const { recipientName, proofPhotoKey, signature } = delivery;
  const [payment] = standingRows(await storedRowsOfEvent(db, delivery.id));
  const paid = {
    collectedAmount: payment?.amount ?? 0,
    method: payment?.method ?? delivery.method,
  };
  return { ...paid, recipientName, proofPhotoKey, signature };
}

/** The payment of a held delivery is booked at once; its charge and fee wait for the owner. */
@Injectable()
export class HeldDeliveriesService {
  constructor(
    private readonly orders: OrdersService,
    private readonly dispatch: DispatchService,
    private readonly books: BooksService,
    private readonly alerts: AlertsService,
  ) {}

  list(caller: Caller, query: PageQuery): Promise<Page<ListedHeldDelivery>> {
    const { db, member, now } = caller;
    if (caller.isOwner) return listHeld(db, query);
    // The order may be a colleague's by now.
    return caller.asCompany(() =>
      listHeld(db, query, { id: member.id, dismissedSince: before(now, DAY) }),
    );
  }

  hold(caller: Caller, order: OrderRow, delivery: LateDelivery, work: FieldWork): Promise<Order> {
    const { id: orderId, number: orderNumber } = order;
    const { collectedAmount, occurredAt, shiftId, lat, lng } = delivery;
    const memberId = caller.member.id;
    return caller.asCompany(async () => {
      if (await hasWaiting(caller.db, orderId, memberId)) throw new Refusal('delivery_held');
      const id = randomUUID();
      await insertHeld(caller.db, { ...delivery, id, orderId, memberId });
      await applyStep(
        caller,
        [order],
        { held: true, goodsInHand: order.goodsInHand && order.assigneeId !== memberId },
        { action: 'hold', workerId: memberId, occurredAt, shiftId, lat, lng },
      );
      const payment = deliveryLines({ ...order, ...delivery, amountToCollect: 0, courierFee: 0 });
      await this.books.record(
        caller,
        { ...work, eventId: id, eventKind: 'payment', memberId, orderId },
        payment,
      );
      await this.alerts.raise(caller, {
        kind: 'held_delivery',
        subjectId: id,
        memberId,
        orderId,
        values: { orderNumber, collectedAmount },
      });
      return this.orders.get(caller, orderId);
    });
  }

  async accept(caller: Caller, id: string): Promise<Order> {
    const { order, delivery, held } = await this.decide(caller, id, 'accepted');
    if (order.status === 'delivered') throw new Refusal('wrong_status');
    const { memberId, shiftId, occurredAt, lat, lng } = delivery;
    const proof = await provenBy(caller, delivery);
    const stillTheirs = order.assigneeId === memberId;

    await applyStep(
      caller,
      [order],
      {
        ...proof,
        status: 'delivered',
        held,
        goodsInHand: false,
        assigneeId: memberId,
        pickedUpAt: (stillTheirs ? order.pickedUpAt : null) ?? occurredAt,
        deliveredAt: occurredAt,
        shiftId,
        eventId: id,
      },
      { action: 'accept', tally: 'delivered', workerId: memberId, occurredAt, shiftId, lat, lng },
    );
    const late = shiftId !== null && (await findShift(caller.db, shiftId))?.status === 'closed';
    const event = {
      eventId: id,
      eventKind: 'delivery',
      memberId,
      orderId: order.id,
      shiftId,
      occurredAt,
      late,
    } as const;
    await this.books.record(
      caller,
      event,
      deliveryLines({ ...order, ...proof, collectedAmount: 0 }),
    );
    if (!stillTheirs && ACTIVE_STATUSES.includes(order.status)) {
      await this.dispatch.tellAssignees(caller, 'orders_taken_back', [order]);
    }
    return this.orders.get(caller, order.id);
  }

  async dismiss(caller: Caller, id: string): Promise<Order> {
    const { order, delivery, held } = await this.decide(caller, id, 'dismissed');
    await applyStep(caller, [order], { held }, { action: 'dismiss', workerId: delivery.memberId });
    return this.orders.get(caller, order.id);
  }

  private async decide(caller: Caller, id: string, status: HeldRow['status']) {
    const { db } = caller;
    const delivery = visible(await findHeld(db, id));
    caller.tx.lock(delivery.memberId);
    const order = visible(await lockOrder(db, delivery.orderId));
    if (!(await decideHeld(db, id, status))) throw new Refusal('wrong_status');
    await this.alerts.clear(caller, 'held_delivery', id);
    return { order, delivery, held: await hasWaiting(db, order.id) };
  }
}
