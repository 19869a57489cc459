import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from './support/client';
import { addWorker, createCompany } from './support/company';
import { startServer } from './support/server';

/** A stand-in for Nominatim that gives only as many answers as the test has allowed. */
async function startGeocoder() {
  const waiting = [];
  const geocoder = { asked: [], allowed: 0, down: false };
  geocoder.allow = (count) => {
    geocoder.allowed += count;
    for (; geocoder.allowed > 0 && waiting.length > 0; geocoder.allowed--) waiting.shift()();
  };
  const http = createServer((request, response) => {
    const query = new URLSearchParams(request.url.split('?')[1]).get('q');
    geocoder.asked.push(query);
    const [, number, road] = /^(\d+) (.*)/.exec(query) ?? [];
    const house = {
      lat: road === 'Namesake Road' ? '53.4' : '50.7',
      lon: '6.08',
      address: { house_number: number, road },
    };
    waiting.push(() =>
      response.writeHead(geocoder.down ? 503 : 200).end(JSON.stringify(number ? [house] : [])),
    );
    geocoder.allow(0);
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(() => http.close());
  return Object.assign(geocoder, { url: `http://127.0.0.1:${http.address().port}` });
}

async function serverWith(geocoder, settings) {
  const server = await startServer({
    settings: { ...settings, NOMINATIM_URL: geocoder.url },
    log: { write: vi.fn() },
  });
  onTestFinished(() => {
    geocoder.allow(Infinity);
    return server.stop();
  });
  return server;
}

const millLane = (count) =>
  Array.from({ length: count }, (_, at) => `${at + 1} Mill Lane`).join('\n');
const progressOf = (owner, run) =>
  expect.poll(() => owner.get(`/runs/${run.id}`), { timeout: 30_000 });

test('field case 18: 500 rows at a slow geocoder are saved at once, only once, and show progress', async () => {
  const geocoder = await startGeocoder();
  const owner = await createCompany(await serverWith(geocoder));
  const submit = () =>
    owner.post('/runs', { name: 'Big', text: millLane(500) }, { 'idempotency-key': 'big' });

  const [run, again] = await Promise.all([submit(), submit()]);
  expect(again.id).toBe(run.id);
  expect((await owner.get('/runs')).items).toMatchObject([{ stopCount: 500, locating: 500 }]);

  geocoder.allow(10);
  await progressOf(owner, run).toMatchObject({ stopCount: 500, locating: 490, flagged: 0 });
  expect(await owner.get('/orders/counts')).toMatchObject({ open: 10, draft: 490 });
});

test('field case 19: an answer 300 km from the other stops leaves a flagged draft with the typed text', async () => {
  const geocoder = await startGeocoder();
  geocoder.allow(Infinity);
  const owner = await createCompany(await serverWith(geocoder));
  const worker = await addWorker(owner);
  const text = `7 Namesake Road\n${millLane(3)}\nthe old mill`;
  const run = await owner.post('/runs', { name: 'Morning', text, assigneeId: worker.id });

  const out = { status: 'assigned', assigneeId: worker.id, lat: 50.7 };
  await progressOf(owner, run).toMatchObject({
    stops: [
      { status: 'draft', flag: 'far_away', address: '7 Namesake Road', lat: null },
      out,
      out,
      out,
      { status: 'draft', flag: 'not_found' },
    ],
  });
});

test('look-ups go on after an outage, and two servers ask for no address twice', async () => {
  const geocoder = await startGeocoder();
  Object.assign(geocoder, { down: true, allowed: 3 });
  const first = await serverWith(geocoder);
  const owner = await createCompany(first);
  const run = await owner.post('/runs', { name: 'Morning', text: millLane(12) });
  await expect.poll(() => geocoder.asked, { timeout: 30_000 }).toHaveLength(3);

  Object.assign(geocoder, { down: false, asked: [] });
  const second = await serverWith(geocoder, { DATABASE_URL: first.settings.DATABASE_URL });
  await expect.poll(() => geocoder.asked, { timeout: 30_000 }).toHaveLength(1);
  await first.sweep();
  geocoder.allow(Infinity);

  await progressOf(apiClient(second.url, owner.token), run).toMatchObject({
    locating: 0,
    flagged: 0,
  });
  expect(geocoder.asked.join('\n')).toBe(millLane(12));
});
