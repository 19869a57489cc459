import { beforeAll, expect, test } from 'vitest';
import { addOrder, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner;
beforeAll(async () => {
  owner = await createCompany(server);
  await addOrder(owner, {
    customer: { name: 'José Müller', phone: '+49 30 55557001' },
    address: 'Große Straße 2',
    lat: 50.1,
    lng: 6,
  });
  await addOrder(owner, {
    customer: { name: "O'Neill", phone: '030 55557008' },
    address: '9 Mill Lane',
    courierFee: 9,
  });
  await addOrder(owner, { address: '7 Mill Lane', reference: '4477-009988', lat: 50, lng: 6 });
});

const numbersOf = ({ items }) => items.map(({ number }) => number);

async function everyPage(client, path) {
  const pages = [await client.get(path)];
  while (pages.at(-1).nextCursor)
    pages.push(await client.get(`${path}&cursor=${pages.at(-1).nextCursor}`));
  return pages;
}

test.each([
  ['muller JOSE', [1]],
  ['grosse strasse', [1]],
  ['oneill', [2]],
  ['mill', [3, 2]],
  ['mill 9', [2]],
  ['j m', [1]],
  ['#2', [2]],
  ['030 5555 7001', [1]],
  ['+49 30 55557008', [2]],
  ['4477-009988', [3]],
  ['%', []],
  ['_', []],
])('a search for %s finds orders %j', async (q, numbers) => {
  expect(numbersOf(await owner.get(`/orders?q=${encodeURIComponent(q)}`))).toEqual(numbers);
});

test.each([
  ['newest', [[3, 2], [1]]],
  ['fee', [[2, 1], [3]]],
  ['nearest&lat=50&lng=6', [[3, 1], [2]]],
])('pages by %s hold each order once', async (sort, pages) => {
  expect((await everyPage(owner, `/orders?limit=2&sort=${sort}`)).map(numbersOf)).toEqual(pages);
});

test('a page holds 50, and rows of one instant are neither lost nor repeated between pages', async () => {
  const entry = { type: 'expense', category: 'toll', amount: 1, occurredAt: server.clock.now() };
  await Promise.all(Array.from({ length: 51 }, () => owner.post('/ledger', entry)));
  const pages = await everyPage(owner, '/ledger?type=expense');
  expect(pages.map(({ items }) => items.length)).toEqual([50, 1]);
  expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(51);
});

test("a worker cannot pick a known customer's orders out of the pool", async () => {
  const other = await createCompany(server);
  const worker = await addWorker(other);
  const { customerId, number } = await deliverNew(other, worker);
  await addOrder(other, { customerId });
  expect(numbersOf(await worker.get(`/orders?customerId=${customerId}`))).toEqual([number]);
});

test("a worker's pages weave their own orders into the pool, and leave a colleague's out", async () => {
  const other = await createCompany(server);
  const [worker, colleague] = [await addWorker(other), await addWorker(other)];
  for (const holder of [worker, undefined, colleague, worker, worker, undefined]) {
    await addOrder(other, { assigneeId: holder?.id });
  }
  expect((await everyPage(worker, '/orders?limit=2')).map(numbersOf)).toEqual([
    [6, 5],
    [4, 2],
    [1],
  ]);
});
