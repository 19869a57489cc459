import { desc, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../database/connection';
import { isAnyOf, theRow } from '../database/statements';
import type { SearchTexts } from './search.tables';
import { holdsWords, readingsOf } from './search-words';

/** Common words fill a page among this many rows, sooner than an index could list all their hits. */
export const RECENT_ROWS = 3000;

/** A list that is read newest first, by a rising number. */
interface SearchedList<Row> {
  texts: SearchTexts;
  position: PgColumn;
  /** What its rows must meet, apart from the search. */
  among: SQL | undefined;
  take: number;
  /** Reads the first rows within a stretch that meet that and the search. */
  read: (stretch?: SQL) => Promise<Row[]>;
}

async function positionsOf(db: Db, texts: SearchTexts, typed: string): Promise<number[]> {
  const found = new Set<number>();
  for (const patterns of readingsOf(typed)) {
    const longestFirst = patterns.sort((a, b) => b.length - a.length).join();
    await db.execute(sql`select set_config('app.search', ${longestFirst}, true)`);
    const hits = await db
      .select({ positions: sql<number[]>`coalesce(json_agg(${texts.position}), '[]')` })
      .from(texts)
      .where(holdsWords(texts.text, typed));
    for (const position of theRow(hits).positions) found.add(position);
  }
  return [...found].sort((a, b) => b - a);
}

/** Reads through the recent rows, and asks the index for older ones if the page is not yet full. */
export async function searchNewestFirst<Row>(
  db: Db,
  typed: string,
  { texts, position, among, take, read }: SearchedList<Row>,
): Promise<Row[]> {
  const [firstOld] = await db
    .select({ position: sql`${position}`.mapWith(Number) })
    .from(position.table)
    .where(among)
    .orderBy(desc(position))
    .offset(RECENT_ROWS)
    .limit(1);
  const rows = await read(firstOld && gt(position, firstOld.position));
  if (!firstOld || rows.length === take) return rows;

  const older = (await positionsOf(db, texts, typed)).filter((hit) => hit <= firstOld.position);
  // The list's other conditions may rule out most hits, so each batch is larger than the last.
  for (let batch = take; rows.length < take && older.length > 0; batch *= 4) {
    rows.push(...(await read(isAnyOf(position, older.splice(0, batch)))));
  }
  return rows;
}
