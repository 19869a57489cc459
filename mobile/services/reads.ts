import {
  LIMITS,
  type Answer,
  type AnyPayload,
  type Page,
  type Payload,
  type ReadName,
} from '@tallyrun/contract';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { useOutboxStore } from '@/stores/outbox.store';
import { send } from './api';

export interface Snapshot<Value> {
  value: Value;
  readAt: number;
  /** It holds exactly the outbox's writes whose `sentAt` is no higher. No clock decides this. */
  sentUpTo: number;
}

export type ListName = { [N in ReadName]: Answer<N> extends Page<unknown> ? N : never }[ReadName];

function snapshot<Value>(ask: () => Promise<Value>): Promise<Snapshot<Value>> {
  const take = async (sentUpTo = 0) => ({ readAt: Date.now(), sentUpTo, value: await ask() });
  return useOutboxStore.getState().outbox?.betweenWrites(take) ?? take();
}

function askPage<N extends ListName>(
  name: N,
  payload: Payload<N>,
  page: { cursor?: string; limit?: number },
  signal: AbortSignal,
) {
  const query = { ...(payload as AnyPayload).query, ...page };
  return send(name, { ...payload, query }, { signal }) as Promise<Answer<N> & Page<unknown>>;
}

/** A read as a query. Its key is the call's name and payload. */
export const read = <N extends ReadName>(name: N, payload: Payload<N>) =>
  queryOptions({
    queryKey: [name, payload] as readonly unknown[],
    queryFn: ({ signal }) => snapshot(() => send(name, payload, { signal })),
  });

/** A list that loads a page at a time. */
export const readPages = <N extends ListName>(name: N, payload: Payload<N>) =>
  infiniteQueryOptions({
    queryKey: [name, payload, 'pages'] as readonly unknown[],
    initialPageParam: '',
    queryFn: ({ pageParam, signal }): Promise<Snapshot<Answer<N>>> =>
      snapshot(() => askPage(name, payload, pageParam ? { cursor: pageParam } : {}, signal)),
    getNextPageParam: (last) => (last.value as Page<unknown>).nextCursor,
  });

/** A short list, like the team, read to its end as one page. */
export const readWhole = <N extends ListName>(name: N, payload: Payload<N>) =>
  queryOptions({
    queryKey: [name, payload, 'whole'] as readonly unknown[],
    queryFn: ({ signal }) =>
      snapshot(async (): Promise<Answer<N>> => {
        const whole = await askPage(name, payload, { limit: LIMITS.largestPage }, signal);
        const list: Page<unknown> = whole;
        while (list.nextCursor) {
          const next: Page<unknown> = await askPage(
            name,
            payload,
            { limit: LIMITS.largestPage, cursor: list.nextCursor },
            signal,
          );
          list.items.push(...next.items);
          list.nextCursor = next.nextCursor;
        }
        return whole;
      }),
  });
