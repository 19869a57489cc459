import { Injectable } from '@nestjs/common';
import { transferBlock, type Body, type MoneyRow } from '@tallyrun/contract';
import { getBalance } from '../books/balances.repository';
import { BooksService } from '../books/books.service';
import { StatementsService } from '../books/statements.service';
import { blankToNull } from '../database/statements';
import { invalid, refuseIf } from '../http/refusal';
import { lockWorker } from '../members/lock-worker';
import type { Caller } from '../platform/actor';

@Injectable()
export class TransfersService {
  constructor(
    private readonly books: BooksService,
    private readonly statements: StatementsService,
  ) {}

  async transfer(caller: Caller, body: Body<'transferCash'>): Promise<MoneyRow> {
    const { kind, amount, note, method = 'cash' } = body;
    if (method !== 'cash' && kind !== 'payout') throw invalid({ method: 'not_allowed' });
    const memberId = await this.counterpart(caller, body);

    const id = await this.books.newEventId(caller, body.id);
    const event = {
      eventId: id,
      eventKind: 'transfer',
      memberId,
      occurredAt: caller.timeOf(body.occurredAt),
    } as const;
    await this.books.record(caller, event, [{ id, kind, amount, method, note: blankToNull(note) }]);
    return this.statements.onlyRow(caller, id);
  }

  private async counterpart(
    caller: Caller,
    { kind, amount, memberId }: Body<'transferCash'>,
  ): Promise<string> {
    if (kind === 'deposit' || kind === 'withdrawal') {
      if (memberId) throw invalid({ memberId: 'not_allowed' });
      return caller.member.id;
    }
    if (!memberId) throw invalid({ memberId: 'required' });
    const worker = await lockWorker(caller, memberId);
    const [cashInHand, earningsOwed] = await Promise.all([
      getBalance(caller.db, 'cash', memberId),
      getBalance(caller.db, 'owed', memberId),
    ]);
    refuseIf(transferBlock(kind, amount, { ...worker, cashInHand, earningsOwed }));
    return memberId;
  }
}
