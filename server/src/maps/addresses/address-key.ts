import { plainText, splitAtNumber, splitUnits } from './address-text';
import { keyOfNumber } from './house-numbers';
import { keyOfName } from './street-words';

/** The same for two spellings of one door, and different for another house or flat. It needs no map. */
export function keyOfAddress(address: string): string {
  const { units, rest } = splitUnits(plainText(address));
  const { before, number = '', after } = splitAtNumber(rest);
  return [keyOfNumber(number), keyOfName(`${before} ${after}`), ...units.map(keyOfName)].join('|');
}
