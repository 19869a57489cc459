import { inBatches } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import type { Database } from '../database/database';
import { insertAll } from '../database/statements';
import { maps, streets, type Street } from './maps.tables';

const STREETS_PER_INSERT = 1000;

const theMap = prepared((db) => db.select().from(maps));

export async function findMapId(db: Db): Promise<string | undefined> {
  return (await theMap(db).execute())[0]?.id;
}

/** The lock is a session's, as a transaction should not stay open for the minutes that it may take. */
export async function oneImportAtATime(
  database: Database,
  work: () => Promise<void>,
): Promise<void> {
  const session = await database.openPool(1).connect();
  try {
    await session.query(`select pg_advisory_lock(hashtextextended('map import', 0))`);
    await work();
  } finally {
    session.release(true);
  }
}

export async function replaceMap(db: Db, id: string, rows: Street[]): Promise<void> {
  await db.delete(maps);
  await db.delete(streets);
  await db.insert(maps).values({ id });
  for (const batch of inBatches(rows, STREETS_PER_INSERT)) await insertAll(db, streets, batch);
}

export const listStreetNames = (db: Db) =>
  db
    .select({
      key: streets.key,
      name: streets.name,
      town: streets.town,
      postcodes: streets.postcodes,
    })
    .from(streets)
    .execute();

const byKeys = prepared((db) =>
  db
    .select()
    .from(streets)
    .where(sql`${streets.key} = any(${sql.placeholder('keys')})`),
);

export const findStreets = (db: Db, keys: string[]): Promise<Street[]> =>
  byKeys(db).execute({ keys });
