import { Injectable } from '@nestjs/common';
import { paymentLine, type Answer, type Body, type MoneyRow, type Shift } from '@tallyrun/contract';
import { BooksService } from '../books/books.service';
import { statementRows } from '../books/journal.repository';
import { StatementsService } from '../books/statements.service';
import type { PageQuery } from '../database/paging';
import { blankToNull } from '../database/statements';
import { Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { mustSee } from '../platform/must-see';
import { fieldWork, refuseIfSuspended, shiftOfWork } from '../shifts/field-work';
import { findOpenShift } from '../shifts/shifts.repository';
import { findDebtor, listDebtors } from './customers.repository';
import { lostOrderDuring, servedCustomerIds } from './served-customers.repository';

@Injectable()
export class DebtsService {
  constructor(
    private readonly books: BooksService,
    private readonly statements: StatementsService,
  ) {}

  async list(caller: Caller, query: PageQuery): Promise<Answer<'listDebts'>> {
    const among = await this.customersInView(caller);
    return caller.asCompany(() => listDebtors(caller.db, query, among));
  }

  async get(caller: Caller, customerId: string, query: PageQuery): Promise<Answer<'getDebt'>> {
    if ((await this.customersInView(caller))?.includes(customerId) === false)
      throw new Refusal('access_denied');
    const customer = visible(await caller.asCompany(() => findDebtor(caller.db, customerId)));
    return {
      customer,
      balance: customer.balance,
      ...(await statementRows(caller.db, 'debt', customerId, query)),
    };
  }

  /** Whose balances a worker may see. The owner sees all, and gets undefined. */
  async customersInView(caller: Caller, shift?: Shift): Promise<string[] | undefined> {
    if (caller.isOwner) return undefined;
    const { db, member } = caller;
    const shiftId = (shift ?? (await findOpenShift(db, member.id)))?.id;
    return caller.asCompany(() => servedCustomerIds(db, member.id, shiftId));
  }

  async recordPayment(
    caller: Caller,
    customerId: string,
    body: Body<'recordPayment'>,
  ): Promise<MoneyRow> {
    const shift = await shiftOfWork(caller, body);
    if (caller.isOwner) await mustSee(caller, { customerId });
    else await this.mustServe(caller, shift, customerId, body.occurredAt !== undefined);
    refuseIfSuspended(caller, body);
    if (!caller.member.canHandleCash) throw new Refusal('cannot_handle_cash');
    if (!shift && !caller.isOwner) throw new Refusal('no_shift');

    const id = await this.books.newEventId(caller, body.id);
    const line = paymentLine(customerId, body.amount, body.method ?? 'cash');
    await this.books.record(
      caller,
      {
        ...fieldWork(caller, body, shift),
        eventId: id,
        eventKind: 'payment',
        memberId: caller.member.id,
      },
      [{ ...line, id, atDesk: caller.isOwner, note: blankToNull(body.note) }],
    );
    return this.statements.onlyRow(caller, id);
  }

  async adjust(
    caller: Caller,
    customerId: string,
    { amount, reason, ...body }: Body<'adjustDebt'>,
  ): Promise<MoneyRow> {
    await mustSee(caller, { customerId });
    const id = await this.books.newEventId(caller, body.id);
    await this.books.record(
      caller,
      {
        eventId: id,
        eventKind: 'adjustment',
        memberId: caller.member.id,
        occurredAt: caller.timeOf(body.occurredAt),
      },
      [{ id, kind: 'adjustment', amount, customerId, note: reason }],
    );
    return this.statements.onlyRow(caller, id);
  }

  private async mustServe(
    caller: Caller,
    shift: Shift | undefined,
    customerId: string,
    queued: boolean,
  ): Promise<void> {
    if ((await this.customersInView(caller, shift))?.includes(customerId)) return;
    if (
      queued &&
      shift &&
      (await caller.asCompany(() => lostOrderDuring(caller.db, shift, customerId)))
    )
      return;
    throw new Refusal('access_denied');
  }
}
