export const ONLINE_WINDOW_MS = 5 * 60_000;
export const RELIABILITY_DAYS = 30;
export const RELIABILITY_LEAST_ORDERS = 5;

export function isOnline(onShift: boolean, lastPingAt: string | null, now: string): boolean {
  if (!onShift || lastPingAt === null) return false;
  return Date.parse(now) - Date.parse(lastPingAt) < ONLINE_WINDOW_MS;
}

export interface ReliabilityParts {
  delivered: number;
  /** Refusals that were the courier's doing. */
  atFault: number;
  /** Claimed, then released. */
  dropped: number;
}

/** A whole percentage, or null while there are too few orders to judge by. */
export function reliabilityOf({ delivered, atFault, dropped }: ReliabilityParts): number | null {
  const orders = delivered + atFault + dropped;
  return orders < RELIABILITY_LEAST_ORDERS ? null : Math.round((delivered / orders) * 100);
}
