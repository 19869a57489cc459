import { HANDOFF_STATUSES, type CashHandoff } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyRecord,
  instant,
  money,
  oneOf,
  recordKey,
  sequence,
} from '../database/columns';
import { companyPolicies, OWNER, OWNER_OR_OWN, ownerOr, THIS_MEMBER } from '../database/policies';
import { members } from '../members/members.tables';

export const IS_PENDING = sql`handoffs.status = 'pending'`;

export const handoffs = pgTable(
  'handoffs',
  {
    ...companyRecord(),
    seq: sequence(),
    memberId: uuid().notNull(),
    status: text({ enum: HANDOFF_STATUSES }).notNull().default('pending'),
    expected: money().notNull(),
    counted: money(),
    difference: money(),
    note: text(),
    confirmedBy: uuid(),
    confirmedAt: instant(),
    correction: jsonb().$type<CashHandoff['correction']>(),
    createdAt: instant().notNull(),
    // Frozen at the start, to show later how `expected` came about.
    cashAtStart: money().notNull(),
    offered: money().notNull(),
    lastRowSeq: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [
    recordKey(t),
    belongsTo('handoffs_member', [t.companyId, t.memberId], members),
    oneOf('handoffs_status', t.status, HANDOFF_STATUSES),
    uniqueIndex('handoffs_one_pending').on(t.companyId, t.memberId).where(IS_PENDING),
    index('handoffs_by_time').on(t.companyId, t.createdAt, t.seq),
    index('handoffs_by_member').on(t.companyId, t.memberId, t.createdAt, t.seq),
    ...companyPolicies({
      select: OWNER_OR_OWN,
      insert: ownerOr(sql`member_id = ${THIS_MEMBER} and ${IS_PENDING}`),
      update: OWNER,
    }),
  ],
);
