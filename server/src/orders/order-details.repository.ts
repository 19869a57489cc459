import { sql } from 'drizzle-orm';
import { balanceOf } from '../books/balances.repository';
import type { Db } from '../database/connection';
import { isAnyOf } from '../database/statements';
import { orders } from './orders.tables';

/** What a detail has beyond the list's record. */
export const detailColumnsOf = (db: Db, ids: string[]) =>
  db
    .select({
      id: orders.id,
      copyOfId: orders.copyOfId,
      signature: orders.signature,
      customerBalance: balanceOf('debt', orders.customerId),
      runStops: sql<
        number | null
      >`(select max(stop) from orders as stops where stops.run_id = orders.run_id)`,
    })
    .from(orders)
    .where(isAnyOf(orders.id, ids))
    .execute();
