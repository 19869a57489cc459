import { DateTime } from 'luxon';

// No two neighbours are more than five hours apart, so it is always afternoon in one.
const ZONES = [
  'Europe/Dublin',
  'America/New_York',
  'America/Los_Angeles',
  'Pacific/Honolulu',
  'Pacific/Auckland',
  'Asia/Tokyo',
  'Asia/Dubai',
];

/** The present in this machine's timezone if it is afternoon here, and otherwise where it is. */
export function inTheAfternoon(present: Date): DateTime {
  const here = DateTime.fromJSDate(present);
  const everywhere = [here, ...ZONES.map((zone) => here.setZone(zone))];
  return everywhere.find(({ hour }) => hour >= 12 && hour < 19) ?? here;
}
