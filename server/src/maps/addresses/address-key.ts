import { HOUSE_NUMBER, plainText, splitUnits } from './address-text';
import { keyOfNumber } from './house-numbers';
import { keyOfName, keyOfWords, wordsOf } from './street-words';

const FIRST_NUMBER = new RegExp(HOUSE_NUMBER);

/** The same for two spellings of one door, and different for another house or flat. It needs no map. */
export function keyOfAddress(address: string): string {
  const { units, rest } = splitUnits(plainText(address));
  const [, number = ''] = FIRST_NUMBER.exec(rest) ?? [];
  const place = wordsOf(rest.replace(FIRST_NUMBER, ' '));
  return [keyOfNumber(number), keyOfWords(place), ...units.map(keyOfName)].join('|');
}
