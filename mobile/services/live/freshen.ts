import type { AnyPayload, Topic } from '@tallyrun/contract';
import { focusManager, type Query } from '@tanstack/react-query';
import { queryClient, topicsOf } from '../query-client';
import type { Snapshot } from '../reads';

const SHORTEST_REST_MS = 500;
const LONGEST_REST_MS = 5000;
/** These change all day, and matter only to someone who is looking. */
const BUSY_TOPICS: readonly Topic[] = ['pool', 'positions'];

const outdated = new WeakSet<Query>();
const beingRead = new WeakSet<Query>();

/** Every claim in the company changes the pool, but none changes the orders that a worker holds. */
function isOutsidePool({ queryKey, state }: Query): boolean {
  const { status, assigneeId } = (queryKey[1] as AnyPayload).query ?? {};
  const record = (state.data as Partial<Snapshot<{ status?: string }>> | undefined)?.value;
  return assigneeId !== undefined || (status ?? record?.status ?? 'open') !== 'open';
}

/** However many changes come in, a query is read once at a time, with a rest as long as the read. */
async function readAgain(query: Query): Promise<void> {
  outdated.add(query);
  if (beingRead.has(query)) return;
  beingRead.add(query);
  while (outdated.has(query)) {
    // A read under way may predate the change. Restarted by each change, it might never end.
    await query.promise?.catch(() => undefined);
    outdated.delete(query);
    const startedAt = Date.now();
    await queryClient.invalidateQueries(
      { predicate: (candidate) => candidate === query },
      { cancelRefetch: false },
    );
    const rest = Math.min(Math.max(Date.now() - startedAt, SHORTEST_REST_MS), LONGEST_REST_MS);
    await new Promise((resume) => setTimeout(resume, rest));
  }
  beingRead.delete(query);
}

/** Takes in changes on the server. What is in use is read again, and the rest when it next shows. */
export function freshen(changed: readonly Topic[]): void {
  const cannotWait = (topic: Topic) => focusManager.isFocused() || !BUSY_TOPICS.includes(topic);
  for (const query of queryClient.getQueryCache().getAll()) {
    const causes = topicsOf(query).filter(
      (topic) => changed.includes(topic) && !(topic === 'pool' && isOutsidePool(query)),
    );
    if (causes.length === 0) continue;
    const isWanted = query.isActive() && causes.some(cannotWait);
    if (isWanted || query.state.fetchStatus === 'fetching') void readAgain(query);
    else query.invalidate();
  }
}
