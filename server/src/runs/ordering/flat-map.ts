import { METERS_PER_DEGREE, type Point } from '@tallyrun/contract';

export interface Flat {
  x: number;
  y: number;
}

/** Metres east and north of the first point. Across a town that is as good as the globe, and quicker. */
export function onFlatMap<Given extends Point>(points: Given[]): (Flat & { point: Given })[] {
  const { lat = 0, lng = 0 } = points[0] ?? {};
  const squeeze = Math.cos((lat * Math.PI) / 180);
  return points.map((point) => ({
    x: (((point.lng - lng + 540) % 360) - 180) * squeeze * METERS_PER_DEGREE,
    y: (point.lat - lat) * METERS_PER_DEGREE,
    point,
  }));
}
