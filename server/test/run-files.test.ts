import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { textOfFile } from '../src/runs/reading/file-text';
import { readList } from '../src/runs/reading/read-list';
import { swollenWorkbook, workbook } from './support/workbook';

const ordersIn = async (file) =>
  readList({ text: await textOfFile(file), amountToCollect: 9 }, 'EUR').orders;

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['utf-16be', true],
  ['windows-1252', false],
])('%s text keeps its accents (byte order mark: %s)', async (encoding, addBOM) => {
  const file = iconv.encode(
    'Dirección;Cliente;COD\nPlaza de España 1, 2º;O’Neill;24,50 €',
    encoding,
    { addBOM },
  );
  expect(await ordersIn(file)).toMatchObject([
    { address: 'Plaza de España 1, 2º', customerName: 'O’Neill', amountToCollect: 24.5 },
  ]);
});

test("a workbook's orders are found behind a cover sheet, and named by the sheet's own rows", async () => {
  const file = workbook(
    [['Made by the till']],
    [
      ['Thursday'],
      [],
      ['Address', 'Phone', 'COD', 'Note'],
      ['21 Mill Lane, flat 3', 493023125001, 24.499999999999996, 'Ring\ntwice'],
      ['8 Quay Road', null, { error: '#N/A' }],
    ],
  );
  expect(await ordersIn(file)).toMatchObject([
    {
      line: 4,
      address: '21 Mill Lane, flat 3',
      phone: '493023125001',
      amountToCollect: 24.5,
      note: 'Ring twice',
    },
    { line: 5, amountToCollect: null, problem: { code: 'bad_amount', cell: '#N/A' } },
  ]);
});

test('an export too wide for a request loses only the columns that are not read', async () => {
  const row = (number) => `${'x'.repeat(900)},${number} Mill Lane,5.00`;
  const rows = Array.from({ length: 3000 }, (_, index) => row(index + 1));
  const orders = await ordersIn(Buffer.from(['Tags,Address,Total', '', ...rows].join('\n')));
  expect(orders).toHaveLength(3000);
  expect(orders.at(-1)).toMatchObject({
    line: 3002,
    address: '3000 Mill Lane',
    amountToCollect: 5,
  });
});

test.each([
  ['unpacks past the limit', () => workbook(' '.repeat(41 * 1024 * 1024)), 'sheet_too_large'],
  ['declares 4 MB and unpacks to 4 GB', () => swollenWorkbook(4096), 'sheet_too_large'],
  [
    'has a cell in its farthest corner',
    () => workbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'sheet_too_large',
  ],
  ['is cut off', () => workbook([['Address']]).subarray(0, 200), 'unreadable_list'],
  [
    'is in the old Excel format',
    () => Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(500)}`, 'hex'),
    'unreadable_list',
  ],
])('a spreadsheet that %s is refused', async (_, file, code) => {
  await expect(textOfFile(file())).rejects.toMatchObject({ code });
});
