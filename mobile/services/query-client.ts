import { calls, TOPICS, type Call, type CallName, type Topic } from '@tallyrun/contract';
import { QueryClient, type Query } from '@tanstack/react-query';
import { failureCodeOf } from './api-error';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      // What was read stays for a whole shift without signal.
      gcTime: 24 * 60 * 60_000,
      // A retry waits until the server is back. A refusal would only be repeated.
      retry: (failures, error) => failureCodeOf(error) === 'offline' && failures < 3,
      retryDelay: 300,
      refetchOnReconnect: 'always',
    },
  },
});

/** Options for a read that is only kept on the phone. The server's news keeps it current. */
export const UNSEEN = { notifyOnChangeProps: [], meta: { unseen: true } };

export const isOnScreen = ({ observers }: Query) =>
  observers.some(({ options }) => options.enabled !== false && !options.meta?.unseen);

/** What a query's answer depends on. */
export const topicsOf = ({ queryKey }: Query): readonly Topic[] =>
  (calls as Partial<Record<string, Call>>)[queryKey[0] as CallName]?.topics ?? [];

/** Reads again what is on screen about these topics, and marks the rest stale. */
export function refreshTopics(topics: readonly Topic[] = TOPICS): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => topicsOf(query).some((topic) => topics.includes(topic)),
  });
}
