import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateDatabase } from '../../src/database/migrate';
import { administer, createDatabase } from './databases';

/** Migrates once. Each test file then clones the result. */
export default async function setup({ provide }) {
  const template = await createDatabase();
  await migrateDatabase(template.url);
  provide('templateDatabase', template.name);
  // Each map that tests share has a folder in here, named as its template database is.
  const mapTemplates = await mkdtemp(join(tmpdir(), 'tallyrun-maps-'));
  provide('mapTemplates', mapTemplates);

  return async () => {
    for (const name of await readdir(mapTemplates)) {
      await administer(`drop database if exists ${name} with (force)`);
    }
    await rm(mapTemplates, { recursive: true });
    await template.drop();
  };
}
