import { Sweeps } from '@tallyrun/server/platform/sweeps';
import { DateTime } from 'luxon';
import { fork, seededChance } from '../../town/chance';
import type { Stage } from '../person';
import { foundFirm } from './founding';
import { playPastDay } from './past-day';
import { playThisMorning } from './this-morning';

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

export interface Seeding {
  days: number;
  report: (progress: string) => void;
}

/** Plays the company's life through the API, from its first day up to this minute. */
export async function seedDemo(stage: Stage, { days, report }: Seeding): Promise<void> {
  const chance = seededChance(731_942);
  const now = inTheAfternoon(stage.clock.now());
  report('Hiring the team');
  const firm = await foundFirm(stage, now, chance, now.minus({ days: days + 1 }).toMillis());
  for (let day = 0; day < days; day++) {
    report(`Working day ${day + 1} of ${days}`);
    await playPastDay(firm, now.minus({ days: days - day }), fork(chance));
  }
  report('Starting today’s shifts');
  await playThisMorning(stage, firm);
  await stage.app.get(Sweeps).run();
}
