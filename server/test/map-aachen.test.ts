import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { metersBetween } from '@tallyrun/contract';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import { Database } from '../src/database/database';
import { Geocoder } from '../src/maps/addresses/geocoder';
import { Roads } from '../src/maps/roads/roads';
import { AACHEN, useAachenServer } from './support/maps';

const withoutAccents = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').replace(/ß/g, 'ss');

const FORMS = {
  'in full': (a) => `${a.street} ${a.housenumber}, ${a.postcode} ${a.city}, Deutschland`,
  'number first, without a town': (a) => `${a.housenumber} ${a.street}`,
  'abbreviated, in lower case': (a) =>
    `${a.street.replace(/(s)traße/i, '$1tr.')} ${a.housenumber} ${a.city}`.toLowerCase(),
  'in capitals, without accents, the letter apart': (a) =>
    withoutAccents(`${a.street} ${a.housenumber.replace(/(\d)([a-z])$/, '$1 $2')}`).toUpperCase(),
  'with ae, oe and ue, and a floor': (a) =>
    `${a.street.normalize('NFD').replaceAll('\u0308', 'e').replaceAll('-', ' ')} ${a.housenumber}, 2. OG links, ${a.city}`,
};

describe.skipIf(!AACHEN)('Aachen (needs REFERENCE_DATA_DIR)', () => {
  const server = useAachenServer();
  let addresses;
  const everyNth = (step, start = 0) => addresses.filter((_, index) => index % step === start);
  const locateAll = (texts) =>
    server.app.get(Database).read(({ db }) => server.app.get(Geocoder).locateAll(db, texts));

  beforeAll(async () => {
    const table = await readFile(join(AACHEN, 'addresses.csv'), 'utf8');
    const dynamicTyping = { lat: true, lng: true };
    addresses = Papa.parse(table, { header: true, skipEmptyLines: true, dynamicTyping }).data;
  });

  test.each(Object.keys(FORMS))('99 in 100 addresses land within 30 m: %s', async (form) => {
    const sample = everyNth(5, Object.keys(FORMS).indexOf(form));
    const located = await locateAll(sample.map(FORMS[form]));
    const landed = located.filter(
      ({ pin }, index) => pin && metersBetween(pin, sample[index]) <= 30,
    );
    expect(landed.length / sample.length).toBeGreaterThanOrEqual(0.99);
  });

  test('no made-up house number is pinned', async () => {
    const madeUp = everyNth(12).flatMap(({ street, housenumber }) => [
      `${street} ${(parseInt(housenumber) || 0) + 900}, Aachen`,
      `${street} ${parseInt(housenumber) || 1} Z`,
    ]);
    const located = await locateAll(madeUp);
    expect(madeUp.filter((_, index) => located[index].pin)).toEqual([]);
  });

  test('a typo gives the house as a suggestion, and never a pin', async () => {
    const sample = everyNth(20);
    const located = await locateAll(
      sample.map(({ street, housenumber }, index) => {
        const at = index % street.length;
        return `${street.slice(0, at)}q${street.slice(at)} ${housenumber}`;
      }),
    );
    const suggested = located.filter(
      ({ suggestion }, index) => suggestion && metersBetween(suggestion, sample[index]) <= 30,
    );
    expect(located.filter(({ pin }) => pin)).toEqual([]);
    expect(suggested.length / sample.length).toBeGreaterThanOrEqual(0.98);
  });

  test('a round of 60 stops follows the roads', async () => {
    const stops = everyNth(411);
    const route = await server.app.get(Roads).route(stops, 'van');
    const asTheCrowFlies = stops
      .slice(1)
      .reduce((sum, stop, index) => sum + metersBetween(stops[index], stop), 0);
    expect(route.approximate).toBe(false);
    expect(route.meters / asTheCrowFlies).toBeGreaterThan(1.1);
    expect(route.meters / asTheCrowFlies).toBeLessThan(2);
  });
});
