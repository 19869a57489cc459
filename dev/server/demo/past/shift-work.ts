import type { Order, ReasonCode } from '@tallyrun/contract';
import { MINUTE } from '@tallyrun/server/platform/durations';
import { pick } from '../../town/chance';
import { proofFor, taxiFare } from '../doorstep';
import type { Duty } from './dispatch';
import type { Firm } from './founding';

const REASONS: ReasonCode[] = [
  'not_home',
  'not_home',
  'customer_refused',
  'no_money',
  'unreachable',
  'late',
  'damaged',
];

async function visit({ worker, chance }: Duty, order: Order, isRefused: boolean, at: number) {
  const { person, photoKeys } = worker;
  const { id, version, lat, lng } = order;
  const params = { id };
  if (order.status === 'open') {
    await person.call('claimOrder', { params, body: { version } }, at - chance(12, 24) * MINUTE);
  }
  if (isRefused) {
    const body = { reasonCode: pick(chance, REASONS), lat, lng };
    return person.call('refuseOrder', { params, body }, at);
  }
  const body = { ...proofFor(order, chance), proofPhotoKey: pick(chance, photoKeys) };
  return person.call('deliverOrder', { params, body }, at);
}

export interface WorkedShift extends Duty {
  shiftId: string;
  visited: Order[];
}

/** Starts the shift and does its jobs. The shift stays open. */
export async function workShift(
  { market }: Firm,
  duty: Duty,
  isRefused: (job: number) => boolean,
): Promise<WorkedShift> {
  const {
    worker: { person, transport, vehicle },
    chance,
  } = duty;
  const start = { transport, vehicleId: vehicle?.id, odoStart: vehicle?.odometer };
  const shift = await person.call('startShift', { body: start }, duty.from);
  const visited = [];
  for (const [job, at] of duty.jobTimes.entries()) {
    const order = duty.orders[job];
    if (order) visited.push(await visit(duty, order, isRefused(job), at));
    else
      await person.call(
        'addEntry',
        { body: taxiFare(pick(chance, market.clients).address, chance) },
        at,
      );
  }
  return { ...duty, shiftId: shift.id, visited };
}
