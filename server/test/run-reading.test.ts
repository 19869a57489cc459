import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readList } from '../src/runs/reading/read-list';

const read = (text, more = {}) => readList({ text, ...more }, 'EUR');
const orders = (...list) => read(...list).orders;
const problems = (...list) =>
  orders(...list).flatMap(({ line, problem }) => (problem ? [[line, problem.code]] : []));

describe('a table reads the same however it was saved', () => {
  test.each([
    ['commas', 'Address,Customer,COD\n"21 Mill Lane, flat 3",Café Sol,24.50\n8 Quay Road,Bo,1204'],
    [
      'semicolons',
      'ADDRESS;customer;C.O.D.\r\n21 Mill Lane, flat 3;Café Sol;24,50 €\r\n8 Quay Road;Bo;1.204,00',
    ],
    [
      'tabs',
      'Address\tCustomer\tAmount (EUR)\r21 Mill Lane, flat 3\tCafé Sol\tEUR 24.5\r8 Quay Road\tBo\t€1,204.00',
    ],
    [
      'bars',
      '| Address | Customer | COD |\n|---|---|--:|\n| 21 Mill Lane, flat 3 | Café Sol | 24.50 |\n| 8 Quay Road | Bo | 1 204 |',
    ],
    [
      'Spanish',
      '\ufeffsep=;\nCliente;Dirección;Importe a cobrar\nCafé Sol;21 Mill Lane, flat 3;24,5\nBo;8 Quay Road;1204,-',
    ],
    [
      'a title and a sum',
      'Week 12,,\n\nAddress,Name,Total\n,,\n"21 Mill Lane,\nflat 3",Café Sol,24.50\n8 Quay Road,Bo,1204\nTotal,,1228.50\n',
    ],
    ['no header', '1\tCafé Sol\t21 Mill Lane, flat 3\t24,50\n2\tBo\t8 Quay Road\t1204'],
    [
      'a title and no header',
      'Thursday\n21 Mill Lane, flat 3\tCafé Sol\t24.5\n8 Quay Road\tBo\t1204.0',
    ],
    [
      'a fenced block',
      '```csv\nStreet;Name;COD\n21 Mill Lane, flat 3;Café Sol;24.5\n8 Quay Road;Bo;1204\n```',
    ],
    ['no header, commas', '"21 Mill Lane, flat 3",Café Sol,24.50\n8 Quay Road,Bo,1204'],
  ])('%s', (_, text) => {
    expect(orders(text)).toMatchObject([
      {
        address: '21 Mill Lane, flat 3',
        customerName: 'Café Sol',
        amountToCollect: 24.5,
        problem: null,
      },
      { address: '8 Quay Road', customerName: 'Bo', amountToCollect: 1204, problem: null },
    ]);
  });
});

test('list numbers and bullets are not house numbers, and a comma starts no column', () => {
  const list = '1. 30 Mill Lane, Ashby\n\n2) Quay Road 8\n• 12 High Street, flat 3\nCalle Mayor, 5';
  expect(orders(list).map(({ line, address }) => [line, address])).toEqual([
    [1, '30 Mill Lane, Ashby'],
    [3, 'Quay Road 8'],
    [4, '12 High Street, flat 3'],
    [5, 'Calle Mayor, 5'],
  ]);
});

test('a house number or a postcode in a column of its own is not money', () => {
  expect(orders('Calle Mayor;5;28013;Madrid\nGran Vía;12;28013;Madrid')[0]).toMatchObject({
    address: 'Calle Mayor 5, 28013 Madrid',
    amountToCollect: 0,
  });
});

test.each([
  ['21 Mill Lane,Ashby\n8 Quay Road,3', ['21 Mill Lane,Ashby', '8 Quay Road,3'], [0, 0]],
  ['21 Mill Lane\t12000\n8 Quay Road\t25500', ['21 Mill Lane', '8 Quay Road'], [12_000, 25_500]],
  [
    'the mill\tBo\tcash\n8 Quay Road\tAl\t5.00\n9 Quay Road\tCy\tlater',
    ['the mill', '8 Quay Road', '9 Quay Road'],
    [null, 5, null],
  ],
])(
  'without a header, no order and no amount of %j is lost or made up',
  (text, addresses, amounts) => {
    expect(orders(text).map(({ address }) => address)).toEqual(addresses);
    expect(orders(text).map(({ amountToCollect }) => amountToCollect)).toEqual(amounts);
  },
);

test('a pickup column is never the address', () => {
  const [order] = orders('Pickup address,Dropoff address\n1 Depot Way,21 Mill Lane');
  expect(order.address).toBe('21 Mill Lane');
});

test.each([
  ['ask me', 'bad_amount'],
  ['-5', 'bad_amount'],
  ['0.125', 'bad_amount'],
  ['USD 5', 'bad_amount'],
  ['1e3', 'bad_amount'],
  ['1000000000000', 'bad_amount'],
  ['1.250', 'ambiguous_amount'],
])('the amount %s becomes neither 0 nor the default', (cell, code) => {
  const text = `address;cod\n1 Mill Lane;${cell}\n2 Mill Lane;`;
  expect(orders(text, { amountToCollect: 9 })).toMatchObject([
    { amountToCollect: null, problem: { code, cell } },
    { amountToCollect: 9, problem: null },
  ]);
});

test("a shop's rows are gathered by order, and only what is unpaid is collected", () => {
  const text = `Name,Financial Status,Total,Shipping,Lineitem quantity,Lineitem name,Shipping Name,Shipping Street
#7,pending,30.00,3.00,3,Soap,Bo,8 Quay Road
#7,,,,1,Brush,,
#8,paid,12.00,3.00,1,Comb,Al,9 Quay Road
#9,partially_paid,50.00,3.00,1,Mirror,Cy,10 Quay Road`;
  expect(orders(text, { amountToCollect: 5 })).toMatchObject([
    {
      reference: '#7',
      customerName: 'Bo',
      items: '3 × Soap, Brush',
      amountToCollect: 30,
      courierFee: 0,
    },
    { reference: '#8', amountToCollect: 0 },
    { line: 5, amountToCollect: null, problem: { code: 'unclear_payment' } },
  ]);
});

test('problems name the true line, past cells of several lines and a stray quote', () => {
  const text =
    'address,note,cod\n1 Mill Lane,"ring\ntwice",5\n\n2 Mill Lane,"5 inch,6\n,late,7\n4 Mill Lane,,24,50';
  expect(orders(text).map(({ line }) => line)).toEqual([2, 5, 6, 7]);
  expect(problems(text)).toEqual([
    [6, 'no_address'],
    [7, 'extra_cells'],
  ]);
});

test('a phone that cannot be dialled is kept in the note', () => {
  const [order] = orders('address;phone;note\n1 Mill Lane;ask at the bar;Side door');
  expect(order).toMatchObject({ phone: '', note: 'Side door · ask at the bar', problem: null });
});

test('chosen meanings and fixes replace what was read', () => {
  const text = 'Address;First;Last;Owed\n1 Mill Lane;Bo;Berg;5\n;Al;Roth;soon';
  const choices = {
    columns: ['address', 'customer', 'customer', 'amount'],
    fixes: [{ line: 3, address: '2 Mill Lane', amountToCollect: 7 }],
  };
  expect(orders(text, choices)).toMatchObject([
    { customerName: 'Bo Berg', amountToCollect: 5 },
    { address: '2 Mill Lane', customerName: 'Al Roth', amountToCollect: 7, problem: null },
  ]);
});

test('the reader never throws, and accounts for every line that is not empty', () => {
  const piece = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.constantFrom('\n', '\n', '\r\n', '\r', ',', ';', '\t', '|', '"', '""', ' '),
    },
    {
      weight: 4,
      arbitrary: fc.constantFrom('address', 'COD', 'ref', 'items', 'Total', 'lat', 'name'),
    },
    {
      weight: 4,
      arbitrary: fc.constantFrom('21 Mill Lane', '24,50', '1.250', '#7', '3. ', 'paid'),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  const texts = fc.array(piece, { maxLength: 80, size: 'max' }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(texts, (text) => {
      const list = read(text);
      const accounted = [...list.headingLines, ...list.orderLines];
      const filled = text
        .split(/\r{1,2}\n|\r|\n/)
        .flatMap((line, index) => (/[\p{L}\p{N}]/u.test(line) ? index + 1 : []));
      expect(accounted).toEqual(expect.arrayContaining(filled));
      expect(new Set(accounted).size).toBe(accounted.length);
      for (const { problem, address, amountToCollect } of list.orders) {
        expect(problem !== null || (address !== '' && amountToCollect >= 0)).toBe(true);
      }
    }),
    { seed: 7, numRuns: 600 },
  );
});
