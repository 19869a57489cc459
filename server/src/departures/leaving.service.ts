import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { leftInHand, type Member } from '@tallyrun/contract';
import { BooksService } from '../books/books.service';
import { findPendingHandoff } from '../cash/handoffs.repository';
import { HandoffsService } from '../cash/handoffs.service';
import { DocumentsService } from '../documents/documents.service';
import { Refusal } from '../http/refusal';
import { lockWorker } from '../members/lock-worker';
import { MembersService } from '../members/members.service';
import { DispatchService } from '../orders/dispatch.service';
import { applyStep } from '../orders/order-steps';
import type { Caller } from '../platform/actor';
import { ShiftEndService } from '../shifts/shift-end.service';
import { dropKeptAnswers, endMembership, lockOrdersInHand } from './departures.repository';

/** How a worker stops being one of a company. What the company owes them stays on the books. */
@Injectable()
export class LeavingService {
  constructor(
    private readonly members: MembersService,
    private readonly documents: DocumentsService,
    private readonly dispatch: DispatchService,
    private readonly shifts: ShiftEndService,
    private readonly handoffs: HandoffsService,
    private readonly books: BooksService,
  ) {}

  async leave(caller: Caller): Promise<void> {
    const worker = await this.members.get(caller, caller.member.id);
    if (leftInHand(worker).length > 0) throw new Refusal('still_in_hand');
    await caller.asCompany(() => this.part(caller, worker));
  }

  async remove(caller: Caller, memberId: string): Promise<Member> {
    if ((await lockWorker(caller, memberId)).status === 'former')
      throw new Refusal('worker_unavailable');
    const worker = await this.members.get(caller, memberId);
    await this.takeOrdersBack(caller, memberId);
    if (worker.shift) await this.shifts.close(caller, worker.shift.id, {});
    if (worker.cashInHand > 0) {
      const event = {
        eventId: randomUUID(),
        eventKind: 'write_off',
        memberId,
        occurredAt: caller.now,
      } as const;
      await this.books.record(caller, event, [{ kind: 'write_off', amount: worker.cashInHand }]);
    }
    await this.part(caller, worker);
    return this.members.get(caller, memberId);
  }

  private async takeOrdersBack(caller: Caller, memberId: string): Promise<void> {
    const orders = await lockOrdersInHand(caller.db, memberId);
    const goods = (status: 'refused' | 'cancelled') =>
      orders.filter((order) => order.status === status);
    const lost = { action: 'return', reasonCode: 'lost' } as const;
    await this.dispatch.assign(
      caller,
      orders.filter((order) => !order.goodsInHand),
      null,
    );
    await applyStep(caller, goods('refused'), { goodsInHand: false, status: 'returned' }, lost);
    await applyStep(caller, goods('cancelled'), { goodsInHand: false }, lost);
  }

  private async part(caller: Caller, { id, userId, documents }: Member): Promise<void> {
    const pending = await findPendingHandoff(caller.db, id);
    if (pending) await this.handoffs.cancel(caller, pending.id);
    for (const document of documents) await this.documents.delete(caller, document.id);
    if (userId) {
      await endMembership(caller.db, { id, userId });
      caller.tx.setScope('directory');
      await dropKeptAnswers(caller.db, userId);
      caller.tx.setScope('company');
    }
    caller.announce('members', id);
    caller.announce('alerts');
  }
}
