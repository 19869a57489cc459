import { and, eq, lt, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { runLong } from '../database/patience';
import { theRow } from '../database/statements';
import { idempotencyKeys as keys } from '../platform/platform.tables';

export interface KeyOwner {
  userId: string;
  key: string;
}

const userId = sql.placeholder('userId');
const key = sql.placeholder('key');
const thatKey = and(eq(keys.userId, userId), eq(keys.key, key));

const reservation = prepared((db) =>
  db
    .insert(keys)
    .values({
      userId,
      key,
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoNothing(),
);

/** False when the key is taken. It waits for a request that is using the key at this moment. */
export async function reserveKey(db: Db, owner: KeyOwner, requestHash: string, now: string) {
  const { rowCount } = await reservation(db).execute({ ...owner, requestHash, now });
  return rowCount === 1;
}

const firstUse = prepared((db) => db.select().from(keys).where(thatKey));

export const findFirstUse = async (db: Db, owner: KeyOwner) =>
  theRow(await firstUse(db).execute({ ...owner }));

const answering = prepared((db) =>
  db
    .update(keys)
    .set({ status: sql`${sql.placeholder('status')}`, answer: sql`${sql.placeholder('answer')}` })
    .where(thatKey),
);

export async function saveAnswer(db: Db, owner: KeyOwner, status: number, answer: unknown) {
  await answering(db).execute({ ...owner, status, answer: JSON.stringify(answer) });
}

export async function deleteKeysBefore(db: Db, instant: string) {
  await runLong(db, db.delete(keys).where(lt(keys.createdAt, instant)));
}
