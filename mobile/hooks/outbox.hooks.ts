import type { WriteName } from '@tallyrun/contract';
import { useShallow } from 'zustand/react/shallow';
import { send } from '@/services/api';
import { isRefused, isUnsent, type OutboxItem } from '@/services/outbox/outbox-item';
import { holdUps } from '@/services/outbox/queue-order';
import { dropDraft, findDraft } from '@/stores/drafts.store';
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
        ops.includes(item.op) && item.subject === subject && isUnsent(item) && !isRefused(item),
    ),
  );

const STATES = ['attention', 'blocked', 'waiting'] as const;

export interface UnsentChange {
  id: string;
  item: OutboxItem;
  state: (typeof STATES)[number];
  /** The change that has to be dealt with first. */
  behind?: OutboxItem;
  /** The changes that wait for this one. */
  holdsUp: OutboxItem[];
}

/** What the server does not have yet, with what needs the user on top. */
export function useUnsentChanges(): UnsentChange[] {
  const unsent = useOutboxStore(useShallow(({ items }) => items.filter(isUnsent)));
  const causes = holdUps(unsent);
  const changes = unsent.map((item): UnsentChange => {
    const change = { id: item.key, item, holdsUp: [] };
    const behind = causes.get(item);
    if (!behind) return { ...change, state: 'waiting' };
    if (behind !== item) return { ...change, state: 'blocked', behind };
    const holdsUp = unsent.filter((other) => other !== item && causes.get(other) === item);
    return { ...change, state: 'attention', holdsUp };
  });
  return STATES.flatMap((state) => changes.filter((change) => change.state === state));
}

const outbox = () => useOutboxStore.getState().outbox;

/** An edit that was begun and left must not come back as the start of the next record. */
function dropEditOf({ origin }: OutboxItem): void {
  if (origin && findDraft(origin.draftName)?.id === origin.id) dropDraft(origin.draftName);
}

const outboxActions = {
  /** Fails, with the reason, when the server is still out of reach. */
  async sendNow() {
    await send('getHealth', {});
    outbox()?.wake();
  },
  async retry(item: OutboxItem) {
    dropEditOf(item);
    await outbox()?.retry(item.key);
  },
  async discard(item: OutboxItem) {
    dropEditOf(item);
    await outbox()?.discard(item.key);
  },
  async sendWithoutFile(item: OutboxItem) {
    await outbox()?.sendWithoutFile(item.key);
  },
};

export const useOutboxActions = () => outboxActions;
