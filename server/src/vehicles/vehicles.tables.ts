import { VEHICLE_TYPES } from '@tallyrun/contract';
import { boolean, date, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsToCompany } from '../companies/companies.tables';
import { companyRecord, kilometres, oneOf, ratePerKm, recordKey } from '../database/columns';
import { companyPolicies, EVERY_MEMBER, OWNER } from '../database/policies';

export const vehicles = pgTable(
  'vehicles',
  {
    ...companyRecord(),
    type: text({ enum: VEHICLE_TYPES }).notNull(),
    plate: text().notNull(),
    mileage: kilometres().notNull().default(0),
    odometer: kilometres().notNull().default(0),
    costPerKm: ratePerKm().notNull(),
    garage: text().notNull().default(''),
    insuranceUntil: date(),
    nextServiceAt: date(),
    nextServiceKm: kilometres(),
    archived: boolean().notNull().default(false),
  },
  (t) => [
    recordKey(t),
    belongsToCompany(t),
    oneOf('vehicles_type', t.type, VEHICLE_TYPES),
    ...companyPolicies({ select: EVERY_MEMBER, insert: OWNER, update: OWNER, delete: OWNER }),
  ],
);
