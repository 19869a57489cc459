import { metersBetween, type Order, type Point } from '@tallyrun/contract';

/** With fewer pins there is no telling which of them is the stray. */
export const PINS_TO_COMPARE = 3;
const NEVER_FAR_METERS = 50_000;
const TIMES_THE_USUAL_DISTANCE = 5;

export type Placement = Pick<Order, 'flag' | 'suggestion'> & { pin: Point | null };

const median = (values: number[]) =>
  values.sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;

/** Gives a check that turns a pin far from the others into a suggestion: it is likely a namesake. */
export function farAwayCheck(pins: Point[]) {
  const middle = {
    lat: median(pins.map(({ lat }) => lat)),
    lng: median(pins.map(({ lng }) => lng)),
  };
  const usual = median(pins.map((pin) => metersBetween(middle, pin)));
  const limit = Math.max(NEVER_FAR_METERS, TIMES_THE_USUAL_DISTANCE * usual);

  return (address: string, placement: Placement): Placement => {
    const { pin } = placement;
    return pin && pins.length >= PINS_TO_COMPARE && metersBetween(middle, pin) > limit
      ? { pin: null, flag: 'far_away', suggestion: { lat: pin.lat, lng: pin.lng, label: address } }
      : placement;
  };
}
