import { useRef, useSyncExternalStore } from 'react';
import { knownCompanyId } from '@/services/company';
import { isForCompany, type OutboxItem } from '@/services/outbox/outbox-item';
import { writesAfter } from '@/services/outbox/preview';
import { useOutboxStore } from '@/stores/outbox.store';

const rest = () => () => undefined;

/** An item changes with every try, but what it shows changes far less often. */
const showAlike = (a: OutboxItem, b: OutboxItem | undefined) =>
  a.key === b?.key && a.sentAt === b.sentAt && a.file === b.file && a.preview === b.preview;

export function companyWritesAfter(sentUpTo = 0): OutboxItem[] {
  const companyId = knownCompanyId();
  return writesAfter(useOutboxStore.getState().items, sentUpTo).filter((write) =>
    isForCompany(write, companyId),
  );
}

/** The writes that a read does not hold yet. A covered screen hears of none until it shows again. */
export function useWritesAfter(sentUpTo: number | undefined, showing: boolean) {
  const shown = useRef<readonly OutboxItem[]>([]);
  return useSyncExternalStore(showing ? useOutboxStore.subscribe : rest, () => {
    const writes = companyWritesAfter(sentUpTo);
    const same =
      writes.length === shown.current.length &&
      writes.every((write, index) => showAlike(write, shown.current[index]));
    if (!same) shown.current = writes;
    return shown.current;
  });
}
