export const MEMBER_STATUSES = ['active', 'suspended', 'former'] as const;
type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface Rights {
  status: MemberStatus;
  canClaim: boolean;
  canHandleCash: boolean;
  maxActiveOrders: number;
}

/** Why a worker may not claim an order now, or null when they may. */
export function claimBlock(worker: Rights, load: { onShift: boolean; activeOrders: number }) {
  if (worker.status !== 'active' || !worker.canClaim) return 'cannot_claim';
  if (!load.onShift) return 'no_shift';
  return load.activeOrders >= worker.maxActiveOrders ? 'order_limit' : null;
}

/** Why a worker may not make this delivery, or null when they may. */
export function deliveryBlock(worker: Rights, amountDue: number, collected = 0) {
  if (worker.status !== 'active') return 'suspended';
  return !worker.canHandleCash && (amountDue > 0 || collected > 0) ? 'cannot_handle_cash' : null;
}

export const isOverCashLimit = (worker: { cashInHand: number; cashLimit: number | null }) =>
  worker.cashLimit !== null && worker.cashInHand > worker.cashLimit;
