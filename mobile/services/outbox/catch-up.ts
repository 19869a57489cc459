import type { InfiniteData, Query } from '@tanstack/react-query';
import { useOutboxStore } from '@/stores/outbox.store';
import { isOnScreen, queryClient, topicsOf } from '../query-client';
import type { Snapshot } from '../reads';
import type { OutboxItem } from './outbox-item';

/** Room for sent items: about two hundred of a worker's. */
const SENT_CHARACTERS = 400_000;

function lacksWritesUpTo(mark: number, query: Query): boolean {
  const data = query.state.data as Snapshot<unknown> | InfiniteData<Snapshot<unknown>> | undefined;
  const snapshot = data && 'pages' in data ? data.pages[0] : data;
  return topicsOf(query).length > 0 && snapshot !== undefined && snapshot.sentUpTo < mark;
}

/** The `sentAt` up to which sent items have to make room, or 0. */
function overflowMark(items: readonly OutboxItem[]): number {
  let room = SENT_CHARACTERS;
  for (const item of [...items].reverse()) {
    if (item.sentAt !== null && (room -= JSON.stringify(item).length) < 0) return item.sentAt;
  }
  return 0;
}

/** Reads again after an answer, then lets go of old sent items along with the reads that lack them. */
export async function catchUp(): Promise<void> {
  const { outbox, items } = useOutboxStore.getState();
  const mark = overflowMark(items);
  const isBehind = (query: Query) => lacksWritesUpTo(mark, query);
  const canChange = (query: Query) => topicsOf(query).length > 0;

  await queryClient.invalidateQueries({ predicate: canChange, refetchType: 'none' });
  await queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => canChange(query) && (isOnScreen(query) || isBehind(query)),
  });
  // Until the first screen is up, there is no telling which reads are needed.
  const inUse = queryClient.getQueryCache().findAll({ type: 'active' });
  if (inUse.length === 0 || inUse.some(isBehind)) return;
  queryClient.removeQueries({ predicate: isBehind });
  await outbox?.forgetSentUpTo(mark);
}
