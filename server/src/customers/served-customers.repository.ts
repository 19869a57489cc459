import type { Shift } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { IS_ACTIVE } from '../orders/orders.tables';

/** The customers on a worker's active orders, and on those that they took to the door in a shift. */
export async function servedCustomerIds(
  db: Db,
  memberId: string,
  shiftId: string | undefined,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select customer_id as id from orders where assignee_id = ${memberId} and ${IS_ACTIVE}
    union
    select customer_id from timeline join orders on orders.id = timeline.order_id
    where timeline.shift_id = ${shiftId ?? null} and (assignee_id = ${memberId} or action = 'hold')`);
  return rows.map((row) => row.id);
}

/** Whether an order of this customer left the worker during a shift, perhaps without their knowing. */
export async function lostOrderDuring(db: Db, shift: Shift, customerId: string): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    select from orders join timeline on timeline.order_id = orders.id
    where customer_id = ${customerId} and worker_id = ${shift.memberId} and updated_at >= ${shift.startedAt}
    limit 1`);
  return rowCount === 1;
}
