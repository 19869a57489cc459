import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSettings, SETTINGS } from '../src/platform/settings';
import { runBuilt, startBuiltServer } from './support/built-server';
import { addWorker, createCompany, deliverNew } from './support/company';

let server;
beforeAll(async () => void (server = await startBuiltServer()));
afterAll(() => server.stop());

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/tallyrun'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'two words'],
  ['DATA_DIR', ''],
  ['SMTP_URL', '127.0.0.1:25'],
  ['MAIL_FROM', 'Tallyrun'],
  ['SMS_GATEWAY_URL', 'gateway'],
  ['TRUST_PROXY', 'perhaps'],
  ['TRUST_PROXY', '10.0.0.0/99'],
])('%s=%s is refused in one line that names it', (name, value) => {
  expect(() => readSettings(SETTINGS, { ...server.settings, [name]: value })).toThrow(
    new RegExp(`^${name} [^\\n]+$`),
  );
});

test.each([
  ['DATABASE_URL', 'is missing', () => ''],
  ['DATABASE_URL', 'names no database', ({ DATABASE_URL }) => `${DATABASE_URL}_gone`],
  ['PORT', 'is taken', () => new URL(server.url).port],
])('the built server stops with one line when %s %s', async (name, _, valueOf) => {
  const { exitCode, stderr } = await runBuilt('main', {
    ...server.settings,
    [name]: valueOf(server.settings),
  });
  expect([exitCode, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(name)]]);
});

test('books:check passes, and fails on a balance that was tampered with', async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  await deliverNew(owner, worker);
  const check = () => runBuilt('books-check', { DATABASE_URL: server.settings.DATABASE_URL });
  expect(await check()).toMatchObject({
    exitCode: 0,
    stdout: 'Companies checked: 1. Mismatches: 0.\n',
  });

  await server.sql(`update balances set amount = amount - 0.01 where account = 'cash'`);

  expect(await check()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(
      `cash balance of ${worker.id} is 49.99, but its rows give 50.00`,
    ),
  });
});
