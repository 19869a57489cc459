import { array, string } from 'yup';
import { gives, type Download } from '../api/call';
import { LIMITS } from '../api/limits';
import { choice, id, positionFields, requiredText, shape, text } from '../input/fields';
import { amountOrZero, wholeNumber } from '../input/number-fields';
import { LANGUAGES } from './companies';
import type { Order } from './orders';
import type { Run } from './runs';

export const COLUMN_MEANINGS = [
  'address',
  'houseNumber',
  'secondLine',
  'postcode',
  'town',
  'customer',
  'phone',
  'amount',
  'paymentStatus',
  'fee',
  'items',
  'quantity',
  'note',
  'reference',
  'lat',
  'lng',
  'ignored',
] as const;
export type ColumnMeaning = (typeof COLUMN_MEANINGS)[number];

/** Why a line of a list cannot become an order. */
export const LINE_PROBLEMS = {
  no_address: 'The line has no address.',
  bad_amount: 'The amount is not a number from 0 up with at most 2 decimals.',
  ambiguous_amount: 'The amount could mean thousands or decimals. Write it like 1250 or 1.25.',
  bad_fee: 'The fee is not a number from 0 up with at most 2 decimals.',
  unclear_payment: 'The payment status is neither paid nor pending, so the amount is not known.',
  bad_position: 'The latitude and longitude are not a position.',
  extra_cells: 'The line has more cells than the header. Put quotes around text with a separator.',
  too_long: 'A cell is longer than 2,000 characters.',
} as const;
export type LineProblemCode = keyof typeof LINE_PROBLEMS;

export interface LineProblem {
  line: number;
  code: LineProblemCode;
  message: string;
}

export const ROW_MARKS = [
  'unreadable',
  'not_found',
  'check',
  'duplicate',
  'found',
  'unplaced',
  'left_out',
] as const;
/** `unplaced` is an address that is looked up after saving, or never on a server with no map. */
export type RowMark = (typeof ROW_MARKS)[number];

/** One order as a list gives it. An amount or a fee is null only where it could not be read. */
export interface ListedOrder extends Pick<Order, 'address' | 'lat' | 'lng' | 'items'> {
  line: number;
  customerName: string;
  phone: string;
  note: string;
  reference: string;
  amountToCollect: number | null;
  courierFee: number | null;
  /** `cell` is the text at fault. A row with a problem is not imported. */
  problem: { code: LineProblemCode; cell: string } | null;
}

export interface PreviewRow extends ListedOrder, Pick<Order, 'flag' | 'suggestion'> {
  mark: RowMark;
  /** The earlier line that this one repeats. */
  duplicateOf: number | null;
}

export interface ListColumn {
  /** Empty in a list without a header. */
  title: string;
  sample: string;
  meaning: ColumnMeaning;
}

export interface RunPreview {
  columns: ListColumn[];
  /** Titles, headers and sums: lines that hold no order. */
  headingLines: number[];
  rows: PreviewRow[];
  orderCount: number;
  totalToCollect: number;
}

export interface ImportedRun extends Run {
  orders: Order[];
  problems: LineProblem[];
}

const line = () => wholeNumber(1, LIMITS.jsonBytes).required('required');

/** What the owner typed in place of what a line says. */
export const lineFix = shape({
  ...positionFields,
  line: line(),
  address: requiredText(),
  customerName: text(),
  amountToCollect: amountOrZero(),
  courierFee: amountOrZero(),
});

const listFields = {
  // Not trimmed, because its line numbers count.
  text: string().required('required'),
  amountToCollect: amountOrZero(),
  courierFee: amountOrZero(),
  columns: array(choice(COLUMN_MEANINGS).required('required')).max(LIMITS.runColumns, 'too_many'),
  fixes: array(lineFix.required('required')).max(LIMITS.runRows, 'too_many'),
  leftOut: array(line()).max(LIMITS.runRows, 'too_many'),
};

const importing = { method: 'POST', access: 'owner' } as const;

export const runImportCalls = {
  getRunTemplate: {
    summary: 'A CSV file to fill in and import',
    method: 'GET',
    path: '/runs/template.csv',
    access: 'owner',
    query: shape({ language: choice(LANGUAGES) }),
    answer: gives<Download>(),
  },
  readRunFile: {
    ...importing,
    summary: 'The text of a CSV or XLSX file, to preview and import. Nothing is saved',
    path: '/runs/file',
    upload: true,
    answer: gives<{ text: string }>(),
  },
  previewRun: {
    ...importing,
    summary: 'How a list would be imported, line by line. Nothing is saved',
    path: '/runs/preview',
    body: shape(listFields),
    answer: gives<RunPreview>(),
  },
  createRun: {
    ...importing,
    summary: 'Imports a list or a table as a run, for a worker or the pool',
    path: '/runs',
    body: shape({ ...listFields, id: id(), name: requiredText(), assigneeId: id().nullable() }),
    answer: gives<ImportedRun>(),
  },
} as const;
