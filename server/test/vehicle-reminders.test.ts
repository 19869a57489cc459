import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { refused } from './support/client';
import { addVehicle, addWorker, createCompany } from './support/company';
import { driveTo } from './support/driving';
import { useServer } from './support/server';

const server = useServer();
beforeEach(() => server.clock.set('2027-03-10T09:00:00Z'));

async function reminders(owner) {
  const { alerts } = await owner.get('/command');
  const dues = alerts.filter(({ kind }) => kind.endsWith('_due'));
  return Object.fromEntries(dues.map(({ kind, values }) => [kind, values]));
}

async function remindersAt(instant, owner) {
  server.clock.set(instant);
  await server.sweep();
  return reminders(owner);
}

test("reminders come 14 days ahead at the company's midnight, and stay while overdue", async () => {
  const owner = await createCompany(server, { timezone: 'Pacific/Auckland' });
  await addVehicle(owner, { insuranceUntil: '2027-03-25', nextServiceAt: '2027-03-26' });
  const insurance = { insurance_due: { date: '2027-03-25' } };
  const both = { ...insurance, service_due: { date: '2027-03-26', kmLeft: null } };

  expect(await remindersAt('2027-03-10T10:58:00Z', owner)).toEqual({});
  expect(await remindersAt('2027-03-10T11:00:00Z', owner)).toEqual(insurance);
  expect(await remindersAt('2027-03-11T11:00:00Z', owner)).toEqual(both);
  expect(await remindersAt('2027-03-30T11:00:00Z', owner)).toEqual(both);
  expect((await owner.get('/alerts')).items).toHaveLength(2);
});

test('driving brings the service reminder 500 km ahead, and a corrected reading takes it back', async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  const car = await addVehicle(owner, { nextServiceKm: 1600 });

  await driveTo(worker, car, 1099.9);
  expect(await reminders(owner)).toEqual({});
  const shift = await driveTo(worker, car, 1100);
  expect(await reminders(owner)).toEqual({ service_due: { date: null, kmLeft: 500 } });

  const correct = (odoEnd) =>
    owner.post(`/shifts/${shift.id}/corrections`, { odoEnd, reason: 'Misread' });
  await correct(1650);
  expect(await reminders(owner)).toEqual({ service_due: { date: null, kmLeft: -50 } });
  await correct(1099.9);
  expect(await reminders(owner)).toEqual({});
});

test('reminders follow saving, archiving and restoring at once', async () => {
  const owner = await createCompany(server);
  const { id, type, plate, costPerKm } = await addVehicle(owner, { insuranceUntil: '2027-03-24' });
  const due = { insurance_due: { date: '2027-03-24' } };
  expect(await reminders(owner)).toEqual(due);

  await owner.post(`/vehicles/${id}/services`, { amount: 80 });
  await owner.delete(`/vehicles/${id}`);
  expect(await remindersAt('2027-03-10T10:00:00Z', owner)).toEqual({});
  await owner.post(`/vehicles/${id}/restore`);
  expect(await reminders(owner)).toEqual(due);
  await owner.put(`/vehicles/${id}`, { type, plate, costPerKm, insuranceUntil: '2027-03-25' });
  expect(await reminders(owner)).toEqual({});
});

test('a service and a renewal book their cost once, with the receipt, and clear the reminder', async () => {
  const owner = await createCompany(server);
  const { id } = await addVehicle(owner, {
    insuranceUntil: '2027-03-01',
    nextServiceAt: '2027-03-12',
    nextServiceKm: 1200,
  });
  const paper = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
  const { fileKey: receiptKey } = await owner.upload(await paper.jpeg().toBuffer());

  const service = { amount: 180.5, receiptKey, nextServiceKm: 16_000 };
  const send = () => owner.post(`/vehicles/${id}/services`, service, { 'idempotency-key': id });
  await send();
  expect(await send()).toMatchObject({
    nextServiceAt: null,
    nextServiceKm: 16_000,
    hasHistory: true,
  });
  expect(await reminders(owner)).toEqual({ insurance_due: { date: '2027-03-01' } });

  const renewal = { amount: 640, method: 'transfer', insuranceUntil: '2028-03-01' };
  await owner.post(`/vehicles/${id}/insurance`, renewal);
  expect(await reminders(owner)).toEqual({});
  expect((await owner.get(`/ledger?vehicleId=${id}`)).items).toMatchObject([
    { type: 'expense', category: 'insurance', amount: 640, method: 'transfer' },
    { type: 'expense', category: 'service', amount: 180.5, method: 'cash', receiptKey },
  ]);
  expect((await owner.get('/desk')).balance).toBe(-180.5);
});

test('a free service books nothing, so it cannot carry a note', async () => {
  const owner = await createCompany(server);
  const path = `/vehicles/${(await addVehicle(owner)).id}/services`;
  expect(await owner.try.post(path, { note: 'Warranty' })).toMatchObject(
    refused(400, 'invalid_input', { amount: 'required' }),
  );
  expect((await owner.post(path, { nextServiceAt: '2028-01-01' })).nextServiceAt).toBe(
    '2028-01-01',
  );
  expect((await owner.get('/ledger')).items).toEqual([]);
});
