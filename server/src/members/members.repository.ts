import type { Membership } from '@tallyrun/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { theRow } from '../database/statements';
import { members } from './members.tables';

type NewMember = typeof members.$inferInsert;

const { hadCashRight, ...membership } = getTableColumns(members);
export const membershipColumns = membership;

const byId = prepared((db) =>
  db
    .select(membership)
    .from(members)
    .where(eq(members.id, sql.placeholder('id'))),
);

export async function findMembership(db: Db, id: string): Promise<Membership | undefined> {
  const [member] = await byId(db).execute({ id });
  return member;
}

export async function everHadCashRight(db: Db, id: string): Promise<boolean> {
  return theRow(await db.select({ hadCashRight }).from(members).where(eq(members.id, id)))
    .hadCashRight;
}

export async function insertMember(db: Db, member: NewMember): Promise<Membership> {
  return theRow(await db.insert(members).values(member).returning(membership));
}

export async function updateMember(db: Db, id: string, changes: Partial<NewMember>) {
  await db
    .update(members)
    .set({ ...changes, id })
    .where(eq(members.id, id));
}
