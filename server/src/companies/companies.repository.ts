import type { Company, Role } from '@tallyrun/contract';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { theRow } from '../database/statements';
import { companies } from './companies.tables';

type NewCompany = typeof companies.$inferInsert;

const acting = { id: companies.id, timezone: companies.timezone, currency: companies.currency };

export async function getCompany(db: Db, id: string, reader: Role): Promise<Company> {
  const { lastOrderNumber: _, ...company } = theRow(
    await db.select().from(companies).where(eq(companies.id, id)),
  );
  return { ...company, inviteCode: reader === 'owner' ? company.inviteCode : null };
}

export const listCompanies = (db: Db) => db.select(acting).from(companies).execute();

export async function findByInviteCode(db: Db, inviteCode: string) {
  const [company] = await db
    .select(acting)
    .from(companies)
    .where(eq(companies.inviteCode, inviteCode));
  return company;
}

export async function insertCompany(db: Db, company: NewCompany) {
  await db.insert(companies).values(company);
}

export async function updateCompany(db: Db, id: string, changes: Partial<NewCompany>) {
  await db
    .update(companies)
    .set({ ...changes, id })
    .where(eq(companies.id, id));
}

/** Gives the first of `count` new order numbers. Other new orders wait until this commits. */
export async function takeOrderNumbers(db: Db, id: string, count: number) {
  const { last } = theRow(
    await db
      .update(companies)
      .set({ lastOrderNumber: sql`${companies.lastOrderNumber} + ${count}` })
      .where(eq(companies.id, id))
      .returning({ last: companies.lastOrderNumber }),
  );
  return last - count + 1;
}
