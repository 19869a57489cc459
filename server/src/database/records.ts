import { Column, is, sql, type SQL } from 'drizzle-orm';
import { PgDialect, type PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

const dialect = new PgDialect({ casing: 'snake_case' });

const inApiForm = (field: PgColumn | SQL) =>
  is(field, Column) && field.getSQLType().startsWith('timestamp')
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field;

/**
 * Many fields as one JSON column, whose SQL is written once. Drizzle spends time on every column
 * of a query and on every cell of its answer, which is most of what a list of wide rows costs.
 */
export function asRecord<Fields extends Record<string, PgColumn | SQL>>(fields: Fields) {
  const named = Object.entries(fields).map(
    ([key, field]) => sql`${inApiForm(field)} as ${sql.identifier(key)}`,
  );
  const list = dialect.sqlToQuery(sql.join(named, sql`, `).inlineParams()).sql;
  return sql<
    SelectResultFields<Fields>
  >`(select row_to_json(record) from (select ${sql.raw(list)}) as record)`;
}

/** The records of a query that selects only `record`. */
export const recordsOf = async <Item>(query: Promise<{ record: Item }[]>): Promise<Item[]> =>
  (await query).map(({ record }) => record);

/** The same as `{ ...record, ...more }`, at which Node is several times slower for parsed JSON. */
export const extended = <Record extends object, More extends object>(record: Record, more: More) =>
  Object.assign({}, record, more);
