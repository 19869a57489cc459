import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** An email address in lower case, or a phone number in E.164. */
  identity: text().notNull().unique(),
  // The way from a token into a company, which row security hides until this has been read.
  activeCompanyId: uuid(),
  activeMemberId: uuid(),
  /** Where their name must be forgotten if they delete the account. */
  formerCompanyIds: uuid().array().notNull().default([]),
  createdAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  identity: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (t) => [index('sessions_by_user').on(t.userId)],
);
