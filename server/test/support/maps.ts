import { existsSync } from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, inject } from 'vitest';
import { writeDemoTown } from '../../../dev/server/town/demo-town';
import { osmFile } from '../../../dev/server/town/osm-file';
import { Database } from '../../src/database/database';
import { importMap } from '../../src/maps/import-map';
import { createDatabase, urlOf } from './databases';
import { startServer } from './server';

/** The folder with Aachen's extract and addresses. Tests that need it skip where it is not set. */
export const AACHEN = process.env.REFERENCE_DATA_DIR && join(process.env.REFERENCE_DATA_DIR, 'geo');

/** The first test file to ask imports the map. The others wait for it, and clone the result. */
async function importOnce(map, extractIn) {
  const name = `${inject('templateDatabase')}_${map}`;
  const dataDir = join(inject('mapTemplates'), name);
  const lock = new pg.Client(urlOf('postgres'));
  await lock.connect();
  try {
    await lock.query('select pg_advisory_lock(hashtext($1))', [name]);
    if (!existsSync(dataDir)) {
      await mkdir(dataDir);
      const { url } = await createDatabase(inject('templateDatabase'), name);
      const database = await Database.open(url);
      const files = [await extractIn(dataDir)];
      await importMap({ database, dataDir, files, report: () => undefined }).finally(() =>
        database.close(),
      );
    }
  } finally {
    await lock.end();
  }
  return { name, dataDir };
}

function useServerWithMap(map, extractIn, { settings, ...surroundings } = {}) {
  const server = {};
  let database;
  beforeAll(async () => {
    const template = await importOnce(map, extractIn);
    database = await createDatabase(template.name);
    const own = { ...settings, DATABASE_URL: database.url };
    Object.assign(server, await startServer({ settings: own, ...surroundings }));
    await cp(template.dataDir, server.settings.DATA_DIR, { recursive: true });
  });
  afterAll(async () => {
    await server.stop?.();
    await database?.drop();
  });
  return server;
}

/** As `useServer`, with the demo town's map. */
export const useTownServer = (options) => useServerWithMap('town', writeDemoTown, options);

export const useAachenServer = (options) =>
  useServerWithMap('aachen', () => join(AACHEN, 'aachen.osm.pbf'), options);

/** Imports extracts, given as bytes or as `osmFile` takes them, under a running server. */
export async function importExtracts(server, ...extracts) {
  const dataDir = server.settings.DATA_DIR;
  const files = extracts.map((_, index) => join(dataDir, `extract-${index + 1}.osm.pbf`));
  for (const [index, extract] of extracts.entries()) {
    await writeFile(files[index], extract.nodes ? osmFile(extract) : extract);
  }
  const lines = [];
  const database = server.app.get(Database);
  await importMap({ database, dataDir, files, report: (line) => lines.push(line) });
  return lines;
}
