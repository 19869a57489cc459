import { foldText, isPhone } from '@tallyrun/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { readPhone } from '../platform/phones';

const SHORTEST_PHONE = 6;

/** The patterns of each way to read typed text. Folding leaves no wildcard in them. */
function readingsOf(typed: string): string[][] {
  const words = foldText(typed).split(' ');
  const phone = isPhone(typed) ? readPhone(typed).national : '';
  // "2027-001234" may be a reference, or a phone number that was stored with other spacing.
  const readings = phone.length < SHORTEST_PHONE ? [words] : [words, [phone]];
  return readings.map((reading) => reading.map((word) => (word === '' ? '' : `%${word}%`)));
}

/** Whether folded text holds every typed word. */
export function holdsWords(foldedText: SQLWrapper, typed: string): SQL {
  const ways = readingsOf(typed).map(
    (patterns) => sql`${foldedText} like all (${sql.param(patterns)})`,
  );
  return sql`(${sql.join(ways, sql` or `)})`;
}

/** A quick first test, for when the words may be spread over several texts. */
export function holdsLongestWord(foldedText: SQLWrapper, typed: string): SQL {
  const longest = readingsOf(typed).map(
    (patterns) => patterns.sort((a, b) => b.length - a.length)[0],
  );
  return sql`${foldedText} like any (${sql.param(longest)})`;
}
