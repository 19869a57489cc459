import { gives, type Download } from '../api/call';
import { id, shape } from '../input/fields';
import { wholeNumber } from '../input/number-fields';
import type { Point } from '../rules/geometry';

/** Closer than the last, a map enlarges that level's tiles. */
export const TILE_ZOOMS = { first: 6, last: 15 } as const;

/** The layers of a tile, and what a feature's `kind` can be in each. Some features have a `name`. */
export interface TileKinds {
  land: 'built' | 'park' | 'wood' | 'field' | 'square';
  water: 'area' | 'river' | 'stream';
  buildings: 'building';
  roads: 'highway' | 'main' | 'through' | 'street' | 'service' | 'path' | 'rail';
  labels: 'town' | 'district' | 'park' | 'square' | 'number';
}

export type Bounds = [west: number, south: number, east: number, north: number];

export interface TileSet {
  /** Changes with every import. */
  version: string;
  bounds: Bounds;
  /** Where most is drawn, which may be far from the middle of the bounds. */
  centre: Point;
}

export interface StreetMapSource {
  /** Null until a map is imported. */
  tiles: TileSet | null;
  /** A MapLibre style to draw in place of the tiles. */
  styleUrl: string | null;
}

const tileIndex = wholeNumber(0, 2 ** TILE_ZOOMS.last - 1).required('required');

export const streetMapCalls = {
  getStreetMap: {
    summary: 'Where the street map comes from, and what it covers',
    method: 'GET',
    path: '/map',
    access: 'member',
    answer: gives<StreetMapSource>(),
  },
  getMapTile: {
    summary: 'One gzipped Mapbox vector tile, which is empty where the map has nothing',
    method: 'GET',
    path: '/map/tiles/:version/:z/:x/:y',
    access: 'public',
    params: shape({
      version: id().required('required'),
      z: wholeNumber(0, TILE_ZOOMS.last).required('required'),
      x: tileIndex,
      y: tileIndex,
    }),
    answer: gives<Download>(),
  },
} as const;
