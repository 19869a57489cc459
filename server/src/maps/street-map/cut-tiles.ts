import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { TILE_ZOOMS } from '@tallyrun/contract';
import GeoJSONVT, { type LegacyFeature, type LegacyTile } from 'geojson-vt';
import type { Drawing } from './drawings';
import type { Sheet } from './sheets';
import { quartersOf, TILE_BUFFER, TILE_EXTENT, type Tile } from './tile-grid';

function encode(features: LegacyFeature[], zoom: number): Uint8Array {
  const layers: Record<string, LegacyTile> = {};
  for (const feature of features) {
    const { layer, fromZoom, ...tags } = feature.tags as Drawing['properties'];
    if (fromZoom <= zoom) (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
  }
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}

/** Every tile of a sheet that has something in it. */
export function* cutTiles({
  tile: top,
  lastZoom,
  drawings,
}: Sheet): Generator<{ tile: Tile; bytes: Uint8Array }> {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: drawings },
    { maxZoom: TILE_ZOOMS.last, indexMaxZoom: 0, extent: TILE_EXTENT, buffer: TILE_BUFFER },
  );
  const tiles = [top];
  for (const tile of tiles) {
    const bytes = encode(index.getTile(tile.z, tile.x, tile.y)?.features ?? [], tile.z);
    if (bytes.length > 0) yield { tile, bytes };
    if (tile.z < lastZoom) tiles.push(...quartersOf(tile));
  }
}
