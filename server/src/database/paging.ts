import { instant, LIMITS, wholeNumber, type Page } from '@tallyrun/contract';
import { desc, lt, sql, type Column } from 'drizzle-orm';
import { tuple, type Schema } from 'yup';
import { invalid } from '../http/refusal';

export interface PageQuery {
  limit?: number;
  cursor?: string;
}

const COUNT = wholeNumber(0, Number.MAX_SAFE_INTEGER).required();
const TIME_AND_COUNT = tuple([instant().required(), COUNT]).required();

function paging<Key>({ limit = LIMITS.pageSize, cursor }: PageQuery, key: Schema<Key>) {
  let after: Key | undefined;
  try {
    if (cursor) {
      const given: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
      after = key.cast(key.validateSync(given, { strict: true }));
    }
  } catch {
    throw invalid({ cursor: 'bad_cursor' });
  }
  const page = <Row>(rows: Row[], keyOf: (last: Row) => Key): Page<Row> => {
    const items = rows.slice(0, limit);
    const last = rows.length > limit ? items.at(-1) : undefined;
    const next = last && Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
    return { items, nextCursor: next ?? null };
  };
  // The one row more than a page tells whether there is a next one.
  return { after, limit, take: limit + 1, page };
}

/** Newest first by a rising number. A page costs the same however long the history is. */
export function pageByNumber(query: PageQuery, column: Column) {
  const { after, take, page } = paging(query, COUNT);
  const where = after === undefined ? undefined : lt(column, sql`${after}::bigint`);
  return { where, order: [desc(column)], take, page };
}

/** Latest first by a time, with a rising number to break ties. */
export function pageByTime(query: PageQuery, time: Column, tieBreak: Column) {
  const { after, take, page } = paging(query, TIME_AND_COUNT);
  const where = after && sql`(${time}, ${tieBreak}) < (${after[0]}, ${after[1]})`;
  return { where, order: [desc(time), desc(tieBreak)], take, page };
}

/** For lists that stay short, in any order. */
export function pageByOffset(query: PageQuery) {
  const { after: offset = 0, limit, take, page } = paging(query, COUNT);
  return { offset, take, page: <Row>(rows: Row[]) => page(rows, () => offset + limit) };
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(toItem),
  nextCursor: page.nextCursor,
});
