import { expect, test } from 'vitest';
import { addOrder, addWorker, createCompany } from './support/company';
import { useServer } from './support/server';

const server = useServer();

async function teamAt(instant, timezone) {
  server.clock.set(instant);
  const owner = await createCompany(server, { timezone });
  const worker = await addWorker(owner);
  const earn = (amount, occurredAt) =>
    worker.post('/ledger', { type: 'income', category: 'fare', amount, occurredAt });
  return { owner, worker, earn };
}

test('field case 2: a delivery at 23:50 that syncs at 00:20 counts for the first day', async () => {
  const { owner, worker } = await teamAt('2027-03-10T20:00+01:00', 'Europe/Berlin');
  const order = await addOrder(owner, { assigneeId: worker.id });
  server.clock.set('2027-03-11T00:20+01:00');

  const delivered = await worker.post(`/orders/${order.id}/deliver`, {
    recipientName: 'R',
    collectedAmount: 50,
    occurredAt: '2027-03-10T23:50:00+01:00',
  });

  expect(delivered.deliveredAt).toBe('2027-03-10T22:50:00.000Z');
  expect(await worker.get('/today')).toMatchObject({ income: 0, delivered: 0, cashInHand: 50 });
  expect(await owner.get('/ledger/totals?from=2027-03-10&to=2027-03-10')).toMatchObject({
    income: 50,
    earnings: 5,
  });
});

test("field case 16: a phone in Los Angeles works in Auckland's 25-hour day", async () => {
  const { owner, worker, earn } = await teamAt('2027-04-03T20:00+13:00', 'Pacific/Auckland');
  server.clock.set('2027-04-04T23:45+12:00');

  await earn(1, '2027-04-03T03:59:59.999-07:00');
  await earn(20, '2027-04-03T04:00:00-07:00');
  await earn(300, '2027-04-04T04:30:00-07:00');

  const day = {
    date: '2027-04-04',
    startsAt: '2027-04-03T11:00:00.000Z',
    endsAt: '2027-04-04T12:00:00.000Z',
  };
  expect(await worker.get('/today')).toMatchObject({ day, income: 320 });
  expect(await owner.get('/command')).toMatchObject({ day, totals: { income: 320 } });
  expect((await owner.get(`/ledger/totals?from=${day.date}&to=${day.date}`)).income).toBe(320);
});

test('a day whose midnight the clocks skip starts at one', async () => {
  const { worker } = await teamAt('2027-03-14T12:00-04:00', 'America/Havana');
  expect((await worker.get('/today')).day).toEqual({
    date: '2027-03-14',
    startsAt: '2027-03-14T05:00:00.000Z',
    endsAt: '2027-03-15T04:00:00.000Z',
  });
});

test('work is dated neither in the future nor before its shift', async () => {
  const { worker, earn } = await teamAt('2027-03-10T12:00Z', 'UTC');
  const fromTheFuture = await earn(1, '2031-01-01T00:00:00Z');
  expect(fromTheFuture.occurredAt).toBe(fromTheFuture.recordedAt);
  expect((await earn(1, '1970-01-01T00:00:00Z')).occurredAt).toBe(worker.shift.startedAt);
});
