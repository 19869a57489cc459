import { foldText, isPhone } from '@tallyrun/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { readPhone } from '../platform/phones';

const SHORTEST_PHONE = 6;

function holdsAll(foldedText: SQLWrapper, words: string[]): SQL {
  const patterns = words.map((word) => (word === '' ? '' : `%${word}%`));
  return sql`${foldedText} like all (${sql.param(patterns)})`;
}

/** Whether folded text holds every typed word. Folding leaves no wildcard in them. */
export function holdsWords(foldedText: SQLWrapper, typed: string): SQL {
  const asWords = holdsAll(foldedText, foldText(typed).split(' '));
  const phone = isPhone(typed) ? readPhone(typed).national : '';
  // "2027-001234" may be a reference, or a phone number that was stored with other spacing.
  return phone.length < SHORTEST_PHONE
    ? asWords
    : sql`(${asWords} or ${holdsAll(foldedText, [phone])})`;
}
