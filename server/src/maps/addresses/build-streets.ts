import { theRow } from '../../database/statements';
import type { House, Street } from '../maps.tables';
import type { AddressCollector, Mark } from './address-collector';
import { distinct, groupBy } from './grouping';
import { Nearby } from './nearby';
import { keyOfName } from './street-words';

/** Marks of one name that lie further apart belong to two streets. */
const WIDEST_GAP_METERS = 1500;
const NEIGHBOUR_METERS = 500;
const SETTLEMENT_METERS = 15_000;
/** A town that fewer of a street's houses name is taken for a slip, or for the street's far end. */
const LEAST_SHARE_OF_A_TOWN = 0.2;

const groupsOf = <Item>(items: Item[], keyOf: (item: Item) => unknown) => [
  ...groupBy(items, keyOf).values(),
];

const largestFirst = <Item>(groups: Item[][]) => groups.sort((a, b) => b.length - a.length);

const commonest = (names: (string | undefined)[]) =>
  largestFirst(groupsOf(names.filter(Boolean), (name) => name))[0]?.[0];

/** Groups marks by a name's key, which is worked out once for each spelling. */
const byKeyOf = (marks: Mark[], field: 'street' | 'town') =>
  groupsOf(
    groupsOf(marks, (mark) => mark[field]),
    ([mark]) => keyOfName(mark?.[field] ?? ''),
  ).map((spellings) => spellings.flat());

function splitAtGaps(marks: Mark[]): Mark[][] {
  const cellOf = ({ lat, lng }: Mark) => `${Math.round(lat * 200)} ${Math.round(lng * 200)}`;
  const samples = groupsOf(marks, cellOf).map(theRow);
  const nearby = new Nearby(samples);
  const stretchOfCell = new Map<string, Mark>();
  for (const start of samples) {
    if (stretchOfCell.has(cellOf(start))) continue;
    const reached = new Set([start]);
    for (const sample of reached) {
      stretchOfCell.set(cellOf(sample), start);
      for (const next of nearby.around(sample, WIDEST_GAP_METERS)) reached.add(next);
    }
  }
  return groupsOf(marks, (mark) => stretchOfCell.get(cellOf(mark)));
}

function splitByTown(stretch: Mark[]): Mark[][] {
  const named = stretch.filter(({ town }) => town);
  const others = largestFirst(byKeyOf(named, 'town'))
    .slice(1)
    .filter(({ length }) => length >= named.length * LEAST_SHARE_OF_A_TOWN);
  const elsewhere = new Set(others.flat());
  return [stretch.filter((mark) => !elsewhere.has(mark)), ...others];
}

function streetOf(marks: Mark[], townAt: (mark: Mark) => string | undefined): Street {
  const middle = theRow(
    marks.toSorted((a, b) => a.lat + a.lng - b.lat - b.lng).slice(marks.length >> 1),
  );
  const name = commonest(marks.map((mark) => mark.street)) ?? middle.street;
  const town = commonest(marks.map((mark) => mark.town)) ?? townAt(middle) ?? null;
  const houses = marks.flatMap(({ number, postcode, lat, lng, town: its }): House[] =>
    number ? [{ number, postcode, lat, lng, town: its === town ? undefined : its }] : [],
  );
  const postcodes = distinct(houses.flatMap(({ postcode }) => postcode ?? []));
  return { key: keyOfName(name), name, town, lat: middle.lat, lng: middle.lng, postcodes, houses };
}

/** A bare piece of road must not pass for a second street of its name in the town. */
const withoutBareTwins = (namesakes: Street[]) =>
  groupsOf(namesakes, ({ town }) => town).flatMap((inTown) => {
    const housed = inTown.filter(({ houses }) => houses.length > 0);
    return housed.length > 0 ? housed : inTown.slice(0, 1);
  });

/** Sorts marks into streets. One whose houses name no town takes its neighbours', or the nearest. */
export function buildStreets({ marks, settlements }: AddressCollector): Street[] {
  const neighbours = new Nearby(marks.filter(({ town }) => town));
  const towns = new Nearby(settlements);
  const townAt = (mark: Mark) =>
    (neighbours.nearest(mark, NEIGHBOUR_METERS) ?? towns.nearest(mark, SETTLEMENT_METERS))?.town;

  return byKeyOf(marks, 'street')
    .map((named) => splitAtGaps(named).flatMap(splitByTown))
    .flatMap((namesakes) => withoutBareTwins(namesakes.map((street) => streetOf(street, townAt))))
    .filter(({ key }) => key !== '');
}
