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
