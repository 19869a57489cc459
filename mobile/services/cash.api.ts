import {
  expectedAfterSpending,
  handoffLines,
  overageExplainedBy,
  subtract,
  withoutZeros,
  type Body,
  type CashHandoff,
  type Member,
  type MoneyLine,
} from '@tallyrun/contract';
import { t } from 'i18next';
import { dotted } from '@/utils/format';
import { fieldWorkOf, type Author } from './author';
import { enqueue } from './outbox/enqueue';
import type { FormOrigin } from './outbox/outbox-item';
import { rowsFor } from './outbox/preview-rows';
import { read, readPages, readWhole } from './reads';
import type { Dates } from './reports.api';
import { serverNow } from './server-clock';

/** A hand-off with its worker's cash in hand now, and the cash that synced too late for it. */
export type CountableHandoff = CashHandoff & { cashInHand: number; lateCash: number };

export const handoffEvent = ({ id, memberId, memberName }: CashHandoff) =>
  ({ eventId: id, eventKind: 'handoff', memberId, memberName }) as const;

/** All that a count books, with the late cash that explains its overage. */
export const countLines = (expected: number, counted: number, lateCash: number) =>
  withoutZeros<MoneyLine>([
    ...handoffLines(expected, counted),
    { kind: 'late_cash', amount: overageExplainedBy(lateCash, subtract(counted, expected)) },
  ]);

export const cashApi = {
  statement: (id: string) => readPages('getCashStatement', { params: { id } }),
  earnings: (id: string) => readPages('getEarningsStatement', { params: { id } }),
  desk: () => readPages('getDesk', {}),
  differences: (dates: Dates) => readPages('getDifferences', { query: dates }),
  handoffs: (memberId?: string) => readPages('listHandoffs', { query: { memberId } }),
  pendingHandoffs: () => readWhole('listHandoffs', { query: { status: 'pending' } }),
  handoff: (id: string) => read('getHandoff', { params: { id } }),

  /** With no amount, the server takes all the cash that it knows of once the work queued before is in. */
  startHandoff(
    author: Author,
    worker: Pick<Member, 'id' | 'name' | 'cashInHand'>,
    amount: number | undefined,
    origin: FormOrigin,
  ) {
    const { id } = origin;
    const work = fieldWorkOf(author);
    const record: CashHandoff = {
      id,
      companyId: author.member.companyId,
      memberId: worker.id,
      memberName: worker.name,
      status: 'pending',
      expected: amount ?? Math.max(0, worker.cashInHand),
      counted: null,
      difference: null,
      note: null,
      confirmedBy: null,
      confirmedAt: null,
      correction: null,
      createdAt: work.body.occurredAt,
    };
    return enqueue(
      'startHandoff',
      { body: { ...work.body, id, amount, memberId: worker.id } },
      {
        label: t('handoff.queued.start', {
          amount: author.format.money(record.expected),
          name: worker.name,
        }),
        subject: id,
        needs: work.needs,
        preview: { records: [{ kind: 'handoff', id, record }] },
        origin,
      },
    );
  },

  confirmHandoff(
    author: Author,
    handoff: CountableHandoff,
    count: Body<'confirmHandoff'>,
    origin: FormOrigin,
  ) {
    const { id, memberName } = handoff;
    const { counted, note = null } = count;
    const occurredAt = serverNow();
    const expected = count.spentFromThisCash
      ? expectedAfterSpending(handoff.expected, handoff.cashInHand)
      : handoff.expected;
    const patch: Partial<CashHandoff> = {
      status: 'confirmed',
      expected,
      counted,
      difference: subtract(counted, expected),
      note,
      confirmedAt: occurredAt,
      confirmedBy: author.member.id,
    };
    return enqueue(
      'confirmHandoff',
      { params: { id }, body: { ...count, occurredAt } },
      {
        label: t('handoff.queued.confirm', {
          amount: author.format.money(counted),
          name: memberName,
        }),
        subject: id,
        preview: {
          records: [{ kind: 'handoff', id, patch }],
          rows: rowsFor(handoffEvent(handoff), countLines(expected, counted, handoff.lateCash)),
          settles: { kind: 'handoff_pending', subjectId: id },
        },
        origin,
      },
    );
  },

  cancelHandoff: (author: Author, { id, expected, memberName }: CashHandoff) =>
    enqueue(
      'cancelHandoff',
      { params: { id } },
      {
        label: t('handoff.queued.cancel', {
          amount: author.format.money(expected),
          name: memberName,
        }),
        subject: id,
        preview: {
          records: [{ kind: 'handoff', id, patch: { status: 'cancelled' } }],
          settles: { kind: 'handoff_pending', subjectId: id },
        },
      },
    ),

  /** A deposit or a withdrawal has no worker, and is booked in the owner's name. */
  transfer(
    author: Author,
    worker: Member | undefined,
    transfer: Body<'transferCash'>,
    origin: FormOrigin,
  ) {
    const { id } = origin;
    const { kind, amount, note = null } = transfer;
    const method = kind === 'payout' ? (transfer.method ?? 'cash') : 'cash';
    const line = { id, kind, amount, method, note, occurredAt: serverNow() };
    const { id: memberId, name: memberName } = worker ?? author.member;
    return enqueue(
      'transferCash',
      { body: { ...line, memberId: worker?.id } },
      {
        label: dotted(t(`money.kinds.${kind}`), author.format.money(amount), worker?.name),
        subject: id,
        preview: {
          rows: rowsFor({ eventId: id, eventKind: 'transfer', memberId, memberName }, [line]),
        },
        origin,
      },
    );
  },
};
