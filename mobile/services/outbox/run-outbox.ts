import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { useOutboxStore } from '@/stores/outbox.store';
import type { Session } from '@/stores/session.store';
import { newId } from '@/utils/new-id';
import { transportFor } from '../api';
import { keptFiles } from '../kept-files';
import { inTurn, onStorageChange } from '../other-tabs';
import { catchUp } from './catch-up';
import { checkInBy } from './check-in';
import { Outbox, randomBackoff } from './outbox';
import type { OutboxItem } from './outbox-item';
import { nextToSend } from './queue-order';

const countAnswered = (items: readonly OutboxItem[]) =>
  items.filter((item) => item.sentAt ?? item.problem).length;

function onChange(items: readonly OutboxItem[]): void {
  const answered = countAnswered(items) > countAnswered(useOutboxStore.getState().items);
  useOutboxStore.setState({ items });
  // A long queue is read after once, at its end.
  if (answered && !nextToSend(items)) catchUp().catch(console.error);
}

/** Opens an account's outbox on this device and keeps it sending, until the function it gives is called. */
export async function runOutbox({ token, userId }: Session): Promise<() => Promise<void>> {
  const transport = transportFor(token);
  const outbox = await Outbox.open(
    {
      storage: AsyncStorage,
      files: keptFiles,
      transport,
      checkIn: checkInBy(transport),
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
    useOutboxStore.setState({ outbox: null, items: [] });
    return outbox.close();
  };
}
