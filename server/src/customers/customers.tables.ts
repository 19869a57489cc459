import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { belongsToCompany } from '../companies/companies.tables';
import { companyRecord, recordKey, sequence } from '../database/columns';
import { companyPolicies, OWNER, ownerOr, THIS_MEMBER } from '../database/policies';

// The offset keeps the planner from hashing a worker's whole history to answer for one customer.
const ON_THEIR_ORDERS = sql`exists (select from orders where customer_id = customers.id and assignee_id = ${THIS_MEMBER} offset 0)`;

export const customers = pgTable(
  'customers',
  {
    ...companyRecord(),
    seq: sequence(),
    name: text().notNull(),
    phone: text(),
    address: text().notNull(),
    // What new orders are matched by: see `customer-keys.ts`.
    phoneKey: text(),
    nameKey: text(),
    searchText: text().notNull(),
  },
  (t) => [
    recordKey(t),
    belongsToCompany(t),
    uniqueIndex('customers_by_age').on(t.companyId, t.seq),
    index('customers_by_phone').on(t.companyId, t.phoneKey),
    index('customers_by_name').on(t.companyId, t.nameKey),
    ...companyPolicies({ select: ownerOr(ON_THEIR_ORDERS), insert: OWNER, update: OWNER }),
  ],
);
