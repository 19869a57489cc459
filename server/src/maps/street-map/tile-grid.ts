import type { Bounds } from '@tallyrun/contract';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const TILE_EXTENT = 4096;
/** What a tile holds beyond its edges, so that wide roads join up. */
export const TILE_BUFFER = 64;

export const nameOf = ({ z, x, y }: Tile) => `${z}-${x}-${y}`;

// Web Mercator, as a share of the world's width from the west and from the north.
const across = (lng: number) => lng / 360 + 0.5;
const down = (lat: number) => 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);

export function* tilesTouching([west, south, east, north]: Bounds, z: number): Generator<Tile> {
  const count = 2 ** z;
  const first = (share: number) =>
    Math.max(0, Math.floor(share * count - TILE_BUFFER / TILE_EXTENT));
  const last = (share: number) => Math.min(count - 1, share * count + TILE_BUFFER / TILE_EXTENT);
  for (let x = first(across(west)); x <= last(across(east)); x++)
    for (let y = first(down(north)); y <= last(down(south)); y++) yield { z, x, y };
}

export const quartersOf = ({ z, x, y }: Tile): Tile[] =>
  [0, 1].flatMap((right) =>
    [0, 1].map((below) => ({ z: z + 1, x: x * 2 + right, y: y * 2 + below })),
  );
