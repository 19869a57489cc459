import type { LngLat, Point } from '@tallyrun/contract';
import type { OsmFeature } from '../osm/osm-feature';

/** How far each kind of settlement reaches, against a village. */
const REACHES = new Map([
  ['city', 6],
  ['town', 2.5],
  ['village', 1],
]);
const STREET_KINDS = new Set(
  'primary secondary tertiary unclassified residential living_street pedestrian'.split(' '),
);

/** A point that belongs to a street: a house, or with no number a piece of the road itself. */
export interface Mark extends Point {
  street: string;
  number?: string;
  postcode?: string;
  town?: string;
}

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function outlineOf(feature: OsmFeature): LngLat[] {
  if (feature.type === 'node') return [feature.position];
  if (feature.type === 'relation') return feature.outer.flatMap((ring) => ring.slice(1));
  const { line, tags } = feature;
  if (tags.highway) return line.slice(line.length >> 1).slice(0, 1);
  return String(line[0]) === String(line.at(-1)) ? line.slice(1) : line;
}

function middleOf(feature: OsmFeature): Point | undefined {
  const outline = outlineOf(feature);
  const mean = (axis: 0 | 1) =>
    rounded(outline.reduce((sum, position) => sum + position[axis], 0) / outline.length);
  return outline.length > 0 ? { lat: mean(1), lng: mean(0) } : undefined;
}

/** Gathers the houses, named roads and settlements of the extracts. */
export class AddressCollector {
  readonly marks: Mark[] = [];
  readonly settlements: (Point & { town: string; reach: number })[] = [];
  /** Houses that wait for a relation to name their street, as is usual in France. */
  private readonly streetless = new Map<string, Omit<Mark, 'street'>>();

  add(feature: OsmFeature): void {
    const { name, place = '', highway = '', type, 'addr:housenumber': number } = feature.tags;
    if (number) this.addHouse(feature, number);
    if (!name) return;

    if (feature.type === 'relation' && type === 'associatedStreet') {
      for (const member of feature.members) {
        const house = this.streetless.get(`${member.type} ${member.ref}`);
        if (house) this.marks.push({ ...house, street: name });
      }
    }
    const reach = REACHES.get(place);
    const middle = (reach ?? STREET_KINDS.has(highway)) && middleOf(feature);
    if (middle && reach) this.settlements.push({ ...middle, town: name, reach });
    else if (middle) this.marks.push({ ...middle, street: name });
  }

  private addHouse(feature: OsmFeature, number: string): void {
    const middle = middleOf(feature);
    if (!middle) return;
    const { tags } = feature;
    const house = { ...middle, number, postcode: tags['addr:postcode'], town: tags['addr:city'] };
    const street = tags['addr:street'] ?? tags['addr:place'];
    if (street) this.marks.push({ ...house, street });
    else this.streetless.set(`${feature.type} ${feature.id}`, house);
  }
}
