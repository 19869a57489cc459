import { metersBetween, type AddressMatch, type OrderFlag } from '@tallyrun/contract';
import type { House, Street } from '../maps.tables';
import { distinct } from './grouping';
import { byNearnessTo, housesNumbered } from './house-numbers';
import { houseMatch, streetMatch } from './labels';
import type { Reading } from './read-address';
import { isOneTypoFrom, type StreetDirectory } from './street-directory';
import { keyOfName, keyOfPostcode, keyOfWords } from './street-words';

// The buildings of a school or a works share one address.
export const WIDEST_SITE_METERS = 400;

/** With no flag, there is one match and it is exact. Otherwise they are what may have been meant. */
export interface Verdict {
  flag: Extract<OrderFlag, 'not_found' | 'check_spelling' | 'ambiguous'> | null;
  matches: AddressMatch[];
}

/** Those that fit, or all if none does. */
function preferring<Item>(items: Item[], fits: (item: Item) => boolean): Item[] {
  const fitting = items.length > 1 ? items.filter(fits) : items;
  return fitting.length > 0 ? fitting : items;
}

function hasPostcode(known: string | undefined, { postcode }: Reading): boolean {
  const key = keyOfPostcode(known ?? '');
  return Boolean(key && postcode && (key.startsWith(postcode) || postcode.startsWith(key)));
}

const townsOf = ({ town, houses }: Street) =>
  distinct([town, ...houses.map((house) => house.town)]).flatMap((name) =>
    name ? keyOfName(name) : [],
  );

const isInTypedTown = (street: Street, { towns }: Reading) =>
  townsOf(street).some((town) => towns.includes(town));

const isInPostcodesTown = (
  street: Street,
  { postcode = '' }: Reading,
  directory: StreetDirectory,
) => directory.townsWithPostcode(postcode)?.has(keyOfName(street.town ?? '')) ?? false;

function likeliestStreets(named: Street[], reading: Reading, directory: StreetDirectory): Street[] {
  const inTown = preferring(named, (street) => isInTypedTown(street, reading));
  const nearby = preferring(inTown, (street) => isInPostcodesTown(street, reading, directory));
  return preferring(nearby, ({ postcodes }) =>
    postcodes.some((code) => hasPostcode(code, reading)),
  );
}

/** One house for each site that carries the number. */
function sitesOn(street: Street, reading: Reading): House[] {
  const numbered = reading.number ? housesNumbered(street.houses, reading.number) : [];
  const inTown = preferring(numbered, ({ town = street.town }) =>
    reading.towns.includes(keyOfName(town ?? '')),
  );
  const houses = preferring(
    inTown,
    ({ postcode }) => !postcode || !reading.postcode || hasPostcode(postcode, reading),
  );
  const firstOnSite = (house: House) =>
    houses.find((other) => metersBetween(other, house) < WIDEST_SITE_METERS);
  return houses.filter((house) => firstOnSite(house) === house);
}

/** Why the only house that fits the street and number may still not be the one that was meant. */
function doubtAbout(street: Street, house: House, reading: Reading, directory: StreetDirectory) {
  const inTown = isInTypedTown(street, reading);
  const inPostcode = house.postcode
    ? hasPostcode(house.postcode, reading)
    : isInPostcodesTown(street, reading, directory);
  // Shorter words are states and doors. Longer ones may name a town that is not on the map.
  const names = reading.unknown.filter((word) => /^\D{3}/.test(word));
  const namesAPlace = reading.postcode !== undefined || reading.towns.length + names.length > 0;

  if (namesAPlace && !inTown && !inPostcode) {
    const misspeltTown = townsOf(street).some((town) => isOneTypoFrom(town, keyOfWords(names)));
    return misspeltTown ? 'check_spelling' : 'not_found';
  }
  if (reading.misspelt || reading.nameGoesOn) return 'check_spelling';
  return reading.postcode && house.postcode && !inPostcode ? 'ambiguous' : null;
}

function nextBest(street: Street, { number, numberFirst }: Reading): AddressMatch {
  const [neighbour] = number ? street.houses.toSorted(byNearnessTo(number)) : [];
  return neighbour ? houseMatch(street, neighbour, numberFirst) : streetMatch(street);
}

/** Decides what a text's readings point to. A wrong pin is worse than none. */
export function judgeAddress(
  readings: Reading[],
  streetsByKey: Map<string, Street[]>,
  directory: StreetDirectory,
): Verdict {
  const candidates = readings.flatMap((reading) =>
    likeliestStreets(streetsByKey.get(reading.streetKey) ?? [], reading, directory).map(
      (street) => ({ reading, street }),
    ),
  );
  const found = candidates.flatMap(({ reading, street }) =>
    sitesOn(street, reading).map((house) => ({ reading, street, house })),
  );
  const [first] = found;
  if (!first) {
    const matches = candidates.map(({ street, reading }) => nextBest(street, reading));
    return { flag: 'not_found', matches };
  }

  const hasRivals = candidates.length > 1 || found.length > 1;
  const doubt = doubtAbout(first.street, first.house, first.reading, directory);
  const flag = doubt ?? (hasRivals ? 'ambiguous' : null);
  const matches = found.map(({ street, house, reading }) => ({
    ...houseMatch(street, house, reading.numberFirst),
    exact: flag === null,
  }));
  return { flag, matches };
}
