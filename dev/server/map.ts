import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { Database } from '@tallyrun/server/database/database';
import { CurrentMap } from '@tallyrun/server/maps/current-map';
import { importMap } from '@tallyrun/server/maps/import-map';
import type { Options } from './options';
import { writeDemoTown } from './town/demo-town';

/** Holds the `MAP_EXTRACT` that a map was imported for, so that it is imported only once. */
const noteIn = (folder: string) => join(folder, 'map-extract.txt');

/** Imports the extract, or else the demo town. Gives the map's folder. */
export async function provideMap(
  app: INestApplication,
  { extract, settings: { DATA_DIR: dataDir } }: Options,
  report: (progress: string) => void,
): Promise<string> {
  const database = app.get(Database);
  const mapInUse = () => database.read((tx) => app.get(CurrentMap).find(tx.db));

  const former = await mapInUse();
  if (former && existsSync(former.folder)) {
    const formerExtract = await readFile(noteIn(former.folder), 'utf8').catch(() => '');
    if (formerExtract === extract) return former.folder;
  }

  await mkdir(dataDir, { recursive: true });
  const files = [extract || (await writeDemoTown(dataDir))];
  await importMap({ database, dataDir, files, report });
  const imported = await mapInUse();
  if (!imported) throw new Error('The import left no map.');
  await writeFile(noteIn(imported.folder), extract);
  return imported.folder;
}
