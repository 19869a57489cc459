import { and, sql, type SQL } from 'drizzle-orm';
import { customers } from '../customers/customers.tables';
import { THIS_COMPANY } from '../database/policies';
import { eqIfGiven } from '../database/statements';
import { holdsLongestWord, holdsWords } from '../database/text-search';
import { orders } from './orders.tables';

/** Most searches fill their page among this many of the newest orders. */
const RECENT = 10_000;

/** Further back, reading all customers once is quicker than looking up each order's. */
const isWorthALook = (typed: string) => sql`(
  ${orders.number} > (select last_order_number - ${RECENT} from companies where id = ${THIS_COMPANY})
  or ${holdsLongestWord(orders.searchText, typed)}
  or ${orders.customerId} in (select id from customers where ${holdsLongestWord(customers.searchText, typed)}))`;

/** Takes an order's number after a #, or words from the order and from its customer. */
export function matchesSearch(typed: string, workerId: string | undefined): SQL | undefined {
  const number = /^#(\d{1,9})$/.exec(typed)?.[1];
  if (number) return eqIfGiven(orders.number, number);
  const readable = and(sql`id = orders.customer_id`, eqIfGiven(orders.assigneeId, workerId));
  const text = sql`concat_ws(' ', ${orders.searchText}, (select search_text from customers where ${readable}))`;
  return and(workerId ? undefined : isWorthALook(typed), holdsWords(text, typed));
}
