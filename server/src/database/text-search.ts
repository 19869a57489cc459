import { foldText, isPhone } from '@tallyrun/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const SHORTEST_PHONE = 6;

/** The words to look for. A phone number is one word, however it is spaced or prefixed. */
function wordsOf(typed: string): string[] {
  const digits = typed.replace(/\D/g, '').replace(/^0+/, '');
  return isPhone(typed) && digits.length >= SHORTEST_PHONE ? [digits] : foldText(typed).split(' ');
}

/** Whether folded text holds every typed word. Folding leaves no wildcard in them. */
export function holdsWords(foldedText: SQLWrapper, typed: string): SQL {
  const patterns = wordsOf(typed).map((word) => (word === '' ? '' : `%${word}%`));
  return sql`${foldedText} like all (${sql.param(patterns)})`;
}
