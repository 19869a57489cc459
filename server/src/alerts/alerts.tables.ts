import type { AlertKind } from '@tallyrun/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { belongsToCompany } from '../companies/companies.tables';
import { belongsTo, companyRecord, instant, recordKey, sequence } from '../database/columns';
import { companyPolicies, OWNER, ownerOr, THIS_MEMBER } from '../database/policies';
import { vehicles } from '../vehicles/vehicles.tables';

const ITS_READER = ownerOr(sql`recipient_id = ${THIS_MEMBER}`);

/** Only uncleared alerts: clearing one deletes it. */
export const alerts = pgTable(
  'alerts',
  {
    ...companyRecord(),
    seq: sequence(),
    /** Null for the owner. */
    recipientId: uuid(),
    kind: text().$type<AlertKind>().notNull(),
    subjectId: uuid().notNull(),
    memberId: uuid(),
    vehicleId: uuid(),
    orderId: uuid(),
    values: jsonb().$type<object>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsToCompany(t),
    belongsTo('alerts_vehicle', [t.companyId, t.vehicleId], vehicles),
    unique('alerts_once').on(t.companyId, t.kind, t.subjectId, t.recipientId).nullsNotDistinct(),
    index('alerts_by_recipient').on(t.companyId, t.recipientId, t.seq),
    ...companyPolicies({
      select: ITS_READER,
      insert: OWNER,
      update: ITS_READER,
      delete: ITS_READER,
    }),
  ],
);
