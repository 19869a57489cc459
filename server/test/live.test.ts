import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LIVE, TOPICS } from '@tallyrun/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { Database } from '../src/database/database';
import { ChangeRelay } from '../src/live/change-relay';
import { DAY } from '../src/platform/durations';
import {
  addOrder,
  addVehicle,
  addWorker,
  createCompany,
  deliverNew,
  signIn,
} from './support/company';
import { startServer, useServer } from './support/server';

const server = useServer();

const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 10 });

function connect({ url }, hello) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
  socket.on('open', () => socket.send(hello));
  onTestFinished(() => socket.terminate());
  return { socket, closed: once(socket, 'close').then(([code]) => code) };
}

const commit = (changes) => server.app.get(Database).changes.next(changes);

/** A socket past its greeting, and the topics that it has heard since. */
async function listen({ token }, to = server) {
  const line = connect(to, JSON.stringify({ token }));
  const [greeting] = await once(line.socket, 'message');
  expect(JSON.parse(greeting)).toEqual({ topics: TOPICS });
  const heard = new Set();
  line.socket.on('message', (text) => JSON.parse(text).topics.forEach((topic) => heard.add(topic)));
  const hears = (...topics) =>
    eventually(() => expect([...heard]).toEqual(expect.arrayContaining(topics)));
  return { ...line, heard, hears };
}

/** Gives all that each line has heard, once a last change has shown that no more is on its way. */
async function drain(companyIds, ...lines) {
  commit(companyIds.map((companyId) => ({ companyId, topic: 'company', memberId: null })));
  await Promise.all(lines.map((line) => line.hears('company')));
  return lines.map(({ heard }) => {
    const topics = [...heard].filter((topic) => topic !== 'company').sort();
    heard.clear();
    return topics;
  });
}

async function startSecondServer() {
  const second = await startServer({ settings: { DATABASE_URL: server.settings.DATABASE_URL } });
  onTestFinished(() => second.stop());
  return second;
}

test('a socket tells no one of what they could not read', async () => {
  const [owner, rival] = await Promise.all([createCompany(server), createCompany(server)]);
  const [ana, ben, suspended] = await Promise.all([
    addWorker(owner),
    addWorker(owner),
    addWorker(owner, { onShift: false, status: 'suspended' }),
  ]);
  const lines = await Promise.all([owner, ana, ben, suspended, rival].map((who) => listen(who)));
  const heardByEach = () => drain([owner.company.id, rival.company.id], ...lines);
  await heardByEach();

  await deliverNew(owner, ana);
  await ana.post(`/members/${ana.id}/ping`, { lat: 50.77, lng: 6.08 });
  expect(await heardByEach()).toEqual([
    ['alerts', 'money', 'orders', 'positions'],
    ['alerts', 'money', 'orders'],
    [],
    [],
    [],
  ]);

  await addOrder(owner);
  await addVehicle(owner);
  expect(await heardByEach()).toEqual([
    ['orders', 'pool', 'vehicles'],
    ['pool', 'vehicles'],
    ['pool', 'vehicles'],
    ['vehicles'],
    [],
  ]);
});

test('a worker who is suspended while listening hears no more of the pool', async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const line = await listen(worker);
  await owner.patch(`/members/${worker.id}`, { status: 'suspended' });
  await line.hears(...TOPICS);
  line.heard.clear();

  await addOrder(owner);
  expect(await drain([owner.company.id], line)).toEqual([[]]);
});

test('a socket needs the token of a member, in a small first message', async () => {
  const { token } = await signIn(server);
  for (const hello of ['', 'null', '{"token":1}', '{"token":"wrong"}', JSON.stringify({ token })])
    expect(await connect(server, hello).closed).toBe(LIVE.refusedCode);
  expect(await connect(server, 'x'.repeat(1000)).closed).toBe(1009);
  expect(server.logged).toEqual([]);
});

test('signing out closes that socket, and not the one on another phone', async () => {
  const owner = await createCompany(server);
  const tablet = await signIn(server, owner.identity);
  const [phoneLine, tabletLine] = [await listen(owner), await listen(tablet)];

  await owner.delete('/session');
  expect(await phoneLine.closed).toBe(LIVE.refusedCode);
  await addOrder(tablet);
  await tabletLine.hears('pool');
});

test('a socket closes when its membership ends', async () => {
  const owner = await createCompany(server);
  const workers = await Promise.all([1, 2, 3, 4].map(() => addWorker(owner, { onShift: false })));
  const lines = await Promise.all(workers.map((worker) => listen(worker)));
  const endings = [
    (worker) => worker.delete('/me/membership'),
    (worker) => worker.delete('/me'),
    (worker) => owner.delete(`/members/${worker.id}`),
    () => owner.post('/company/close', { name: owner.company.name }),
  ];
  for (const [index, end] of endings.entries()) {
    await end(workers[index]);
    expect(await lines[index].closed).toBe(LIVE.refusedCode);
  }
});

test('a socket closes when its sign-in runs out', async () => {
  const line = await listen(await createCompany(server));
  server.clock.advance(181 * DAY);
  onTestFinished(() => server.clock.advance(-181 * DAY));
  await server.sweep();
  expect(await line.closed).toBe(LIVE.refusedCode);
});

test('two servers on one database share changes, however many, and after losing it', async () => {
  const second = await startSecondServer();
  const owner = await createCompany(server);
  const line = await listen(owner, second);
  await addOrder(owner);
  await line.hears('orders', 'pool');

  const companyId = randomUUID();
  const relayed = [];
  second.app.get(ChangeRelay).batches.subscribe((batch) => {
    relayed.push(...batch.filter((change) => change.companyId === companyId));
  });
  const many = Array.from({ length: 500 }, () => ({
    companyId,
    topic: 'positions',
    memberId: randomUUID(),
  }));
  commit([...many, ...many]);
  await eventually(() => expect(relayed).toEqual(many));

  await server.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'tallyrun_changes'`);
  await line.hears(...TOPICS);
  await eventually(() => {
    commit(many.slice(0, 1));
    expect(relayed.length).toBeGreaterThan(many.length);
  });
});

test('a server carries 1,000 sockets, and closes them all when it stops', async () => {
  const second = await startServer({ settings: { DATABASE_URL: server.settings.DATABASE_URL } });
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const lines = [];
  while (lines.length < 1000)
    lines.push(...(await Promise.all(Array.from({ length: 100 }, () => listen(worker, second)))));

  await addOrder(owner);
  await eventually(() => expect(lines.filter(({ heard }) => heard.has('pool')).length).toBe(1000));
  await second.stop();
  await Promise.all(lines.map((line) => line.closed));
});
