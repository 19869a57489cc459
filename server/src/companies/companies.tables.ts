import type { Company } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, money } from '../database/columns';
import { DIRECTORY, OWNER, policies, THIS_COMPANY } from '../database/policies';

const ITS_OWNER = sql`id = ${THIS_COMPANY} and ${OWNER}`;

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    currency: text().notNull(),
    timezone: text().notNull(),
    dailyGoal: money().notNull().default(0),
    inviteCode: text().notNull().unique(),
    base: jsonb().$type<Company['base']>(),
    lastOrderNumber: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  () =>
    policies({
      select: sql`id = ${THIS_COMPANY} or ${DIRECTORY}`,
      insert: ITS_OWNER,
      update: ITS_OWNER,
      delete: ITS_OWNER,
    }),
);

/** For tables that have no other parent. */
export const belongsToCompany = (table: { companyId: AnyPgColumn }) =>
  foreignKey({ columns: [table.companyId], foreignColumns: [companies.id] }).onDelete('cascade');
