import { foldText, isPhone } from '@tallyrun/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { readPhone } from '../platform/phones';

const SHORTEST_PHONE = 6;

/** The words of each way to read typed text. Folding leaves no wildcard in them. */
export function readingsOf(typed: string): string[][] {
  const words = foldText(typed).split(' ');
  const phone = isPhone(typed) ? readPhone(typed).national : '';
  // "2027-001234" may be a reference, or a phone number that was stored with other spacing.
  return phone.length < SHORTEST_PHONE ? [words] : [words, [phone]];
}

/** Whether folded text holds every typed word. */
export function holdsWords(foldedText: SQLWrapper, typed: string): SQL {
  const ways = readingsOf(typed).map((words) => {
    const patterns = words.map((word) => (word === '' ? '' : `%${word}%`));
    return sql`${foldedText} like all (${sql.param(patterns)})`;
  });
  return sql`(${sql.join(ways, sql` or `)})`;
}
