import { setImmediate } from 'node:timers/promises';

const TURN_MS = 2;

/** Lets a long computation share the thread: `if (turn.isOver) await turn.next()`. */
export class Turn {
  private startedAt = performance.now();

  get isOver(): boolean {
    return performance.now() - this.startedAt > TURN_MS;
  }

  async next(): Promise<void> {
    await setImmediate();
    this.startedAt = performance.now();
  }
}

/** Like `map`, but lets other requests in along the way. */
export async function mapInTurns<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const turn = new Turn();
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item));
    if (turn.isOver) await turn.next();
  }
  return results;
}
