import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point } from '@tallyrun/contract';
import { seededChance } from './chance';
import { buildHouses } from './houses';
import { osmFile, type Extract } from './osm-file';
import { AREAS, isOverRiver, LINES, PLACES, TOWN, type Shape } from './plan';
import { closed, type Spot } from './plane';
import { layStreets } from './streets';

export interface TownAddress extends Point {
  /** As on an envelope: "12 Mill Street, WZ3 7AH Wrenford". */
  text: string;
  street: string;
  number: string;
  postcode: string;
  town: string;
}

// Open country, so that no real street contradicts the town on a phone's own map.
const CENTRE: Point = { lat: 53.22, lng: -7.73 };
const METERS_PER_DEGREE = 111_195;

const rounded = (degrees: number) => Number(degrees.toFixed(6));
const pointAt = ([x, y]: Spot): Point => ({
  lat: rounded(CENTRE.lat + y / METERS_PER_DEGREE),
  lng: rounded(CENTRE.lng + x / METERS_PER_DEGREE / Math.cos((CENTRE.lat * Math.PI) / 180)),
});

/** OpenStreetMap draws a bridge as a way of its own. */
function splitAtBridges({ spots, tags }: Shape): Shape[] {
  const wet = spots.map(isOverRiver);
  const starts = [...wet.keys()].filter((index) => wet[index] !== wet[index - 1]);
  return starts
    .map((start, part) => ({
      spots: spots.slice(start, (starts[part + 1] ?? Infinity) + 1),
      tags: wet[start] ? { ...tags, bridge: 'yes', layer: '1' } : tags,
    }))
    .filter((way) => way.spots.length > 1);
}

function extractOf(shapes: Shape[]): Extract {
  const nodes: Extract['nodes'] = PLACES.map(({ spot, tags }, index) => ({
    id: index + 1,
    ...pointAt(spot),
    tags,
  }));
  const ids = new Map<Spot, number>();
  const idOf = (spot: Spot) => {
    const id = ids.get(spot) ?? nodes.push({ id: nodes.length + 1, ...pointAt(spot) });
    ids.set(spot, id);
    return id;
  };
  const ways = shapes.map(({ spots, tags }, index) => ({
    id: index + 1,
    nodes: spots.map(idOf),
    tags,
  }));
  return { nodes, ways };
}

function generate() {
  const chance = seededChance(1907);
  const { streets, footpaths, paved } = layStreets(chance);
  const houses = buildHouses(streets, paved, chance);
  const addresses = houses.map(({ centre, street, number, postcode }): TownAddress => ({
    text: `${number} ${street}, ${postcode} ${TOWN}`,
    street,
    number,
    postcode,
    town: TOWN,
    ...pointAt(centre),
  }));
  const buildings = houses.map(({ walls, street, number, postcode }) => ({
    spots: walls,
    tags: {
      building: 'house',
      'addr:housenumber': number,
      'addr:street': street,
      'addr:postcode': postcode,
      'addr:city': TOWN,
    },
  }));
  const extract = extractOf([
    ...streets.flatMap(splitAtBridges),
    ...footpaths,
    ...LINES,
    ...[...AREAS, ...buildings].map(({ spots, tags }) => ({ spots: closed(spots), tags })),
  ]);
  return { centre: CENTRE, addresses, extract };
}

let town: ReturnType<typeof generate> | undefined;

/** A made-up town, the same on every run. */
export const demoTown = () => (town ??= generate());

/** Writes the town into a folder as an OpenStreetMap extract, and gives the file's path. */
export async function writeDemoTown(folder: string): Promise<string> {
  const file = join(folder, 'demo-town.osm.pbf');
  await writeFile(file, osmFile(demoTown().extract));
  return file;
}
