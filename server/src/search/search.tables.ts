import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { customers } from '../customers/customers.tables';
import { belongsTo, companyId } from '../database/columns';
import { companyPolicies, OWNER } from '../database/policies';
import { orders } from '../orders/orders.tables';

// Under row security, PostgreSQL lets a policy's LIKE use an index, but not a query's. So a search
// lists its patterns in `app.search`, and the policy shows only the texts that match the first four.
const HOLDS_SOUGHT_WORDS = sql.raw(
  [1, 2, 3, 4]
    .map((place) => `split_part(current_setting('app.search', true), ',', ${place})`)
    .map((pattern) => `text like (select concat(${pattern}, '%'))`)
    .join(' and '),
);

/** What each record of a list is found by. Triggers keep it current: see `0002_search.sql`. */
const searchTexts = (name: string, record: { companyId: AnyPgColumn; position: AnyPgColumn }) =>
  pgTable(
    name,
    {
      companyId: companyId(),
      position: bigint({ mode: 'number' }).notNull(),
      text: text().notNull(),
    },
    (t) => [
      // With the company first, the planner could take this for a way to search.
      primaryKey({ columns: [t.position, t.companyId] }),
      belongsTo(`${name}_record`, [t.companyId, t.position], { ...record, id: record.position }),
      index(`${name}_by_trigram`)
        .using('gin', t.text.op('gin_trgm_ops'), t.companyId)
        // Every search reads the list of new entries, and one unlucky write files them all.
        .with({ gin_pending_list_limit: 256 }),
      ...companyPolicies({
        select: sql`${OWNER} and ${HOLDS_SOUGHT_WORDS}`,
        insert: OWNER,
        update: OWNER,
      }),
    ],
  );

export type SearchTexts = ReturnType<typeof searchTexts>;

/** An order's own words, and its customer's. */
export const orderTexts = searchTexts('order_texts', {
  companyId: orders.companyId,
  position: orders.number,
});

export const customerTexts = searchTexts('customer_texts', {
  companyId: customers.companyId,
  position: customers.seq,
});
