import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { clockOffset, setClockOffset } from './server-clock';

const KEY = 'saved-reads';
const FORMAT = 1;
const SAVE_DELAY_MS = 400;
const PAGES_KEPT = 2;
// Android reads at most 2 MB a value and stores 6 MB in all, and the outbox must always find room.
const MOST_CHARACTERS = 900_000;

type SavedQuery = DehydratedState['queries'][number];

interface Saved {
  format: number;
  userId: string;
  clockOffset: number;
  queries: SavedQuery[];
}

function withFirstPages(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  if (!pages) return query;
  const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams?.slice(0, PAGES_KEPT) };
  return { ...query, state: { ...query.state, data } };
}

/** What is in use comes first, then the most recent, as far as there is room. */
function worthSaving(): SavedQuery[] {
  const inUse = ({ queryHash }: SavedQuery) =>
    Number(queryClient.getQueryCache().get(queryHash)?.isActive());
  let room = MOST_CHARACTERS;
  return dehydrate(queryClient, { shouldDehydrateQuery: (query) => query.state.data !== undefined })
    .queries.sort((a, b) => inUse(b) - inUse(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(withFirstPages)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

export async function restoreReads(userId: string): Promise<void> {
  // Saved reads are copies. If they cannot be opened, the server still has everything.
  const saved = await AsyncStorage.getItem(KEY)
    .then((text) => JSON.parse(text ?? 'null') as Saved | null)
    .catch(() => null);
  if (saved?.format !== FORMAT || saved.userId !== userId) return;
  setClockOffset(saved.clockOffset);
  hydrate(queryClient, { queries: saved.queries, mutations: [] });
  await queryClient.invalidateQueries();
}

/** Keeps a copy of what has been read on the phone. The function that it gives stops and wipes it. */
export function keepReadsSaved(userId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = () => {
    timer = undefined;
    const saved: Saved = {
      format: FORMAT,
      userId,
      clockOffset: clockOffset(),
      queries: worthSaving(),
    };
    AsyncStorage.setItem(KEY, JSON.stringify(saved)).catch(() => AsyncStorage.removeItem(KEY));
  };
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success')
      timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    void AsyncStorage.removeItem(KEY);
  };
}
