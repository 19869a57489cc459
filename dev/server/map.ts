import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { Database } from '@tallyrun/server/database/database';
import { CurrentMap } from '@tallyrun/server/maps/current-map';
import { importMap } from '@tallyrun/server/maps/import-map';
import { writeDemoTown } from './town/demo-town';

/** Holds the `MAP_EXTRACT` that a map was imported for, so that it is imported only once. */
const noteIn = (folder: string) => join(folder, 'map-extract.txt');

/** Imports the file that `MAP_EXTRACT` names, or else the demo town. Gives the map's folder. */
export async function provideMap(
  app: INestApplication,
  dataDir: string,
  report: (progress: string) => void,
): Promise<string> {
  const { MAP_EXTRACT = '', INIT_CWD = '' } = process.env;
  const extract = MAP_EXTRACT && resolve(INIT_CWD, MAP_EXTRACT);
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
