import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_TURN = 100;

/** Like `map`, but lets other requests in along the way. */
export async function mapInTurns<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(convert(item)) % ITEMS_PER_TURN === 0) await setImmediate();
  }
  return results;
}
