import type { Order } from '@tallyrun/contract';
import { MINUTE } from '@tallyrun/server/platform/durations';
import { DateTime } from 'luxon';
import { fork, type Chance } from '../../town/chance';
import { nextOrder, nextOrders, type OrderTest } from '../market';
import type { Firm, Worker } from './founding';

/** One worker's shift, as it is planned. */
export interface Duty {
  worker: Worker;
  chance: Chance;
  from: number;
  to: number;
  /** When each delivery or fare ends. Orders beyond these stay in hand. */
  jobTimes: number[];
  orders: Order[];
}

export function planDuty(
  worker: Worker,
  from: number,
  to: number,
  jobs: number,
  parent: Chance,
): Duty {
  const chance = fork(parent);
  const first = from + 25 * MINUTE;
  const jobTimes = Array.from(
    { length: jobs },
    (_, job) => first + ((to - first) * (job + chance(0.2, 0.8))) / jobs,
  );
  return { worker, chance, from, to, jobTimes, orders: [] };
}

/** Imports a run as an owner does who pastes it from a spreadsheet. */
export async function importRun(
  { owner, market, now }: Firm,
  duty: Duty,
  stops: number,
  fits?: OrderTest,
) {
  const { worker, chance, from } = duty;
  const rows = nextOrders(market, chance, stops, fits).map((order) => {
    const { customer, address, lat, lng, items, note, amountToCollect, courierFee } = order;
    const { name, phone } = customer;
    return [name, phone, address, lat, lng, items, note, amountToCollect, courierFee];
  });
  const header = ['Customer', 'Phone', 'Address', 'Lat', 'Lng', 'Items', 'Note', 'Amount', 'Fee'];
  const text = [header, ...rows].map((row) => row.join('\t')).join('\n');
  const day = DateTime.fromMillis(from, { zone: now.zone, locale: 'en' }).toFormat('d MMM');
  const body = { name: [worker.run, day].join(', '), assigneeId: worker.id, text };
  return owner.call('createRun', { body }, from - 10 * MINUTE);
}

/** Fills each duty with orders. They are made in the order of the clock, as their numbers show. */
export async function takeOrders(
  firm: Firm,
  duties: Duty[],
  makeRun: (duty: Duty) => Promise<{ orders: Order[] }>,
): Promise<void> {
  const bookings = duties.flatMap((duty) => {
    if (duty.worker.transport === 'taxi') return [];
    if (duty.worker.run) {
      return { duty, at: duty.from - 10 * MINUTE, make: async () => (await makeRun(duty)).orders };
    }
    return duty.jobTimes.map((time) => {
      const at = time - duty.chance(25, 45) * MINUTE;
      const body = nextOrder(firm.market, duty.chance);
      return { duty, at, make: async () => [await firm.owner.call('createOrder', { body }, at)] };
    });
  });
  for (const { duty, make } of bookings.sort((a, b) => a.at - b.at)) {
    duty.orders.push(...(await make()));
  }
}
