import { withoutCountry } from './countries';
import type { StreetDirectory } from './street-directory';
import { keyOfWords, wordsOf } from './street-words';

const MOST_WORDS_IN_A_TOWN = 5;

// After one of these, a town's name is another town's: "Little Ashby" is not Ashby.
const QUALIFIERS = new Set(
  'north south east west new old great little upper lower bad neu alt'.split(' '),
);

// British and Canadian; Dutch; then those of digits alone, with the American four more.
const POSTCODE =
  /\b(?:[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]|\d{4} ?[a-z]{2}|\d{4,6}(?: \d{3,4})?|[a-z]{1,2}\d[a-z\d]?$)\b/;

/** What a text says besides its street and number. */
export interface Locality {
  towns: string[];
  postcode: string | undefined;
  unknown: string[];
}

function splitTowns(words: string[], directory: StreetDirectory) {
  const towns: string[] = [];
  const others: string[] = [];
  const rest = [...words];
  while (rest.length > 0) {
    let length = QUALIFIERS.has(others.at(-1) ?? '')
      ? 0
      : Math.min(rest.length, MOST_WORDS_IN_A_TOWN);
    while (length > 0 && !directory.hasTown(keyOfWords(rest.slice(0, length)))) length--;
    if (length > 0) towns.push(keyOfWords(rest.splice(0, length)));
    else others.push(...rest.splice(0, 1));
  }
  return { towns, others };
}

export function readLocality(plain: string, directory: StreetDirectory): Locality {
  const parts = plain.split(',').map((part) => splitTowns(wordsOf(part), directory));
  const text = withoutCountry(parts.flatMap(({ others }) => others)).join(' ');
  return {
    towns: parts.flatMap(({ towns }) => towns),
    postcode: POSTCODE.exec(text)?.[0].replace(' ', ''),
    unknown: text.replace(POSTCODE, '').split(' ').filter(Boolean),
  };
}
