import {
  pinOf,
  type Order,
  type OrderCounts,
  type OrderSort,
  type OrderView,
  type Page,
  type Query,
} from '@tallyrun/contract';
import { and, desc, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { sqlList } from '../database/columns';
import type { Db } from '../database/connection';
import { mapPage, pageByNumber, pageByOffset } from '../database/paging';
import { eqIfGiven, theRow } from '../database/statements';
import { readJson } from '../http/written-json';
import type { Period } from '../platform/company-day';
import { searchNewestFirst } from '../search/search.repository';
import { orderTexts } from '../search/search.tables';
import { orderHolds, readSearch } from './order-search.repository';
import { selectOrderJson } from './orders.repository';
import { HAS_GOODS_IN_HAND, IN_THE_POOL, IS_ACTIVE, orders } from './orders.tables';

export type OrderFilter = Omit<Query<'listOrders'>, 'status' | 'deliveredOn'> & {
  status?: OrderView | 'in_hand';
  deliveredOn?: Period;
  /** The worker who is looking. Their search does not reach the customers of the pool. */
  workerId?: string;
};

function inView(view: OrderFilter['status']): SQL | undefined {
  if (view === 'open') return IN_THE_POOL;
  if (view === 'active') return IS_ACTIVE;
  if (view === 'goods') return HAS_GOODS_IN_HAND;
  if (view === 'in_hand') return or(IS_ACTIVE, HAS_GOODS_IN_HAND);
  // Written out, so that the planner knows how rare the status is.
  return view && sql`${orders.status} in ${sqlList([view])}`;
}

/** Row security alone would sift the company's whole history for the little that a worker sees. */
function partsInReach({ workerId, assigneeId, status }: OrderFilter): (SQL | undefined)[] {
  if (!workerId || assigneeId || status === 'open') return [undefined];
  const theirs = eq(orders.assigneeId, workerId);
  const isOpen = sql`orders.status = 'open'`;
  return status ? [theirs] : [and(theirs, not(isOpen)), isOpen];
}

/** By the steps that the command centre and reports count. */
const deliveredDuring = ({ startsAt, endsAt }: Period) => sql`${orders.id} = any(array(
  select order_id from timeline
  where tally = 'delivered' and occurred_at >= ${startsAt} and occurred_at < ${endsAt}))`;

/** Goods on board that are on no run come first, then runs and single orders as they were given. */
const DRIVING_ORDER = [
  sql`(orders.status = 'picked_up' and orders.run_id is null) desc`,
  sql`coalesce((select created_at from runs where id = orders.run_id), orders.assigned_at)`,
  sql`orders.run_id`,
  sql`orders.stop`,
];

function ranking(sort: Exclude<OrderSort, 'newest'>, filter: OrderFilter): SQL[] {
  const from = pinOf(filter);
  if (sort === 'stop') return DRIVING_ORDER;
  if (sort === 'fee') return [desc(orders.courierFee)];
  if (sort === 'oldest' || !from) return [];
  // Flat geometry ranks the stops of one town as the globe does.
  const squeeze = Math.cos((from.lat * Math.PI) / 180);
  return [sql`(orders.lat - ${from.lat}) ^ 2 + ((orders.lng - ${from.lng}) * ${squeeze}) ^ 2`];
}

export const listOrders = async (db: Db, filter: OrderFilter): Promise<Page<Order>> =>
  mapPage(await listOrderJson(db, filter), ({ json }) => readJson(json));

export async function listOrderJson(db: Db, filter: OrderFilter) {
  const { sort = filter.runId ? 'stop' : 'newest' } = filter;
  const { number, words } = readSearch(filter.q);
  const sought = words ? orderHolds(words, filter.workerId) : undefined;
  const wanted = and(
    inView(filter.status),
    eqIfGiven(orders.runId, filter.runId),
    eqIfGiven(orders.assigneeId, filter.assigneeId),
    eqIfGiven(orders.customerId, filter.customerId),
    filter.deliveredOn && deliveredDuring(filter.deliveredOn),
    eqIfGiven(orders.number, number),
  );
  if (sort === 'newest') {
    const { where, order, take, page } = pageByNumber(filter, orders.number);
    const newestOf = (part: SQL | undefined) => {
      const among = and(wanted, part, where);
      const read = (stretch?: SQL) =>
        selectOrderJson(db)
          .where(and(among, stretch, sought))
          .orderBy(...order)
          .limit(take);
      const list = { texts: orderTexts, position: orders.number, among, take, read };
      // The index holds every customer's words, so it is for the owner alone.
      return words && !filter.workerId ? searchNewestFirst(db, words, list) : read();
    };
    const found = (await Promise.all(partsInReach(filter).map(newestOf))).flat();
    found.sort((a, b) => b.number - a.number);
    return page(found, (last) => last.number);
  }
  const { offset, take, page } = pageByOffset(filter);
  const found = selectOrderJson(db)
    .where(and(wanted, sought, or(...partsInReach(filter))))
    .orderBy(...ranking(sort, filter), orders.number)
    .offset(offset)
    .limit(take);
  return page(await found);
}

/** The company's counts, or one worker's beside the pool. */
export async function countOrders(db: Db, workerId: string | undefined): Promise<OrderCounts> {
  const count = (view: OrderView, assigneeId?: string) =>
    sql`(select count(*)::int from ${orders} where ${and(inView(view), eqIfGiven(orders.assigneeId, assigneeId))})`;
  const { rows } = await db.execute<Omit<OrderCounts, 'active'>>(sql`
    select ${count('draft')} as draft, ${count('open')} as open, ${count('goods', workerId)} as goods,
      ${count('assigned', workerId)} as assigned, ${count('picked_up', workerId)} as picked_up`);
  const counts = theRow(rows);
  return { ...counts, active: counts.assigned + counts.picked_up };
}
