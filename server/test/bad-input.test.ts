import { randomUUID } from 'node:crypto';
import { calls, LIMITS } from '@tallyrun/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { refused } from './support/client';
import { addWorker, createCompany } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker;
beforeAll(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner);
});

// As JSON text, since JSON.stringify cannot write some of them.
const BAD_JSON = {
  // Stray characters in a run's pasted `text` are dropped, not refused.
  pasted: ['1', 'true', '[]'],
  string: ['1', 'true', '[]', '"a\\u0000b"', '"\\ud800"'],
  number: ['"1"', '"Infinity"', 'true', '[]', '1e999', '-1e999', '1e15'],
  boolean: ['"true"', '1', '[]'],
  object: ['"text"', '1', '[]'],
  array: ['"text"', '1', '[null]', '[{"toString":1}]'],
};
const BAD_TEXT = { string: ['a%00b'], number: ['abc', '1e999', 'NaN'], boolean: ['perhaps'] };

const fieldsOf = (schema) => Object.entries(schema?.describe().fields ?? {});
const withIds = (path) => path.replace(/:\w+/g, () => randomUUID());
const send = ({ access, method }, ...request) =>
  (access === 'worker' ? worker : owner).try[method.toLowerCase()](...request);

async function expectNamed(fields, answer, sent) {
  const { status, body } = await answer;
  const named = Object.keys(body.fields ?? {}).map((path) => path.split(/[.[]/)[0]);
  expect
    .soft({ status, named }, `${fields}: ${sent.slice(0, 30)}`)
    .toEqual({ status: 400, named: expect.arrayContaining([fields].flat()) });
}

/** Bodies in which every field is bad, and which between them give each field each bad value. */
function badBodiesOf(call) {
  const choices = fieldsOf(call.body).map(([field, { type, nullable }]) =>
    [
      ...BAD_JSON[field === 'text' ? 'pasted' : type],
      '{"toString":1}',
      ...(nullable ? [] : ['null']),
    ].map((json) => `"${field}":${json}`),
  );
  const length = Math.max(0, ...choices.map((pairs) => pairs.length));
  return Array.from(
    { length },
    (_, turn) => `{${choices.map((pairs) => pairs[turn % pairs.length])}}`,
  );
}

// Uploads and paths with other parameters than ids are tried in their own domains' tests.
const ordinaryCalls = Object.entries(calls).filter(([, call]) => !call.upload && !call.params);

test.each(ordinaryCalls)(
  '%s answers bad input with a 400 that names the field',
  async (_, call) => {
    const path = withIds(call.path);
    const fields = fieldsOf(call.body).map(([field]) => field);
    await Promise.all(
      badBodiesOf(call).map((json) => expectNamed(fields, send(call, path, json), json)),
    );
    for (const [field, { type }] of fieldsOf(call.query)) {
      const values = [...BAD_TEXT[type], `1&${field}=2`];
      await Promise.all(
        values.map((text) => expectNamed(field, send(call, `${path}?${field}=${text}`), text)),
      );
    }
    for (const [placeholder, field] of call.path.matchAll(/:(\w+)/g)) {
      for (const id of ['7', '%00', `${randomUUID()}0`]) {
        await expectNamed(field, send(call, withIds(call.path.replace(placeholder, id))), id);
      }
    }
    await expectNamed('toString', send(call, `${path}?toString=1`), 'in the query');
    if (call.method === 'GET') return;
    await expectNamed('toString', send(call, path, '{"toString":1}'), 'in the body');
    await expectNamed('body', send(call, path, '7'), 'a bare number');
  },
);

const lists = ordinaryCalls.filter(
  ([, call]) => call.query?.fields.cursor && !call.path.includes(':'),
);

test.each(lists)('%s refuses a cursor that it never gave, and a page over 200', async (_, call) => {
  const encoded = ['-1', '1e30', '{"toString":1}', '["2027-02-30T00:00:00Z",1]'].map((json) =>
    Buffer.from(json).toString('base64url'),
  );
  const dates = call.query.fields.from ? '&from=2027-03-01&to=2027-03-31' : '';
  for (const cursor of ['nonsense', ...encoded]) {
    await expectNamed('cursor', send(call, `${call.path}?cursor=${cursor}${dates}`), cursor);
  }
  for (const limit of ['0', '201', '1.5'])
    await expectNamed('limit', send(call, `${call.path}?limit=${limit}`), limit);
});

describe('a ledger entry', () => {
  const add = (details) =>
    worker.try.post('/ledger', { type: 'income', category: 'fare', amount: 1, ...details });

  test.each([
    ['amount', 'too_many_decimals', 1.005],
    ['amount', 'not_positive', 0],
    ['amount', 'too_big', LIMITS.amount],
    ['amount', 'not_a_number', `1${' '.repeat(1_000_000)}1`],
    ['category', 'required', '  '],
    ['note', 'too_long', 'n'.repeat(2001)],
    ['occurredAt', 'bad_time', '2027-02-30T10:00:00Z'],
    ['occurredAt', 'bad_time', '2027-03-10T10:00:00'],
    ['shiftId', 'bad_id', 'shift-1'],
  ])('is refused when its %s is %s', async (field, problem, value) => {
    expect(await add({ [field]: value })).toMatchObject(
      refused(400, 'invalid_input', { [field]: problem }),
    );
  });

  test('keeps text at the limit as it was typed', async () => {
    const note = `'; drop table journal; -- <b>"\\ %_ 🛵\n`.padEnd(2000, 'ñ');
    expect((await add({ note, method: 'card' })).body.note).toBe(note);
  });

  test('is refused when it would take a balance past the limit', async () => {
    const amount = 999_999_999_999.99;
    expect((await add({ amount })).body.amount).toBe(amount);
    expect(await add({ amount: 0.01 })).toMatchObject(
      refused(400, 'invalid_input', { amount: 'too_big' }),
    );
    expect((await worker.get('/today')).cashInHand).toBe(amount);
  });
});

test.each(['2027-02-30', '27-1-1', '0000-01-01', 'today'])('%s is no date', (date) =>
  expectNamed('from', owner.try.get(`/ledger?from=${date}`), date),
);

test.each([
  'text/plain',
  'application/xml',
  'application/x-www-form-urlencoded',
  'multipart/form-data; boundary=x',
])('a body sent as %s is refused, not ignored', (type) =>
  expectNamed(
    'body',
    owner.try.patch('/company', '{"name":"New"}', { 'content-type': type }),
    type,
  ),
);

test.each([
  ['cut short', 'body', '{"name":'],
  ['a list', 'body', '[]'],
  ['a prototype', 'body', '{"__proto__":{}}'],
  ['20,000 levels deep', 'name', `{"name":${'['.repeat(20_000)}${']'.repeat(20_000)}}`],
])('JSON that is %s gets a 400 that names the %s', (what, field, json) =>
  expectNamed(field, owner.try.patch('/company', json), what),
);

test('JSON over 2 MB gets 413, and an endless list gets one short problem', async () => {
  expect(await owner.try.patch('/company', { name: 'n'.repeat(LIMITS.jsonBytes) })).toMatchObject(
    refused(413, 'too_large'),
  );
  const { body } = await owner.try.post('/orders/cancel', { ids: Array(500_000).fill(1) });
  expect(body.fields).toEqual({ ids: 'too_many' });
});

test('a pasted list with a NUL byte and half an emoji reads as a clean one', async () => {
  const { orders } = await owner.post('/runs', {
    name: 'Monday',
    text: '21 Mill Lane\u0000\ud800',
  });
  expect(orders).toMatchObject([{ address: '21 Mill Lane' }]);
});

test('a broken or unknown path gets an error of the usual shape', async () => {
  expect(await owner.try.get('/orders/%E0%A4')).toMatchObject(refused(400, 'invalid_input'));
  expect(await owner.try.get('/nothing')).toMatchObject(refused(404, 'not_found'));
});
