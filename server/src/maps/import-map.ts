import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Database } from '../database/database';
import { blame, StartupError } from '../platform/startup';
import { AddressCollector } from './addresses/address-collector';
import { buildStreets } from './addresses/build-streets';
import { mapsFolder } from './current-map';
import type { MapPart } from './map-part';
import { findMapId, replaceMap } from './maps.repository';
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

const remove = (folder: string) => rm(folder, { recursive: true, force: true });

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

/** Builds a map in a new folder. One commit then puts it to use, so a failure changes nothing. */
export async function importMap(wanted: MapImport): Promise<void> {
  const { database, dataDir, report } = wanted;
  const id = randomUUID();
  const folder = join(mapsFolder(dataDir), id);
  await mkdir(folder, { recursive: true }).catch(blame('DATA_DIR'));
  const streets = await build(folder, wanted).catch(async (error: unknown) => {
    await remove(folder);
    throw error;
  });

  const formerId = await database.write(async (tx) => {
    tx.lock('map');
    const current = await findMapId(tx.db);
    await replaceMap(tx.db, id, streets);
    return current;
  });
  if (formerId) await remove(join(mapsFolder(dataDir), formerId));
  report('The new map is in use.');
}
