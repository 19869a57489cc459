import { HOUR } from '@tallyrun/server/platform/durations';
import type { DateTime } from 'luxon';
import type { Chance } from '../../town/chance';
import { importRun, planDuty, takeOrders, type Duty } from './dispatch';
import { endShift } from './evening';
import type { Firm } from './founding';
import { doPaperwork } from './paperwork';
import { buy } from './purchases';
import { workShift } from './shift-work';

/** How busy each weekday is, from Monday, and what share of the team works on it. */
const RHYTHM = [
  { trade: 0.85, staff: 0.8 },
  { trade: 0.9, staff: 0.8 },
  { trade: 1, staff: 0.8 },
  { trade: 1, staff: 0.9 },
  { trade: 1.25, staff: 1 },
  { trade: 1.1, staff: 0.6 },
  { trade: 0.8, staff: 0.3 },
];

async function workWholeShift(firm: Firm, duty: Duty): Promise<void> {
  const { worker, chance } = duty;
  const shift = await workShift(firm, duty, () => chance() < 0.05);
  if (worker.vehicle && chance() < 0.22) await buy(firm, duty, 'fuel');
  if (worker.run && chance() < 0.12) await buy(firm, duty, 'parking');
  await endShift(firm, shift);
}

export async function playPastDay(firm: Firm, day: DateTime, chance: Chance): Promise<void> {
  const { trade = 1, staff = 1 } = RHYTHM[day.weekday - 1] ?? {};
  const { length: team } = firm.workers;
  const opening = day.set({ hour: 8, minute: 0 });
  const duties = firm.workers
    .filter((_, index) => ((index + day.ordinal) * 3) % team < staff * team)
    .map((worker) => {
      const from = opening.toMillis() + chance(0, 1.5) * HOUR;
      const jobs = Math.round(worker.jobs * trade * chance(0.8, 1.2));
      return planDuty(worker, from, from + chance(6, 8) * HOUR, jobs, chance);
    });

  await takeOrders(firm, duties, (duty) => importRun(firm, duty, duty.jobTimes.length));
  await Promise.all(duties.map((duty) => workWholeShift(firm, duty)));
  await doPaperwork(firm, day.set({ hour: 18, minute: 15 }), chance);
}
