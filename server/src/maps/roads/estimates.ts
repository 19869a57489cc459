import { metersBetween, type Point, type Route, type Transport } from '@tallyrun/contract';

/** Metres a second as the crow flies, so slower than on the road. */
const SPEEDS: Record<Transport, number> = { foot: 1.1, scooter: 5, car: 6, van: 6, taxi: 6 };

/** The straight line, for where there is no road to follow. */
export function estimateLeg(from: Point, to: Point, transport: Transport): Route {
  const meters = metersBetween(from, to);
  return {
    line: [from, to].map(({ lng, lat }) => [lng, lat]),
    meters: Math.round(meters),
    seconds: Math.round(meters / SPEEDS[transport]),
    approximate: true,
  };
}
