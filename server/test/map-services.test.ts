import { encode } from '@googlemaps/polyline-codec';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { demoTown } from '../../dev/server/town/demo-town';
import { Roads } from '../src/maps/roads/roads';
import { addOrder, createCompany } from './support/company';
import { useTownServer } from './support/maps';
import { startMockService } from './support/mock-service';

const service = await startMockService();
const server = useTownServer({
  settings: { NOMINATIM_URL: `${service.url}/nominatim/`, VALHALLA_URL: `${service.url}/valhalla` },
  log: { write: () => undefined },
});
let owner;
beforeAll(async () => void (owner = await createCompany(server)));
beforeEach(() => void (service.asked.length = 0));
afterAll(() => service.stop());

const ADDRESS = '7 Quayside Rd, Porthaven';
const result = (address, lat = '53.5') => ({
  lat,
  lon: '-7.5',
  display_name: 'Quayside Road, Porthaven',
  address: { road: 'Quayside Road', ...address },
});

const addPinnedOrder = () => addOrder(owner, { lat: 53.3, lng: -7.7 });
const routeTo = ({ id }) => owner.get(`/orders/${id}/route?lat=53.2&lng=-7.7`);

describe('NOMINATIM_URL', () => {
  test('takes only what the index does not find', async () => {
    service.answer = () => [result({ house_number: '7' })];
    await addOrder(owner, { address: demoTown().addresses[0].text });
    expect(await addOrder(owner, { address: ADDRESS })).toMatchObject({
      status: 'open',
      lat: 53.5,
      lng: -7.5,
    });
    expect(service.asked).toMatchObject([{ path: '/nominatim/search', query: { q: ADDRESS } }]);
    expect((await owner.get(`/geocode?q=${ADDRESS}`)).items).toMatchObject([
      { lat: 53.5, exact: true },
    ]);
  });

  test.each([
    ['nothing', [], 'not_found'],
    ['only the street', [result({})], 'not_found'],
    ['another house', [result({ house_number: '70' })], 'not_found'],
    ['another street', [result({ house_number: '7', road: 'Quay Road' })], 'check_spelling'],
    [
      'two places',
      [result({ house_number: '7' }), result({ house_number: '7' }, '54')],
      'ambiguous',
    ],
    ['nonsense', { lat: 'north' }, 'not_found'],
    ['an error', 503, 'not_found'],
  ])('an answer of %s leaves a flagged draft', async (_, answer, flag) => {
    service.answer = () => answer;
    expect(await addOrder(owner, { address: ADDRESS })).toMatchObject({
      status: 'draft',
      flag,
      address: ADDRESS,
      lat: null,
    });
  });
});

describe('VALHALLA_URL', () => {
  test('gives the route', async () => {
    const points = [
      [53.2, -7.7],
      [53.25, -7.712345],
      [53.3, -7.7],
    ];
    service.answer = () => ({
      trip: { legs: [{ shape: encode(points, 6), summary: { length: 12.345, time: 900.4 } }] },
    });
    expect(await routeTo(await addPinnedOrder())).toMatchObject({
      line: points.map((point) => point.toReversed()),
      meters: 12_345,
      seconds: 900,
      approximate: false,
    });
    expect(service.asked).toMatchObject([
      {
        path: '/valhalla/route',
        body: { costing: 'auto', locations: [{ lat: 53.2, lon: -7.7 }, { lat: 53.3 }] },
      },
    ]);
  });

  test.each([400, 503, { trip: 'none' }])(
    'an answer of %j leaves a straight line',
    async (answer) => {
      service.answer = () => answer;
      expect(await routeTo(await addPinnedOrder())).toMatchObject({
        meters: 11_119,
        approximate: true,
      });
    },
  );

  test("a matrix is asked for in blocks that fit the service's default limit", async () => {
    service.answer = ({ path, body: { locations, sources, targets } }) => {
      if (path === '/valhalla/locate') return locations.map(() => ({ edges: [{}] }));
      if (sources.length * targets.length > 2500) return 400;
      const rows = sources.map((from) =>
        targets.map((to) => ({ distance: from.lon, time: to.lon })),
      );
      return { sources_to_targets: rows };
    };
    const points = Array.from({ length: 70 }, (_, lng) => ({ lat: 0, lng }));
    const { meters, seconds, approximate } = await server.app.get(Roads).matrix(points, 'car');
    expect([meters[60][3], seconds[60][3], seconds[3][69], approximate]).toEqual([
      60_000,
      3,
      69,
      false,
    ]);
  });
});

test('requests that wait for a slow service hold no database connection', async () => {
  const order = await addPinnedOrder();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  service.answer = () => released;
  const waiting = Array.from({ length: 15 }, () => [
    addOrder(owner, { address: ADDRESS }),
    routeTo(order),
  ]);

  await expect.poll(() => service.asked.length, { timeout: 30_000 }).toBe(30);
  expect(await addPinnedOrder()).toMatchObject({ number: order.number + 1 });
  release([result({ house_number: '7' })]);
  const answers = await Promise.all(waiting.flat());
  expect(answers.filter(({ status }) => status === 'open')).toHaveLength(15);
});
