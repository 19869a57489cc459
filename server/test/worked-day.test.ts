import { expect, test } from 'vitest';
import { addOrder, addVehicle, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();

test('the worked day of docs/money.md gives every figure in its tables', async () => {
  const owner = await createCompany(server);
  const a = await addWorker(owner, { name: 'A', onShift: false });
  const b = await addWorker(owner, { name: 'B', onShift: false });
  const car = await addVehicle(owner, { costPerKm: 0.2 });
  const scooter = await addVehicle(owner, {
    type: 'scooter',
    plate: 'S 1',
    mileage: 500,
    costPerKm: 0.05,
  });
  const customer = (number) => ({ customer: { name: `Customer ${number}` } });
  const transfer = (kind, amount, worker) =>
    owner.post('/desk/transfers', { kind, amount, memberId: worker?.id });
  const holdings = async () => [
    (await a.get('/today')).cashInHand,
    (await b.get('/today')).cashInHand,
    (await owner.get('/desk')).balance,
  ];

  await transfer('deposit', 100);
  const second = await addOrder(owner, { ...customer(2), amountToCollect: 160, assigneeId: a.id });
  await owner.post(`/debts/${second.customerId}/adjustments`, {
    amount: 15,
    reason: 'Opening balance',
  });

  const shiftA = await a.post('/shifts', { transport: 'car', vehicleId: car.id, odoStart: 1000 });
  const shiftB = await b.post('/shifts', {
    transport: 'scooter',
    vehicleId: scooter.id,
    odoStart: 500,
  });
  await transfer('float', 20, a);
  expect(await holdings()).toEqual([20, 0, 80]);

  const first = await deliverNew(owner, a, customer(1), { collectedAmount: 30 });
  expect(await holdings()).toEqual([50, 0, 80]);

  await a.post(`/orders/${second.id}/deliver`, { recipientName: 'R', collectedAmount: 180 });
  expect(await holdings()).toEqual([230, 0, 80]);

  await deliverNew(
    owner,
    b,
    { ...customer(3), amountToCollect: 80, courierFee: 4 },
    { method: 'card' },
  );
  expect(await holdings()).toEqual([230, 0, 80]);

  const fuel = await a.post('/ledger', { type: 'expense', category: 'fuel', amount: 30 });
  expect(await holdings()).toEqual([200, 0, 80]);

  const handoff = await a.post('/handoffs', {});
  expect(handoff.expected).toBe(200);
  expect(await holdings()).toEqual([200, 0, 80]);

  await deliverNew(owner, a, { ...customer(4), amountToCollect: 45 });
  expect(await holdings()).toEqual([245, 0, 80]);

  expect((await a.get(`/handoffs/${handoff.id}`)).lines).toEqual([
    { source: 'float', amount: 20, count: 1 },
    { source: 'deliveries', amount: 210, count: 2 },
    { source: 'expenses', amount: -30, count: 1 },
  ]);
  await owner.post(`/handoffs/${handoff.id}/confirm`, { counted: 190 });
  expect(await holdings()).toEqual([45, 0, 270]);

  await deliverNew(owner, b, { ...customer(1), amountToCollect: 0, courierFee: 4 });
  await b.post(`/debts/${first.customerId}/payments`, { amount: 12 });
  expect(await holdings()).toEqual([45, 12, 270]);

  await b.post('/ledger', { type: 'expense', category: 'repair', amount: 18 });
  expect(await holdings()).toEqual([45, -6, 270]);

  await a.patch(`/ledger/${fuel.id}`, { amount: 28 });
  expect(await holdings()).toEqual([47, -6, 270]);

  const closedA = await a.post(`/shifts/${shiftA.id}/close`, { odoEnd: 1050 });
  const closedB = await b.post(`/shifts/${shiftB.id}/close`, { odoEnd: 537 });
  expect(await holdings()).toEqual([47, -6, 270]);

  await transfer('float', 6, b);
  expect(await holdings()).toEqual([47, 0, 264]);

  await transfer('payout', 10, a);
  expect(await holdings()).toEqual([47, 0, 254]);

  const totalsA = { income: 255, expenses: 38, earnings: 15, profit: 202 };
  const totalsB = { income: 92, expenses: 19.85, earnings: 8, profit: 64.15 };
  expect(await a.get('/today')).toMatchObject({ ...totalsA, differences: -10, earningsOwed: 5 });
  expect(await b.get('/today')).toMatchObject({ ...totalsB, differences: 0, earningsOwed: 8 });
  expect(closedA.summary).toMatchObject({ ...totalsA, km: 50, deliveries: 3 });
  expect(closedB.summary).toMatchObject({ ...totalsB, km: 37, deliveries: 2 });

  const command = await owner.get('/command');
  expect(command.totals).toEqual({
    income: 347,
    expenses: 57.85,
    earnings: 23,
    profit: 266.15,
    differences: -10,
    delivered: 5,
  });
  expect(command.workers).toMatchObject([
    { name: 'A', cashInHand: 47, earningsOwed: 5, differences: -10 },
    { name: 'B', cashInHand: 0, earningsOwed: 8, differences: 0 },
  ]);
  expect((await owner.get('/debts')).items).toMatchObject([
    { name: 'Customer 1', balance: 8 },
    { name: 'Customer 2', balance: -5 },
  ]);
  expect((await a.get('/ledger?type=expense')).items).toMatchObject([
    { category: 'mileage', amount: 10 },
    { id: fuel.id, amount: 28, lock: 'shift_closed' },
  ]);
  expect((await a.get(`/orders/${first.id}`)).timeline.map((step) => step.status)).toEqual([
    'assigned',
    'picked_up',
    'delivered',
  ]);
  expect(await server.bookMismatches()).toEqual([]);
});
