import {
  COLUMN_MEANINGS,
  LIMITS,
  type Body,
  type ListColumn,
  type ListedOrder,
} from '@tallyrun/contract';
import { readItems, type Cells } from './cells';
import { columnsOf } from './columns';
import { listedOrder, type Entry } from './listed-order';
import { linesOf } from './records';
import { readTable, type Table } from './table';

/** Every line that is not empty is one of `headingLines` or one of `orderLines`. */
interface OrderList {
  columns: ListColumn[];
  orders: ListedOrder[];
  headingLines: number[];
  orderLines: number[];
}

const NO_CELLS = Object.fromEntries(COLUMN_MEANINGS.map((meaning) => [meaning, ''])) as Cells;
const NUMERIC = new Set(['amount', 'fee', 'lat', 'lng', 'phone']);

/** Columns of one meaning are joined, as a first and a last name are. Numbers never run together. */
function byMeaning(texts: string[], columns: ListColumn[]): Cells {
  const cells = { ...NO_CELLS };
  for (const [column, { meaning }] of columns.entries()) {
    // Some exports write a postcode or a count as 52062.0.
    const text = texts[column]?.replace(/^(\d+)\.0$/, '$1');
    if (!text || meaning === 'ignored') continue;
    const joint = NUMERIC.has(meaning) ? ' & ' : ' ';
    cells[meaning] = cells[meaning] ? cells[meaning] + joint + text : text;
  }
  cells.items = readItems(cells);
  return cells;
}

/** Shops export an order's further items as rows that repeat its reference and add no money. */
const addsItemsTo = (order: Cells, row: Cells) =>
  row.items !== '' && !row.amount && !row.fee && (!row.address || row.address === order.address);

function entriesOf({ rows, width }: Table, columns: ListColumn[]): Entry[] {
  const entries: Entry[] = [];
  const byReference = new Map<string, Entry>();
  for (const row of rows) {
    const cells = byMeaning(row.cells, columns);
    const earlier = byReference.get(cells.reference);
    if (earlier && addsItemsTo(earlier.cells, cells)) {
      earlier.cells.items += earlier.cells.items ? `, ${cells.items}` : cells.items;
      earlier.records.push(row);
      continue;
    }
    const overflow = row.cells.slice(width).join(' ').trim();
    const entry = { line: row.line, records: [row], cells, overflow };
    entries.push(entry);
    if (cells.reference) byReference.set(cells.reference, entry);
  }
  return entries;
}

/** Reads any text as orders. Null when it holds more of them than a run may. */
export function readList(
  { text, columns: chosen, fixes = [], amountToCollect, courierFee }: Body<'previewRun'>,
  currency: string,
): OrderList | null {
  const table = readTable(text);
  if (table.cutShort) return null;
  const columns = columnsOf(table, chosen);
  const entries = entriesOf(table, columns);
  if (entries.length > LIMITS.runRows) return null;

  const fixOf = new Map(fixes.map((fix) => [fix.line, fix]));
  const defaults = { amountToCollect, courierFee, currency };
  return {
    columns,
    orders: entries.map((entry) => listedOrder(entry, defaults, fixOf.get(entry.line))),
    headingLines: table.headings.flatMap(linesOf),
    orderLines: entries.flatMap((entry) => entry.records).flatMap(linesOf),
  };
}
