import { metersBetween, type LngLat, type Point } from '@tallyrun/contract';

/** The positions along a line, `stride` metres apart, and then its end. */
export function stepsAlong(line: LngLat[], stride: number): Point[] {
  const corners = line.map(([lng, lat]) => ({ lat, lng }));
  const steps: Point[] = [];
  let ahead = stride;
  for (const [index, to] of corners.entries()) {
    const from = corners[index - 1] ?? to;
    const length = metersBetween(from, to);
    for (; ahead < length; ahead += stride) {
      steps.push({
        lat: from.lat + ((to.lat - from.lat) * ahead) / length,
        lng: from.lng + ((to.lng - from.lng) * ahead) / length,
      });
    }
    ahead -= length;
  }
  return [...steps, ...corners.slice(-1)];
}
