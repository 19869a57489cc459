import { takeTurns } from '@/utils/take-turns';

const inThisTab = takeTurns();

/** One tab sends at a time. Pages without HTTPS have no locks, and rely on idempotency keys. */
export const inTurn = async <Result>(work: () => Promise<Result>): Promise<Result> =>
  isSecureContext ? await navigator.locks.request('outbox', work) : inThisTab(work);

/** Hears of what other tabs write to storage. */
export function onStorageChange(listener: (key: string) => void): () => void {
  const hear = ({ key }: StorageEvent) => listener(key ?? '');
  addEventListener('storage', hear);
  return () => removeEventListener('storage', hear);
}
