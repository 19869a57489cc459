import { foldText, isPhone } from '@tallyrun/contract';
import { or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { readPhone } from '../platform/phones';

const SHORTEST_PHONE = 6;
/** Anything shorter must begin a word. Inside one it would match too much, and have no trigram. */
const SHORTEST_FRAGMENT = 3;

/** Text as it is stored and sought. Chinese has no spaces, so each character counts as a word. */
export const searchable = (text: string) => foldText(text.replace(/\p{Ideographic}/gu, ' $& '));

const patternOf = (word: string) => (word.length < SHORTEST_FRAGMENT ? `% ${word}%` : `%${word}%`);

/** The LIKE patterns of each way to read typed text. Folding leaves no wildcard in a word. */
export function readingsOf(typed: string): string[][] {
  const words = searchable(typed).match(/\S+/g);
  if (!words) return [];
  const phone = isPhone(typed) ? readPhone(typed).national : '';
  // "2027-001234" may be a reference, or a phone number that was stored with other spacing.
  const readings = phone.length < SHORTEST_PHONE ? [words] : [words, [phone]];
  return readings.map((reading) => reading.map(patternOf));
}

/** Whether searchable text holds every typed word. */
export function holdsWords(text: SQLWrapper, typed: string): SQL {
  const ways = readingsOf(typed).map(
    (patterns) => sql`' ' || ${text} like all (${sql.param(patterns)})`,
  );
  return or(...ways) ?? sql`false`;
}
