import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestTour } from '../src/runs/ordering/best-tour';
import { compactParts } from '../src/runs/ordering/compact-parts';

const lengthOf = (tour, cost) =>
  tour.reduce((sum, place, at) => sum + cost(place, tour[at + 1] ?? 0), 0);

const shortest = (from, left, cost) =>
  left.length === 0
    ? cost(from, 0)
    : Math.min(
        ...left.map(
          (next) =>
            cost(from, next) +
            shortest(
              next,
              left.filter((other) => other !== next),
              cost,
            ),
        ),
      );

const tables = (most) =>
  fc.integer({ min: 2, max: most }).chain((size) => {
    const ofSize = { minLength: size, maxLength: size };
    return fc.array(fc.array(fc.integer({ min: 0, max: 999 }), ofSize), ofSize);
  });

test('a few stops with one-way costs get the best order that there is', async () => {
  await fc.assert(
    fc.asyncProperty(tables(7), async (table) => {
      const cost = (from, to) => table[from][to];
      const tour = await bestTour(table.length, cost);
      expect(lengthOf(tour, cost)).toBe(shortest(0, [...table.keys()].slice(1), cost));
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('a tour starts at the start, visits every stop once, and is never worse than before', async () => {
  await fc.assert(
    fc.asyncProperty(tables(30), async (table) => {
      const cost = (from, to) => table[from][to];
      const tour = await bestTour(table.length, cost);
      expect(tour[0]).toBe(0);
      expect(tour.toSorted((a, b) => a - b)).toEqual([...table.keys()]);
      expect(lengthOf(tour, cost)).toBeLessThanOrEqual(lengthOf([...table.keys()], cost));
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('a shuffled grid is toured without a diagonal, while other work goes on', async () => {
  const grid = Array.from({ length: 144 }, (_, index) => (index * 55) % 144);
  const cost = (a, b) =>
    Math.hypot(
      (grid[a] % 12) - (grid[b] % 12),
      Math.floor(grid[a] / 12) - Math.floor(grid[b] / 12),
    );
  let otherWorkRan = false;
  setImmediate(() => (otherWorkRan = true));
  expect(lengthOf(await bestTour(144, cost), cost)).toBe(144);
  expect(otherWorkRan).toBe(true);
});

test('a split gives each village to one courier', () => {
  const villages = [
    [50, 6],
    [50.2, 6.1],
    [50.05, 6.4],
  ];
  const stops = Array.from({ length: 30 }, (_, index) => {
    const [lat, lng] = villages[index % 3];
    return { village: index % 3, lat: lat + index / 9000, lng: lng - (index % 7) / 3000 };
  });
  const parts = compactParts(stops, 3).map((part) => [
    ...new Set(part.map(({ village }) => village)),
  ]);
  expect(parts.sort()).toEqual([[0], [1], [2]]);
});

test('the parts of a split hold every stop and differ by one at most', () => {
  const point = fc.record({
    lat: fc.integer({ min: 40, max: 50 }),
    lng: fc.integer({ min: 0, max: 9 }),
  });
  fc.assert(
    fc.property(
      fc.array(point, { maxLength: 90, size: 'max' }),
      fc.integer({ min: 2, max: 12 }),
      (stops, count) => {
        const parts = compactParts(stops, count);
        const sizes = parts.map((part) => part.length);
        expect(new Set(parts.flat()).size).toBe(stops.length);
        expect(sizes).toHaveLength(count);
        expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 7 },
  );
});
