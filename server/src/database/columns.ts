import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  customType,
  foreignKey,
  numeric,
  primaryKey,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

/** A moment, as the ISO text that the API sends, so that a row needs no mapping. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

export const money = () => numeric({ precision: 14, scale: 2, mode: 'number' });
export const ratePerKm = () => numeric({ precision: 10, scale: 4, mode: 'number' });
export const kilometres = () => numeric({ precision: 10, scale: 1, mode: 'number' });

/** The order in which rows were written. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** Filled from the transaction's context, so that no insert can name the wrong company. */
export const companyId = () =>
  uuid()
    .notNull()
    .default(sql`nullif(current_setting('app.company_id', true), '')::uuid`);

export const companyRecord = () => ({
  companyId: companyId(),
  id: uuid().notNull().defaultRandom(),
});

interface CompanyRecord {
  companyId: AnyPgColumn;
  id: AnyPgColumn;
}

/** Senders make ids, so an id is unique only within its company and tells nothing of another. */
export const recordKey = (table: CompanyRecord) =>
  primaryKey({ columns: [table.companyId, table.id] });

/** Foreign keys bypass row security, so each one includes the company. */
export const refersTo = (
  name: string,
  columns: [AnyPgColumn, AnyPgColumn],
  parent: CompanyRecord,
) => foreignKey({ name, columns, foreignColumns: [parent.companyId, parent.id] });

/** A reference whose row goes with its parent when the company is closed. */
export const belongsTo = (...reference: Parameters<typeof refersTo>) =>
  refersTo(...reference).onDelete('cascade');

export const sqlList = (values: readonly string[]) =>
  sql.raw(`(${values.map((value) => `'${value}'`).join(', ')})`);

/** Statuses are text with a check, because under row security an enum cannot use its index. */
export const oneOf = (name: string, column: AnyPgColumn, values: readonly string[]) =>
  check(name, sql`${column} in ${sqlList(values)}`);
