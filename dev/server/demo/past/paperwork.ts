import { LIMITS } from '@tallyrun/contract';
import type { DateTime } from 'luxon';
import { pick, whole, type Chance } from '../../town/chance';
import { PLOT } from '../cast';
import { drawReceipt } from '../pictures/papers';
import { dateOf, type Firm } from './founding';

type Chore = (firm: Firm, time: DateTime, chance: Chance) => Promise<void>;

const DESK_RESERVE = 400;

const payEveryone: Chore = async ({ owner, workers }, time, chance) => {
  const at = time.toMillis();
  const bonus = { category: 'bonus', amount: 25, note: 'Courier of the week' };
  const shares = workers
    .filter(({ transport }) => transport === 'taxi')
    .map(({ id }) => ({
      memberId: id,
      category: 'share',
      amount: whole(chance, 26, 34) * 10,
      note: 'Share of the week’s fares',
    }));
  for (const earning of [{ ...bonus, memberId: pick(chance, workers).id }, ...shares]) {
    await owner.call('addEntry', { body: { ...earning, type: 'earning' } }, at);
  }
  const { items } = await owner.call('listMembers', { query: { role: 'worker' } });
  for (const { id: memberId, earningsOwed: amount } of items.filter(
    (member) => member.earningsOwed > 0,
  )) {
    const method = amount < 120 ? 'cash' : 'transfer';
    const body = { kind: 'payout', memberId, amount, method, note: 'Weekly pay' } as const;
    await owner.call('transferCash', { body }, time.plus({ minutes: 5 }).toMillis());
  }
};

const chaseDebts: Chore = async ({ owner }, time, chance) => {
  const { items } = await owner.call('listDebts', { query: { limit: LIMITS.largestPage } });
  // Equal debts come in the order of their random ids.
  for (const { customerId, balance } of items.sort((a, b) => a.name.localeCompare(b.name))) {
    if (balance <= 0 || chance() > 0.25) continue;
    const body = { amount: balance, method: 'transfer', note: 'Paid after a reminder' } as const;
    await owner.call('recordPayment', { params: { customerId }, body }, time.toMillis());
  }
};

const serviceVehicle: Chore = async ({ owner, workers }, time, chance) => {
  const fleet = workers.flatMap(({ handle, vehicle }) =>
    vehicle && handle !== PLOT.serviceDue ? [vehicle] : [],
  );
  const { id, odometer } = pick(chance, fleet);
  const at = time.toMillis();
  const cost = { amount: whole(chance, 85, 160), method: 'card' } as const;
  const note = 'Oil, filters and brakes';
  const receipt = await drawReceipt({ ...cost, seller: 'Millside Motors', item: note }, time);
  const body = {
    ...cost,
    note,
    receiptKey: await owner.upload(receipt, at),
    nextServiceAt: dateOf(time.plus({ months: 6 })),
    nextServiceKm: odometer + 10_000,
  };
  await owner.call('recordService', { params: { id }, body }, at);
};

const goToTheBank: Chore = async ({ owner }, time) => {
  const { balance } = await owner.call('getDesk', { query: { limit: 1 } });
  const amount = Math.floor(balance / 50) * 50 - DESK_RESERVE;
  if (amount <= 0) return;
  const body = { kind: 'withdrawal', amount, note: 'Taken to the bank' } as const;
  await owner.call('transferCash', { body }, time.plus({ minutes: 30 }).toMillis());
};

/** By weekday, with Monday as 1. */
const WEEKLY_CHORES: Partial<Record<number, Chore>> = {
  2: chaseDebts,
  3: serviceVehicle,
  5: payEveryone,
};

/** What the owner does once everyone has gone home. */
export const doPaperwork: Chore = async (firm, time, chance) => {
  await WEEKLY_CHORES[time.weekday]?.(firm, time, chance);
  await goToTheBank(firm, time, chance);
};
