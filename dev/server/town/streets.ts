import type { Chance } from './chance';
import { FOOTPATHS, isBuildable, MAIN_ROADS, type Shape } from './plan';
import { headingAt, QUARTER_TURN, Spots, STEP, walk, type Spot } from './plane';

// No two are one typo apart, so a misspelt name has one likely meaning.
const NAMES =
  `Mill Church Baker Chestnut Victoria Castle Willow Harbour Garden Chapel Foundry Linden
  Tanner Primrose Albert Kestrel Maple Granary Weaver Juniper Beacon School Heron Cooper Lavender
  Quarry Rowan Nelson Bramble Sycamore Priory Falcon Hazel Brewery Clover Windsor Saddler Magnolia
  Fountain Hawthorn Lantern Osprey Poplar Regent Sparrow Thistle Vicarage Walnut Acacia Bluebell
  Cedar Dovecote Elder Farrier Glebe Holly Ivy Jasmine Kingfisher Laurel Mulberry Nightingale
  Paddock Queen Rosemary Smithy Tollgate Union Vineyard Wharf Yeoman`.split(/\s+/);
const THROUGH_KINDS = ['Street', 'Lane', 'Avenue', 'Terrace'];
const DEAD_END_KINDS = ['Close', 'Drive', 'Court'];

/** Two lines that cross always have a pair of spots this near. */
const JOINING = 11;
const ELBOW_ROOM = [-52, -28, 28, 52];
const ONE_WAY_EVERY = 9;

const namesEndingIn = (kinds: string[]) =>
  kinds.flatMap((_, round) =>
    NAMES.map((name, index) => `${name} ${kinds[(index + round) % kinds.length] ?? ''}`),
  );

/** Walks on until it ends at another street or runs out of land. */
function trace(paved: Spots, start: Spot, firstHeading: number, chance: Chance) {
  const bend = chance(-0.018, 0.018);
  const spots = [start];
  let [here, heading, joined, crowded] = [start, firstHeading, false, 0];
  while (spots.length < 45) {
    const next = walk(here, heading, STEP);
    const junction = paved.nearest(next, JOINING);
    if (!junction && !isBuildable(next)) break;
    // Two junctions in a row mean that it runs along a street, not across it.
    if (junction && joined) break;
    const across = heading + QUARTER_TURN;
    if (ELBOW_ROOM.some((meters) => paved.nearest(walk(next, across, meters), 13))) crowded++;
    spots.push((here = junction ?? next));
    joined = junction !== undefined;
    if (joined && chance() < 0.45) break;
    heading += bend;
  }
  const fits = spots.length > (joined ? 4 : 6) && crowded <= 1 + spots.length * 0.22;
  return fits ? { spots, joined } : null;
}

/** Each street starts on an earlier one, and a one-way street also ends on one, so all are reachable. */
export function layStreets(chance: Chance) {
  const paved = new Spots();
  const pave = ({ spots, tags }: Shape): Shape => {
    const joinedUp = spots
      .map((spot) => paved.nearest(spot, JOINING) ?? spot)
      .filter((spot, index, all) => spot !== all[index - 1]);
    paved.add(joinedUp);
    return { spots: joinedUp, tags };
  };
  const throughNames = namesEndingIn(THROUGH_KINDS);
  const deadEndNames = namesEndingIn(DEAD_END_KINDS);

  const streets = MAIN_ROADS.map(pave);
  // The list grows while it is walked, so side streets get side streets of their own.
  for (const { spots: parent } of streets) {
    for (const [index, start] of parent.entries()) {
      if (index % 7 !== 6 || index > parent.length - 4) continue;
      for (const turn of [QUARTER_TURN, -QUARTER_TURN]) {
        const street = trace(paved, start, headingAt(parent, index) + turn, chance);
        const name = street && (street.joined ? throughNames : deadEndNames).shift();
        if (!street || !name) continue;
        const oneWay = street.joined && streets.length % ONE_WAY_EVERY === 0;
        const tags = { highway: 'residential', name, ...(oneWay && { oneway: 'yes' }) };
        streets.push(pave({ spots: street.spots, tags }));
      }
    }
  }
  return { streets, footpaths: FOOTPATHS.map(pave), paved };
}
