import { plainText } from './address-text';
import type { House } from '../maps.tables';

// Past these, a hyphen joins a block and a house, as in Queens' "37-52".
const LONGEST_RANGE = { oneSide: 60, bothSides: 9 };

export const keyOfNumber = (number: string): string =>
  /^[1-9]\d*$/.test(number)
    ? number
    : plainText(number)
        .replace(/ 1\/2$|1⁄2$/, '½')
        .replace(/ |^0+(?=\d)/g, '')
        .replace(/(?<=\d)[-/](?=[a-z])/, '');

function covers(range: string, wanted: string): boolean {
  const [, first, firstLetter = '', last = first, lastLetter = ''] =
    /^(\d+)([a-z])?-(\d+)?([a-z])?$/.exec(range) ?? [];
  const [, digits, letter = ''] = /^(\d+)([a-z])?$/.exec(wanted) ?? [];
  if (!first || !digits) return false;
  if ([first + firstLetter, `${last}${lastLetter}`].includes(wanted)) return true;
  if (first === last) return digits === first && firstLetter <= letter && letter <= lastLetter;

  const length = Number(last) - Number(first);
  const offset = Number(digits) - Number(first);
  if (letter || offset < 0 || offset > length) return false;
  return length % 2 === 1 || offset % 2 === 0;
}

function isBlockAndHouse(number: string): boolean {
  const [, block, house] = /^(\d+)-(\d+)$/.exec(number) ?? [];
  if (!house) return false;
  const length = Number(house) - Number(block);
  const longest = LONGEST_RANGE[length % 2 ? 'bothSides' : 'oneSide'];
  return house.startsWith('0') || length <= 0 || length > longest;
}

/** The houses with that very number, or else those whose list or range of numbers holds it. */
export function housesNumbered<Found extends House>(houses: Found[], typed: string): Found[] {
  const wanted = keyOfNumber(typed);
  const same = houses.filter(({ number }) => keyOfNumber(number) === wanted);
  if (same.length > 0) return same;

  const hyphenated = houses.map(({ number }) => keyOfNumber(number)).filter((n) => n.includes('-'));
  const byBlock = hyphenated.length > houses.length / 2 && hyphenated.some(isBlockAndHouse);
  const holding = (number: string) =>
    houses.filter((house) =>
      keyOfNumber(house.number)
        .split(/[,/+&]/)
        .some(
          (part) => part === number || (!byBlock && !isBlockAndHouse(part) && covers(part, number)),
        ),
    );

  const [first = '', last] = wanted.split(/[-/]/);
  if (last === undefined) return holding(first);
  const isRange = !byBlock && !isBlockAndHouse(`${first}-${last}`) && holding(last).length > 0;
  return isRange ? holding(first) : [];
}

/** Nearest number first, and the same side of the street before the other. */
export function byNearnessTo(typed: string): (a: House, b: House) => number {
  const gap = ({ number }: House) => {
    const difference = Math.abs(parseInt(number) - parseInt(typed));
    return Number.isNaN(difference) ? Number.MAX_VALUE : difference + (difference % 2) * 4;
  };
  return (a, b) => gap(a) - gap(b);
}
