import { eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { media } from './media.tables';

const byKey = prepared((db) =>
  db
    .select()
    .from(media)
    .where(eq(media.id, sql.placeholder('id'))),
);

export async function findFile(db: Db, id: string) {
  const [file] = await byKey(db).execute({ id });
  return file;
}

export async function insertFile(db: Db, file: typeof media.$inferInsert) {
  await db.insert(media).values(file);
}

export async function setReader(db: Db, id: string, memberId: string) {
  await db.update(media).set({ memberId }).where(eq(media.id, id));
}

export async function deleteFile(db: Db, id: string) {
  await db.delete(media).where(eq(media.id, id));
}
