import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  effectOf,
  negate,
  overageExplainedBy,
  standingRows,
  subtract,
  withoutZeros,
  type EventKind,
  type MoneyLine,
} from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { Refusal } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { moveBalances, type Movement } from './balances.repository';
import { ACCOUNTS, HOLDERS } from './books.tables';
import {
  insertRows,
  isEventIdTaken,
  storedRowsOfEvent,
  type JournalRow,
  type NewJournalRow,
} from './journal.repository';
import { firstHandoffAfter, overageOf } from './late-cash.repository';

/** What the lines of one event have in common. */
export interface BookEvent {
  eventId: string;
  eventKind: EventKind;
  /** Whose money it is. */
  memberId: string;
  occurredAt: string;
  shiftId?: string | null;
  orderId?: string | null;
  late?: boolean;
}

export type BookLine = MoneyLine &
  Partial<Pick<JournalRow, 'id' | 'note' | 'receiptKey' | 'vehicleId'>>;

type Draft = BookEvent &
  BookLine &
  Partial<Pick<JournalRow, 'cause' | 'reason' | 'reversesId' | 'missedHandoffId'>>;

/** The only writer of money: it adds rows to the journal and moves the balances by them. */
@Injectable()
export class BooksService {
  constructor(private readonly alerts: AlertsService) {}

  /** The id of a new event. A sender's own id must not be one whose rows it would then join. */
  async newEventId(caller: Caller, id: string | undefined): Promise<string> {
    if (id === undefined) return randomUUID();
    if (await caller.asCompany(() => isEventIdTaken(caller.db, id)))
      throw new Refusal('already_exists');
    return id;
  }

  record(caller: Caller, event: BookEvent, lines: BookLine[]): Promise<void> {
    return caller.asCompany(async () => {
      const { income, cash } = effectOf(lines);
      const olderCash = event.occurredAt < caller.now && income > 0 && cash > 0;
      const missedHandoffId = olderCash
        ? await firstHandoffAfter(caller.db, event.memberId, event.occurredAt)
        : undefined;
      await this.book(
        caller,
        event,
        lines.map((line) => ({ ...event, ...line, missedHandoffId })),
      );
    });
  }

  /** Replaces a typed entry's lines. The new ones keep its date. */
  edit(caller: Caller, event: BookEvent, lines: BookLine[]): Promise<void> {
    return this.restate(caller, { ...event, cause: 'edit', reason: null }, lines);
  }

  /** Reverses an event's rows and books the right ones, if there are any, dated now. */
  correct(
    caller: Caller,
    event: Omit<BookEvent, 'occurredAt'>,
    lines: BookLine[],
    reason: string,
  ): Promise<void> {
    return this.restate(
      caller,
      { ...event, occurredAt: caller.now, late: false, cause: 'correction', reason },
      lines,
    );
  }

  private restate(
    caller: Caller,
    event: BookEvent & Pick<JournalRow, 'cause' | 'reason'>,
    lines: BookLine[],
  ): Promise<void> {
    return caller.asCompany(async () => {
      caller.tx.lock(event.eventId);
      const earlier = await storedRowsOfEvent(caller.db, event.eventId);
      const missedHandoffId = earlier[0]?.missedHandoffId;
      const reversals = standingRows(earlier).map(({ id, seq: _, ...row }) => ({
        ...row,
        ...event,
        reversesId: id,
        amount: negate(row.amount),
      }));
      await this.book(caller, event, [
        ...reversals,
        ...lines.map((line) => ({ ...event, ...line, missedHandoffId })),
      ]);
    });
  }

  private async book(caller: Caller, event: BookEvent, drafts: Draft[]): Promise<void> {
    await this.append(caller, event, drafts);
    const handoffId = event.eventKind === 'handoff' ? event.eventId : drafts[0]?.missedHandoffId;
    if (handoffId) await this.explainOverage(caller, handoffId, event.memberId);
  }

  private async explainOverage(caller: Caller, eventId: string, memberId: string): Promise<void> {
    const { difference, missed, explained, countedAt } = await overageOf(caller.db, eventId);
    const amount = subtract(overageExplainedBy(missed, difference), explained);
    const event: BookEvent = { eventId, eventKind: 'handoff', memberId, occurredAt: countedAt };
    await this.append(
      caller,
      event,
      withoutZeros<Draft>([{ ...event, kind: 'late_cash', amount }]),
    );
  }

  private async append(caller: Caller, event: BookEvent, drafts: Draft[]): Promise<void> {
    if (drafts.length === 0) return;
    const rows = drafts.map((draft): NewJournalRow => ({
      ...draft,
      ...effectOf([draft]),
      id: draft.id ?? randomUUID(),
      companyId: caller.company.id,
      cause: draft.cause ?? 'original',
      atDesk: draft.atDesk ?? false,
      late: draft.late ?? false,
      recordedAt: caller.now,
      recordedBy: caller.member.id,
    }));
    // Balances first: their locks make each holder's rows commit in the order of `seq`.
    const moved = await moveBalances(
      caller.db,
      caller.company.id,
      rows.flatMap(movementsOf),
      event.occurredAt,
    );
    await insertRows(caller.db, rows);
    for (const { holderId: id, amount: cashInHand, cashLimit } of moved) {
      if (cashLimit !== null)
        await this.alerts.watchCashLimit(caller, { id, cashInHand, cashLimit });
    }
    caller.announce('money', event.memberId);
  }
}

function movementsOf(row: NewJournalRow): Movement[] {
  return ACCOUNTS.flatMap((account) => {
    const holderId = row[HOLDERS[account]];
    return holderId && row[account] !== 0 ? [{ account, holderId, amount: row[account] }] : [];
  });
}
