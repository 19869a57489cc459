import { Injectable } from '@nestjs/common';
import {
  subtract,
  type Answer,
  type MoneyEvent,
  type MoneyRow,
  type Query,
  type Statement,
} from '@tallyrun/contract';
import type { PageQuery } from '../database/paging';
import { theRow } from '../database/statements';
import { visible } from '../http/refusal';
import { findMembership } from '../members/members.repository';
import type { Caller } from '../platform/actor';
import { periodOf } from '../platform/company-day';
import { getBalance } from './balances.repository';
import type { BookAccount } from './books.tables';
import { differenceRows, rowsOfEvent, statementRows, sumPeriod } from './journal.repository';

/** Opens each balance to the rows behind it. */
@Injectable()
export class StatementsService {
  desk(caller: Caller, query: PageQuery): Promise<Statement> {
    return this.statement(caller, 'desk', caller.company.id, query);
  }

  async cash(caller: Caller, memberId: string, query: PageQuery): Promise<Statement> {
    visible(await findMembership(caller.db, memberId));
    return this.statement(caller, 'cash', memberId, query);
  }

  async earnings(
    caller: Caller,
    memberId: string,
    query: PageQuery,
  ): Promise<Answer<'getEarningsStatement'>> {
    visible(await findMembership(caller.db, memberId));
    const owed = await this.statement(caller, 'owed', memberId, query);
    const credited = await getBalance(caller.db, 'earnings', memberId);
    return { ...owed, credited, paid: subtract(credited, owed.balance) };
  }

  async differences({ db, company }: Caller, query: Query<'getDifferences'>): Promise<Statement> {
    const period = periodOf(query, company.timezone);
    const rows = await differenceRows(db, period, query);
    return { balance: (await sumPeriod(db, period)).differences, ...rows };
  }

  async event(caller: Caller, id: string): Promise<MoneyEvent> {
    const rows = await rowsOfEvent(caller.db, id);
    visible(rows[0]);
    return { id, rows };
  }

  /** The row of an event that has just been booked with one line. */
  async onlyRow(caller: Caller, eventId: string): Promise<MoneyRow> {
    return theRow(await rowsOfEvent(caller.db, eventId));
  }

  private async statement(
    { db }: Caller,
    account: BookAccount,
    holderId: string,
    query: PageQuery,
  ): Promise<Statement> {
    const rows = await statementRows(db, account, holderId, query);
    return { balance: await getBalance(db, account, holderId), ...rows };
  }
}
