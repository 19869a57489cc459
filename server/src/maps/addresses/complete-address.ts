import type { AddressMatch } from '@tallyrun/contract';
import type { Street } from '../maps.tables';
import { plainText, splitAtNumber, splitUnits } from './address-text';
import { byNearnessTo, housesNumbered, keyOfNumber } from './house-numbers';
import { houseMatch, streetMatch } from './labels';
import type { StreetDirectory } from './street-directory';
import { wordsOf } from './street-words';

const MOST_STREETS = 20;

/** An address that is still being typed. */
interface Beginning {
  streetKeys: string[];
  number?: string;
  numberFirst: boolean;
}

export function readBeginning(typed: string, directory: StreetDirectory): Beginning {
  const keysIn = (part: string) => {
    const name = part
      .split(',')
      .map(wordsOf)
      .find(({ length }) => length > 0);
    return directory.keysBegunBy(name ?? []).slice(0, MOST_STREETS);
  };
  const { before, number, after } = splitAtNumber(splitUnits(plainText(typed)).rest);
  const numberFirst = wordsOf(before).length === 0;
  return { streetKeys: keysIn(numberFirst ? after : before), number, numberFirst };
}

/** Houses with the typed number, then those whose number begins so, then streets without either. */
export function completeAddress(
  { streetKeys, number, numberFirst }: Beginning,
  streetsByKey: Map<string, Street[]>,
): AddressMatch[] {
  const streets = streetKeys.flatMap((key) => streetsByKey.get(key) ?? []);
  if (number === undefined) return streets.map(streetMatch);

  const begun = keyOfNumber(number);
  const numbered = streets.flatMap((street) =>
    housesNumbered(street.houses, number).map((house) => houseMatch(street, house, numberFirst)),
  );
  const longer = streets.flatMap((street) =>
    street.houses
      .filter((house) => keyOfNumber(house.number).startsWith(begun))
      .sort(byNearnessTo(number))
      .map((house) => houseMatch(street, house, numberFirst)),
  );
  const houses = [...numbered, ...longer];
  return houses.length > 0 ? houses : streets.map(streetMatch);
}
