import { resolve } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import type { Db } from '../database/connection';
import { APP_SETTINGS, type AppSettings } from '../platform/surroundings';
import { findMapId } from './maps.repository';

export const mapsFolder = (dataDir: string) => resolve(dataDir, 'maps');

/** The database names the map in use, so a running server follows an import as it commits. */
@Injectable()
export class CurrentMap {
  constructor(@Inject(APP_SETTINGS) private readonly settings: AppSettings) {}

  async find(db: Db): Promise<{ id: string; folder: string } | null> {
    const id = await findMapId(db);
    return id ? { id, folder: resolve(mapsFolder(this.settings.DATA_DIR), id) } : null;
  }
}
