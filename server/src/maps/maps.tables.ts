import type { Point } from '@tallyrun/contract';
import { doublePrecision, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

// The map is public data that all companies share, so these tables have no row security.

/** At most one row: the map in use. Its id names its folder. */
export const maps = pgTable('maps', { id: uuid().primaryKey() });

export interface House extends Point {
  number: string;
  postcode?: string;
  /** Only where it is not the street's. */
  town?: string;
}

/** One street in one town. A look-up needs all of its houses, so they are kept in its row. */
export const streets = pgTable(
  'streets',
  {
    key: text().notNull(),
    name: text().notNull(),
    town: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    postcodes: json().$type<string[]>().notNull(),
    houses: json().$type<House[]>().notNull(),
  },
  (t) => [index('streets_by_key').on(t.key)],
);

export type Street = typeof streets.$inferSelect;
