import { add, subtract } from '@tallyrun/contract';
import { MINUTE } from '@tallyrun/server/platform/durations';
import { pick } from '../../town/chance';
import { FLOAT, type Firm } from './founding';
import type { WorkedShift } from './shift-work';

const KM_A_JOB = { foot: 0, scooter: 5, car: 5, van: 6, taxi: 14 };

const MISCOUNTS = [
  { by: -10, note: 'One note short', correction: 'The note was under the tray' },
  { by: -5, note: 'Gave too much change' },
  { by: -2.5, note: 'Coins missing' },
  { by: 2, note: 'A customer left the change' },
];

async function handOff({ owner }: Firm, { worker, chance, to }: WorkedShift): Promise<void> {
  const { person, id } = worker;
  const cash = await person.call('getCashStatement', { params: { id }, query: { limit: 1 } });
  const amount = subtract(cash.balance, FLOAT);
  if (amount < FLOAT) return;

  const handoff = await person.call('startHandoff', { body: { amount } }, to + MINUTE);
  const params = { id: handoff.id };
  const miscount = chance() < 0.06 ? pick(chance, MISCOUNTS) : null;
  const count = { counted: add(amount, miscount?.by ?? 0), note: miscount?.note };
  await owner.call('confirmHandoff', { params, body: count }, to + 4 * MINUTE);
  if (miscount?.correction) {
    const body = { counted: amount, reason: miscount.correction };
    await owner.call('correctHandoff', { params, body }, to + 30 * MINUTE);
  }
}

/** Back at the base: goods are returned, cash is counted and the shift is closed. */
export async function endShift(firm: Firm, shift: WorkedShift): Promise<void> {
  const {
    worker: { person, vehicle, transport },
    chance,
    visited,
    jobTimes,
    to,
  } = shift;
  for (const { id } of visited.filter((order) => order.goodsInHand)) {
    await person.call('returnOrder', { params: { id } }, to);
  }
  await handOff(firm, shift);
  if (vehicle)
    vehicle.odometer += Math.round(KM_A_JOB[transport] * jobTimes.length * chance(0.8, 1.2));
  const end = { params: { id: shift.shiftId }, body: { odoEnd: vehicle?.odometer } };
  await person.call('closeShift', end, to + 6 * MINUTE);

  const underpaid = chance() < 0.03 && visited.find((order) => order.status === 'delivered');
  if (underpaid) {
    const body = {
      collectedAmount: underpaid.collectedAmount ?? 0,
      courierFee: add(underpaid.courierFee, 3),
      reason: 'Heavy load: a higher fee was agreed by phone',
    };
    await firm.owner.call(
      'correctDelivery',
      { params: { id: underpaid.id }, body },
      to + 20 * MINUTE,
    );
  }
}
