import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsToCompany } from '../companies/companies.tables';
import { belongsTo, companyRecord, instant, recordKey, sequence } from '../database/columns';
import { companyPolicies, OWNER, ownerOr } from '../database/policies';
import { members } from '../members/members.tables';

const WITH_A_STOP_IN_VIEW = sql`exists (select from orders where run_id = runs.id offset 0)`;

export const runs = pgTable(
  'runs',
  {
    ...companyRecord(),
    seq: sequence(),
    name: text().notNull(),
    /** Null for the pool. */
    assigneeId: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsToCompany(t),
    belongsTo('runs_assignee', [t.companyId, t.assigneeId], members),
    index('runs_by_age').on(t.companyId, t.seq),
    index('runs_by_assignee')
      .on(t.companyId, t.assigneeId)
      .where(sql`assignee_id is not null`),
    ...companyPolicies({ select: ownerOr(WITH_A_STOP_IN_VIEW), insert: OWNER, update: OWNER }),
  ],
);
