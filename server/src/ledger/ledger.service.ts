import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  effectOf,
  type Body,
  type LedgerEntry,
  type MoneyLine,
  type Page,
  type Query,
  type Totals,
} from '@tallyrun/contract';
import { BooksService, type BookEvent, type BookLine } from '../books/books.service';
import { mapPage } from '../database/paging';
import { blankToNull } from '../database/statements';
import { invalid, Refusal, visible } from '../http/refusal';
import { MediaService } from '../media/media.service';
import { lockWorker } from '../members/lock-worker';
import type { Caller } from '../platform/actor';
import { mustSee } from '../platform/must-see';
import {
  fieldWork,
  refuseIfSuspended,
  requireShift,
  wasClosedUnawares,
  type WorkClaim,
} from '../shifts/field-work';
import { findShift } from '../shifts/shifts.repository';
import { toLedgerEntry } from './ledger-entry';
import { findEntry, listEntries, sumEntries } from './ledger.repository';

type TypedEntry = Pick<LedgerEntry, 'type' | 'category' | 'amount'> &
  Partial<Pick<LedgerEntry, 'method' | 'note' | 'receiptKey' | 'vehicleId' | 'atDesk'>>;

function lineOf({
  type,
  category,
  amount,
  method,
  note,
  receiptKey,
  vehicleId,
  atDesk,
}: TypedEntry): BookLine {
  const paidBy = type === 'earning' ? null : (method ?? 'cash');
  return {
    kind: type,
    category,
    amount,
    method: paidBy,
    note: blankToNull(note),
    receiptKey,
    vehicleId,
    atDesk,
  };
}

const cashIncomeOf = (line?: MoneyLine) => (line?.kind === 'income' ? effectOf([line]).cash : 0);

function checkRights({ isOwner, member }: Caller, line: MoneyLine, replaced?: MoneyLine): void {
  if (isOwner) return;
  if (line.kind === 'earning') throw new Refusal('access_denied');
  if (!member.canHandleCash && cashIncomeOf(line) > cashIncomeOf(replaced))
    throw new Refusal('cannot_handle_cash');
}

@Injectable()
export class LedgerService {
  constructor(
    private readonly books: BooksService,
    private readonly media: MediaService,
  ) {}

  async list(caller: Caller, query: Query<'listLedger'>): Promise<Page<LedgerEntry>> {
    const page = await listEntries(
      caller.db,
      await this.allowed(caller, query),
      caller.company.timezone,
    );
    return mapPage(page, (stored) => toLedgerEntry(caller, stored));
  }

  async totals(caller: Caller, query: Query<'getLedgerTotals'>): Promise<Totals> {
    return sumEntries(caller.db, await this.allowed(caller, query), caller.company.timezone);
  }

  async get(caller: Caller, id: string): Promise<LedgerEntry> {
    return toLedgerEntry(caller, visible(await findEntry(caller.db, id)));
  }

  async add(caller: Caller, body: Body<'addEntry'>): Promise<LedgerEntry> {
    await mustSee(caller, { memberId: body.memberId, vehicleId: body.vehicleId });
    checkRights(caller, lineOf(body));
    if (body.type === 'income') refuseIfSuspended(caller, body);
    const memberId = await this.holderOf(caller, body);
    const shift = await requireShift(caller, body);
    await this.media.attach(caller, body.receiptKey, memberId);

    const id = await this.books.newEventId(caller, body.id);
    const line = lineOf({
      ...body,
      atDesk: caller.isOwner,
      vehicleId: shift ? shift.vehicleId : body.vehicleId,
    });
    const event: BookEvent = {
      ...fieldWork(caller, body, shift),
      eventId: id,
      eventKind: 'entry',
      memberId,
    };
    await this.books.record(caller, event, [{ ...line, id }]);
    return this.get(caller, id);
  }

  async edit(
    caller: Caller,
    id: string,
    { occurredAt, shiftId, ...changes }: Body<'editEntry'>,
  ): Promise<LedgerEntry> {
    const { entry, event } = await this.unlocked(caller, id, { occurredAt, shiftId });
    const line = lineOf({ ...entry, ...changes });
    checkRights(caller, line, entry);
    // An earning is a worker's and other office entries are the owner's, so neither becomes the other.
    if ((line.kind === 'earning') !== (entry.type === 'earning'))
      throw invalid({ type: 'not_allowed' });
    if (isDeepStrictEqual(line, lineOf(entry))) return entry;

    await this.media.attach(caller, changes.receiptKey, entry.memberId);
    await this.books.edit(caller, event, [line]);
    return this.get(caller, id);
  }

  async delete(caller: Caller, id: string, claim: WorkClaim): Promise<LedgerEntry> {
    const { entry, event } = await this.unlocked(caller, id, claim);
    await this.books.edit(caller, event, []);
    return entry;
  }

  private async allowed<Filter extends Query<'getLedgerTotals'>>(
    caller: Caller,
    filter: Filter,
  ): Promise<Filter> {
    await mustSee(caller, filter);
    return { ...filter, memberId: caller.subjectOf(filter.memberId) };
  }

  private async holderOf(caller: Caller, { type, memberId }: Body<'addEntry'>): Promise<string> {
    if (type === 'earning') {
      if (!memberId) throw invalid({ memberId: 'required' });
      return (await lockWorker(caller, memberId)).id;
    }
    if (memberId && memberId !== caller.member.id) throw invalid({ memberId: 'not_allowed' });
    return caller.member.id;
  }

  private async unlocked(caller: Caller, id: string, claim: WorkClaim) {
    await mustSee(caller, { shiftId: claim.shiftId });
    if (caller.isOwner) caller.tx.lock((await this.get(caller, id)).memberId);
    const entry = await this.get(caller, id);
    const { eventId, memberId, shiftId, occurredAt, lock } = entry;
    const late = lock === 'shift_closed';
    if (late) {
      const shift =
        shiftId && claim.occurredAt && !caller.isOwner && (await findShift(caller.db, shiftId));
      if (!shift || !wasClosedUnawares(shift)) throw new Refusal('shift_closed');
    } else if (lock) {
      throw new Refusal('entry_locked');
    }
    const event: BookEvent = { eventId, eventKind: 'entry', memberId, shiftId, occurredAt, late };
    return { entry, event };
  }
}
