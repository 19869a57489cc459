import type { Answer, Page } from '@tallyrun/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './query-client';
import type { ListName, Snapshot } from './reads';

type ItemOf<N extends ListName> =
  Answer<N> extends Page<infer Item> ? Item & { id: string } : never;
type SavedList<Item> = Snapshot<Page<Item>> | InfiniteData<Snapshot<Page<Item>>>;

/** A record as the freshest list has it, so that it opens at once and without signal. */
export function listed<N extends ListName>(list: N, id: string): Snapshot<ItemOf<N>> | undefined {
  return queryClient
    .getQueriesData<SavedList<ItemOf<N>>>({ queryKey: [list] })
    .flatMap(([, data]) => (data && 'pages' in data ? data.pages : (data ?? [])))
    .flatMap(({ value: { items }, ...taken }) =>
      items.filter((item) => item.id === id).map((value) => ({ ...taken, value })),
    )
    .sort((a, b) => b.readAt - a.readAt)[0];
}
