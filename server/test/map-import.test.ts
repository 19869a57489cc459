import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { osmFile } from '../../dev/server/town/osm-file';
import { builtFile, startBuiltServer } from './support/built-server';
import { addOrder, createCompany } from './support/company';
import { addressTags, newExtract, spot } from './support/extracts';
import { importExtracts } from './support/maps';
import { useServer } from './support/server';

/** One road that goes 1 km east by way of a bend to the north, with one house at its end. */
function village(name, { bend, east = 0, firstId }) {
  const extract = newExtract(firstId);
  const road = [spot(east), spot(east, bend), spot(east + 1000, bend), spot(east + 1000)];
  extract.way(road, { highway: 'residential', name });
  extract.node(spot(east + 1000, -5), addressTags(name, '1'));
  return extract;
}

const server = useServer();
let owner;
beforeAll(async () => void (owner = await createCompany(server)));

async function tripTo(address, start = spot(0), client = owner) {
  const order = await addOrder(client, { address });
  const { meters, approximate } = await client.get(
    `/orders/${order.id}/route?${new URLSearchParams(start)}`,
  );
  return order.flag ?? { meters: Math.round(meters / 100) * 100, approximate };
}

const mapFolders = () => readdir(join(server.settings.DATA_DIR, 'maps'));

test('with no map, orders are published without pins and routes are straight', async () => {
  expect(await addOrder(owner)).toMatchObject({ status: 'open', flag: null, lat: null });
  expect((await owner.get('/geocode?q=Mill')).items).toEqual([]);
  const { id } = await addOrder(owner, spot(1000));
  expect(await owner.get(`/orders/${id}/route?${new URLSearchParams(spot(0))}`)).toMatchObject({
    meters: 1000,
    approximate: true,
  });
});

test('the command imports an extract with progress, and the built server picks it up', async () => {
  const built = await startBuiltServer();
  onTestFinished(() => built.stop());
  const runCommand = (file) =>
    promisify(execFile)(process.execPath, [builtFile('map-import'), file], { env: built.settings });

  const file = join(built.settings.DATA_DIR, 'my village.osm.pbf');
  await expect(runCommand(file)).rejects.toMatchObject({
    code: 1,
    stderr: `Cannot read ${file}: there is no such file.\n`,
  });

  await writeFile(file, osmFile(village('Mill Lane', { bend: 200 })));
  const { stdout } = await runCommand(file);
  expect(stdout).toMatch(/100%.*Address index.*Road graph.*The new map is in use/s);
  expect(await tripTo('1 Mill Lane', spot(0), await createCompany(built))).toEqual({
    meters: 1400,
    approximate: false,
  });
});

describe('once two more extracts are imported', () => {
  const west = village('Quarry Road', { bend: 500 });
  const east = village('Harbour Way', { bend: 300, east: 5000, firstId: 100 });
  beforeAll(async () => {
    await importExtracts(server, village('Mill Lane', { bend: 200 }));
    await tripTo('1 Mill Lane');
    const leftByAnInterruptedImport = join(server.settings.DATA_DIR, 'maps', randomUUID());
    await mkdir(leftByAnInterruptedImport, { recursive: true });
    await importExtracts(server, east, west);
  });

  test('they replace the former addresses and roads', async () => {
    expect(await tripTo('1 Mill Lane')).toBe('not_found');
    expect(await tripTo('1 Quarry Road')).toEqual({ meters: 2000, approximate: false });
    expect(await tripTo('1 Harbour Way', spot(5000))).toEqual({ meters: 1600, approximate: false });
    expect(await mapFolders()).toHaveLength(1);
  });

  test.each([
    ['is cut short', osmFile(west).subarray(0, -20), /cut short, damaged/],
    ['has damaged bytes', osmFile(west).fill(7, 110, 130), /cut short, damaged/],
    ['is XML', Buffer.from('<?xml version="1.0"?><osm></osm>'), /not an \.osm\.pbf file/],
    ['is empty', Buffer.alloc(0), /not an \.osm\.pbf file/],
    ['is not sorted', { nodes: west.nodes.toReversed() }, /not sorted/],
    ['has no streets', { nodes: [{ id: 1, ...spot(0) }] }, /no streets or addresses/],
  ])('a file that %s is refused, and leaves the map whole', async (_, file, message) => {
    const folders = await mapFolders();
    await expect(importExtracts(server, file)).rejects.toThrow(message);
    expect(await mapFolders()).toEqual(folders);
    expect(await tripTo('1 Quarry Road')).toEqual({ meters: 2000, approximate: false });
  });

  test('extracts may overlap', async () => {
    await importExtracts(server, west, west);
    expect(await tripTo('1 Quarry Road')).toEqual({ meters: 2000, approximate: false });
  });
});
