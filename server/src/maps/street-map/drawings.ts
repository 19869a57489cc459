import type { Bounds, LngLat } from '@tallyrun/contract';
import type { Feature, Geometry } from 'geojson';
import type { OsmFeature, Tags } from '../osm/osm-feature';
import { lookOf, type Look } from './legend';
import { boundsAround, middleOf, polygonsOf } from './shapes';

export type Drawing = Feature<Geometry, Look & { name?: string }> & { bbox: Bounds };

const drawing = (
  properties: Drawing['properties'],
  geometry: Geometry,
  outline: LngLat[],
): Drawing => ({
  type: 'Feature',
  properties,
  geometry,
  bbox: boundsAround(outline),
});

/** A closed road is a loop, like a roundabout, unless it says that it is an area. */
function isArea(line: LngLat[], { area, highway }: Tags): boolean {
  const [first, last] = [line[0], line.at(-1)];
  const closed = line.length > 3 && first?.[0] === last?.[0] && first?.[1] === last?.[1];
  return closed && (highway ? area === 'yes' : area !== 'no');
}

function areaOf(tags: Tags, outer: LngLat[][], inner: LngLat[][] = []) {
  const look = outer.length > 0 ? lookOf('area', tags) : undefined;
  return (
    look &&
    drawing(look, { type: 'MultiPolygon', coordinates: polygonsOf(outer, inner) }, outer.flat())
  );
}

function lineOf(tags: Tags, line: LngLat[]) {
  const look = line.length > 1 ? lookOf('line', tags) : undefined;
  const name = tags.name ?? tags.ref;
  return look && drawing({ ...look, name }, { type: 'LineString', coordinates: line }, line);
}

function labelOf(tags: Tags, outline: LngLat[]) {
  const look = lookOf('point', tags);
  const name = look?.kind === 'number' ? tags['addr:housenumber'] : tags.name;
  if (!look || !name || outline.length === 0) return undefined;
  const coordinates = middleOf(boundsAround(outline));
  return drawing({ ...look, name }, { type: 'Point', coordinates }, [coordinates]);
}

function candidatesOf(feature: OsmFeature) {
  const { tags } = feature;
  switch (feature.type) {
    case 'node':
      return [labelOf(tags, [feature.position])];
    case 'way': {
      const area = isArea(feature.line, tags) ? areaOf(tags, [feature.line]) : undefined;
      return [area ?? lineOf(tags, feature.line), labelOf(tags, feature.line)];
    }
    case 'relation':
      return [areaOf(tags, feature.outer, feature.inner), labelOf(tags, feature.outer[0] ?? [])];
  }
}

/** What the map draws of a feature: its shape, its label, both or nothing. */
export const drawingsOf = (feature: OsmFeature): Drawing[] =>
  candidatesOf(feature).filter((candidate) => candidate !== undefined);
