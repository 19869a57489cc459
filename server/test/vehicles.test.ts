import { expect, test } from 'vitest';
import { refused } from './support/client';
import { addVehicle, addWorker, createCompany } from './support/company';
import { driveTo, startDriving } from './support/driving';
import { useServer } from './support/server';

const server = useServer();

async function fleet() {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  const car = await addVehicle(owner);
  const plates = async (query = '') =>
    (await owner.get(`/vehicles${query}`)).items.map(({ plate }) => plate);
  return { owner, worker, car, plates, path: `/vehicles/${car.id}` };
}

test('a vehicle with history is archived, never while in use, and can be restored', async () => {
  const { owner, worker, car, plates, path } = await fleet();
  const shift = await startDriving(worker, car);
  expect(await owner.try.delete(path)).toMatchObject(refused(409, 'vehicle_taken'));
  await worker.post(`/shifts/${shift.id}/close`, { odoEnd: 1050 });

  await owner.delete(path);
  expect([await plates(), await plates('?archived=true')]).toEqual([[], [car.plate]]);
  expect((await owner.get(`${path}/costs`)).totals.mileage).toBe(10);
  expect(await startDriving(worker.try, car)).toMatchObject(refused(409, 'vehicle_archived'));

  await owner.post(`${path}/restore`);
  expect([await plates(), await plates('?archived=true')]).toEqual([[car.plate], []]);
});

test('a vehicle without history is deleted', async () => {
  const { owner, plates, path } = await fleet();
  await owner.delete(path);
  expect([await plates(), await plates('?archived=true')]).toEqual([[], []]);
  expect(await owner.try.get(path)).toMatchObject(refused(403, 'access_denied'));
  expect(await owner.try.post(`${path}/restore`)).toMatchObject(refused(403, 'access_denied'));
});

test('a shift started offline on a vehicle deleted meanwhile is kept, with the vehicle', async () => {
  const { owner, worker, car, path } = await fleet();
  const occurredAt = server.clock.now().toISOString();
  await owner.delete(path);
  expect((await driveTo(worker, car, 1050, { occurredAt })).summary.expenses).toBe(10);
  expect(await owner.get(path)).toMatchObject({ archived: true, mileage: 1050 });
});

test('an edit keeps the kilometres driven meanwhile, unless it sets a new mileage', async () => {
  const { owner, worker, car, path } = await fleet();
  await driveTo(worker, car, 1060, { odoStart: 1010 });
  const details = { type: 'car', plate: 'AC TR 205', costPerKm: 0.3 };
  expect(await owner.put(path, details)).toMatchObject({
    mileage: 1050,
    odometer: 1060,
    garage: 'North yard',
  });
  expect(await owner.put(path, { ...details, mileage: 2000 })).toMatchObject({
    mileage: 2000,
    odometer: 2000,
  });
});

test('only its owner changes a vehicle or sees its costs', async () => {
  const { worker, path } = await fleet();
  for (const { try: outsider } of [worker, await createCompany(server)]) {
    const answers = await Promise.all([
      outsider.get(`${path}/costs`),
      outsider.delete(path),
      outsider.post(`${path}/restore`),
      outsider.post(`${path}/services`, { amount: 5 }),
      outsider.post(`${path}/insurance`, { insuranceUntil: '2030-01-01' }),
    ]);
    for (const answer of answers) expect(answer).toMatchObject(refused(403, 'access_denied'));
  }
});
