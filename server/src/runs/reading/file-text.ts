import { LIMITS } from '@tallyrun/contract';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { Refusal } from '../../http/refusal';
import { columnsOf } from './columns';
import { readTable } from './table';
import { readSheets } from './workbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const DETECTION = {
  includeEncodings: ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'],
  maxBytes: LIMITS.uploadBytes,
};
// The text comes back in a request, beside the owner's fixes.
const MOST_TEXT_BYTES = 0.9 * LIMITS.jsonBytes;

const fitsARequest = (text: string) => Buffer.byteLength(JSON.stringify(text)) <= MOST_TEXT_BYTES;

/** Rows as a spreadsheet copies them, but one to a line, so that line 7 is the sheet's row 7. */
const asPastedCells = (rows: string[][]) =>
  Papa.unparse(
    rows.map((cells) => cells.map((cell) => cell.replace(/\s+/g, ' '))),
    { delimiter: '\t', newline: '\n', quotes: (cell: string) => /[,;|]/.test(cell) },
  );

async function textOfWorkbook(file: Buffer): Promise<string> {
  const sheets = (await readSheets(file)).map(asPastedCells).filter((text) => text.trim() !== '');
  return sheets.find((text) => readTable(text).header) ?? sheets[0] ?? '';
}

function decode(file: Buffer): string {
  const { encoding } = chardet.detect(file, DETECTION);
  if (!encoding) throw new Refusal('unreadable_list');
  return iconv.decode(file, encoding);
}

/** A shop's export has some eighty columns, of which a run needs ten. */
function withoutIgnoredColumns(text: string): string {
  const table = readTable(text);
  if (table.cutShort) throw new Refusal('too_many_rows');
  const columns = columnsOf(table);
  const lines: (string[] | undefined)[] = [];
  for (const { line, cells } of [...table.headings, ...table.rows]) {
    lines[line - 1] = cells.filter((_, column) => columns[column]?.meaning !== 'ignored');
  }
  // A row whose cells have slipped would pass for a sound one afterwards.
  if (table.rows.some(({ cells }) => cells.length > table.width)) return text;
  return asPastedCells(Array.from(lines, (cells) => cells ?? ['']));
}

/** A CSV, text or XLSX file as the text that an import takes. */
export async function textOfFile(file: Buffer): Promise<string> {
  const isWorkbook = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const whole = isWorkbook ? await textOfWorkbook(file) : decode(file);
  const text = fitsARequest(whole) ? whole : withoutIgnoredColumns(whole);
  if (!fitsARequest(text)) throw new Refusal('sheet_too_large');
  return text;
}
