import { isPhone, LIMITS, type ColumnMeaning, type ListColumn } from '@tallyrun/contract';
import { meaningsOfHeader } from './headers';
import type { Table } from './table';

const SAMPLE_CELLS = 50;

const WORDS = /\p{L}{2}/u;
const WHOLE_NUMBER = /^\d{1,6}$/;
const MONEY = /^(\p{Sc}|[A-Z]{3} ) ?[\d.,' -]+$|^[\d.,' -]+(\p{Sc}| [A-Z]{3}|[.,]\d{1,3})$/u;
const HOUSE_NUMBER = /^\d{1,4} ?[a-z]?$/i;
const POSTCODE = /^\d{5}(-\d{4})?$|^[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}$/;
const DEGREES = /^-?\d{1,3}[.,]\d{4,}$/;
const NOT_THE_DOOR = /pick.?up|sender|billing|recogida|remitente/i;
const REFERENCE = /^(#|[A-Z]{1,4}-?)\d+$/;

const isStreetAndNumber = (cell: string) =>
  /\p{L}{2}[.,]? \d|\d[a-z]?,? \p{L}{2}/iu.test(cell) && !MONEY.test(cell);
const isLongPhone = (cell: string) =>
  isPhone(cell) && cell.replace(/\D/g, '').length >= 7 && !/^\d+\.\d+$/.test(cell);

type Look = RegExp | ((cell: string) => boolean);

function mostly(cells: string[], look: Look): boolean {
  const fitting = cells.filter((cell) => (look instanceof RegExp ? look.test(cell) : look(cell)));
  return fitting.length > 0 && fitting.length >= cells.length / 2;
}

/** Tells columns that have no header by what they hold, the surest signs first. */
function meaningsOfContent(samples: string[][]): ColumnMeaning[] {
  if (samples.length === 1) return ['address'];
  const meanings = samples.map((): ColumnMeaning => 'ignored');
  const give = (meaning: ColumnMeaning, look: Look, where = (column: number) => column >= 0) => {
    const column = samples.findIndex(
      (cells, at) => meanings[at] === 'ignored' && where(at) && mostly(cells, look),
    );
    if (column >= 0 && !meanings.includes(meaning)) meanings[column] = meaning;
  };
  const nextTo = (meaning: ColumnMeaning) => (column: number) => meanings[column - 1] === meaning;

  give('address', isStreetAndNumber);
  if (!meanings.includes('address')) {
    give('address', WORDS, (column) => mostly(samples[column + 1] ?? [], HOUSE_NUMBER));
    give('houseNumber', HOUSE_NUMBER, nextTo('address'));
    give('address', WORDS);
  }
  give('lat', DEGREES);
  give('lng', DEGREES);
  give('phone', isLongPhone);
  // Five digits are also a price in yen or pesos, but those are round.
  give('postcode', (cell) => POSTCODE.test(cell) && !cell.endsWith('00'));
  give(
    'postcode',
    POSTCODE,
    (column) => nextTo('address')(column) && mostly(samples[column + 1] ?? [], WORDS),
  );
  give('town', WORDS, nextTo('postcode'));
  give('reference', REFERENCE);
  // Whole numbers before the address count the rows.
  const afterAddress = (column: number) => column > meanings.indexOf('address');
  const holdsMoney = (column: number) => samples[column]?.some((cell) => MONEY.test(cell)) ?? false;
  const isFigure = (cell: string) => MONEY.test(cell) || WHOLE_NUMBER.test(cell);
  give('amount', isFigure, holdsMoney);
  give('fee', isFigure, holdsMoney);
  give('amount', WHOLE_NUMBER, afterAddress);
  // A few amounts among words are still amounts, and the words are then named as problems.
  give('amount', Boolean, holdsMoney);
  for (const meaning of ['customer', 'items', 'note'] as const) give(meaning, WORDS);
  return meanings;
}

function likelyMeanings(header: string[], samples: string[][]): ColumnMeaning[] {
  const meanings = meaningsOfHeader(header);
  // A header that names no address leaves it to the first unknown column that holds addresses.
  const column = meanings.findIndex(
    (meaning, at) =>
      meaning === 'ignored' &&
      !NOT_THE_DOOR.test(header[at] ?? '') &&
      mostly(samples[at] ?? [], isStreetAndNumber),
  );
  return meanings.includes('address') || column < 0 ? meanings : meanings.with(column, 'address');
}

/** What each column means: as the owner chose, as its header says, or as its cells suggest. */
export function columnsOf({ header, rows }: Table, chosen?: ColumnMeaning[]): ListColumn[] {
  const samples = (header ?? []).map((): string[] => []);
  for (const { cells } of rows) {
    for (const [column, cell] of cells.slice(0, LIMITS.runColumns).entries()) {
      const sample = (samples[column] ??= []);
      if (cell && sample.length < SAMPLE_CELLS) sample.push(cell.slice(0, 100));
    }
  }
  const meanings =
    chosen ?? (header ? likelyMeanings(header, samples) : meaningsOfContent(samples));
  return samples.map(([sample = ''], column) => ({
    title: header?.[column] ?? '',
    sample,
    meaning: meanings[column] ?? 'ignored',
  }));
}
