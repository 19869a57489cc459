import Papa from 'papaparse';

/** A row of cells. A quoted cell can carry it over several lines. */
export interface TextRecord {
  line: number;
  lastLine: number;
  cells: string[];
}

/** No line holds one, so with it every line is one cell. */
export const NO_SEPARATOR = '\0';

// Control characters, halves of surrogate pairs, and marks that are copied along unseen.
const UNSTORABLE = /[^\P{Cc}\t\n]|[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;
// The two ways in which exports keep a spreadsheet from reading text as a number.
const KEPT_AS_TEXT = /^'(?=[\d+=@-])(.*)$|^="(.*)"$/;

export const storableText = (text: string) =>
  text.replace(/\r{1,2}\n|\r/g, '\n').replace(UNSTORABLE, '');

function tidy(cells: string[]): string[] {
  const tidied = cells.map((cell) =>
    cell.replace(/\s+/g, ' ').trim().replace(KEPT_AS_TEXT, '$1$2'),
  );
  return tidied.slice(0, tidied.findLastIndex(Boolean) + 1);
}

function cellsOfLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length > 0 ? line.split(delimiter) : (data[0] ?? []);
}

/** The first records of plain text that are not empty. */
export function readRecords(text: string, delimiter: string, most: number): TextRecord[] {
  const records: TextRecord[] = [];
  const keep = (line: number, lastLine: number, cells: string[]) => {
    if (cells.length > 0) records.push({ line, lastLine, cells });
  };
  let start = 0;
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      const lines = text.slice(start, meta.cursor).replace(/\n$/, '').split('\n');
      if (errors.length === 0) keep(line, line + lines.length - 1, tidy(data));
      // A stray quote would swallow the lines after it, so each is read by itself.
      for (const [index, alone] of errors.length > 0 ? lines.entries() : []) {
        if (alone && records.length < most) {
          keep(line + index, line + index, tidy(cellsOfLine(alone, delimiter)));
        }
      }
      start = meta.cursor;
      line += lines.length;
      if (records.length >= most) parser.abort();
    },
  });
  return records;
}

export const linesOf = ({ line, lastLine }: TextRecord) =>
  Array.from({ length: lastLine - line + 1 }, (_, index) => line + index);
