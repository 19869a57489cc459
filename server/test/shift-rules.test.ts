import { beforeEach, expect, test } from 'vitest';
import { before, HOUR } from '../src/platform/durations';
import { refused } from './support/client';
import { addVehicle, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker, car;
beforeEach(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner, { onShift: false });
  car = await addVehicle(owner, { costPerKm: 0.125 });
});

const inTheCar = (more) => ({ transport: 'car', vehicleId: car.id, odoStart: 1000, ...more });
const queued = () => ({ occurredAt: server.clock.now().toISOString() });
const alertKinds = async () => (await owner.get('/command')).alerts.map(({ kind }) => kind);
const mileage = async () => (await owner.get('/vehicles')).items[0].mileage;

test('field case 15: 50 km at 0.125 cost 6.25, at the rate when the shift began', async () => {
  const { id } = await worker.post('/shifts', inTheCar());
  await owner.put(`/vehicles/${car.id}`, { type: 'car', plate: car.plate, costPerKm: 9 });
  expect(await worker.try.post(`/shifts/${id}/close`, { odoEnd: 999 })).toMatchObject(
    refused(400, 'invalid_input', { odoEnd: 'below_start' }),
  );

  const { summary } = await worker.post(`/shifts/${id}/close`, { odoEnd: 1050 });

  expect(summary).toMatchObject({ km: 50, expenses: 6.25 });
  expect(await worker.try.post(`/shifts/${id}/close`, { odoEnd: 1060 })).toMatchObject(
    refused(409, 'shift_closed'),
  );
  expect([await mileage(), (await worker.get('/today')).cashInHand]).toEqual([1050, 0]);
});

test('a gap in the readings alerts the owner and costs the worker nothing', async () => {
  const { id } = await worker.post('/shifts', inTheCar({ odoStart: 1030 }));
  const { summary } = await worker.post(`/shifts/${id}/close`, { odoEnd: 1038 });
  expect([summary.expenses, await mileage(), await alertKinds()]).toEqual([
    1,
    1008,
    ['odometer_gap'],
  ]);
});

test('correcting 10500 to 1050 mends the expense, the mileage and the next start reading', async () => {
  const { id } = await worker.post('/shifts', inTheCar());
  await worker.post(`/shifts/${id}/close`, { odoEnd: 10_500 });
  expect(
    await owner.post(`/shifts/${id}/corrections`, { odoEnd: 1050, reason: 'Typo' }),
  ).toMatchObject({
    odoEnd: 10_500,
    summary: { km: 50, expenses: 6.25 },
  });
  expect(await mileage()).toBe(1050);
  expect((await worker.post('/shifts', inTheCar({ odoStart: undefined }))).odoStart).toBe(1050);
});

test('a second shift of a worker or a vehicle is refused, unless it was queued', async () => {
  const colleague = await addWorker(owner, { onShift: false });
  await worker.post('/shifts', inTheCar());
  expect(await worker.try.post('/shifts', { transport: 'foot' })).toMatchObject(
    refused(409, 'shift_open'),
  );
  expect(await colleague.try.post('/shifts', inTheCar())).toMatchObject(
    refused(409, 'vehicle_taken'),
  );

  await colleague.post('/shifts', inTheCar(queued()));
  await worker.post('/shifts', { transport: 'foot', ...queued() });

  expect(await alertKinds()).toEqual(['shift_clash', 'vehicle_clash']);
  expect((await worker.get('/shifts')).items).toMatchObject([
    { status: 'open', transport: 'foot' },
    { status: 'closed' },
  ]);
});

test('queued work joins a shift that the owner closed, marked late', async () => {
  const { id: shiftId } = await worker.post('/shifts', inTheCar());
  const toll = await worker.post('/ledger', { type: 'expense', category: 'toll', amount: 3 });
  await owner.post(`/shifts/${shiftId}/close`, { odoEnd: 1008 });
  server.clock.advance(HOUR);
  const fuel = { type: 'expense', category: 'fuel', amount: 30, shiftId };
  expect(await worker.try.post('/ledger', fuel)).toMatchObject(refused(409, 'shift_closed'));

  expect(await worker.post('/ledger', { ...fuel, ...queued() })).toMatchObject({
    shiftId,
    late: true,
  });
  await worker.delete(`/ledger/${toll.id}`, { shiftId, ...queued() });
  await deliverNew(owner, worker, {}, queued());
  const closed = await worker.post(`/shifts/${shiftId}/close`, { odoEnd: 1020, ...queued() });

  expect(closed).toMatchObject({
    odoEnd: 1008,
    summary: { expenses: 31, income: 50, deliveries: 1 },
  });
  expect(await alertKinds()).toEqual(['odometer_dispute']);
});

test('the owner is alerted after 16 hours, until the shift is closed', async () => {
  const { id } = await worker.post('/shifts', { transport: 'foot' });
  server.clock.advance(15.9 * HOUR);
  await server.sweep();
  expect(await alertKinds()).toEqual([]);
  server.clock.advance(0.1 * HOUR);
  await server.sweep();
  expect(await alertKinds()).toEqual(['long_shift']);
  await owner.post(`/shifts/${id}/close`);
  expect(await alertKinds()).toEqual([]);
});

test('a start that syncs 17 hours late alerts the owner at once', async () => {
  await worker.post('/shifts', {
    transport: 'foot',
    occurredAt: before(queued().occurredAt, 17 * HOUR),
  });
  expect(await alertKinds()).toEqual(['long_shift']);
});
