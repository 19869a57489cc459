import { MEMBER_STATUSES, ROLES } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { belongsToCompany } from '../companies/companies.tables';
import {
  belongsTo,
  companyId,
  companyRecord,
  instant,
  money,
  oneOf,
  recordKey,
} from '../database/columns';
import { companyPolicies, OWNER, OWNER_OR_OWN, ownerOr, THIS_MEMBER } from '../database/policies';

export const members = pgTable(
  'members',
  {
    ...companyRecord(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    role: text({ enum: ROLES }).notNull(),
    name: text().notNull(),
    phone: text(),
    status: text({ enum: MEMBER_STATUSES }).notNull().default('active'),
    canClaim: boolean().notNull().default(false),
    canHandleCash: boolean().notNull().default(false),
    /** A phone that is offline may still believe in a right that was once given. */
    hadCashRight: boolean().notNull().default(false),
    maxActiveOrders: integer().notNull().default(3),
    cashLimit: money(),
    createdAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsToCompany(t),
    oneOf('members_role', t.role, ROLES),
    oneOf('members_status', t.status, MEMBER_STATUSES),
    index('members_by_user').on(t.userId),
    ...companyPolicies({ select: ownerOr(sql`id = ${THIS_MEMBER}`), insert: OWNER, update: OWNER }),
  ],
);

/** Apart from the member, because pings rewrite it all day and a worker may write nothing else. */
export const presences = pgTable(
  'presences',
  {
    companyId: companyId(),
    memberId: uuid().notNull(),
    pingedAt: instant().notNull(),
    /** Both null while location is off, and between shifts. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    locatedAt: instant(),
    locationOff: boolean().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.companyId, t.memberId] }),
    belongsTo('presences_member', [t.companyId, t.memberId], members),
    ...companyPolicies({
      select: OWNER_OR_OWN,
      insert: OWNER_OR_OWN,
      update: OWNER_OR_OWN,
      delete: OWNER_OR_OWN,
    }),
  ],
);
