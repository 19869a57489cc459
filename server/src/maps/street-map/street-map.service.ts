import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import type { StreetMapSource, TileSet } from '@tallyrun/contract';
import type { Caller } from '../../platform/actor';
import { APP_SETTINGS, type AppSettings } from '../../platform/surroundings';
import { CurrentMap, mapsFolder } from '../current-map';
import type { Coverage } from './street-map.part';
import { coverageFile, tileFile } from './tile-files';
import type { Tile } from './tile-grid';

const readIfThere = (file: string) =>
  readFile(file).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  });

@Injectable()
export class StreetMapService {
  constructor(
    private readonly currentMap: CurrentMap,
    @Inject(APP_SETTINGS) private readonly settings: AppSettings,
  ) {}

  async source(caller: Caller): Promise<StreetMapSource> {
    return { tiles: await this.tileSet(caller), styleUrl: this.settings.MAP_STYLE_URL ?? null };
  }

  /** Gzipped. The version names the folder, so a tile costs no trip to the database. */
  tile(version: string, tile: Tile): Promise<Buffer | null> {
    return readIfThere(tileFile(join(mapsFolder(this.settings.DATA_DIR), version), tile));
  }

  private async tileSet(caller: Caller): Promise<TileSet | null> {
    const map = await this.currentMap.find(caller.tx.db);
    if (!map) return null;
    const saved = await readIfThere(coverageFile(map.folder));
    const coverage = saved && (JSON.parse(saved.toString()) as Coverage | null);
    return coverage && { version: map.id, ...coverage };
  }
}
