/** Gives a number between two bounds. */
export type Chance = (low?: number, high?: number) => number;

const MODULUS = 2 ** 31 - 1;

/** The Park-Miller generator: the same seed gives the same numbers everywhere. */
export function seededChance(seed: number): Chance {
  let state = seed;
  return (low = 0, high = 1) => {
    state = (state * 48_271) % MODULUS;
    return low + (state / MODULUS) * (high - low);
  };
}

/** A stream of its own, so that work done in parallel draws the same numbers in any order. */
export const fork = (chance: Chance) => seededChance(Math.floor(chance(1, 1e9)));

export const whole = (chance: Chance, low: number, high: number) =>
  Math.floor(chance(low, high + 1));

export function pick<Item>(chance: Chance, items: readonly Item[]): Item {
  const item = items[whole(chance, 0, items.length - 1)];
  if (item === undefined) throw new Error('There is nothing to pick from.');
  return item;
}
