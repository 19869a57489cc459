import type { TileKinds } from '@tallyrun/contract';
import type { Tags } from '../osm/osm-feature';

type Form = 'point' | 'line' | 'area';

/** What something is drawn as, and from which zoom on. */
export type Look = {
  [Layer in keyof TileKinds]: { layer: Layer; kind: TileKinds[Layer]; fromZoom: number };
}[keyof TileKinds];

/** `tags` is written `key=value,value key=value`, where `*` is any value but "no". */
function entry<Layer extends keyof TileKinds>(
  layer: Layer,
  kind: TileKinds[Layer],
  fromZoom: number,
  tags: string,
) {
  return tags.split(' ').map((tag) => {
    const [key = '', values = ''] = tag.split('=');
    return { key, values: new Set(values.split(',')), look: { layer, kind, fromZoom } as Look };
  });
}

const LEGEND = {
  point: [
    entry('labels', 'town', 6, 'place=city,town'),
    entry('labels', 'district', 11, 'place=village,suburb'),
    entry('labels', 'district', 13, 'place=quarter,neighbourhood,hamlet'),
    entry('labels', 'park', 13, 'leisure=park landuse=cemetery,forest natural=wood'),
    entry('labels', 'square', 14, 'place=square'),
    entry('labels', 'number', 15, 'addr:housenumber=*'),
  ].flat(),
  line: [
    entry('roads', 'highway', 6, 'highway=motorway,trunk'),
    entry('roads', 'main', 8, 'highway=primary'),
    entry('roads', 'main', 10, 'highway=secondary'),
    entry('roads', 'main', 12, 'highway=motorway_link,trunk_link,primary_link,secondary_link'),
    entry('roads', 'through', 11, 'highway=tertiary,tertiary_link'),
    entry('roads', 'street', 12, 'highway=residential,unclassified,living_street,pedestrian,road'),
    entry('roads', 'service', 14, 'highway=service,busway'),
    entry('roads', 'path', 14, 'highway=footway,path,cycleway,steps,track,bridleway'),
    entry('roads', 'rail', 11, 'railway=rail,light_rail,narrow_gauge'),
    entry('water', 'river', 9, 'waterway=river,canal natural=coastline'),
    entry('water', 'stream', 13, 'waterway=stream'),
  ].flat(),
  area: [
    entry('buildings', 'building', 14, 'building=*'),
    entry('water', 'area', 8, 'natural=water waterway=riverbank,dock landuse=reservoir,basin'),
    entry('land', 'square', 14, 'place=square highway=pedestrian,footway'),
    entry('land', 'wood', 9, 'landuse=forest natural=wood'),
    entry('land', 'park', 11, 'leisure=park,golf_course landuse=cemetery,recreation_ground'),
    entry('land', 'park', 14, 'leisure=garden,pitch,playground landuse=grass,village_green'),
    entry('land', 'field', 11, 'landuse=farmland,meadow,orchard,vineyard,allotments'),
    entry('land', 'field', 11, 'natural=grassland,heath,scrub,wetland'),
    entry('land', 'built', 10, 'landuse=residential,commercial,retail,industrial'),
  ].flat(),
};

/** Pavements, sidings and what runs underground would only clutter a courier's map. */
const isClutter = ({ footway, railway, service, waterway, tunnel, indoor }: Tags) =>
  footway === 'sidewalk' ||
  footway === 'crossing' ||
  indoor === 'yes' ||
  Boolean(railway && service) ||
  Boolean((railway ?? waterway) && tunnel && tunnel !== 'no');

export function lookOf(form: Form, tags: Tags): Look | undefined {
  if (isClutter(tags)) return undefined;
  return LEGEND[form].find(({ key, values }) => {
    const value = tags[key] ?? 'no';
    return values.has(value) || (value !== 'no' && values.has('*'));
  })?.look;
}
