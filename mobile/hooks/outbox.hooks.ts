import type { WriteName } from '@tallyrun/contract';
import { useShallow } from 'zustand/react/shallow';
import { isUnsent } from '@/services/outbox/outbox-item';
import { useOutboxStore } from '@/stores/outbox.store';

export const useOutboxCounts = () =>
  useOutboxStore(
    useShallow(({ items }) => ({
      unsent: items.filter(isUnsent).length,
      needAttention: items.filter((item) => item.problem).length,
      retrying: items.some((item) => isUnsent(item) && item.tries > 0),
    })),
  );

/** While the write that makes a record waits, the server would deny that there is one. */
export const useIsQueued = (subject: string, ...ops: WriteName[]) =>
  useOutboxStore(({ items }) =>
    items.some(
      (item) =>
        ops.includes(item.op) &&
        item.subject === subject &&
        isUnsent(item) &&
        item.problem?.about !== 'write',
    ),
  );
