import { Injectable } from '@nestjs/common';
import {
  ACTIVE_STATUSES,
  deliveryBlock,
  deliveryLines,
  pathBlock,
  type Body,
  type HoldCause,
  type Order,
  type Proof,
} from '@tallyrun/contract';
import { BooksService } from '../books/books.service';
import { blankToNull } from '../database/statements';
import { Refusal, refuseIf, visible } from '../http/refusal';
import { Accepted } from '../http/serves';
import { MediaService } from '../media/media.service';
import { everHadCashRight } from '../members/members.repository';
import type { Caller } from '../platform/actor';
import { fieldWork, requireShift } from '../shifts/field-work';
import { HeldDeliveriesService } from './held-deliveries.service';
import { applyStep, atTheDoor, implyPickUp, lockForWork } from './order-steps';
import { lockOrder, type OrderRow } from './orders.repository';
import { OrdersService } from './orders.service';

type Delivery = Body<'deliverOrder'>;

const proofOf = (body: Delivery): Proof => ({
  recipientName: body.recipientName,
  collectedAmount: body.collectedAmount,
  method: body.method ?? 'cash',
  proofPhotoKey: body.proofPhotoKey ?? null,
  signature: blankToNull(body.signature) ?? null,
});

@Injectable()
export class DeliveryService {
  constructor(
    private readonly orders: OrdersService,
    private readonly held: HeldDeliveriesService,
    private readonly books: BooksService,
    private readonly media: MediaService,
  ) {}

  async deliver(caller: Caller, id: string, body: Delivery): Promise<Order | Accepted<Order>> {
    const { member } = caller;
    const { order, overtaken } = await lockForWork(caller, id, body);
    const cause = await this.causeToHold(caller, order, overtaken, body);
    if (!cause) {
      refuseIf(pathBlock(order, 'deliver'));
      refuseIf(deliveryBlock(member, order.amountToCollect, body.collectedAmount));
    }
    const work = fieldWork(caller, body, await requireShift(caller, body));
    const door = atTheDoor(work, body);
    const proof = proofOf(body);
    await this.media.attach(caller, proof.proofPhotoKey, member.id);
    if (cause) {
      return new Accepted(
        await this.held.hold(
          caller,
          order,
          { ...proof, ...door, cause, amountDue: body.amountDue },
          work,
        ),
      );
    }

    const pickedUpAt = implyPickUp(caller, order, door);
    await applyStep(
      caller,
      [order],
      {
        ...proof,
        status: 'delivered',
        pickedUpAt,
        deliveredAt: work.occurredAt,
        shiftId: work.shiftId,
        eventId: id,
      },
      { ...door, action: 'deliver', tally: 'delivered' },
    );
    const event = {
      ...work,
      eventId: id,
      eventKind: 'delivery',
      memberId: member.id,
      orderId: id,
    } as const;
    await this.books.record(caller, event, deliveryLines({ ...order, ...proof }));
    return this.orders.get(caller, id);
  }

  async correct(
    caller: Caller,
    id: string,
    { reason, ...changes }: Body<'correctDelivery'>,
  ): Promise<Order> {
    const { assigneeId: memberId } = await this.orders.get(caller, id);
    if (memberId) caller.tx.lock(memberId);
    const order = visible(await lockOrder(caller.db, id));
    const { eventId, shiftId, customerId } = order;
    if (!eventId || !memberId || order.assigneeId !== memberId) throw new Refusal('wrong_status');

    const { amountToCollect, courierFee, method } = order.correction ?? order;
    const money = { amountToCollect, courierFee, method: method ?? 'cash', ...changes };
    await applyStep(
      caller,
      [order],
      { correction: { ...money, reason, at: caller.now } },
      { action: 'correct', note: reason },
    );
    const event = { eventId, eventKind: 'delivery', memberId, shiftId, orderId: id } as const;
    await this.books.correct(caller, event, deliveryLines({ ...money, customerId }), reason);
    return this.orders.get(caller, id);
  }

  /** What changed behind the back of a phone that queued this delivery, if anything did. */
  private async causeToHold(
    caller: Caller,
    order: OrderRow,
    overtaken: boolean,
    body: Delivery,
  ): Promise<HoldCause | null> {
    if (body.occurredAt === undefined) return null;
    if (!overtaken && !ACTIVE_STATUSES.includes(order.status)) return null;

    const amountDue = body.amountDue ?? order.amountToCollect;
    const block = deliveryBlock(caller.member, amountDue, body.collectedAmount);
    if (block === 'cannot_handle_cash' && !(await everHadCashRight(caller.db, caller.member.id))) {
      throw new Refusal(block);
    }
    if (order.status === 'cancelled') return 'cancelled';
    if (overtaken || order.held) return 'reassigned';
    if (amountDue !== order.amountToCollect) return 'repriced';
    return block && 'right_lost';
  }
}
