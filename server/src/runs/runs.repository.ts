import {
  UNFINISHED_STATUSES,
  type Order,
  type Page,
  type Run,
  type RunStop,
} from '@tallyrun/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { sqlList } from '../database/columns';
import type { Db } from '../database/connection';
import { mapPage, pageByNumber, type PageQuery } from '../database/paging';
import { recordsOf } from '../database/records';
import { countWhere, total } from '../database/statements';
import { assigneeName, lockOrdersWhere, selectOrders } from '../orders/orders.repository';
import { orders } from '../orders/orders.tables';
import { runs } from './runs.tables';

type RunRow = typeof runs.$inferSelect;

const IS_UNFINISHED = sql`orders.status in ${sqlList(UNFINISHED_STATUSES)}`;

function selectRuns(db: Db) {
  const progress = db
    .select({
      stopCount: countWhere(sql`true`).as('stop_count'),
      delivered: countWhere(sql`status = 'delivered'`).as('delivered'),
      unfinished: countWhere(IS_UNFINISHED).as('unfinished'),
      flagged: countWhere(sql`status = 'draft' and flag is distinct from 'locating'`).as('flagged'),
      locating: countWhere(sql`flag = 'locating'`).as('locating'),
      amountDue: total(
        sql`coalesce((correction ->> 'amountToCollect')::numeric, amount_to_collect)`,
      ).as('due'),
      amountCollected: total(
        sql`coalesce((correction ->> 'collectedAmount')::numeric, collected_amount)`,
      ).as('collected'),
    })
    .from(orders)
    .where(sql`run_id = runs.id and status <> 'cancelled' and copy_id is null`)
    .as('progress');
  return db
    .select({
      id: runs.id,
      seq: runs.seq,
      companyId: runs.companyId,
      name: runs.name,
      assigneeId: runs.assigneeId,
      assigneeName: sql<string | null>`(select name from members where id = runs.assignee_id)`,
      createdAt: runs.createdAt,
      stopCount: progress.stopCount,
      delivered: progress.delivered,
      unfinished: progress.unfinished,
      flagged: progress.flagged,
      locating: progress.locating,
      amountDue: progress.amountDue,
      amountCollected: progress.amountCollected,
    })
    .from(runs)
    .crossJoinLateral(progress);
}

const asRun = ({ seq: _, ...run }: Run & { seq: number }): Run => run;

export async function listRuns(db: Db, query: PageQuery): Promise<Page<Run>> {
  const { where, order, take, page } = pageByNumber(query, runs.seq);
  const rows = await selectRuns(db)
    .where(where)
    .orderBy(...order)
    .limit(take);
  return mapPage(
    page(rows, (last) => last.seq),
    asRun,
  );
}

export async function findRun(db: Db, id: string): Promise<Run | undefined> {
  return (await selectRuns(db).where(eq(runs.id, id))).map(asRun)[0];
}

/** Take it after the lock on any worker, and before those on the run's orders. */
export async function lockRun(db: Db, id: string): Promise<RunRow | undefined> {
  return (await db.select().from(runs).where(eq(runs.id, id)).for('no key update'))[0];
}

export async function insertRun(db: Db, run: typeof runs.$inferInsert): Promise<void> {
  await db.insert(runs).values(run);
}

export async function setRunAssignee(db: Db, id: string, assigneeId: string | null) {
  await db.update(runs).set({ assigneeId }).where(eq(runs.id, id));
}

export const ordersOfRun = (db: Db, runId: string): Promise<Order[]> =>
  recordsOf(selectOrders(db).where(eq(orders.runId, runId)).orderBy(orders.stop, orders.number));

/** A stop that is delivered again appears once, as its latest try. */
export const stopsOfRun = (db: Db, runId: string): Promise<RunStop[]> =>
  db
    .select({
      id: orders.id,
      number: orders.number,
      stop: orders.stop,
      status: orders.status,
      held: orders.held,
      flag: orders.flag,
      address: orders.address,
      lat: orders.lat,
      lng: orders.lng,
      amountToCollect: orders.amountToCollect,
      collectedAmount: orders.collectedAmount,
      correction: orders.correction,
      assigneeId: orders.assigneeId,
      assigneeName,
      customerName: sql<string>`(select name from customers where id = orders.customer_id)`,
    })
    .from(orders)
    .where(and(eq(orders.runId, runId), isNull(orders.copyId)))
    .orderBy(orders.stop, orders.number);

export const lockUnfinishedStops = (db: Db, runId: string) =>
  lockOrdersWhere(db, and(eq(orders.runId, runId), IS_UNFINISHED));

/** An order's version stays, because its place in a run is no reason to refuse a claim. */
export async function placeStops(db: Db, runId: string, places: { id: string; stop: number }[]) {
  await db.execute(sql`
    update ${orders} set run_id = ${runId}, stop = place.stop
    from json_to_recordset(${JSON.stringify(places)}) as place (id uuid, stop integer)
    where orders.id = place.id`);
}
