import type { AnyPayload, Topic } from '@tallyrun/contract';
import { focusManager, type Query } from '@tanstack/react-query';
import { clamp } from '@/utils/clamp';
import { takeTurns } from '@/utils/take-turns';
import { isOnScreen, queryClient, topicsOf } from '../query-client';
import type { Snapshot } from '../reads';

const SHORTEST_REST_MS = 500;
const LONGEST_REST_MS = 5000;
/** These change all day, and matter only to someone who is looking. */
const BUSY_TOPICS: readonly Topic[] = ['pool', 'positions'];

const outdated = new WeakSet<Query>();
const beingRead = new WeakSet<Query>();
/** A delivery outdates ten reads that nobody is looking at. All at once, they hold up those on screen. */
const inTurn = takeTurns();

/** Every claim in the company changes the pool, but none changes the orders that a worker holds. */
function isOutsidePool({ queryKey, state }: Query): boolean {
  const { status, assigneeId } = (queryKey[1] as AnyPayload).query ?? {};
  const record = (state.data as Partial<Snapshot<{ status?: string }>> | undefined)?.value;
  return assigneeId !== undefined || (status ?? record?.status ?? 'open') !== 'open';
}

async function timeRead(query: Query): Promise<number> {
  outdated.delete(query);
  const startedAt = Date.now();
  await queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query },
    { cancelRefetch: false },
  );
  return Date.now() - startedAt;
}

/** However many changes come in, a query is read once at a time, with a rest as long as the read. */
async function readAgain(query: Query): Promise<void> {
  outdated.add(query);
  if (beingRead.has(query)) return;
  beingRead.add(query);
  while (outdated.has(query)) {
    // A read under way may predate the change. Restarted by each change, it might never end.
    await query.promise?.catch(() => undefined);
    query.invalidate();
    const took = await (isOnScreen(query) ? timeRead(query) : inTurn(() => timeRead(query)));
    await new Promise((resume) =>
      setTimeout(resume, clamp(took, SHORTEST_REST_MS, LONGEST_REST_MS)),
    );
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
