import { join } from 'node:path';
import { nameOf, type Tile } from './tile-grid';

export const tilesFolder = (mapFolder: string) => join(mapFolder, 'street-map');

export const coverageFile = (mapFolder: string) => join(tilesFolder(mapFolder), 'coverage.json');

export const tileFile = (mapFolder: string, tile: Tile) =>
  join(tilesFolder(mapFolder), `${nameOf(tile)}.mvt.gz`);
