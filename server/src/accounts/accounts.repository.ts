import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database/connection';
import { theRow } from '../database/statements';
import type { ActingCompany, ActingMember } from '../platform/actor';
import { sessions, signInCodes, users } from './accounts.tables';

interface OpenSession {
  userId: string;
  company: ActingCompany | null;
  member: ActingMember | null;
}

const opening = prepared((db) =>
  db
    .select({ session: sql<OpenSession | null>`session` })
    .from(
      sql`open_session(${sql.placeholder('tokenHash')}, ${sql.placeholder('now')}, ${sql.placeholder('exclusive')}) as session`,
    ),
);

/** Looks a token up and sets the transaction's row-security context from it, in one statement. */
export async function openSession(db: Db, tokenHash: string, now: string, exclusive: boolean) {
  return theRow(await opening(db).execute({ tokenHash, now, exclusive })).session;
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert) {
  await db.insert(sessions).values(session);
}

export async function deleteSession(db: Db, tokenHash: string) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function replaceCode(db: Db, code: typeof signInCodes.$inferInsert) {
  await db
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.identity, set: code });
}

export async function findLiveCode(db: Db, identity: string, now: string) {
  const [code] = await db
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.identity, identity), gt(signInCodes.expiresAt, now)));
  return code;
}

/** True for the one caller that gave the right code first. */
export async function spendCode(db: Db, identity: string, codeHash: string) {
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.identity, identity), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteExpired(db: Db, now: string) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}

export async function findOrCreateUser(db: Db, identity: string, now: string) {
  return theRow(
    await db
      .insert(users)
      .values({ identity, createdAt: now })
      .onConflictDoUpdate({ target: users.identity, set: { identity } })
      .returning(),
  );
}

export const getUser = async (db: Db, id: string) =>
  theRow(await db.select().from(users).where(eq(users.id, id)));

/** False when the account is in a company already. */
export async function attachUser(
  db: Db,
  id: string,
  activeCompanyId: string,
  activeMemberId: string,
) {
  const { rowCount } = await db
    .update(users)
    .set({ activeCompanyId, activeMemberId })
    .where(and(eq(users.id, id), isNull(users.activeMemberId)));
  return rowCount === 1;
}
