import { plotOf, stack, ticksFor } from '@/components/ui/bar-geometry';

test('gains stack up from 0 and losses down from it', () => {
  expect(stack([5, -2, 3, -4])).toEqual([
    [0, 5],
    [-2, 0],
    [5, 8],
    [-6, -2],
  ]);
});

test.each([
  [[[0]], [1, 0]],
  [[[10, 28, 100]], [150, 100, 50, 0]],
  [
    [[-30], [55]],
    [100, 50, 0, -50],
  ],
  [[[-7]], [0, -2, -4, -6, -8]],
])('the axis of %j is %j', (bars, ticks) => {
  expect(ticksFor(bars)).toEqual(ticks);
});

test('a touch finds its bar among 366, also just outside the plot', () => {
  const { barAt } = plotOf([1, 0], 366, 183, 100);
  expect([-3, 0, 91.6, 183, 190].map(barAt)).toEqual([0, 0, 183, 365, 365]);
});

test('a single bar stands in the middle, at a modest width', () => {
  expect(plotOf([10, 0], 1, 300, 100).outline(0, [0, 5])).toBe('M126 100V50h48V100z');
});
