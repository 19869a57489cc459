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
