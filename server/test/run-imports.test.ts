import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { demoTown } from '../../dev/server/town/demo-town';
import { refused } from './support/client';
import { addWorker, createCompany } from './support/company';
import { useTownServer } from './support/maps';

const server = useTownServer();
const houses = demoTown().addresses;
const addresses = (count) =>
  Array.from({ length: count }, (_, index) => houses[(index * 37) % houses.length].text);
const importRun = (owner, text, more) => owner.post('/runs', { name: 'Morning', text, ...more });

test('field case 17: of 50 rows, 48 import and the other two are named by line', async () => {
  const owner = await createCompany(server);
  const rows = addresses(50).map((address, index) => `${address};Customer ${index};10,10`);
  rows[9] = ';No address;10,10';
  rows[29] = `${houses[0].text};No amount;ten`;
  const run = await importRun(owner, ['Address;Customer;COD', ...rows].join('\n'), {
    amountToCollect: 99,
    courierFee: 3,
  });

  expect(run).toMatchObject({ stopCount: 48, amountDue: 484.8, flagged: 0 });
  expect(run.problems).toMatchObject([
    { line: 11, code: 'no_address' },
    { line: 31, code: 'bad_amount', message: expect.stringContaining('"ten"') },
  ]);
  expect(run.orders.map(({ stop }) => stop)).toEqual(Array.from({ length: 48 }, (_, at) => at + 1));
  expect(run.orders[0]).toMatchObject({
    status: 'open',
    courierFee: 3,
    lat: expect.closeTo(houses[0].lat, 4),
    customer: { name: 'Customer 0' },
  });
});

test('a preview marks each line and saves nothing, and the import does what it showed', async () => {
  const owner = await createCompany(server);
  const text =
    'address;cod\n12 High Street;1\n12 Hihg Street;2\nbehind the station;4\n12 high street;8\n14 High Street;?';
  const preview = await owner.post('/runs/preview', { text });
  expect(preview).toMatchObject({
    orderCount: 4,
    totalToCollect: 15,
    rows: [
      { line: 2, mark: 'found' },
      {
        line: 3,
        mark: 'check',
        lat: null,
        suggestion: { label: expect.stringContaining('High Street') },
      },
      { line: 4, mark: 'not_found' },
      { line: 5, mark: 'duplicate', duplicateOf: 2 },
      { line: 6, mark: 'unreadable' },
    ],
  });
  expect((await owner.get('/orders')).items).toEqual([]);

  const fixes = [{ line: 6, address: '14 High Street', amountToCollect: 16 }];
  expect(await importRun(owner, text, { fixes, leftOut: [3] })).toMatchObject({
    amountDue: 29,
    problems: [],
    orders: [
      { status: 'open' },
      { status: 'draft', flag: 'not_found', address: 'behind the station', lat: null },
      { status: 'open' },
      { status: 'open', amountToCollect: 16 },
    ],
  });
});

test('a fixed draft goes where its run has gone meanwhile', async () => {
  const owner = await createCompany(server);
  const [ana, ben] = [await addWorker(owner), await addWorker(owner, { name: 'Ben' })];
  const run = await importRun(owner, '12 High Street\nbehind the station', { assigneeId: ana.id });
  await owner.post(`/runs/${run.id}/assign`, { assigneeId: ben.id });
  expect((await ben.get('/orders')).items).toHaveLength(1);

  const { lat, lng } = houses[0];
  const fixed = await owner.post(`/orders/${run.orders[1].id}/publish`, { lat, lng });
  expect(fixed).toMatchObject({ status: 'assigned', assigneeId: ben.id, stop: 2 });
});

test('an import that is sent twice, or refused, leaves one run and nothing else', async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  await owner.patch(`/members/${worker.id}`, { status: 'suspended' });
  const body = { id: randomUUID(), name: 'Morning', text: addresses(3).join('\n') };

  expect(await owner.try.post('/runs', { ...body, assigneeId: worker.id })).toMatchObject(
    refused(409, 'worker_unavailable'),
  );
  const answers = await Promise.all([owner.try.post('/runs', body), owner.try.post('/runs', body)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await owner.get('/runs')).items).toHaveLength(1);
  expect((await owner.get('/orders')).items).toHaveLength(3);
});

test('5,000 rows are taken, and 5,001 or none are refused with the reason', async () => {
  const owner = await createCompany(server);
  const attempt = (text) => owner.try.post('/runs', { name: 'All', text });
  expect(
    (await owner.post('/runs/preview', { text: ['Address', ...addresses(5000)].join('\n') }))
      .orderCount,
  ).toBe(5000);
  expect(await attempt(addresses(5001).join('\n'))).toMatchObject({
    status: 413,
    body: { code: 'too_many_rows', message: expect.stringContaining('5,000') },
  });
  expect(await attempt('address;cod\n12 High Street;1.250')).toMatchObject({
    status: 400,
    body: { code: 'empty_list', message: expect.stringContaining('Line 2') },
  });
});

test.each(['en', 'es'])('the template in %s imports as it is', async (language) => {
  const owner = await createCompany(server);
  const { text } = await owner.upload(
    await owner.get(`/runs/template.csv?language=${language}`),
    '/runs/file',
  );
  const { columns } = await owner.post('/runs/preview', { text });
  expect(columns.map(({ meaning }) => meaning)).not.toContain('ignored');
  expect(await importRun(owner, text)).toMatchObject({
    problems: [],
    orders: [{ amountToCollect: 24.5, courierFee: 4, reference: 'A-101' }, { amountToCollect: 0 }],
  });
});
