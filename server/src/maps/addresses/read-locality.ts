import { withoutCountry } from './address-text';
import type { StreetDirectory } from './street-directory';
import { keyOfWords } from './street-words';

const MOST_WORDS_IN_A_TOWN = 5;

// British and Canadian; Dutch; then those of digits alone, with the American four more.
const POSTCODE =
  /\b(?:[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d]|\d{4} ?[a-z]{2}|\d{4,6}(?: \d{3,4})?|[a-z]{1,2}\d[a-z\d]?$)\b/;

/** What a text says besides its street and number. */
export interface Locality {
  towns: string[];
  postcode: string | undefined;
  unknown: string[];
}

export function readLocality(words: string[], directory: StreetDirectory): Locality {
  const towns: string[] = [];
  const others: string[] = [];
  const rest = [...words];
  while (rest.length > 0) {
    let length = Math.min(rest.length, MOST_WORDS_IN_A_TOWN);
    while (length > 0 && !directory.hasTown(keyOfWords(rest.slice(0, length)))) length--;
    if (length > 0) towns.push(keyOfWords(rest.splice(0, length)));
    else others.push(...rest.splice(0, 1));
  }

  const text = withoutCountry(others).join(' ');
  return {
    towns,
    postcode: POSTCODE.exec(text)?.[0].replace(' ', ''),
    unknown: text.replace(POSTCODE, '').split(' ').filter(Boolean),
  };
}
