import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { migrateDatabase } from '../src/database/migrate';
import { MIGRATIONS_DIR } from '../src/paths';
import { prepareSite, spawnServer } from './support/built-server';
import { apiClient, refused } from './support/client';
import { addOrder, addWorker, createCompany, newEmail, signIn } from './support/company';
import { createDatabase, runSql } from './support/databases';

let site, servers, owner;
beforeAll(async () => {
  site = await prepareSite();
  // Both start at once on an empty database.
  servers = await many(2, async () => ({ ...site, ...(await spawnServer(site.settings)) }));
  owner = await createCompany(servers[0]);
});
afterAll(() => Promise.all(servers.map((server) => server.end())).then(site.clear));

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, turn) => make(turn)));

/** The same sender, at each server in turn. */
const inTurn = (turn, { token } = {}) => apiClient(servers[turn % 2].url, token).try;

function tally(answers) {
  const counts = {};
  for (const { status, body } of answers) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

const claim = (turn, worker, { id, version }) =>
  inTurn(turn, worker).post(`/orders/${id}/claim`, { version });

test('servers that migrate at the same moment apply each migration once', async ({
  onTestFinished,
}) => {
  const { url, drop } = await createDatabase();
  onTestFinished(drop);

  await many(4, () => migrateDatabase(url));

  const migrations = (await readdir(MIGRATIONS_DIR)).filter((file) => file.endsWith('.sql'));
  for (const database of [url, site.database.url]) {
    expect(await runSql(database, 'table drizzle.__drizzle_migrations')).toHaveLength(
      migrations.length,
    );
  }
});

test('claims of one order at two servers have one winner', async () => {
  const workers = await many(12, () => addWorker(owner));
  const order = await addOrder(owner);
  const answers = await many(12, (turn) => claim(turn, workers[turn], order));
  expect(tally(answers)).toEqual({ 200: 1, already_taken: 11 });
});

test("a worker's limit of 3 orders holds across two servers", async () => {
  const worker = await addWorker(owner);
  const orders = await many(12, () => addOrder(owner));
  const answers = await many(12, (turn) => claim(turn, worker, orders[turn]));
  expect(tally(answers)).toEqual({ 200: 3, order_limit: 9 });
});

test('one write sent to two servers at once is booked once', async () => {
  const worker = await addWorker(owner);
  const fare = { type: 'income', category: 'fare', amount: 7 };
  const answers = await many(12, (turn) =>
    inTurn(turn, worker).post('/ledger', fare, { 'idempotency-key': 'fare' }),
  );
  expect(tally(answers)).toEqual({ 200: 12 });
  expect((await worker.get('/today')).cashInHand).toBe(7);
});

test('an identity gets five codes from two servers together, and an address a hundred', async () => {
  const identity = newEmail();
  const ask = (turn, to) =>
    inTurn(turn).post('/session/code', { identity: to }, { 'x-forwarded-for': '127.0.7.7' });

  expect(tally(await many(99, (turn) => ask(turn, identity)))).toEqual({ 200: 5, too_often: 94 });
  expect(tally(await many(4, (turn) => ask(turn, newEmail())))).toEqual({ 200: 1, too_often: 3 });
});

test('a code gets five tries at two servers together', async () => {
  const identity = newEmail();
  await inTurn(0).post('/session/code', { identity });
  const code = site.codeFor(identity);
  const wrong = { identity, code: code === '000000' ? '111111' : '000000' };

  const answers = await many(8, (turn) => inTurn(turn).post('/session', wrong));

  expect(tally(answers)).toEqual({ wrong_code: 5, too_often: 3 });
  expect(await inTurn(1).post('/session', { identity, code })).toMatchObject(
    refused(429, 'too_often'),
  );
});

test('an account gets ten wrong invite codes at two servers together', async () => {
  const account = await signIn(servers[0]);
  const answers = await many(12, (turn) =>
    inTurn(turn, account).post('/companies/join', { inviteCode: 'AAAAAA', name: 'Ana' }),
  );
  expect(tally(answers)).toEqual({ invalid_invite: 10, too_often: 2 });
});
