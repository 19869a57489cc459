import { expect, test } from 'vitest';
import { seededChance } from '../../../dev/server/town/chance';
import { picture } from '../support/pictures';
import { useServer } from '../support/server';
import { FATES, startProxy } from './flaky-proxy';
import { launchApp, newPhone } from './phone';
import { planShift, prepareShift } from './shift-plan';

const SEEDS = Array.from({ length: Number(process.env.FAULT_SEEDS ?? 3) }, (_, n) => n + 1);
const SEEDS_A_SHIFT = 10;
const FAULT_RATE = 0.35;
const RESTART_RATE = 0.05;

const server = useServer();

// Neighbouring seeds would start alike, so they are spread out first.
const seeded = (seed) => seededChance(seed * 1_000_003);

async function queue(app, phone, write) {
  if (write.file) {
    const width = Number(write.file.name.split('-')[1]);
    phone.files.set(write.file.name, await picture(width, 8).jpeg().toBuffer());
  }
  await app.outbox.add(write);
}

/** All that a shift leaves behind, without the ids and the times of arrival. */
async function booksOf({ owner, worker, car }) {
  const rowsOf = (statement) => server.sql(statement, [owner.company.id]);
  const { cashInHand, earningsOwed, goodsInHand } = await owner.get(`/members/${worker.id}`);
  return {
    standing: { cashInHand, earningsOwed, goodsInHand },
    totals: (await owner.get('/command')).totals,
    summaries: (await owner.get('/shifts')).items.map(({ summary }) => summary),
    handoffs: (await owner.get('/handoffs')).items.map(({ expected }) => expected),
    mileage: (await owner.get(`/vehicles/${car.id}`)).mileage,
    money: await rowsOf(`
      select m.kind, m.cause, m.amount, m.method, m.category, m.late, m.occurred_at,
        m.receipt_key is not null as has_receipt, c.name
      from journal m left join customers c on c.id = m.customer_id
      where m.company_id = $1 order by m.seq`),
    steps: await rowsOf(`
      select o.number, o.status, o.proof_photo_key is not null as has_photo, e.action, e.occurred_at
      from timeline e join orders o on o.id = e.order_id
      where o.company_id = $1 and e.action not in ('create', 'assign') order by e.id`),
    uploads: await rowsOf('select count(*) from media where company_id = $1'),
  };
}

async function workOnline(shiftSeed) {
  const team = await prepareShift(server);
  const phone = newPhone();
  const app = await launchApp(phone, server.url, team.worker);
  for (const write of planShift(team, seeded(shiftSeed))) await queue(app, phone, write);
  await app.drained();
  expect(app.items()).toHaveLength(200);
  expect(app.unsent()).toEqual([]);
  return booksOf(team);
}

async function workThroughFaults(shiftSeed, seed) {
  const team = await prepareShift(server);
  const phone = newPhone();
  const [network, pace] = [seeded(seed), seeded(seed + 1000)];
  const faults = Object.keys(FATES).filter((fate) => fate !== 'arrives');
  const met = { faults: 0, restarts: 0 };
  let running;
  const launch = () => launchApp(phone, proxy.url, team.worker);
  const proxy = await startProxy(server.url, () => {
    // The app dies with this request on its way, but never while it is still saving a write.
    if (network() < RESTART_RATE) {
      running = running.then((app) => (app.kill(), launch()));
      met.restarts++;
    }
    if (network() >= FAULT_RATE) return 'arrives';
    met.faults++;
    return faults[Math.floor(network() * faults.length)];
  });
  running = launch();

  async function sendAll() {
    for (let app = await running; app.unsent().length > 0; app = await running) {
      // Five 500s ask for the user, who taps "Try again". Nothing else may.
      for (const { key, problem } of app.unsent().filter((item) => item.problem)) {
        expect(problem.code).toBe('server_error');
        running = running.then(async (current) => (await current.outbox.retry(key), current));
      }
      await (await running).drained();
    }
  }

  for (const write of planShift(team, seeded(shiftSeed))) {
    await (running = running.then(async (app) => (await queue(app, phone, write), app)));
    if (pace() < 0.1) await sendAll();
  }
  await sendAll();
  await proxy.stop();
  return { books: await booksOf(team), met };
}

const booksOnline = {};

test.concurrent.each(SEEDS)(
  'seed %i: a 200-write shift through faults and restarts leaves the books of the same shift online',
  async (seed) => {
    const shiftSeed = Math.ceil(seed / SEEDS_A_SHIFT);
    const [online, { books, met }] = await Promise.all([
      (booksOnline[shiftSeed] ??= workOnline(shiftSeed)),
      workThroughFaults(shiftSeed, seed),
    ]);
    console.info(`seed ${seed}: ${met.faults} faults, ${met.restarts} restarts`);
    expect(Math.min(met.faults, met.restarts)).toBeGreaterThan(0);
    expect(online.money.length).toBeGreaterThan(150);
    expect(books).toEqual(online);
  },
);

test('after all those shifts, every balance equals its rows', async () => {
  expect(await server.bookMismatches()).toEqual([]);
});
