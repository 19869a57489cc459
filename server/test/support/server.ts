import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, inject } from 'vitest';
import { auditBooks } from '../../src/books/audit';
import { createApp } from '../../src/create-app';
import { Database } from '../../src/database/database';
import { openStorage } from '../../src/platform/storage';
import { Sweeps } from '../../src/platform/sweeps';
import { createDatabase, runSql } from './databases';

/** Runs like a real clock from mid-morning on a fixed day, until a test moves it. */
function movableClock() {
  let offset = 0;
  const clock = {
    now: () => new Date(Date.now() + offset),
    set: (instant) => void (offset = Date.parse(instant) - Date.now()),
    advance: (milliseconds) => void (offset += milliseconds),
  };
  clock.set('2027-03-10T09:00:00Z');
  return clock;
}

/** The real server, in this process, on a database of its own. */
export async function startServer({ settings = {}, ...surroundings } = {}) {
  const database = settings.DATABASE_URL ? null : await createDatabase(inject('templateDatabase'));
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tallyrun-'));
  const allSettings = {
    DATABASE_URL: database?.url,
    DATA_DIR,
    TRUST_PROXY: 'loopback',
    ...settings,
  };
  const sent = [];
  const logged = [];
  const mailbox = { send: async (message) => void sent.push(message) };
  const clock = movableClock();
  const app = await createApp({
    settings: allSettings,
    clock,
    mailer: mailbox,
    sms: mailbox,
    storage: await openStorage(allSettings),
    log: { write: (line) => void (logged.push(line), process.stderr.write(line)) },
    ...surroundings,
  });
  await app.listen(0, '127.0.0.1');
  return {
    app,
    clock,
    sent,
    logged,
    settings: allSettings,
    url: await app.getUrl(),
    codeFor: (identity) => /\d{6}/.exec(sent.findLast(({ to }) => to === identity).text)[0],
    sql: (text, values) => runSql(allSettings.DATABASE_URL, text, values),
    sweep: () => app.get(Sweeps).run(),
    bookMismatches: async () => (await auditBooks(app.get(Database))).mismatches,
    async stop() {
      await app.close();
      await database?.drop();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}

/** One server for a test file. Each test makes its own company on it. */
export function useServer(options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop());
  return server;
}
