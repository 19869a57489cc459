import { Injectable } from '@nestjs/common';
import {
  expectedAfterSpending,
  handoffLines,
  subtract,
  type Body,
  type CashHandoff,
  type HandoffDetail,
  type HandoffStatus,
  type Page,
  type Query,
} from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { getBalance } from '../books/balances.repository';
import { BooksService } from '../books/books.service';
import { blankToNull } from '../database/statements';
import { invalid, Refusal, visible } from '../http/refusal';
import { lockWorker } from '../members/lock-worker';
import type { Caller } from '../platform/actor';
import { laterOf } from '../platform/durations';
import { mustSee } from '../platform/must-see';
import { handoffDetail } from './handoff-detail';
import {
  findHandoff,
  findPendingHandoff,
  insertHandoff,
  listHandoffs,
  updateHandoff,
} from './handoffs.repository';

@Injectable()
export class HandoffsService {
  constructor(
    private readonly books: BooksService,
    private readonly alerts: AlertsService,
  ) {}

  async list(caller: Caller, query: Query<'listHandoffs'>): Promise<Page<CashHandoff>> {
    await mustSee(caller, query);
    return listHandoffs(caller.db, { ...query, memberId: caller.subjectOf(query.memberId) });
  }

  async detail({ db }: Caller, id: string): Promise<HandoffDetail> {
    return handoffDetail(db, visible(await findHandoff(db, id)));
  }

  async start(caller: Caller, body: Body<'startHandoff'>): Promise<CashHandoff> {
    const memberId = caller.subjectOf(body.memberId);
    if (!memberId) throw invalid({ memberId: 'required' });
    await lockWorker(caller, memberId);
    await mustSee(caller, { shiftId: body.shiftId });
    if (await findPendingHandoff(caller.db, memberId)) throw new Refusal('handoff_pending');

    const cashAtStart = await getBalance(caller.db, 'cash', memberId);
    const held = Math.max(0, cashAtStart);
    const expected = body.amount ?? held;
    // The owner may count a bag whose takings have not synced yet.
    if (expected > held || (expected === 0 && !caller.isOwner)) throw new Refusal('exceeds_cash');

    const id = await this.books.newEventId(caller, body.id);
    const createdAt = caller.timeOf(body.occurredAt);
    await insertHandoff(caller.db, {
      id,
      memberId,
      expected,
      offered: expected,
      cashAtStart,
      createdAt,
    });
    await this.alerts.raise(caller, {
      kind: 'handoff_pending',
      subjectId: id,
      memberId,
      values: { expected },
    });
    return this.announced(caller, id);
  }

  async confirm(
    caller: Caller,
    id: string,
    { counted, note, ...body }: Body<'confirmHandoff'>,
  ): Promise<CashHandoff> {
    const handoff = await this.lock(caller, id, 'pending');
    const { memberId } = handoff;
    const expected = body.spentFromThisCash
      ? expectedAfterSpending(handoff.expected, await getBalance(caller.db, 'cash', memberId))
      : handoff.expected;
    const difference = subtract(counted, expected);
    const confirmedAt = laterOf(caller.timeOf(body.occurredAt), handoff.createdAt);

    await updateHandoff(caller.db, id, {
      status: 'confirmed',
      expected,
      counted,
      difference,
      note: blankToNull(note),
      confirmedAt,
      confirmedBy: caller.member.id,
    });
    const event = { eventId: id, eventKind: 'handoff', memberId, occurredAt: confirmedAt } as const;
    await this.books.record(caller, event, handoffLines(expected, counted));
    await this.alerts.clear(caller, 'handoff_pending', id);
    await this.alerts.tell(caller, memberId, {
      kind: 'handoff_confirmed',
      subjectId: id,
      values: { counted, difference },
    });
    return this.announced(caller, id);
  }

  async cancel(caller: Caller, id: string): Promise<CashHandoff> {
    await this.lock(caller, id, 'pending');
    await caller.asCompany(() => updateHandoff(caller.db, id, { status: 'cancelled' }));
    await this.alerts.clear(caller, 'handoff_pending', id);
    return this.announced(caller, id);
  }

  async correct(
    caller: Caller,
    id: string,
    { counted, reason, ...body }: Body<'correctHandoff'>,
  ): Promise<CashHandoff> {
    const handoff = await this.lock(caller, id, 'confirmed');
    const expected = body.expected ?? (handoff.correction ?? handoff).expected;
    const correction = {
      expected,
      counted,
      difference: subtract(counted, expected),
      reason,
      at: caller.now,
    };
    await updateHandoff(caller.db, id, { correction });
    const event = { eventId: id, eventKind: 'handoff', memberId: handoff.memberId } as const;
    await this.books.correct(caller, event, handoffLines(expected, counted), reason);
    return this.announced(caller, id);
  }

  private async get({ db }: Caller, id: string): Promise<CashHandoff> {
    return visible(await findHandoff(db, id)).handoff;
  }

  /** A hand-off changes only under its worker's lock. */
  private async lock(caller: Caller, id: string, status: HandoffStatus): Promise<CashHandoff> {
    caller.tx.lock((await this.get(caller, id)).memberId);
    const handoff = await this.get(caller, id);
    if (handoff.status !== status) throw new Refusal('wrong_status');
    return handoff;
  }

  private async announced(caller: Caller, id: string): Promise<CashHandoff> {
    const handoff = await this.get(caller, id);
    caller.announce('money', handoff.memberId);
    return handoff;
  }
}
