import { negate } from './amounts';
import type { TransferKind } from './money-lines';
import type { Rights } from './rights';

type Holder = Pick<Rights, 'status' | 'canHandleCash'> & {
  cashInHand: number;
  earningsOwed: number;
};

/** Why a worker cannot be given this float or payout, or null when they can. */
export function transferBlock(kind: TransferKind, amount: number, worker: Holder) {
  if (kind === 'payout') return amount > worker.earningsOwed ? 'exceeds_earnings' : null;
  // Repaying what a worker spent from their own pocket leaves none of the company's cash with them.
  if (amount <= negate(worker.cashInHand)) return null;
  if (!worker.canHandleCash) return 'cannot_handle_cash';
  return worker.status === 'active' ? null : 'worker_unavailable';
}

/** What a hand-off still expects when the expenses since it began came out of its cash. */
export const expectedAfterSpending = (expected: number, cashInHand: number) =>
  Math.max(0, Math.min(expected, cashInHand));

/** Cash that synced after its hand-off was in the counted bag, as far as the overage goes. */
export const overageExplainedBy = (lateCash: number, difference: number) =>
  Math.max(0, Math.min(lateCash, difference));
