import { expect, test } from 'vitest';
import { addVehicle, addWorker, createCompany, signIn } from './support/company';
import { driveTo, startDriving } from './support/driving';
import { useServer } from './support/server';

const server = useServer();

async function fleetAt(instant, company) {
  server.clock.set(instant);
  const owner = await createCompany(server, company);
  const worker = await addWorker(owner, { onShift: false });
  const car = await addVehicle(owner);
  const costs = (reader = owner) => reader.get(`/vehicles/${car.id}/costs`);
  const correct = (shift, readings) =>
    owner.post(`/shifts/${shift.id}/corrections`, { ...readings, reason: 'Typo' });
  return { owner, worker, car, costs, correct };
}

const fuel = (amount) => ({ type: 'expense', category: 'fuel', amount });

test("costs split three ways, by the company's months, and agree with the ledger", async () => {
  const { owner, worker, car, costs } = await fleetAt('2027-02-28T20:00:00Z');
  expect(await costs()).toMatchObject({ totals: { total: 0 }, fullCostPerKm: null, gaps: [] });
  await driveTo(worker, car, 1050);
  const night = await startDriving(worker, car);
  const edited = await worker.post('/ledger', fuel(30));
  await worker.patch(`/ledger/${edited.id}`, { amount: 28 });
  await worker.post('/ledger', { type: 'income', category: 'fare', amount: 99 });

  // It is March in Berlin, and still February in UTC.
  server.clock.set('2027-02-28T23:05:00Z');
  const mistyped = await worker.post('/ledger', fuel(120));
  await worker.post(`/shifts/${night.id}/close`, { odoEnd: 1150 });
  await owner.post(`/money-events/${mistyped.id}/corrections`, { amount: 12, reason: 'Typo' });
  await owner.post(`/vehicles/${car.id}/services`, { amount: 100 });
  await owner.post('/ledger', fuel(7));
  await driveTo(worker, await addVehicle(owner, { plate: 'OTHER' }), 1300);

  const { months, totals, fullCostPerKm } = await costs();
  expect([months.length, months[0].from]).toEqual([12, '2026-04-01']);
  expect(months.slice(-2)).toEqual([
    {
      from: '2027-02-01',
      to: '2027-02-28',
      km: 50,
      mileage: 10,
      receipts: 28,
      upkeep: 0,
      total: 38,
    },
    {
      from: '2027-03-01',
      to: '2027-03-31',
      km: 100,
      mileage: 20,
      receipts: 12,
      upkeep: 100,
      total: 132,
    },
  ]);
  expect([totals.km, totals.total, fullCostPerKm]).toEqual([150, 170, 1.1333]);
  expect((await owner.get(`/ledger/totals?vehicleId=${car.id}`)).expenses).toBe(170);
});

test('months turn over in a timezone that goes by an old name', async () => {
  const { worker, car, costs } = await fleetAt('2027-02-28T18:35:00Z', {
    timezone: 'Asia/Calcutta',
  });
  await driveTo(worker, car, 1050);
  expect((await costs()).months.at(-1)).toMatchObject({ from: '2027-03-01', km: 50, total: 10 });
});

test('a correction leaves the twelve months together with what it corrected', async () => {
  const { owner, worker, car, costs, correct } = await fleetAt('2027-02-28T09:00:00Z');
  const shift = await driveTo(worker, car, 10_500);
  server.clock.set('2027-03-01T09:00:00Z');
  await correct(shift, { odoEnd: 1050 });
  await driveTo(worker, car, 1060);
  expect(await costs()).toMatchObject({ totals: { km: 60, total: 12 }, fullCostPerKm: 0.2 });

  server.clock.set('2028-02-10T09:00:00Z');
  expect(await costs(await signIn(server, owner.identity))).toMatchObject({
    totals: { km: 10, total: 2 },
    fullCostPerKm: 0.2,
  });
});

test('odometer gaps are listed until a correction of either reading explains them', async () => {
  const { worker, car, costs, correct } = await fleetAt('2027-03-10T09:00:00Z');
  const gaps = async () => (await costs()).gaps.map(({ km }) => km);
  const first = await driveTo(worker, car, 10_500, { odoStart: 1012 });
  await driveTo(worker, car, 1100, { odoStart: 1050 });
  const third = await driveTo(worker, car, 1200, { odoStart: 1110 });
  expect(await gaps()).toEqual([10, -9450, 12]);

  await correct(first, { odoEnd: 1050 });
  await correct(third, { odoStart: 1100, odoEnd: 1200 });
  expect((await costs()).gaps).toEqual([
    { shiftId: first.id, memberName: worker.name, startedAt: first.startedAt, km: 12 },
  ]);
});
