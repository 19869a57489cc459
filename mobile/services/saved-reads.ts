import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { takeTurns } from '@/utils/take-turns';
import { queryClient } from './query-client';
import { readCopies } from './read-copies';

const FORMAT = 1;
const SAVE_DELAY_MS = 400;
const PAGES_KEPT = 2;
/** For reads that are not in use. All that is saved is parsed at each start. */
const SPARE_CHARACTERS = 1_000_000;

interface Copy {
  format: number;
  userId: string;
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

/** The length of each copy on the phone, by its query's hash. */
type Sizes = Map<string, number>;

function parse(text: string): Copy | undefined {
  try {
    return JSON.parse(text) as Copy;
  } catch {
    // The app died while it wrote this one.
    return undefined;
  }
}

function firstPagesOf(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages) return data;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams?.slice(0, PAGES_KEPT) };
}

async function restore(userId: string): Promise<Sizes> {
  const sizes: Sizes = new Map();
  for (const text of await readCopies.all()) {
    const copy = parse(text);
    if (copy?.format !== FORMAT || copy.userId !== userId) continue;
    queryClient.setQueryData(copy.queryKey, copy.data, { updatedAt: copy.updatedAt });
    sizes.set(hashKey(copy.queryKey), text.length);
  }
  if (sizes.size === 0) await readCopies.clear();
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return sizes;
}

async function save(userId: string, sizes: Sizes, { queryKey, queryHash, state }: Query) {
  const data = firstPagesOf(state.data);
  const copy: Copy = { format: FORMAT, userId, queryKey, updatedAt: state.dataUpdatedAt, data };
  const text = JSON.stringify(copy);
  await readCopies.set(queryHash, text);
  sizes.set(queryHash, text.length);
}

/** What is in use stays, however large. Of the rest, the most recent do, as far as there is room. */
async function prune(sizes: Sizes): Promise<void> {
  const unwanted = new Set(sizes.keys());
  let room = SPARE_CHARACTERS;
  const queries = queryClient.getQueryCache().getAll();
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const size = query.isActive() ? 0 : (sizes.get(query.queryHash) ?? 0);
    if (size > room) continue;
    room -= size;
    unwanted.delete(query.queryHash);
  }
  for (const hash of unwanted) {
    await readCopies.remove(hash);
    sizes.delete(hash);
  }
}

/**
 * Brings back what an account had read, and keeps a copy of each new answer. The function that it
 * gives stops and wipes them. They are only copies, so storage that fails stops nothing.
 */
export async function keepReadsSaved(userId: string): Promise<() => Promise<void>> {
  const cache = queryClient.getQueryCache();
  const sizes = await restore(userId).catch((): Sizes => new Map());
  const changed = new Set<string>();
  const inTurn = takeTurns();
  const store = (work: () => Promise<void>) => inTurn(work).catch(() => undefined);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveChanged() {
    timer = undefined;
    for (const query of cache.getAll()) {
      if (changed.delete(query.queryHash) && query.state.data) await save(userId, sizes, query);
    }
    await prune(sizes);
  }

  const unsubscribe = cache.subscribe((event) => {
    const answered = event.type === 'updated' && event.action.type === 'success';
    if (answered) changed.add(event.query.queryHash);
    if (answered || event.type === 'removed')
      timer ??= setTimeout(() => void store(saveChanged), SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
    queryClient.clear();
    return store(readCopies.clear);
  };
}
