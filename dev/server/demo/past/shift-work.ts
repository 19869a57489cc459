import { times, type Order, type ReasonCode } from '@tallyrun/contract';
import { MINUTE } from '@tallyrun/server/platform/durations';
import { DateTime } from 'luxon';
import { pick, whole } from '../../town/chance';
import { proofFor, taxiFare } from '../doorstep';
import { drawReceipt } from '../pictures/papers';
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
const FUEL_PRICE = 1.74;

function purchaseOf({ worker, chance }: Duty, category: 'fuel' | 'parking') {
  if (category === 'parking') {
    const hours = whole(chance, 1, 3);
    return { seller: 'Market Car Park', item: `Parking, ${hours} h`, amount: times(1.8, hours) };
  }
  const litres = worker.transport === 'scooter' ? whole(chance, 4, 6) : whole(chance, 14, 26);
  return {
    seller: 'Bridge Road Fuels',
    item: `Unleaded, ${litres} litres`,
    amount: times(FUEL_PRICE, litres),
  };
}

/** Larger purchases go on the company's card. One receipt in ten gets lost. */
export async function buy({ now }: Firm, duty: Duty, category: 'fuel' | 'parking'): Promise<void> {
  const {
    worker: { person },
    chance,
    from,
    to,
  } = duty;
  const at = chance((from + to) / 2, to);
  const purchase = purchaseOf(duty, category);
  const { amount, item: note } = purchase;
  const method = amount > 35 ? 'card' : 'cash';
  const time = DateTime.fromMillis(at, { zone: now.zone });
  const isKept = time.hasSame(now, 'day') || chance() < 0.9;
  const receiptKey = isKept
    ? await person.upload(await drawReceipt({ ...purchase, method }, time), at)
    : null;
  await person.call(
    'addEntry',
    { body: { type: 'expense', category, amount, method, note, receiptKey } },
    at,
  );
}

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
