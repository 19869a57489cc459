import type { Point, Route, Transport } from '@tallyrun/contract';
import { estimateLeg } from './estimates';
import type { ValhallaRequests } from './valhalla-requests';

// What Valhalla's service allows a car by default.
const MOST_STOPS_A_REQUEST = 20;

export const straightLegs = (points: Point[], transport: Transport): Route[] =>
  points.slice(1).map((to, index) => estimateLeg(points[index] ?? to, to, transport));

/** One stop without a path fails a whole request, so a failed one is halved until that leg is alone. */
export async function roadLegs(valhalla: ValhallaRequests, points: Point[]): Promise<Route[]> {
  const legs = points.length <= MOST_STOPS_A_REQUEST && (await valhalla.legs(points));
  if (legs) return legs;
  if (points.length <= 2) return straightLegs(points, valhalla.transport);
  const middle = points.length >> 1;
  return [
    ...(await roadLegs(valhalla, points.slice(0, middle + 1))),
    ...(await roadLegs(valhalla, points.slice(middle))),
  ];
}

export const joinLegs = (legs: Route[]): Route => ({
  line: legs
    .flatMap(({ line }) => line)
    .filter(
      ([lng, lat], index, line) =>
        index < 2 || lng !== line[index - 1]?.[0] || lat !== line[index - 1]?.[1],
    ),
  meters: legs.reduce((sum, { meters }) => sum + meters, 0),
  seconds: legs.reduce((sum, { seconds }) => sum + seconds, 0),
  approximate: legs.some(({ approximate }) => approximate),
});
