import { TRANSPORTS } from '@tallyrun/contract';
import { DAY } from '@tallyrun/server/platform/durations';
import { useTownServer } from '@tallyrun/server/test/support/maps';
import { expect, test } from 'vitest';
import { accountOf } from '../server/demo/accounts';
import { inTheAfternoon } from '../server/demo/afternoon';
import { DemoClock } from '../server/demo/demo-clock';
import { simulate } from '../server/demo/live/simulation';
import { provideDemo } from '../server/demo/provide-demo';
import { openDemo } from '../server/demo/running-demo';

// Ten past midnight on a Saturday, so that the short history holds a pay day.
let present = new Date(2027, 2, 13, 0, 10).getTime();
const clock = new DemoClock({ now: () => new Date(present) });
const server = useTownServer({ clock });
const stage = () => ({ app: server.app, clock });

const usualWish = () => ({
  days: 0,
  reset: false,
  report: () => undefined,
  mapFolder: server.settings.DATA_DIR,
});

async function provide(wish = {}) {
  await provideDemo(stage(), { ...usualWish(), ...wish });
  return accountOf(stage(), 'owner');
}

const commandCentre = (owner) => owner.call('getCommandCentre', {});
const named = (workers, name) => workers.find((worker) => worker.name.startsWith(name));

async function whatWaitsForTheUser(owner) {
  const courier = await accountOf(stage(), 'courier');
  return {
    drafts: (await owner.call('listOrders', { query: { status: 'draft' } })).items,
    handoffs: (await owner.call('listHandoffs', { query: { status: 'pending' } })).items,
    courier: await courier.call('getToday', {}),
  };
}

test('it is afternoon in the demo at every hour, summer and winter', () => {
  for (const month of [0, 6]) {
    for (let hour = 0; hour < 24; hour++) {
      const there = inTheAfternoon(new Date(Date.UTC(2027, month, 15, hour, 10)));
      expect(there.hour).toSatisfy((local) => local >= 12 && local < 19);
    }
  }
});

test('the demo opens mid-day with work for the user, and its books pass the audit', async () => {
  const owner = await provide({ days: 4 });
  const { workers, alerts, openPool, totals } = await commandCentre(owner);

  const online = workers.filter((worker) => worker.online);
  expect(online).toHaveLength(10);
  expect(new Set(online.map(({ shift }) => shift.transport))).toEqual(new Set(TRANSPORTS));
  expect(openPool).toBe(7);
  expect(totals.profit).toBeGreaterThan(500);
  expect(alerts.map(({ kind }) => kind).sort()).toEqual([
    'document_expiring',
    'handoff_pending',
    'member_joined',
    'service_due',
  ]);
  expect(await whatWaitsForTheUser(owner)).toMatchObject({
    drafts: [{ flag: 'check_spelling' }],
    handoffs: [{ memberName: 'Marco Bellini' }],
    courier: { activeOrders: 5, goodsInHand: 1, activeOrder: { status: 'picked_up' } },
  });
  expect(await server.bookMismatches()).toEqual([]);
});

test('the team works on around what the user does, and leaves the user their part', async () => {
  const owner = await provide();
  const before = await commandCentre(owner);
  const waiting = await whatWaitsForTheUser(owner);
  const tick = await simulate(stage(), 120);
  await tick();

  const [priya, jonas, tom] = ['Priya', 'Jonas', 'Tom'].map(
    (name) => named(before.workers, name).id,
  );
  await owner.call('updateMember', { params: { id: priya }, body: { status: 'suspended' } });
  await owner.call('removeMember', { params: { id: jonas } });
  const { items } = await owner.call('listOrders', {
    query: { status: 'active', assigneeId: tom },
  });
  await owner.call('cancelOrders', { body: { ids: items.map(({ id }) => id) } });
  for (let ticks = 0; ticks < 16; ticks++) await tick();

  const after = await commandCentre(owner);
  expect(after.totals.delivered).toBeGreaterThan(before.totals.delivered + 2);
  expect(named(after.workers, 'Samir').lastLocation).not.toEqual(
    named(before.workers, 'Samir').lastLocation,
  );
  expect(named(after.workers, 'Tom').goodsInHand).toBe(0);
  expect(after.openPool).toBeGreaterThan(3);
  expect(await whatWaitsForTheUser(owner)).toEqual(waiting);
  expect(await server.bookMismatches()).toEqual([]);

  await owner.call('closeCompany', { body: { name: 'Swift Couriers' } });
  for (let ticks = 0; ticks < 3; ticks++) await tick();
  expect(server.logged).toEqual([]);
});

test('after a lively start, jobs come as seldom as in the history, unless the user gives one', async () => {
  const owner = await provide();
  const memberId = named((await commandCentre(owner)).workers, 'Samir').id;
  const query = { memberId, category: 'fare' };
  const fares = async () => (await owner.call('listLedger', { query })).items.length;
  const before = await fares();
  const tick = await simulate(stage(), 120);

  for (let minutes = 0; minutes < 120; minutes += 2) await tick();

  expect((await fares()) - before).toSatisfy((added) => added >= 4 && added <= 7);

  const body = {
    address: '12 High Street',
    amountToCollect: 9,
    courierFee: 4,
    assigneeId: memberId,
  };
  const { id } = await owner.call('createOrder', { body });
  for (let minutes = 0; minutes < 40; minutes += 2) await tick();
  expect(await owner.call('getOrder', { params: { id } })).toMatchObject({ status: 'delivered' });
});

test('a fresh demo is kept, and an interrupted or stale one is made anew, the same each time', async () => {
  const nameOf = async (owner) => (await owner.call('getCompany', {})).name;
  const first = await provide({ reset: true });
  const { totals } = await commandCentre(first);
  await first.call('updateCompany', { body: { name: 'Renamed' } });
  expect(await nameOf(await provide())).toBe('Renamed');

  const report = (step) => {
    if (step.includes('today')) throw new Error('Interrupted');
  };
  await expect(provide({ reset: true, report })).rejects.toThrow('Interrupted');
  expect((await commandCentre(await provide())).totals).toEqual(totals);

  present += 7 * DAY;
  expect((await commandCentre(await provide())).totals).toEqual(totals);
});

test('a running demo is made anew after the machine has slept, and after it was closed', async () => {
  const demo = await openDemo(stage(), usualWish());
  const seen = async () => {
    const { totals, alerts } = await commandCentre(await demo.signIn('owner'));
    return { totals, alerts: alerts.length };
  };
  const opening = await seen();

  present += 3 * DAY;
  await demo.tick();
  expect(await seen()).toEqual(opening);

  await (await demo.signIn('owner')).call('closeCompany', { body: { name: 'Swift Couriers' } });
  expect(await Promise.all([seen(), seen()])).toEqual([opening, opening]);
});

test('a company that the user made is never touched, even under a test login', async () => {
  await (await provide()).call('closeCompany', { body: { name: 'Swift Couriers' } });
  const user = await accountOf(stage(), 'owner');
  const body = { name: 'My own', currency: 'USD', timezone: 'UTC', ownerName: 'Me' };
  const { company } = await user.call('createCompany', { body });

  const owner = await provide({ reset: true });

  expect([user.identity, owner.identity]).toEqual(['owner@example.com', 'owner+2@example.com']);
  expect(await user.call('getCompany', {})).toMatchObject(company);
  expect(await commandCentre(user)).toMatchObject({ hasOrders: false, workers: [] });
});
