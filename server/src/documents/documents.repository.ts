import type { DocumentRef } from '@tallyrun/contract';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { eqIfGiven } from '../database/statements';
import { documents } from './documents.tables';

const asRecord = sql<DocumentRef>`json_build_object(
  'id', documents.id, 'memberId', documents.member_id, 'kind', kind, 'fileKey', file_key, 'expiresAt', expires_at,
  'contentType', (select content_type from media where id = file_key))`;

/** A member's documents as a column of another query. */
export const documentsOf = (memberId: Column) => sql<DocumentRef[]>`(
  select coalesce(json_agg(${asRecord} order by documents.created_at), '[]') from documents where member_id = ${memberId})`;

const documentsWhere = async (db: Db, where: SQL | undefined) =>
  (await db.select({ document: asRecord }).from(documents).where(where)).map((row) => row.document);

export const findDocument = async (db: Db, id: string) =>
  (await documentsWhere(db, eq(documents.id, id)))[0];

export const listExpiring = (db: Db, today: string, days: number, id?: string) =>
  documentsWhere(
    db,
    and(sql`expires_at <= ${today}::date + ${days}::int`, eqIfGiven(documents.id, id)),
  );

export async function insertDocument(
  db: Db,
  document: typeof documents.$inferInsert,
): Promise<void> {
  await db.insert(documents).values(document);
}
