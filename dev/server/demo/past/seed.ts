import { Sweeps } from '@tallyrun/server/platform/sweeps';
import { fork, seededChance } from '../../town/chance';
import { inTheAfternoon } from '../afternoon';
import type { Stage } from '../person';
import { foundFirm } from './founding';
import { playPastDay } from './past-day';
import { playToday } from './today';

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
  await playToday(stage, firm);
  await stage.app.get(Sweeps).run();
}
