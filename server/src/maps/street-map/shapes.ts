import type { Bounds, LngLat } from '@tallyrun/contract';

type Corner = readonly [x: number, y: number];

export const NOWHERE: Bounds = [180, 90, -180, -90];

export const joined = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

export const boundsAround = (positions: LngLat[]) =>
  positions.reduce<Bounds>((bounds, [lng, lat]) => joined(bounds, [lng, lat, lng, lat]), NOWHERE);

export const middleOf = ([west, south, east, north]: Bounds): LngLat => [
  (west + east) / 2,
  (south + north) / 2,
];

/** A ray from a point inside a ring crosses the ring an odd number of times. */
export function encloses(ring: Corner[], [x, y]: Corner): boolean {
  let inside = false;
  let a = ring.at(-1);
  for (const b of ring) {
    if (a && a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0]))
      inside = !inside;
    a = b;
  }
  return inside;
}

/** Gives each outer ring its holes. */
export const polygonsOf = (outer: LngLat[][], inner: LngLat[][]) =>
  outer.map((ring) => [
    ring,
    ...inner.filter(([corner]) => outer.length === 1 || (corner && encloses(ring, corner))),
  ]);
