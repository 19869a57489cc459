import { VectorTile } from '@mapbox/vector-tile';
import { metersBetween } from '@tallyrun/contract';
import { PbfReader } from 'pbf';
import { describe, expect, test } from 'vitest';
import { demoTown } from '../../dev/server/town/demo-town';
import { apiClient, refused } from './support/client';
import { createCompany } from './support/company';
import { importExtracts, useTownServer } from './support/maps';
import { useServer } from './support/server';

/** The tile over a point, fetched with no session and read as a map would read it. */
async function tileAt(server, version, z, { lat, lng }) {
  const sine = Math.sin((lat * Math.PI) / 180);
  const x = Math.floor(((lng + 180) / 360) * 2 ** z);
  const y = Math.floor((0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)) * 2 ** z);
  const { status, headers, body } = await apiClient(server.url).try.get(
    `/map/tiles/${version}/${z}/${x}/${y}`,
  );
  const layers = Object.entries(new VectorTile(new PbfReader(body)).layers).map(([name, layer]) => [
    name,
    Array.from({ length: layer.length }, (_, index) => {
      const { properties, geometry } = layer.feature(index).toGeoJSON(x, y, z);
      return { ...properties, ...geometry };
    }),
  ]);
  return { status, headers, layers: Object.fromEntries(layers) };
}

const sourceOf = async (server) => (await createCompany(server)).get('/map');

describe('with the demo town', () => {
  const server = useTownServer();
  const { centre, addresses } = demoTown();

  test('a close tile names the street and numbers the house where it stands', async () => {
    const { tiles } = await sourceOf(server);
    expect(metersBetween(tiles.centre, centre)).toBeLessThan(200);
    const house = addresses.find(({ text }) => text.startsWith('12 High Street'));

    const { layers, headers } = await tileAt(server, tiles.version, 15, house);

    expect(layers.roads).toContainEqual(
      expect.objectContaining({ kind: 'main', name: 'High Street' }),
    );
    const atTheHouse = layers.labels.filter(
      ({ coordinates: [lng, lat] }) => metersBetween({ lat, lng }, house) < 1,
    );
    expect(atTheHouse).toMatchObject([{ kind: 'number', name: '12' }]);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('a far tile holds the town and its main roads, and no houses', async () => {
    const { tiles } = await sourceOf(server);
    const { layers } = await tileAt(server, tiles.version, 10, centre);

    expect(layers.labels).toMatchObject([{ kind: 'town', name: 'Wrenford' }]);
    expect(new Set(layers.roads.map(({ kind }) => kind))).toEqual(new Set(['main']));
    expect(layers.buildings).toBeUndefined();
  });

  test('a tile off the map is empty, and a path that names no tile is refused', async () => {
    const { tiles } = await sourceOf(server);
    const { status, layers } = await tileAt(server, tiles.version, 15, { lat: 10, lng: 10 });
    expect([status, layers]).toEqual([200, {}]);

    const stranger = apiClient(server.url);
    expect(await stranger.try.get('/map/tiles/..%2F..%2Fmedia/15/1/1')).toMatchObject(
      refused(400, 'invalid_input', { version: 'bad_id' }),
    );
    expect(await stranger.try.get(`/map/tiles/${tiles.version}/16/1/1`)).toMatchObject(
      refused(400, 'invalid_input'),
    );
  });
});

describe('starting with no map', () => {
  const styleUrl = 'https://maps.example.com/style.json';
  const server = useServer({ settings: { MAP_STYLE_URL: styleUrl } });

  const shore = { lat: 50.0035, lng: 6.0035 };
  const square = (firstId, from, to) =>
    [
      [from, from],
      [from, to],
      [to, to],
      [to, from],
    ].map(([north, east], index) => ({
      id: firstId + index,
      lat: shore.lat + north / 10_000,
      lng: shore.lng + east / 10_000,
    }));
  const lakeWithIsland = {
    nodes: [...square(1, 0, 9), ...square(5, 3, 6), ...square(9, -2, 11)],
    ways: [
      { id: 1, nodes: [1, 2, 3] },
      { id: 2, nodes: [1, 4, 3] },
      { id: 3, nodes: [5, 6, 7, 8, 5] },
      { id: 4, nodes: [9, 10, 11, 12, 9], tags: { highway: 'residential', name: 'Lake Loop' } },
    ],
    relations: [
      {
        id: 1,
        tags: { type: 'multipolygon', natural: 'water' },
        ways: ['outer', 'outer', 'inner'].map((role, index) => ({ id: index + 1, role })),
      },
    ],
  };

  test('each import is a new version, in which a lake keeps its island and a loop stays a road', async () => {
    expect(await sourceOf(server)).toEqual({ tiles: null, styleUrl });

    await importExtracts(server, lakeWithIsland);
    const first = (await sourceOf(server)).tiles;
    const { layers } = await tileAt(server, first.version, 15, shore);
    expect(layers.water).toMatchObject([{ kind: 'area', type: 'Polygon' }]);
    expect(layers.water[0].coordinates.map((ring) => ring.length)).toEqual([5, 5]);
    expect(layers.roads).toMatchObject([{ name: 'Lake Loop', type: 'LineString' }]);

    await importExtracts(server, lakeWithIsland);
    expect((await sourceOf(server)).tiles.version).not.toBe(first.version);
  });
});
