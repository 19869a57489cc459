import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { TileSet } from '@tallyrun/contract';
import type { MapPart } from '../map-part';
import type { OsmFeature } from '../osm/osm-feature';
import { cutTiles } from './cut-tiles';
import { drawingsOf } from './drawings';
import { joined, middleOf, NOWHERE } from './shapes';
import { Sheets } from './sheets';
import { coverageFile, tileFile, tilesFolder } from './tile-files';

export type Coverage = Omit<TileSet, 'version'>;

const compress = promisify(gzip);

/** Builds the vector tiles that the web app's map draws. */
export class StreetMapPart implements MapPart {
  private readonly sheets: Sheets;
  private readonly coverage: Coverage = { bounds: NOWHERE, centre: { lat: 0, lng: 0 } };
  private drawn = 0;

  constructor(scratchFolder: string) {
    this.sheets = new Sheets(join(scratchFolder, 'sheets'));
  }

  add(feature: OsmFeature): void {
    const { coverage } = this;
    for (const drawing of drawingsOf(feature)) {
      this.sheets.add(drawing);
      this.drawn++;
      const [lng, lat] = middleOf(drawing.bbox);
      coverage.centre.lat += (lat - coverage.centre.lat) / this.drawn;
      coverage.centre.lng += (lng - coverage.centre.lng) / this.drawn;
      coverage.bounds = joined(coverage.bounds, drawing.bbox);
    }
  }

  async finish(folder: string): Promise<string> {
    await mkdir(tilesFolder(folder));
    let count = 0;
    for await (const sheet of this.sheets.drain()) {
      const writes = Array.from(cutTiles(sheet), async ({ tile, bytes }) =>
        writeFile(tileFile(folder, tile), await compress(bytes)),
      );
      count += (await Promise.all(writes)).length;
    }
    await writeFile(coverageFile(folder), JSON.stringify(count > 0 ? this.coverage : null));
    return `Drew the street map in ${count} tiles.`;
  }
}
