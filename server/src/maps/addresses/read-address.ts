import { HOUSE_NUMBER, plainText, splitUnits } from './address-text';
import { readLocality, type Locality } from './read-locality';
import type { StreetDirectory } from './street-directory';
import { isParticle } from './street-words';

const LONGEST_ADDRESS = 300;
const MOST_WORDS = 40;
const MOST_WORDS_IN_A_NAME = 9;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const NUMBER_BEFORE = new RegExp(`${HOUSE_NUMBER}[ ,.]*$`);
const NUMBER_AFTER = new RegExp(`^[ ,.:]*${HOUSE_NUMBER}`);
const WORD_BEFORE = /([\p{L}\d]+)[ .-]*$/u;
const WORD_AFTER = /^[ .-]*(\p{L}+)/u;
const NUMBER_RUN_INTO_A_NAME = /(?<=\p{L}{3})(?=\d)/gu;

/** One way to take a typed text apart. */
export interface Reading extends Locality {
  streetKey: string;
  misspelt: boolean;
  number: string | undefined;
  numberFirst: boolean;
  /** An unknown word stands right beside the name, as "Old" does in "Old Mill Lane". */
  nameGoesOn: boolean;
  nameLength: number;
}

/** Takes the house number out of the text on either side of a name. It may sit beside a postcode. */
function takeNumber(before: string, after: string, directory: StreetDirectory) {
  const isHouse = (number?: string) => number !== undefined && !directory.townsWithPostcode(number);
  const leading = NUMBER_BEFORE.exec(before)?.[1];
  const trailing = NUMBER_AFTER.exec(after)?.[1];
  return isHouse(trailing) && !isHouse(leading)
    ? {
        number: trailing,
        numberFirst: false,
        left: before,
        right: after.replace(NUMBER_AFTER, ','),
      }
    : {
        number: leading,
        numberFirst: true,
        left: before.replace(NUMBER_BEFORE, ','),
        right: after,
      };
}

function readAround(before: string, after: string, directory: StreetDirectory) {
  const { left, right, ...house } = takeNumber(before, after, directory);
  const locality = readLocality(`${left},${right}`.replace(/# ?\w+/, ''), directory);
  const beside = [WORD_BEFORE.exec(left)?.[1], WORD_AFTER.exec(right)?.[1]];
  const nameGoesOn = locality.unknown.some((word) => beside.includes(word) && !isParticle(word));
  return { ...locality, ...house, nameGoesOn };
}

/** A missing number counts most against a reading, then each unknown word, then a typo. */
const doubtOf = ({ number, unknown, misspelt }: Reading) =>
  (number === undefined ? 3 : 0) + 2 * unknown.length + Number(misspelt);

/** The likeliest readings of a text: every run of its words is tried as the name of a street. */
export function readAddress(typed: string, directory: StreetDirectory): Reading[] {
  const text = plainText(typed).replace(NUMBER_RUN_INTO_A_NAME, ' ');
  const words = [...text.matchAll(WORD)];
  if (text.length > LONGEST_ADDRESS || words.length > MOST_WORDS) return [];

  const runs = words.flatMap((first, index) =>
    words.slice(index, index + MOST_WORDS_IN_A_NAME).map((last, more) => ({
      name: words.slice(index, index + more + 1).map(([word]) => word),
      start: first.index,
      end: last.index + last[0].length,
    })),
  );
  const read = (misspelt: boolean) =>
    runs.flatMap(({ name, start, end }): Reading[] => {
      const keys = misspelt ? directory.keysOneTypoFrom(name) : directory.keysNamed(name);
      if (keys.length === 0) return [];
      const before = splitUnits(text.slice(0, start)).rest;
      const around = readAround(before, splitUnits(text.slice(end)).rest, directory);
      return keys.map((streetKey) => ({ ...around, streetKey, misspelt, nameLength: end - start }));
    });

  const readings = read(false);
  if (readings.every(doubtOf)) readings.push(...read(true));
  const byLikelihood = (a: Reading, b: Reading) =>
    doubtOf(a) - doubtOf(b) || b.nameLength - a.nameLength;
  const [best] = readings.sort(byLikelihood);
  return readings.filter((reading) => best && byLikelihood(reading, best) === 0);
}
