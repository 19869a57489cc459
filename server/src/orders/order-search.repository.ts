import { and, sql, type SQL } from 'drizzle-orm';
import { eqIfGiven } from '../database/statements';
import { holdsWords } from '../search/search-words';
import { orders } from './orders.tables';

/** A search is for an order's number after a #, or else for words. */
export function readSearch(typed = ''): { number?: string; words?: string } {
  const number = /^#(\d{1,9})$/.exec(typed)?.[1];
  return number ? { number } : { words: typed };
}

/** The words may be spread over the order and its customer. */
export function orderHolds(words: string, workerId: string | undefined): SQL {
  const readable = and(sql`id = orders.customer_id`, eqIfGiven(orders.assigneeId, workerId));
  const text = sql`concat_ws(' ', ${orders.searchText}, (select search_text from customers where ${readable}))`;
  return holdsWords(text, words);
}
