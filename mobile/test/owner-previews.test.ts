import '@/locales/i18n';
import { correct } from '@/services/correctable';
import { correctionsApi } from '@/services/corrections.api';
import { courierWorkApi } from '@/services/courier-work.api';
import { enqueue } from '@/services/outbox/enqueue';
import { previewedCounts } from '@/services/previews/orders';
import { previewedRun, previewedRuns } from '@/services/previews/runs';
import { previewedVehicles } from '@/services/previews/vehicles';
import { runsApi } from '@/services/runs.api';
import { shiftsApi } from '@/services/shifts.api';
import { vehiclesApi } from '@/services/vehicles.api';

jest.mock('@/services/outbox/enqueue', () => ({ enqueue: jest.fn() }));
jest.mock('@/utils/new-id', () => ({ newId: () => 'new' }));
beforeEach(() => enqueue.mockClear());

const queued = () =>
  enqueue.mock.calls.map(([op, payload, details]) => ({ op, payload, ...details, sentAt: null }));

const OWNER = { member: { id: 'olga', role: 'owner' }, shift: null };

const stop = (id, details) => ({
  id,
  runId: 'run',
  stop: Number(id),
  status: 'open',
  flag: null,
  assigneeId: null,
  amountToCollect: 10.1,
  collectedAmount: null,
  correction: null,
  ...details,
});

test('a run counts a correction and a second try alike in the list and on its own screen', async () => {
  const done = { assigneeId: 'ana', courierFee: 0, moneyRows: [] };
  const stops = [
    stop('1', { ...done, status: 'delivered', collectedAmount: 10.1 }),
    stop('2', { ...done, status: 'refused', goodsInHand: true }),
  ];
  const counts = { stopCount: 2, delivered: 1, unfinished: 0, flagged: 0, locating: 0 };
  const run = { id: 'run', ...counts, amountDue: 20.2, amountCollected: 10.1 };
  const mistake = correctionsApi.delivery(stops[0]);
  await correct(mistake, { ...mistake.values, collectedAmount: 4, reason: 'Mistyped' }, '');
  await courierWorkApi.redeliver(OWNER, { ...stops[1], companyId: 'swift' });

  const progress = { ...run, unfinished: 1, amountCollected: 4 };
  expect(previewedRun(queued(), { ...run, stops })).toMatchObject({
    ...progress,
    stops: [{ id: '1' }, { id: 'new', status: 'picked_up' }],
  });
  const other = { ...run, id: 'other' };
  expect(previewedRuns(queued(), [run, other])).toEqual([progress, other]);
});

test('the largest run is assigned within Android’s 2 MB for a value, and moves the counts', async () => {
  const stops = Array.from({ length: 5000 }, () => stop(crypto.randomUUID()));
  stops[0].status = 'draft';
  await runsApi.assign({ id: 'run', stops }, { id: crypto.randomUUID(), name: 'Ж'.repeat(150) });

  expect(Buffer.byteLength(JSON.stringify(queued()))).toBeLessThan(250_000);
  expect(previewedCounts(queued(), { draft: 1, open: 5009, assigned: 0 })).toEqual({
    draft: 1,
    open: 10,
    assigned: 4999,
  });
});

test('a vehicle’s mileage follows queued ends, corrections and retyping, in their order', async () => {
  const car = { id: 'car', mileage: 990, odometer: 1000 };
  const shown = () => previewedVehicles(queued(), [car])[0];
  const shift = { id: 'shift', vehicleId: 'car', odoStart: 1000, odoEnd: null, costPerKm: 0.2 };
  await shiftsApi.end(OWNER, shift, { odoEnd: 10_500, currency: 'EUR' });
  expect(shown()).toMatchObject({ mileage: 10_490, odometer: 10_500 });

  const closed = { ...shift, status: 'closed', odoEnd: 10_500, endedAt: '2027-03-10T09:00:00Z' };
  const readings = { odoStart: 1000, odoEnd: 1050, reason: 'Misread' };
  await correct(correctionsApi.shift(closed, 'EUR'), readings, '');
  expect(shown()).toMatchObject({ mileage: 1040, odometer: 1050 });

  await vehiclesApi.save(OWNER, shown(), { mileage: 2000 });
  expect(shown()).toMatchObject({ mileage: 2000, odometer: 2000 });
});
