import { metersBetween, times } from '@tallyrun/contract';
import { Database } from '@tallyrun/server/database/database';
import { pick, seededChance, whole, type Chance } from '../town/chance';
import { readAddresses, type Address } from './addresses';
import { fictionalPhone } from './cast';
import type { Stage } from './person';

const list = (text: string) => text.split(/,\s+/);

export const SHOPS =
  list(`Corner Café, The Copper Kettle, Bloom & Stem, Harper’s Books, Riverside Dental,
  The Old Forge Inn, Luna Pizzeria, Willow Yoga, Green Basket, Nolan & Daughters, Saffron House,
  Little Acorns Nursery, The Cycle Shed, Studio Nine, Parkside Vets, The Daily Loaf, Atlas Print,
  Hotel Meridian, Sharp’s Barbers, Olive & Thyme`);
export const FIRST_NAMES =
  list(`Emma, Liam, Sofia, Oscar, Aisha, Hugo, Clara, Mateo, Nora, Felix, Iris,
  Daniel, Maya, Owen, Elena, Yusuf, Freya`);
const SURNAMES =
  list(`Walsh, Novak, Costa, Bennett, Khan, Moreau, Doyle, Silva, Fischer, Adeyemi, Larsen,
  Romano, Chen`);
const HOUSEHOLDS = 180;

const DOOR_NOTES = [
  'Side door, ring twice',
  'Call on arrival',
  'Second floor, no lift',
  'Friendly dog in the yard',
  'Please knock, baby asleep',
  'Entrance through the courtyard',
];

const GOODS = [
  { name: 'water, 19 L', price: 10, most: 6 },
  { name: 'coffee beans, 1 kg', price: 22, most: 3 },
  { name: 'veg box', price: 18.5, most: 2 },
  { name: 'firewood, 10 kg', price: 8, most: 5 },
  { name: 'printer paper', price: 6.5, most: 6 },
  { name: 'Flowers', price: 24.5, most: 1 },
  { name: 'Birthday cake', price: 38, most: 1 },
  { name: 'Groceries', price: 56.8, most: 1 },
  { name: 'Pharmacy bag', price: 16.4, most: 1 },
  { name: 'Dry cleaning', price: 29, most: 1 },
  { name: 'Cheese hamper', price: 64, most: 1 },
];

interface Client extends Address {
  customer: { name: string; phone: string };
  note: string;
}

/** Where the company is, and who orders from it. */
export interface Market {
  base: Address;
  clients: Client[];
}

export async function surveyMarket({ app }: Stage): Promise<Market> {
  const chance = seededChance(20_417);
  const { base, houses } = await readAddresses(app.get(Database));
  // The two lists' lengths share no factor, so no name comes twice.
  const households = Array.from({ length: HOUSEHOLDS }, (_, index) =>
    [FIRST_NAMES, SURNAMES].map((names) => names[index % names.length]).join(' '),
  );
  const clients = [...SHOPS, ...households].map((name, index) => ({
    ...pick(chance, houses),
    customer: { name, phone: fictionalPhone(100 + index) },
    note: chance() < 0.6 ? pick(chance, DOOR_NOTES) : '',
  }));
  return { base, clients };
}

/** Shops order far more often than households, and the fee grows with the distance. */
export function nextOrder({ base, clients }: Market, chance: Chance) {
  const client = pick(chance, chance() < 0.25 ? clients.slice(0, SHOPS.length) : clients);
  const { name, price, most } = pick(chance, GOODS);
  const count = whole(chance, Math.min(2, most), most);
  return {
    ...client,
    items: most > 1 ? `${count} × ${name}` : name,
    amountToCollect: chance() < 0.12 ? 0 : times(price, count),
    courierFee: times(0.5, 7 + Math.round(metersBetween(base, client) / 200)),
  };
}

export type OrderTest = (order: ReturnType<typeof nextOrder>) => boolean;

/** Several orders, each from another customer. */
export function nextOrders(
  market: Market,
  chance: Chance,
  count: number,
  fits: OrderTest = () => true,
) {
  const orders = new Map<string, ReturnType<typeof nextOrder>>();
  while (orders.size < count) {
    const order = nextOrder(market, chance);
    if (fits(order)) orders.set(order.customer.name, order);
  }
  return [...orders.values()];
}
