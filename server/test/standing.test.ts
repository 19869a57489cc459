import { beforeEach, expect, test } from 'vitest';
import { DAY, MINUTE } from '../src/platform/durations';
import { addOrder, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker;
beforeEach(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner);
});

const card = () => owner.get(`/members/${worker.id}`);

test("reliability counts deliveries, the courier's faults and dropped claims of 30 days", async () => {
  const assigned = () => addOrder(owner, { assigneeId: worker.id });
  for (let i = 0; i < 3; i++) await deliverNew(owner, worker);
  await worker.post(`/orders/${(await assigned()).id}/refuse`, { reasonCode: 'damaged' });
  await worker.post(`/orders/${(await assigned()).id}/refuse`, { reasonCode: 'not_home' });
  await worker.post(`/orders/${(await assigned()).id}/release`);
  expect((await card()).reliability).toBeNull();

  const { id, version } = await addOrder(owner);
  await worker.post(`/orders/${id}/claim`, { version });
  await worker.post(`/orders/${id}/release`);
  expect((await card()).reliability).toBe(60);

  server.clock.advance(30 * DAY - MINUTE);
  expect((await card()).reliability).toBe(60);
  server.clock.advance(MINUTE);
  expect((await card()).reliability).toBeNull();
});

test('a worker is online while on shift and heard from within five minutes', async () => {
  const ping = (body) => worker.post(`/members/${worker.id}/ping`, body);
  const position = { lat: 50.77, lng: 6.08 };
  expect((await card()).online).toBe(false);

  await ping(position);
  server.clock.advance(4 * MINUTE);
  expect(await card()).toMatchObject({ online: true, lastLocation: position });
  server.clock.advance(MINUTE);
  expect(await card()).toMatchObject({ online: false, lastLocation: position });

  await ping({ locationOff: true });
  expect(await card()).toMatchObject({ online: true, locationOff: true, lastLocation: null });

  await ping(position);
  await worker.post(`/shifts/${worker.shift.id}/close`);
  await ping(position);
  expect(await card()).toMatchObject({ online: false, lastLocation: null });
});
