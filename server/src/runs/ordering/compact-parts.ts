import type { Point } from '@tallyrun/contract';
import { onFlatMap, type Flat } from './flat-map';

const DIRECTIONS = 16;

/** The sum of squared distances from the middle. */
function spreadOf(points: Flat[]): number {
  const sum = (of: (point: Flat) => number) => points.reduce((all, point) => all + of(point), 0);
  const offCentre = sum(({ x }) => x) ** 2 + sum(({ y }) => y) ** 2;
  return sum(({ x, y }) => x * x + y * y) - offCentre / Math.max(1, points.length);
}

/** Cuts along the straight line that leaves both sides tightest, and then each side again. */
function cut<Spot extends Flat>(spots: Spot[], count: number): Spot[][] {
  if (count === 1) return [spots];
  const nearCount = Math.ceil(count / 2);
  const nearSize = Math.ceil((spots.length * nearCount) / count);
  const { near, far } = Array.from({ length: DIRECTIONS }, (_, direction) => {
    const angle = (2 * Math.PI * direction) / DIRECTIONS;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const sorted = spots.toSorted((a, b) => (a.x - b.x) * cos + (a.y - b.y) * sin);
    const sides = { near: sorted.slice(0, nearSize), far: sorted.slice(nearSize) };
    return { ...sides, spread: spreadOf(sides.near) + spreadOf(sides.far) };
  }).reduce((best, other) => (other.spread < best.spread ? other : best));
  return [...cut(near, nearCount), ...cut(far, count - nearCount)];
}

/** Shares stops out into areas that do not overlap, and whose sizes differ by one at most. */
export const compactParts = <Stop extends Point>(stops: Stop[], count: number): Stop[][] =>
  cut(onFlatMap(stops), count).map((part) => part.map(({ point }) => point));
