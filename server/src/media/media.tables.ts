import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyRecord, instant, recordKey } from '../database/columns';
import { companyPolicies, OWNER, OWNER_OR_OWN } from '../database/policies';
import { members } from '../members/members.tables';

export const media = pgTable(
  'media',
  {
    ...companyRecord(),
    /** Who may read it besides the owner: its sender, or the worker whose record it is on. */
    memberId: uuid().notNull(),
    /** Documents can be deleted and proofs cannot, so a file never changes from one to the other. */
    kind: text({ enum: ['photo', 'document'] }).notNull(),
    contentType: text().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsTo('media_member', [t.companyId, t.memberId], members),
    index('media_by_member').on(t.companyId, t.memberId),
    ...companyPolicies({
      select: OWNER_OR_OWN,
      insert: OWNER_OR_OWN,
      update: OWNER,
      delete: OWNER,
    }),
  ],
);
