import { Injectable } from '@nestjs/common';
import {
  standingRows,
  sumOf,
  withoutZeros,
  type Body,
  type EventKind,
  type LineKind,
  type MoneyEvent,
} from '@tallyrun/contract';
import { invalid, Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { getBalance } from './balances.repository';
import { BooksService } from './books.service';
import { storedRowsOfEvent } from './journal.repository';
import { StatementsService } from './statements.service';

/** Events of several lines, which are corrected through their order, hand-off or shift. */
const WITH_A_RECORD: EventKind[] = ['delivery', 'handoff', 'mileage'];
const WITH_A_METHOD: LineKind[] = ['income', 'expense', 'payout'];

@Injectable()
export class CorrectionsService {
  constructor(
    private readonly books: BooksService,
    private readonly statements: StatementsService,
  ) {}

  async correctLine(
    caller: Caller,
    eventId: string,
    { amount, method, reason }: Body<'correctMoneyEvent'>,
  ): Promise<MoneyEvent> {
    const { memberId } = visible((await storedRowsOfEvent(caller.db, eventId))[0]);
    caller.tx.lock(memberId);
    const rows = await storedRowsOfEvent(caller.db, eventId);
    const latest = visible(rows.findLast((row) => row.reversesId === null));
    if (rows.some((row) => WITH_A_RECORD.includes(row.eventKind)))
      throw new Refusal('wrong_status');
    if (amount < 0 && latest.kind !== 'adjustment') throw invalid({ amount: 'negative' });
    if (method && method !== latest.method && !WITH_A_METHOD.includes(latest.kind)) {
      throw invalid({ method: 'not_allowed' });
    }

    const {
      eventKind,
      shiftId,
      orderId,
      kind,
      category,
      customerId,
      atDesk,
      note,
      receiptKey,
      vehicleId,
    } = latest;
    const line = {
      kind,
      amount,
      method: method ?? latest.method,
      category,
      customerId,
      atDesk,
      note,
      receiptKey,
      vehicleId,
    };
    await this.books.correct(
      caller,
      { eventId, eventKind, memberId, shiftId, orderId },
      withoutZeros([line]),
      reason,
    );

    const paysMore = kind === 'payout' && amount > sumOf(standingRows(rows), (row) => row.amount);
    if (paysMore && (await getBalance(caller.db, 'owed', memberId)) < 0)
      throw new Refusal('exceeds_earnings');
    return this.statements.event(caller, eventId);
  }
}
