import { Injectable } from '@nestjs/common';
import {
  allows,
  claimBlock,
  isCourierFault,
  pathBlock,
  pinOf,
  type Body,
  type Order,
  type OrderAction,
} from '@tallyrun/contract';
import { blankToNull } from '../database/statements';
import { invalid, Refusal, refuseIf } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { fieldWork, refuseIfSuspended, shiftOfWork } from '../shifts/field-work';
import {
  applyStep,
  atTheDoor,
  implyPickUp,
  lockForWork,
  recordStep,
  type DoorStep,
  type Step,
} from './order-steps';
import { takeFromPool, workloadOf, type OrderRow } from './orders.repository';
import { OrdersService } from './orders.service';

type Reasoned = Body<'returnOrder'>;

const reasonOf = ({ reasonCode, reasonNote }: Reasoned) => ({
  reasonCode,
  reasonNote: blankToNull(reasonNote),
});
const tallyOf = ({ reasonCode }: Reasoned) =>
  reasonCode && isCourierFault(reasonCode) ? 'at_fault' : null;

/** A worker's steps with an order, short of delivering it. */
@Injectable()
export class CourierWorkService {
  constructor(private readonly orders: OrdersService) {}

  async claim(caller: Caller, id: string, body: Body<'claimOrder'>): Promise<Order> {
    const { db, member, now } = caller;
    // The worker's writes run one at a time, so this count still holds at the update.
    const { shiftId, activeOrders } = await workloadOf(db, member.id);
    refuseIf(claimBlock(member, { onShift: shiftId !== null, activeOrders }));
    const claim = { id, version: body.version, memberId: member.id, now };
    const order = await caller.asCompany(() => takeFromPool(db, claim));
    if (!order) throw new Refusal('already_taken');
    recordStep(caller, [{ id, status: 'open' }], {
      action: 'claim',
      status: 'assigned',
      workerId: member.id,
      ...pinOf(body),
    });
    return order;
  }

  release(caller: Caller, id: string, body: Body<'releaseOrder'>): Promise<Order> {
    return this.work(caller, id, 'release', body, (order, step) => {
      const changes = {
        status: 'open',
        assigneeId: null,
        assignedAt: null,
        claimedAt: null,
      } as const;
      return applyStep(caller, [order], changes, {
        ...step,
        tally: order.claimedAt ? 'dropped' : null,
      });
    });
  }

  pickUp(caller: Caller, id: string, body: Body<'pickUpOrder'>): Promise<Order> {
    return this.work(caller, id, 'pickup', body, (order, step) => {
      refuseIfSuspended(caller, body);
      return applyStep(caller, [order], { status: 'picked_up', pickedUpAt: step.occurredAt }, step);
    });
  }

  refuse(caller: Caller, id: string, body: Body<'refuseOrder'>): Promise<Order> {
    return this.work(caller, id, 'refuse', body, async (order, step) => {
      const pickedUpAt = implyPickUp(caller, order, step);
      const changes = {
        ...reasonOf(body),
        status: 'refused',
        goodsInHand: true,
        pickedUpAt,
      } as const;
      await applyStep(caller, [order], changes, { ...step, tally: tallyOf(body) });
    });
  }

  return(caller: Caller, id: string, body: Reasoned): Promise<Order> {
    return this.work(caller, id, 'return', body, (order, step) => {
      if (order.goodsInHand) {
        // The first reason stands, and a cancelled order stays cancelled.
        return applyStep(
          caller,
          [order],
          { goodsInHand: false, status: order.status === 'refused' ? 'returned' : undefined },
          step,
        );
      }
      if (!body.reasonCode) throw invalid({ reasonCode: 'required' });
      return applyStep(
        caller,
        [order],
        { ...reasonOf(body), status: 'returned' },
        { ...step, tally: tallyOf(body) },
      );
    });
  }

  private async work(
    caller: Caller,
    id: string,
    action: OrderAction,
    body: Reasoned,
    take: (order: OrderRow, step: Step & DoorStep) => Promise<void>,
  ): Promise<Order> {
    const { order, overtaken } = await lockForWork(caller, id, body);
    const door = atTheDoor(fieldWork(caller, body, await shiftOfWork(caller, body)), body);
    const step = {
      ...door,
      action,
      reasonCode: body.reasonCode,
      note: blankToNull(body.reasonNote),
    };
    const stillTheirs = order.assigneeId === caller.member.id;

    if (overtaken && !(stillTheirs && allows(order, action))) {
      return caller.asCompany(async () => {
        const late = { ...step, workerId: caller.member.id };
        // Goods that were fetched for an order cancelled meanwhile still have to come back.
        if (stillTheirs && (action === 'pickup' || action === 'refuse'))
          await applyStep(caller, [order], { goodsInHand: true }, late);
        else recordStep(caller, [order], late);
        return this.orders.get(caller, id);
      });
    }
    refuseIf(pathBlock(order, action));
    await take(order, step);
    return this.orders.get(caller, id);
  }
}
