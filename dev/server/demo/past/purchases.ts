import { times } from '@tallyrun/contract';
import { DateTime } from 'luxon';
import { whole } from '../../town/chance';
import { drawReceipt } from '../pictures/papers';
import type { Duty } from './dispatch';
import type { Firm } from './founding';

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
