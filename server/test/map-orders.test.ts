import { metersBetween } from '@tallyrun/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { demoTown } from '../../dev/server/town/demo-town';
import { Database } from '../src/database/database';
import { Geocoder } from '../src/maps/addresses/geocoder';
import { Roads } from '../src/maps/roads/roads';
import { refused } from './support/client';
import { addOrder, addWorker, createCompany } from './support/company';
import { useTownServer } from './support/maps';

const server = useTownServer();
const { addresses } = demoTown();
const [home, shop, depot] = [100, 2000, 3500].map((index) => addresses[index]);
const pinOf = ({ lat, lng }) => ({ lat, lng });
const near = ({ lat, lng }) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });
const NOWHERE = '9 Nowhere Parade';
const OFF_THE_MAP = { lat: home.lat + 0.2, lng: home.lng };

let owner;
let worker;
const startCompany = async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner);
};

describe("an order's address", () => {
  beforeEach(startCompany);
  const flaggedDraft = () => addOrder(owner, { address: NOWHERE, assigneeId: worker.id });

  test('is pinned when found, and given coordinates are trusted', async () => {
    expect(await addOrder(owner, { address: home.text })).toMatchObject({
      status: 'open',
      ...near(home),
    });
    expect(await addOrder(owner, { address: home.text, ...OFF_THE_MAP })).toMatchObject({
      status: 'open',
      ...OFF_THE_MAP,
    });
  });

  test.each([
    ['retyping it', 'patch', '', { address: shop.text }, near(shop)],
    ['dropping a pin', 'patch', '', pinOf(shop), { address: NOWHERE, ...pinOf(shop) }],
    ['publishing it retyped', 'post', '/publish', { address: shop.text }, near(shop)],
    ['publishing it without a pin', 'post', '/publish', {}, { address: NOWHERE, lat: null }],
  ])('%s sends a flagged draft to its courier', async (_, method, action, body, place) => {
    const { id } = await flaggedDraft();
    await owner[method](`/orders/${id}${action}`, body);
    expect(await worker.get(`/orders/${id}`)).toMatchObject({
      status: 'assigned',
      flag: null,
      suggestion: null,
      ...place,
    });
  });

  test('stays flagged through other edits, and when retyped wrongly', async () => {
    const { id } = await flaggedDraft();
    const flagged = { status: 'draft', flag: 'not_found' };
    expect(
      await owner.patch(`/orders/${id}`, { address: NOWHERE, lat: null, lng: null, items: 'Keys' }),
    ).toMatchObject(flagged);
    const address = `9999 ${shop.street}`;
    expect(await owner.post(`/orders/${id}/publish`, { address })).toMatchObject({
      ...flagged,
      address,
    });
  });

  test('moves the pin when it changes, and an order that is out stays out', async () => {
    const { id } = await addOrder(owner, { address: home.text, assigneeId: worker.id });
    expect(await owner.patch(`/orders/${id}`, { items: 'Keys' })).toMatchObject(near(home));
    expect(await owner.patch(`/orders/${id}`, { address: shop.text })).toMatchObject(near(shop));
    expect(await owner.patch(`/orders/${id}`, { address: NOWHERE })).toMatchObject({
      status: 'assigned',
      flag: null,
      lat: null,
    });
  });

  test('does not publish a draft that the owner chose to keep', async () => {
    const { id } = await addOrder(owner, { address: NOWHERE, draft: true });
    expect(await owner.patch(`/orders/${id}`, { address: `1${NOWHERE}` })).toMatchObject({
      status: 'draft',
      lat: null,
    });
    expect(await owner.patch(`/orders/${id}`, { address: shop.text })).toMatchObject({
      status: 'draft',
      ...near(shop),
    });
  });

  test('matches a customer in another spelling, but not in another flat', async () => {
    const customerAt = async (address) => (await addOrder(owner, { address })).customerId;
    const first = await customerAt('Flat 2, 21 Mill Lane');
    expect(await customerAt('Mill Ln. 21, flat 2')).toBe(first);
    expect(await customerAt('Flat 3, 21 Mill Lane')).not.toBe(first);
  });
});

describe('the route to an order', () => {
  beforeEach(startCompany);
  const routeTo = (client, { id }, start = {}) =>
    client.get(`/orders/${id}/route?${new URLSearchParams(start)}`);
  const metersFrom = ([lng, lat], place) => metersBetween({ lat, lng }, place);

  test("follows the roads, by the shift's transport", async () => {
    const order = await addOrder(owner, { address: shop.text });
    const walked = await routeTo(worker, order, pinOf(home));
    const driven = await routeTo(owner, order, pinOf(home));
    expect(walked).toMatchObject({ approximate: false, transport: 'foot', from: 'position' });
    expect(driven).toMatchObject({ approximate: false, transport: 'car' });
    expect(walked.meters).toBeGreaterThan(metersBetween(home, shop));
    expect(walked.seconds).toBeGreaterThan(driven.seconds * 2);
    expect(metersFrom(walked.line[0], home)).toBeLessThan(50);
    expect(metersFrom(walked.line.at(-1), shop)).toBeLessThan(50);
  });

  test('starts at the courier for the owner, else at the base, else nowhere', async () => {
    const order = await addOrder(owner, { address: shop.text, assigneeId: worker.id });
    expect(await routeTo(owner, order)).toMatchObject({ from: null, line: [], meters: 0 });

    await owner.patch('/company', { base: { address: depot.text, ...pinOf(depot) } });
    const fromBase = await routeTo(worker, order);
    expect(fromBase.from).toBe('base');
    expect(metersFrom(fromBase.line[0], depot)).toBeLessThan(50);

    await worker.post(`/members/${worker.id}/ping`, pinOf(home));
    const fromCourier = await routeTo(owner, order);
    expect(fromCourier).toMatchObject({ from: 'courier', transport: 'foot' });
    expect(metersFrom(fromCourier.line[0], home)).toBeLessThan(50);
  });

  test('is straight and approximate from off the map, and empty without a pin', async () => {
    const order = await addOrder(owner, pinOf(shop));
    expect(await routeTo(worker, order, OFF_THE_MAP)).toMatchObject({
      approximate: true,
      line: [OFF_THE_MAP, shop].map(({ lng, lat }) => [lng, lat]),
      meters: Math.round(metersBetween(OFF_THE_MAP, shop)),
    });
    await owner.patch(`/orders/${order.id}`, { lat: null, lng: null });
    expect(await routeTo(worker, order, pinOf(home))).toMatchObject({ from: null, line: [] });
  });

  test('is hidden from other couriers and other companies', async () => {
    const { id } = await addOrder(owner, { address: shop.text, assigneeId: worker.id });
    for (const stranger of [await addWorker(owner), await createCompany(server)]) {
      expect(await stranger.try.get(`/orders/${id}/route`)).toMatchObject(
        refused(403, 'access_denied'),
      );
    }
  });
});

describe('many stops', () => {
  const stops = addresses.filter((_, index) => index % 130 === 0).map(pinOf);

  test('every address of the town is found in one look-up', async () => {
    const texts = addresses.map(({ text }) => text);
    const located = await server.app
      .get(Database)
      .read(({ db }) => server.app.get(Geocoder).locateAll(db, texts));
    const missed = texts.filter(
      (_, index) => !located[index].pin || metersBetween(located[index].pin, addresses[index]) > 5,
    );
    expect(missed).toEqual([]);
  });

  test.each(['foot', 'scooter', 'car', 'van', 'taxi'])(
    'a route by %s passes them all',
    async (transport) => {
      const route = await server.app.get(Roads).route(stops, transport);
      const passed = (stop) =>
        route.line.some(([lng, lat]) => metersBetween({ lat, lng }, stop) < 50);
      expect(route.approximate).toBe(false);
      expect(stops.every(passed)).toBe(true);
    },
  );

  test('one stop off the map leaves the others on the road', async () => {
    const roads = server.app.get(Roads);
    const all = [...stops, OFF_THE_MAP];
    const lastLeg = Math.round(metersBetween(stops.at(-1), OFF_THE_MAP));

    const [inTown, matrix] = await Promise.all([
      roads.matrix(stops, 'foot'),
      roads.matrix(all, 'foot'),
    ]);
    expect([inTown.approximate, matrix.approximate]).toEqual([false, true]);
    expect(matrix.meters.at(-2)).toEqual([...inTown.meters.at(-1), lastLeg]);

    const route = await roads.route(all, 'foot');
    expect(route.approximate).toBe(true);
    expect(route.meters).toBe((await roads.route(stops, 'foot')).meters + lastLeg);
  });
});
