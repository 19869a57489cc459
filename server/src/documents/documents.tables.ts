import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyRecord, instant, recordKey } from '../database/columns';
import { companyPolicies, OWNER_OR_OWN } from '../database/policies';
import { media } from '../media/media.tables';
import { members } from '../members/members.tables';

export const documents = pgTable(
  'documents',
  {
    ...companyRecord(),
    memberId: uuid().notNull(),
    kind: text().notNull(),
    fileKey: uuid().notNull(),
    expiresAt: date(),
    createdAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsTo('documents_member', [t.companyId, t.memberId], members),
    belongsTo('documents_file', [t.companyId, t.fileKey], media),
    uniqueIndex('documents_by_file').on(t.companyId, t.fileKey),
    index('documents_by_member').on(t.companyId, t.memberId),
    index('documents_by_expiry')
      .on(t.companyId, t.expiresAt)
      .where(sql`expires_at is not null`),
    ...companyPolicies({ select: OWNER_OR_OWN, insert: OWNER_OR_OWN }),
  ],
);
