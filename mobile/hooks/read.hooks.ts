import { NavigationContext } from '@react-navigation/native';
import type { Page } from '@tallyrun/contract';
import {
  onlineManager,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { use, useSyncExternalStore } from 'react';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import type { Snapshot } from '@/services/reads';
import { useWritesAfter } from './writes.hooks';

/** What `Loaded` and `PagedList` turn into the five states of a screen. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface LoadableList<Data> extends Loadable<Data> {
  /** Absent at the end of the list. */
  loadMore?: () => void;
}

/** `writes` are those that `data` does not hold yet. A domain's hook lays them over it. */
type WithWrites<Read> = Read & { writes: readonly OutboxItem[] };

/** A covered screen stays mounted. Its reads rest, and catch up when it shows again. */
export function useIsShowing(): boolean {
  const screen = use(NavigationContext);
  const subscribe = (notify: () => void) => {
    const stops = [screen?.addListener('focus', notify), screen?.addListener('blur', notify)];
    return () => stops.forEach((stop) => stop?.());
  };
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

export function useRead<Value>(
  options: UseQueryOptions<Snapshot<Value>>,
): WithWrites<Loadable<Value>> {
  const showing = useIsShowing();
  const { data, error, refetch } = useQuery({ ...options, subscribed: showing });
  return { data: data?.value, error, refetch, writes: useWritesAfter(data?.sentUpTo, showing) };
}

type PagedOptions<Value> = UseInfiniteQueryOptions<
  Snapshot<Value>,
  Error,
  InfiniteData<Snapshot<Value>>,
  QueryKey,
  string
>;

/** The first page's answer, with the items of every page loaded so far. */
export function usePages<Value extends Page<unknown>>(
  options: PagedOptions<Value>,
): WithWrites<LoadableList<Value>> {
  const showing = useIsShowing();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    subscribed: showing,
  });
  const first = data?.pages[0];
  const writes = useWritesAfter(first?.sentUpTo, showing);
  return {
    data: first && { ...first.value, items: data.pages.flatMap((page) => page.value.items) },
    error,
    refetch,
    writes,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

const subscribeToConnection = (notify: () => void) => onlineManager.subscribe(notify);

export const useOnline = () =>
  useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
