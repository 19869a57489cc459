import { pinOf, type Point } from '@tallyrun/contract';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type pg from 'pg';
import type { Db } from '../database/connection';
import { orders } from '../orders/orders.tables';

const PIN_SAMPLE = 100;

export type WaitingDraft = NonNullable<Awaited<ReturnType<typeof nextToLocate>>>;

export async function nextToLocate(db: Db, afterNumber: number) {
  const [draft] = await db
    .select({
      id: orders.id,
      number: orders.number,
      runId: orders.runId,
      address: orders.address,
      suggestion: orders.suggestion,
    })
    .from(orders)
    .where(
      and(eq(orders.status, 'draft'), eq(orders.flag, 'locating'), gt(orders.number, afterNumber)),
    )
    .orderBy(orders.number)
    .limit(1);
  return draft;
}

/** Enough of a run's pins to tell where it goes. */
export async function pinsOfRun(db: Db, runId: string | null): Promise<Point[]> {
  if (!runId) return [];
  const rows = await db
    .select({ lat: orders.lat, lng: orders.lng })
    .from(orders)
    .where(and(eq(orders.runId, runId), isNotNull(orders.lat)))
    .limit(PIN_SAMPLE);
  return rows.flatMap((row) => pinOf(row) ?? []);
}

/**
 * Runs work unless another server is at it. The lock belongs to the pool's one connection, so it
 * needs no open transaction and ends with the process.
 */
export async function unlessTaken<Result>(pool: pg.Pool, key: string, work: () => Promise<Result>) {
  const lock = 'select where pg_try_advisory_lock(hashtextextended($1, 0))';
  if ((await pool.query(lock, [key])).rowCount === 0) return undefined;
  try {
    return await work();
  } finally {
    await pool.query('select pg_advisory_unlock(hashtextextended($1, 0))', [key]);
  }
}
