import fc from 'fast-check';
import { expect, test } from 'vitest';
import { add, mileageCost, negate, subtract, times } from '../src';

test('arithmetic leaves no binary dust and no minus zero', () => {
  expect([add(0.1, 0.2), subtract(1, 0.9), times(0.07, 100), negate(0)]).toEqual([0.3, 0.1, 7, 0]);
});

test('any amounts up to the limit add up as their cents do', () => {
  const amountOf = (cents) => Number(cents) / 100;
  fc.assert(
    fc.property(fc.array(fc.bigInt(1n - 10n ** 14n, 10n ** 14n - 1n)), (cents) => {
      expect(add(...cents.map(amountOf))).toBe(amountOf(cents.reduce((a, b) => a + b, 0n)));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [50, 0.125, 'EUR', 6.25],
  [37, 0.05, 'EUR', 1.85],
  [1, 1.005, 'EUR', 1.01],
  [0.1, 0.0499, 'EUR', 0],
  [0.1, 0.05, 'EUR', 0.01],
  [3, 12.5, 'JPY', 38],
  [1, 0.1255, 'KWD', 0.13],
  [0, 0.2, 'EUR', 0],
])('%d km at %d %s cost %d, rounded half up once', (km, rate, currency, cost) => {
  expect(mileageCost(km, rate, currency)).toBe(cost);
});
