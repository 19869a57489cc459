import { gives, type Page } from '../api/call';
import {
  choice,
  fieldWorkFields,
  flag,
  id,
  instant,
  pageFields,
  requiredText,
  shape,
  text,
} from '../input/fields';
import { amountOrZero, positiveAmount } from '../input/number-fields';
import { METHODS, TRANSFER_KINDS } from '../rules/money-lines';
import type { Correction, MoneyRow } from './books';

export const HANDOFF_STATUSES = ['pending', 'confirmed', 'cancelled'] as const;
export type HandoffStatus = (typeof HANDOFF_STATUSES)[number];

export interface CashHandoff {
  id: string;
  companyId: string;
  memberId: string;
  memberName: string;
  status: HandoffStatus;
  expected: number;
  counted: number | null;
  /** Counted minus expected: below 0 is a shortage. */
  difference: number | null;
  note: string | null;
  confirmedBy: string | null;
  confirmedAt: string | null;
  correction: Correction<{ expected: number; counted: number; difference: number }> | null;
  createdAt: string;
}

/** One line of "how it adds up". The lines of a hand-off sum to its `expected`. */
export interface ExpectedLine {
  source:
    | 'carried_over'
    | 'float'
    | 'deliveries'
    | 'debt_payments'
    | 'income'
    | 'expenses'
    | 'corrections'
    | 'kept'
    | 'spent_since';
  amount: number;
  /** How many events it adds up. */
  count: number;
}

export interface HandoffDetail extends CashHandoff {
  lines: ExpectedLine[];
  /** Taken by card and by transfer since the hand-off before, to check against the slips. */
  cardTotal: number;
  transferTotal: number;
  cashInHand: number;
  /** Cash that was taken before this hand-off began, and synced after. */
  lateCash: number;
  lastSyncedAt: string | null;
}

export const cashCalls = {
  listHandoffs: {
    summary: 'Hand-offs, newest first; cancelled ones only when asked for',
    method: 'GET',
    path: '/handoffs',
    access: 'member',
    query: shape({ ...pageFields, memberId: id(), status: choice(HANDOFF_STATUSES) }),
    topics: ['money'],
    answer: gives<Page<CashHandoff>>(),
  },
  getHandoff: {
    summary: 'A hand-off with the lines behind what is expected',
    method: 'GET',
    path: '/handoffs/:id',
    access: 'member',
    topics: ['money'],
    answer: gives<HandoffDetail>(),
  },
  startHandoff: {
    summary: 'Starts a hand-off of all cash in hand, or of `amount`; the owner names `memberId`',
    method: 'POST',
    path: '/handoffs',
    access: 'member',
    body: shape({ ...fieldWorkFields, id: id(), amount: positiveAmount(), memberId: id() }),
    answer: gives<CashHandoff>(),
  },
  confirmHandoff: {
    summary: 'Confirms what was counted; `spentFromThisCash` expects only the cash that is left',
    method: 'POST',
    path: '/handoffs/:id/confirm',
    access: 'owner',
    body: shape({
      counted: amountOrZero().required('required'),
      note: text().nullable(),
      spentFromThisCash: flag(),
      occurredAt: instant(),
    }),
    answer: gives<CashHandoff>(),
  },
  cancelHandoff: {
    summary: 'Cancels a pending hand-off',
    method: 'POST',
    path: '/handoffs/:id/cancel',
    access: 'member',
    answer: gives<CashHandoff>(),
  },
  correctHandoff: {
    summary: 'Corrects what a confirmed hand-off counted or expected',
    method: 'POST',
    path: '/handoffs/:id/corrections',
    access: 'owner',
    body: shape({
      counted: amountOrZero().required('required'),
      expected: amountOrZero(),
      reason: requiredText(),
    }),
    answer: gives<CashHandoff>(),
  },
  transferCash: {
    summary: 'Books a float or payout to `memberId`, or a deposit to or withdrawal from the desk',
    method: 'POST',
    path: '/desk/transfers',
    access: 'owner',
    body: shape({
      id: id(),
      kind: choice(TRANSFER_KINDS).required('required'),
      amount: positiveAmount().required('required'),
      memberId: id(),
      method: choice(METHODS),
      note: text().nullable(),
      occurredAt: instant(),
    }),
    answer: gives<MoneyRow>(),
  },
} as const;
