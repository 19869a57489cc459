import { HOUSE_NUMBER, plainText, splitUnits } from './address-text';
import { readLocality, type Locality } from './read-locality';
import type { StreetDirectory } from './street-directory';
import { isParticle } from './street-words';

const MOST_WORDS = 40;
const MOST_WORDS_IN_A_NAME = 9;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const NUMBER_BEFORE = new RegExp(`${HOUSE_NUMBER}[ ,.]*$`);
const NUMBER_AFTER = new RegExp(`^[ ,.:]*${HOUSE_NUMBER}`);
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

function readAround(before: string, after: string, directory: StreetDirectory) {
  const leading = NUMBER_BEFORE.exec(before)?.[1];
  const trailing = NUMBER_AFTER.exec(after)?.[1];
  const isPostcode = (number: string) => directory.townsWithPostcode(number) !== undefined;
  const numberFirst =
    leading !== undefined && !(trailing && isPostcode(leading) && !isPostcode(trailing));
  const numberLast = !numberFirst && trailing !== undefined && !isPostcode(trailing);

  const left = numberFirst ? before.replace(NUMBER_BEFORE, ',') : before;
  const right = numberLast ? after.replace(NUMBER_AFTER, ',') : after;
  const locality = readLocality(`${left},${right}`.replace(/# ?\w+/, ''), directory);
  const beside = [/([\p{L}\d]+)[ .-]*$/u.exec(left)?.[1], /^[ .-]*(\p{L}+)\b/u.exec(right)?.[1]];
  return {
    ...locality,
    number: numberFirst ? leading : numberLast ? trailing : undefined,
    numberFirst,
    nameGoesOn: locality.unknown.some((word) => beside.includes(word) && !isParticle(word)),
  };
}

const doubtOf = ({ number, unknown, misspelt }: Reading) =>
  (number === undefined ? 3 : 0) + 2 * unknown.length + Number(misspelt);

/** The likeliest readings of a text: every run of its words is tried as the name of a street. */
export function readAddress(typed: string, directory: StreetDirectory): Reading[] {
  const text = plainText(typed).replace(NUMBER_RUN_INTO_A_NAME, ' ');
  const words = [...text.matchAll(WORD)];
  if (words.length > MOST_WORDS) return [];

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
