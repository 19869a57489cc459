import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { Sessions } from '../src/accounts/sessions';
import { RECENT_ROWS } from '../src/search/search.repository';
import { addOrder, addWorker, createCompany } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker, moved, renamed;

const from = (name, phone) => ({ customer: { name, phone } });

// Orders 1 to 9 and their customers end up behind more rows than a search reads through.
beforeAll(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner);
  await addOrder(await createCompany(server), from('Greta Hahnemann'));
  await addOrder(owner, from('Greta Hahnemann', '030 55557001'));
  await addOrder(owner, { ...from('王伟'), address: '北京市朝阳区建国路' });
  moved = await addOrder(owner, { ...from('Ida Quist'), address: 'Große Hauptstraße 2' });
  renamed = await addOrder(owner, { ...from('Old Mill Bakery'), items: 'flour' });
  for (let count = 0; count < 5; count++) await addOrder(owner, { items: 'tulips' });
  const lines = Array.from({ length: RECENT_ROWS }, (_, line) => `Shop ${line},Dock Road,boxes`);
  await owner.post('/runs', { name: 'All', text: ['name,address,items', ...lines].join('\n') });
  await addOrder(owner, { items: 'tulips' });
}, 60_000);

const NEWEST = RECENT_ROWS + 10;

async function everyHit(path, query, client = owner) {
  const { items, nextCursor } = await client.get(`${path}?${new URLSearchParams(query)}`);
  const rest = nextCursor ? await everyHit(path, { ...query, cursor: nextCursor }, client) : [];
  return [...items.map(({ number, name }) => number ?? name), ...rest];
}

test.each([
  ['hahnemann', [1]],
  ['crates GRETA mill lane 21', [1]],
  ['+49 30 5555 7001', [1]],
  ['57001', [1]],
  ['朝阳', [2]],
  ['id q', [3]],
  ['王', [2]],
  ['hahnemann dock', []],
  ['hahnemann crates greta mill lane 99', []],
  ['%', []],
])('a search for %s finds the old orders %j', async (q, numbers) => {
  expect(await everyHit('/orders', { q })).toEqual(numbers);
});

test.each([1, 2, 50])('pages of %i hold each new and old hit once, newest first', async (limit) => {
  expect(await everyHit('/orders', { q: 'tulip', limit })).toEqual([NEWEST, 9, 8, 7, 6, 5]);
});

test('old hits must also meet the filters, however many fail them first', async () => {
  const { items } = await owner.get('/orders?q=mill+lane');
  const ids = items.filter(({ number }) => number > 1).map(({ id }) => id);
  await owner.post('/orders/cancel', { ids });
  expect(await everyHit('/orders', { q: 'mill lane', status: 'open', limit: 1 })).toEqual([1]);
});

test('an old order is found by its new address', async () => {
  await owner.patch(`/orders/${moved.id}`, { address: '5 Zeppelin Way' });
  expect(await everyHit('/orders', { q: 'zeppelin quist' })).toEqual([3]);
});

test('a renamed customer and their old orders go by the new name alone', async () => {
  await owner.patch(`/customers/${renamed.customerId}`, { name: 'Sourdough & Co' });
  expect(await everyHit('/orders', { q: 'sourdough flour' })).toEqual([4]);
  expect(await everyHit('/customers', { q: 'dough' })).toEqual(['Sourdough & Co']);
  expect(await everyHit('/orders', { q: 'bakery' })).toEqual([]);
  expect(await everyHit('/customers', { q: 'bakery' })).toEqual([]);
});

test("a worker finds an old order of the pool by its address, and not by its customer's name", async () => {
  expect(await everyHit('/orders', { q: '建国路', status: 'open' }, worker)).toEqual([2]);
  expect(await everyHit('/orders', { q: 'hahnemann', status: 'open' }, worker)).toEqual([]);
});

test.each(['order_texts', 'customer_texts'])(
  'row security lets %s use its index',
  async (table) => {
    await server.sql(`vacuum analyze ${table}`);
    const { rows } = await server.app
      .get(Sessions)
      .within(owner.token, 'read', ({ tx }) => tx.db.execute(sql.raw(`explain table ${table}`)));
    expect(JSON.stringify(rows)).toMatch(/Index Cond: [^"]*text ~~/);
  },
);
