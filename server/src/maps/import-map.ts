import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { UUID } from '@tallyrun/contract';
import type { Database } from '../database/database';
import { blame, StartupError } from '../platform/startup';
import { AddressCollector } from './addresses/address-collector';
import { buildStreets } from './addresses/build-streets';
import { mapsFolder } from './current-map';
import type { MapPart } from './map-part';
import { findMapId, oneImportAtATime, replaceMap } from './maps.repository';
import type { Street } from './maps.tables';
import { readExtract } from './osm/read-extract';
import { RoadGraphBuilder } from './roads/road-graph-builder';
import { StreetMapPart } from './street-map/street-map.part';

interface MapImport {
  database: Database;
  dataDir: string;
  files: string[];
  report: (line: string) => void;
}

async function build(folder: string, { files, report }: MapImport): Promise<Street[]> {
  const addresses = new AddressCollector();
  const parts: MapPart[] = [new StreetMapPart(folder), new RoadGraphBuilder(files)];

  for (const file of files) {
    await readExtract(
      file,
      (feature) => {
        addresses.add(feature);
        for (const part of parts) part.add(feature);
      },
      (percent) => report(`Reading ${basename(file)}: ${percent}%`),
    );
  }

  const streets = buildStreets(addresses);
  if (streets.length === 0) {
    throw new StartupError(`There are no streets or addresses in ${files.join(', ')}.`);
  }
  const houses = streets.reduce((sum, street) => sum + street.houses.length, 0);
  report(`Address index: ${houses} addresses on ${streets.length} streets.`);
  for (const part of parts) report(await part.finish(folder));
  return streets;
}

/** Clears away former maps, and what failed or interrupted imports left. */
async function removeUnused({ database, dataDir }: MapImport): Promise<void> {
  const inUse = await database.read(({ db }) => findMapId(db));
  for (const name of await readdir(mapsFolder(dataDir))) {
    if (UUID.test(name) && name !== inUse)
      await rm(join(mapsFolder(dataDir), name), { recursive: true });
  }
}

async function replace(wanted: MapImport): Promise<void> {
  const id = randomUUID();
  const folder = join(mapsFolder(wanted.dataDir), id);
  await mkdir(folder, { recursive: true }).catch(blame('DATA_DIR'));
  try {
    const streets = await build(folder, wanted);
    await wanted.database.write(({ db }) => replaceMap(db, id, streets));
  } finally {
    await removeUnused(wanted);
  }
}

/** Builds a map in a new folder. One commit then puts it to use, so a failure changes nothing. */
export async function importMap(wanted: MapImport): Promise<void> {
  await oneImportAtATime(wanted.database, () => replace(wanted));
  wanted.report('The new map is in use.');
}
