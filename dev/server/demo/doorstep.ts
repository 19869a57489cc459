import { times, type Body, type Method, type Order } from '@tallyrun/contract';
import { pick, whole, type Chance } from '../town/chance';
import { FIRST_NAMES, SHOPS } from './market';
import { drawSignature } from './pictures/signature';

const USUAL_METHODS: Method[] = [
  'cash',
  'cash',
  'cash',
  'cash',
  'cash',
  'card',
  'card',
  'transfer',
];

/** In degrees: about ten metres. */
const GPS_ERROR = 0.0001;

/** What happens at a door that opens. Now and then a shop pays half and owes the rest. */
export function proofFor(order: Order, chance: Chance): Body<'deliverOrder'> {
  const name = order.customer?.name ?? pick(chance, FIRST_NAMES);
  const isShop = SHOPS.includes(name);
  const paysHalf = isShop && chance() < 0.05;
  return {
    lat: order.lat && order.lat + chance(-GPS_ERROR, GPS_ERROR),
    lng: order.lng && order.lng + chance(-GPS_ERROR, GPS_ERROR),
    recipientName: isShop ? pick(chance, FIRST_NAMES) : name,
    collectedAmount: paysHalf ? Math.floor(order.amountToCollect / 2) : order.amountToCollect,
    method: pick(chance, USUAL_METHODS),
    signature: chance() < 0.6 ? drawSignature(chance) : null,
  };
}

export const taxiFare = (destination: string, chance: Chance): Body<'addEntry'> => ({
  type: 'income',
  category: 'fare',
  amount: times(0.2, whole(chance, 70, 220)),
  method: pick(chance, ['cash', 'card']),
  note: `To ${destination}`,
});
