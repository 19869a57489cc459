import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { SERVER_PATIENCE } from '../../src/database/patience';
import { prepareSite, runBuilt, spawnServer } from '../support/built-server';
import { apiClient, refused } from '../support/client';
import { addWorker, createCompany, newEmail } from '../support/company';
import { startDatabaseLink } from './database-link';
import { startLoad } from './load';

const EVENTUALLY = { timeout: 30_000 };
// The address overrides each of the server's timeouts, so that the test need not sit them out.
const SHORT_PATIENCE = new URLSearchParams(
  Object.keys(SERVER_PATIENCE).map((name) => [name, 3000]),
);

const server = {};
const acknowledged = [];
let site, link, owner, workers;

async function start(options = '') {
  const settings = { ...site.settings, DATABASE_URL: `${link.url}?${options}` };
  Object.assign(server, site, await spawnServer(settings, { quiet: true }));
}

const restart = (options) => server.end('SIGKILL').then(() => start(options));

beforeAll(async () => {
  site = await prepareSite();
  link = await startDatabaseLink(site.database.url);
  await start();
  owner = await createCompany(server);
  workers = await Promise.all(Array.from({ length: 6 }, () => addWorker(owner)));
});
afterAll(() => server.end('SIGKILL').then(link.stop).then(site.clear));

/** A restarted server has a new port. */
const as = ({ token } = {}) => apiClient(server.url, token);

/** Lets a fault strike under load, checks the books after it, and gives what phones saw of it. */
async function setbacksFrom(fault) {
  const load = startLoad(server, owner, workers);
  await load.runFor(12);
  await fault();
  await load.runFor(12);
  await load.finish();
  acknowledged.push(...load.rounds);

  const stored = async (statement) => (await site.sql(statement)).map(({ id }) => id).sort();
  const told = (id) => acknowledged.map((round) => round[id]).sort();
  expect(await stored('select id from orders')).toEqual(told('orderId'));
  expect(await stored(`select order_id as id from journal where category = 'delivery'`)).toEqual(
    told('orderId'),
  );
  expect(await stored(`select event_id as id from journal where category = 'tip'`)).toEqual(
    told('tipId'),
  );
  const cash = (await as(owner).get('/members')).items.reduce(
    (sum, one) => sum + one.cashInHand,
    0,
  );
  expect(cash).toBe(11 * acknowledged.length);
  expect(await runBuilt('books-check', site.settings)).toMatchObject({ exitCode: 0 });
  return [...load.setbacks];
}

test('a server that is killed under load loses no acknowledged write and books none twice', async () => {
  expect(await setbacksFrom(restart)).toEqual(['no answer']);
});

test('a server that is cut off from its database answers 503, and recovers by itself', async () => {
  const setbacks = await setbacksFrom(async () => {
    await link.cut();
    const answers = await Promise.all([
      as().try.get('/health'),
      as().try.post('/session/code', { identity: newEmail() }),
      as(owner).try.get('/command'),
    ]);
    link.restore();
    expect(answers).toMatchObject(answers.map(() => refused(503, 'unavailable')));
  });
  expect(setbacks).toEqual([503]);
  await as().post('/session/code', { identity: newEmail() });
});

test('a logged fault holds no token, code, phone number or address', async () => {
  const identity = newEmail();
  const customer = { name: 'Marta Quill', phone: '+49 151 23456789' };
  const order = { customer, address: '7 Hidden Row', amountToCollect: 1, courierFee: 1 };
  await as().post('/session/code', { identity });
  const code = site.codeFor(identity);
  await site.sql(`
    create function blurt() returns trigger language plpgsql as 'begin raise exception ''%'', new; end';
    create trigger blurt before insert on customers for each row execute function blurt();
    create trigger blurt before insert on users for each row execute function blurt()`);
  onTestFinished(() => site.sql('drop function blurt cascade'));

  const answers = [
    await as(owner).try.post('/orders', order),
    await as().try.post('/session', { identity, code }),
  ];

  expect(answers).toMatchObject(answers.map(() => refused(500, 'server_error')));
  await expect.poll(() => server.logged.join('').match(/"P0001"/g), EVENTUALLY).toHaveLength(2);
  const told = server.logged.join('') + JSON.stringify(answers);
  for (const secret of [owner.token, identity, 'Quill', '23456789', 'Hidden Row']) {
    expect(told).not.toContain(secret);
  }
  expect(told.replaceAll(/"(time|pid)":\d+/g, '')).not.toContain(code);
});

test('SIGTERM finishes the request under way, takes no new one, and exits', async () => {
  const blocker = new pg.Client(site.database.url);
  await blocker.connect();
  await blocker.query('begin; lock table customers');
  const underWay = as(owner).try.post('/customers', { name: 'Last in' });
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => site.sql(waiting), EVENTUALLY).not.toEqual([]);

  const exited = server.end('SIGTERM');
  await expect
    .poll(
      () =>
        as()
          .try.get('/health')
          .catch(() => 'closed'),
      EVENTUALLY,
    )
    .toBe('closed');
  await blocker.end();

  expect(await underWay).toMatchObject({ status: 200, body: { name: 'Last in' } });
  expect(await exited).toEqual([0, null]);
});

describe('with short timeouts', () => {
  beforeAll(() => restart(SHORT_PATIENCE));

  test('connections that go silent are given up, and the locks that they held are freed', async () => {
    expect(await setbacksFrom(link.silence)).toEqual([503]);
  });

  test('a statement that outlasts the timeout gets 503, unless it closes a company', async () => {
    const closing = await createCompany(server, { name: 'Vast' });
    await site.sql(`
    create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(3.5); return null; end';
    create trigger dawdle after update of name or delete on companies for each row execute function dawdle()`);

    const answers = await Promise.all([
      as(owner).try.patch('/company', { name: 'Slow' }),
      closing.try.post('/company/close', { name: 'Vast' }),
    ]);

    expect(answers).toMatchObject([refused(503, 'unavailable'), { status: 200 }]);
  });
});
