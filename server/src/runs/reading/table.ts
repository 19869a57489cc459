import { foldText, LIMITS } from '@tallyrun/contract';
import { meaningOfHeader } from './headers';
import { NO_SEPARATOR, storableText, readRecords, type TextRecord } from './records';

export interface Table {
  header: string[] | null;
  /** How many cells a row may have before a separator inside its text must be suspected. */
  width: number;
  rows: TextRecord[];
  /** Titles, headers and sums. */
  headings: TextRecord[];
  /** Reading stopped early, because there is far more than a run can hold. */
  cutShort: boolean;
}

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE = { records: 30, characters: 100_000 };
const MOST_TITLES = 3;
// A shop's export has a row for each item of an order.
const MOST_RECORDS = 5 * LIMITS.runRows;
// Rules, and the fences and comments that come along from a chat or an export.
const DECORATION = /^([-=_:]*|```\w*|# \D.*)$/;
const FIGURE_AS_CELL = /,(\+?\d[\d ]{6,20}|\p{Sc}?\d+\.\d+|"[\d.,]+")(,|$)/mu;
const SUM_LABEL = /^((grand |sub)?totals?|totales|sum|suma|summe)$/;

const knownHeaders = ({ cells }: TextRecord) =>
  new Set(cells.slice(0, LIMITS.runColumns).flatMap((cell) => meaningOfHeader(cell) ?? []));

function isHeader(record: TextRecord, index: number): boolean {
  const known = knownHeaders(record);
  const holdsNumbers = record.cells.some((cell) => /\d/.test(cell) && !meaningOfHeader(cell));
  if (holdsNumbers) return known.size >= 2 && known.has('address');
  if (known.size !== 1) return known.size > 1;
  return known.has('address') && index <= MOST_TITLES;
}

/** The row near the top that names the most columns. */
const headerAmong = (records: TextRecord[]) =>
  records
    .slice(0, SAMPLE.records)
    .filter(isHeader)
    .sort((a, b) => knownHeaders(b).size - knownHeaders(a).size)[0];

/** An address has commas too. A table has no spaces after them, and a phone or an amount as a cell. */
const isWrittenByProgram = (sample: string) =>
  !sample.replace(/"[^"]*"/g, '').includes(', ') && FIGURE_AS_CELL.test(sample);

/** How sure it is that a separator makes columns. 0 means that it does not. */
function evidenceFor(separator: string, sample: string): number {
  const records = readRecords(sample, separator, SAMPLE.records);
  const header = headerAmong(records);
  if (header && header.cells.length > 1) return 1 + knownHeaders(header).size;

  const divided = records.filter(({ cells }) => cells.length > 1).length;
  if (separator === '\t') return Number(divided > 0);
  if (separator === ',' && !isWrittenByProgram(sample)) return 0;
  return Number(!header && divided > records.length / 2);
}

function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE.characters);
  const evidence = SEPARATORS.map((separator) => evidenceFor(separator, sample));
  return SEPARATORS[evidence.indexOf(Math.max(1, ...evidence))] ?? NO_SEPARATOR;
}

function isSum({ cells }: TextRecord): boolean {
  const words = cells.filter((cell) => /\p{L}{3}/u.test(cell.replace(/\b[A-Z]{3}\b(?<!SUM)/, '')));
  return words.length === 1 && SUM_LABEL.test(foldText(words.join()));
}

/** Above a table with no header, a title is a lone cell with no number in it. */
function titlesAmong(records: TextRecord[]): TextRecord[] {
  const firstRow = records.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const isTable = records.slice(firstRow).every(({ cells }) => cells.length > 1);
  if (firstRow < 0 || firstRow > MOST_TITLES || !isTable) return [];
  return records.slice(0, firstRow).filter(({ cells }) => !/\d/.test(cells.join()));
}

function isHeading(record: TextRecord, header: TextRecord | undefined): boolean {
  if (isSum(record) || record.cells.every((cell) => DECORATION.test(cell))) return true;
  if (!header) return false;
  if (record.line >= header.line)
    return header.cells.every((cell, at) => cell === record.cells[at]);
  // A full row above the header is an order from an earlier paste, not a title.
  return record.cells.filter(Boolean).length <= Math.max(2, header.cells.length / 2);
}

/** Finds the columns and the header of a pasted list or a CSV file. */
export function readTable(typed: string): Table {
  const text = storableText(typed);
  const separator = separatorOf(text);
  const records = readRecords(text, separator, MOST_RECORDS);
  const header = headerAmong(records);
  const headings = new Set([
    ...(header ? [] : titlesAmong(records)),
    ...records.filter((record) => isHeading(record, header)),
  ]);
  return {
    header: header?.cells.slice(0, LIMITS.runColumns) ?? null,
    width: header && separator !== '\t' ? header.cells.length : LIMITS.runColumns,
    rows: records.filter((record) => !headings.has(record)),
    headings: [...headings],
    cutShort: records.length >= MOST_RECORDS,
  };
}
