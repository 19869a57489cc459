import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { instant } from '../database/columns';
import { DIRECTORY, policies, THIS_USER } from '../database/policies';

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

const OWN = sql`user_id = ${THIS_USER}`;
const OWN_OR_SWEPT = sql`${OWN} or ${DIRECTORY}`;

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    requestHash: text().notNull(),
    status: smallint(),
    answer: json(),
    createdAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.key] }),
    index('idempotency_keys_by_age').on(t.createdAt),
    ...policies({ select: OWN_OR_SWEPT, insert: OWN, update: OWN, delete: OWN_OR_SWEPT }),
  ],
);
