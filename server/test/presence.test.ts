import { expect, test } from 'vitest';
import { MINUTE } from '../src/platform/durations';
import { addWorker, createCompany } from './support/company';
import { useServer } from './support/server';

const server = useServer();
const MARKET = { lat: 50.776, lng: 6.083 };

async function workerOnShift() {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  return {
    worker,
    ping: (body) => worker.post(`/members/${worker.id}/ping`, body),
    seen: async () => (await owner.get('/command')).workers[0],
    positions: async () => (await owner.get('/command/positions')).items,
  };
}

test('a worker is online for 5 minutes after a ping, also with location off', async () => {
  const { ping, seen } = await workerOnShift();
  await ping(MARKET);
  await ping({ locationOff: true });
  server.clock.advance(4.5 * MINUTE);
  expect(await seen()).toMatchObject({ online: true, locationOff: true, lastLocation: null });
  server.clock.advance(0.5 * MINUTE);
  expect(await seen()).toMatchObject({ online: false });
});

test('field case 20: ending the shift takes a worker offline at once, and keeps no position', async () => {
  const { worker, ping, seen, positions } = await workerOnShift();
  expect(await ping(MARKET)).toMatchObject({ onShift: true });
  await worker.post(`/shifts/${worker.shift.id}/close`, {});
  expect(await ping(MARKET)).toMatchObject({ onShift: false });
  expect(await seen()).toMatchObject({ online: false, lastLocation: null });
  expect(await positions()).toEqual([]);
});

test("field case 21: with a silent source the worker stays online, and the position's age shows", async () => {
  const { ping, seen, positions } = await workerOnShift();
  await ping(MARKET);
  const { lastLocation } = await seen();
  server.clock.advance(20 * MINUTE);
  await ping({ locationOff: false });
  expect(await seen()).toMatchObject({ online: true, lastLocation });
  expect(await positions()).toMatchObject([{ lastLocation: { ...MARKET, at: lastLocation.at } }]);
});
