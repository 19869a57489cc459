import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { refused } from './support/client';
import { addOrder, addVehicle, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
beforeEach(() => server.clock.set('2027-03-27T09:00:00Z'));

const WEEK = 'from=2027-03-26&to=2027-03-29';

async function exported(owner, name, dates = WEEK) {
  const text = String(await owner.get(`/reports/${name}.csv?${dates}`));
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Two days in Berlin, the second of which loses an hour to summer time. */
async function workTwoDays() {
  const owner = await createCompany(server);
  const ana = await addWorker(owner, { onShift: false });
  const car = await addVehicle(owner);
  const shift = await ana.post('/shifts', { transport: 'car', vehicleId: car.id });
  await deliverNew(owner, ana, {}, { collectedAmount: 30 });
  await ana.post('/ledger', { type: 'expense', category: 'fuel', amount: 12.5 });
  const refusal = await addOrder(owner, { assigneeId: ana.id });
  await ana.post(`/orders/${refusal.id}/refuse`, { reasonCode: 'not_home' });

  server.clock.set('2027-03-28T21:59:00Z');
  await deliverNew(owner, ana, { amountToCollect: 182.5 });
  await ana.post(`/shifts/${shift.id}/close`, { odoEnd: 1050 });
  server.clock.set('2027-03-28T22:01:00Z');
  const handoff = await ana.post('/handoffs', {});
  await owner.post(`/handoffs/${handoff.id}/confirm`, { counted: 190 });
  return { owner, ana, car, handoff };
}

test("a report splits the totals by the company's days, by worker, by vehicle and by category", async () => {
  const { owner, ana, car } = await workTwoDays();
  await owner.delete(`/vehicles/${(await addVehicle(owner, { plate: 'DELETED' })).id}`);
  const money = { income: 212.5, expenses: 22.5, earnings: 10, profit: 180 };
  const totals = { ...money, delivered: 2, differences: -10 };

  expect(await owner.get(`/reports/summary?${WEEK}`)).toMatchObject({
    totals,
    days: [
      { date: '2027-03-26', profit: 0, delivered: 0 },
      { date: '2027-03-27', profit: 12.5, delivered: 1 },
      { date: '2027-03-28', profit: 167.5, delivered: 1, differences: 0 },
      { date: '2027-03-29', profit: 0, differences: -10 },
    ],
    workers: [{ memberId: ana.id, name: ana.name, ...totals }],
    vehicles: [{ vehicleId: car.id, km: 50, ...money }],
    categories: [
      { type: 'income', category: 'delivery', amount: 212.5 },
      { type: 'expense', category: 'fuel', amount: 12.5 },
      { type: 'expense', category: 'mileage', amount: 10 },
      { type: 'earning', category: 'fee', amount: 10 },
    ],
    refusals: [{ reasonCode: 'not_home', count: 1 }],
  });

  const deliveredOn = async (date) => (await owner.get(`/orders?deliveredOn=${date}`)).items;
  expect(await deliveredOn('2027-03-28')).toMatchObject([{ collectedAmount: 182.5 }]);
  expect(await deliveredOn('2027-03-29')).toEqual([]);

  const allTime = await owner.get('/reports/summary?from=1900-01-01&to=2999-12-31');
  expect(allTime.totals).toEqual(totals);
  expect(allTime.days.map((day) => day.date)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  expect(await owner.try.get('/reports/summary?from=2027-03-28&to=2027-03-27')).toMatchObject(
    refused(400, 'invalid_input', { to: 'below_start' }),
  );
});

test('field case 13: a shortage shows on the card, in the totals and in the export', async () => {
  const { owner, ana, handoff } = await workTwoDays();
  expect((await owner.get(`/members/${ana.id}`)).differences).toBe(-10);
  expect((await owner.get('/command')).totals.differences).toBe(-10);

  await owner.post(`/handoffs/${handoff.id}/corrections`, {
    counted: 196,
    reason: 'Coins in the lining',
  });
  expect(await owner.get(`/differences?${WEEK}`)).toMatchObject({
    balance: -4,
    items: [{ amount: -4 }, { amount: 10 }, { amount: -10 }],
  });
  expect(await owner.get('/differences?from=2027-03-26&to=2027-03-28')).toMatchObject({
    balance: 0,
    items: [],
  });
  expect(await ana.try.get(`/differences?${WEEK}`)).toMatchObject(refused(403, 'access_denied'));
  expect(await exported(owner, 'handoffs')).toMatchObject([
    {
      time: '2027-03-29 00:01',
      worker: ana.name,
      type: 'handoff',
      expected: '200.00',
      counted: '190.00',
      difference: '-10.00',
    },
    {
      type: 'correction',
      expected: '0.00',
      counted: '6.00',
      difference: '6.00',
      note: 'Coins in the lining',
    },
  ]);
});

test('each export holds what happened on its dates', async () => {
  const { owner } = await workTwoDays();
  const secondDay = 'from=2027-03-28&to=2027-03-28';

  expect(await exported(owner, 'orders', secondDay)).toMatchObject([
    { number: '3', status: 'delivered', collectedAmount: '182.50', delivered: '2027-03-28 23:59' },
  ]);
  expect((await exported(owner, 'ledger', secondDay)).map((row) => row.category)).toEqual([
    'mileage',
    'fee',
    'delivery',
  ]);
  expect(await exported(owner, 'debts', secondDay)).toMatchObject([
    {
      customer: 'Corner Café',
      opening: '20.00',
      charged: '182.50',
      paid: '182.50',
      balance: '20.00',
    },
  ]);
  expect(await exported(owner, 'debts', 'from=2027-03-01&to=2027-03-26')).toEqual([]);
});

test("an export opens right in Excel, and users' text stays text", async () => {
  const owner = await createCompany(server);
  const notes = ['=1+1', '+49 30 1', '-2', '@sum', 'a;=b', 'two\nlines, "quoted"'];
  for (const note of notes)
    await owner.post('/ledger', { type: 'expense', category: 'Café', amount: 1234.5, note });

  expect((await exported(owner, 'ledger')).map((row) => row.note).reverse()).toEqual([
    "'=1+1",
    "'+49 30 1",
    "'-2",
    "'@sum",
    ...notes.slice(4),
  ]);
  const continental = String(await owner.get(`/reports/ledger.csv?${WEEK}&decimalComma=true`));
  expect(continental).toMatch(/^\uFEFFtime;worker;/);
  expect(continental).toContain(';Café;1234,50;cash;;;"a;=b";no;\r\n');
});
