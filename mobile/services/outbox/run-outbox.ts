import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { useOutboxStore } from '@/stores/outbox.store';
import type { Session } from '@/stores/session.store';
import { newId } from '@/utils/new-id';
import { transportFor } from '../api';
import { keptFiles } from '../kept-files';
import { inTurn, onStorageChange } from '../other-tabs';
import { queryClient, refreshTopics } from '../query-client';
import { Outbox, randomBackoff } from './outbox';
import type { OutboxItem } from './outbox-item';

const SENT_ITEM_LIFE_MS = 12 * 60 * 60_000;

const countAnswered = (items: readonly OutboxItem[]) =>
  items.filter((item) => item.sentAt ?? item.problem).length;

/** Reads again after an answer, then lets go of old sent items along with the reads that lack them. */
async function catchUp(): Promise<void> {
  await refreshTopics();
  if (!onlineManager.isOnline()) return;
  const longAgo = Date.now() - SENT_ITEM_LIFE_MS;
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ state }) => state.data !== undefined && state.dataUpdatedAt <= longAgo,
  });
  await useOutboxStore.getState().outbox?.forgetSentBefore(longAgo);
}

function onChange(items: readonly OutboxItem[]): void {
  const answered = countAnswered(items) > countAnswered(useOutboxStore.getState().items);
  useOutboxStore.setState({ items });
  if (answered) void catchUp();
}

/** Opens an account's outbox on this device and keeps it sending, until the function it gives is called. */
export async function runOutbox({ token, userId }: Session): Promise<() => void> {
  const outbox = await Outbox.open(
    {
      storage: AsyncStorage,
      files: keptFiles,
      transport: transportFor(token),
      newKey: newId,
      backoff: randomBackoff,
      inTurn,
      onChange,
    },
    userId,
  );
  useOutboxStore.setState({ outbox });
  const stopHearing = onStorageChange((key) => void outbox.notice(key));
  const stopWatching = onlineManager.subscribe((online) => {
    if (online) outbox.wake();
  });
  return () => {
    stopHearing();
    stopWatching();
    outbox.close();
    useOutboxStore.setState({ outbox: null, items: [] });
  };
}
