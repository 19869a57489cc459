import { pipeline, type Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import { DateTime } from 'luxon';
import { logFault } from '../platform/logging';

/** An amount is a number, and a moment a Date. Anything else is text, and stays text. */
export type Cell = string | number | Date | null | undefined;

export type Columns<Row> = Record<string, (row: Row) => Cell>;

interface Dialect {
  timezone: string;
  decimalComma: boolean;
}

export function spreadsheet<Row>(
  columns: Columns<Row>,
  batches: AsyncIterable<Row[]> | Row[][],
  { timezone, decimalComma }: Dialect,
): Readable {
  const cells = Object.values(columns);
  async function* lines() {
    for await (const batch of batches) yield* batch.map((row) => cells.map((cell) => cell(row)));
  }
  const csv = stringify({
    // Excel takes a file for UTF-8 only by its byte order mark.
    bom: true,
    header: true,
    columns: Object.keys(columns),
    delimiter: decimalComma ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // Whichever separator a reader assumes, no text spills into a cell of its own.
    quoted_match: /[,;\t\r\n]/,
    cast: {
      number: (amount) => ({
        value: amount.toFixed(2).replace('.', decimalComma ? ',' : '.'),
        quoted_match: [],
      }),
      date: (moment) =>
        DateTime.fromJSDate(moment, { zone: timezone }).toFormat('yyyy-MM-dd HH:mm'),
    },
  });
  return pipeline(lines, csv, (error) => {
    if (error && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') logFault(error);
  });
}
