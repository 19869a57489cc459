import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY } from '../../src/platform/durations';
import { addVehicle, addWorker, createCompany } from '../support/company';
import { useServer } from '../support/server';
import { Model, sums } from './model';
import { DAY_OF_MOVES, startShift, workTheDesk } from './moves';

const RUNS = Number(process.env.RANDOM_DAYS_RUNS ?? 3);
const CUSTOMERS = [randomUUID(), randomUUID()];

const server = useServer();

const cents = fc.integer({ min: 1, max: 20_000 });
const centsOrZero = fc.option(cents, { nil: 0, freq: 4 });
const dice = fc.record({
  sending: fc.constantFrom('once', 'again', 'twice at once'),
  a: cents,
  b: centsOrZero,
  c: centsOrZero,
  method: fc.constantFrom('cash', 'cash', 'card', 'transfer'),
  customer: fc.constantFrom(...CUSTOMERS),
  pick: fc.nat(300),
});
const { length } = DAY_OF_MOVES;
const plan = fc.shuffledSubarray(DAY_OF_MOVES, { minLength: length });
const randomDay = fc.record({
  plans: fc.tuple(plan, plan),
  // In each moment the owner and both workers act at once.
  moments: fc.array(fc.tuple(dice, dice, dice), { minLength: length, maxLength: length }),
});

/** Gives the record, or null after the refusal that was called for. */
const writer = (sending) => async (client, method, path, body, refusal) => {
  const key = { 'idempotency-key': randomUUID() };
  const send = () => client.try[method](path, body, key);
  const answers = await Promise.all(sending === 'twice at once' ? [send(), send()] : [send()]);
  if (sending === 'again') answers.push(await send());
  const [first] = answers;
  expect(first.body.code ?? first.status, `${method} ${path}`).toBe(refusal || 200);
  expect(answers.at(-1).body).toEqual(first.body);
  return refusal ? null : first.body;
};

const centsIn = (amounts) => amounts.reduce((sum, amount) => sum + Math.round(amount * 100), 0);

async function expectAlwaysTrue({ owner, workers, model }) {
  const [command, desk] = await Promise.all([owner.get('/command'), owner.get('/desk?limit=200')]);
  const ofToday = (facts) => {
    const { totals, differences } = sums(facts.filter(({ day }) => day === model.day));
    return { ...totals, differences: differences / 100 };
  };
  expect(command.totals).toMatchObject(ofToday(model.facts));
  expect(centsIn([desk.balance, ...command.workers.map(({ cashInHand }) => cashInHand)])).toBe(
    sums(model.facts).allCash,
  );
  expect(centsIn(desk.items.map(({ amount }) => amount)) / 100).toBe(desk.balance);

  const debts = (await owner.get('/debts')).items;
  for (const customer of CUSTOMERS) {
    const balance = debts.find(({ customerId }) => customerId === customer)?.balance ?? 0;
    expect(balance).toBe(sums(model.where('customer', customer)).debt / 100);
  }
  for (const worker of workers) {
    const theirs = model.where('worker', worker);
    const { cashInHand, owed } = sums(theirs);
    const balances = { cashInHand: cashInHand / 100, earningsOwed: owed / 100 };
    expect(command.workers.find(({ id }) => id === worker.id)).toMatchObject(balances);
    expect(await worker.get('/today')).toMatchObject({ ...balances, ...ofToday(theirs) });
  }
}

async function expectHistoryToAgree({ owner, workers, model }, dates) {
  const period = `from=${dates[0]}&to=${dates.at(-1)}`;
  const { totals } = sums(model.facts);
  expect(await owner.get(`/ledger/totals?${period}`)).toEqual(totals);
  expect(await owner.get(`/reports/summary?${period}`)).toMatchObject({
    totals,
    days: dates.map((date, day) => ({ date, ...sums(model.where('day', day)).totals })),
  });

  for (const [type, total] of Object.entries({
    income: 'income',
    expense: 'expenses',
    earning: 'earnings',
  })) {
    const { items } = await owner.get(`/ledger?type=${type}&limit=200`);
    expect(centsIn(items.map(({ amount }) => amount)) / 100).toBe(totals[total]);
  }
  for (const { id, summary } of (await owner.get('/shifts')).items) {
    expect(summary).toMatchObject(sums(model.where('shift', id)).totals);
  }
  for (const { car } of workers)
    expect((await owner.get(`/vehicles/${car.id}`)).mileage).toBe(car.mileage);
}

async function newTeam() {
  const owner = await createCompany(server);
  const team = { owner, workers: [], model: new Model() };
  for (const id of CUSTOMERS) await owner.post('/customers', { id, name: id });
  for (const rate of [1250, 333]) {
    const car = await addVehicle(owner, { plate: `R ${rate}`, costPerKm: rate / 10_000 });
    const worker = { ...(await addWorker(owner, { onShift: false })), car: { ...car, rate } };
    team.workers.push(worker);
  }
  return team;
}

async function liveThrough(randomDays) {
  const team = await newTeam();
  const using = ({ sending }) => ({ ...team, write: writer(sending) });
  const dates = [];
  for (const { plans, moments } of randomDays) {
    for (const worker of team.workers) await startShift(using({ sending: 'again' }), worker);
    dates.push((await team.owner.get('/today')).day.date);
    for (const [moment, [atTheDesk, ...inTheField]] of moments.entries()) {
      await Promise.all([
        workTheDesk(using(atTheDesk), atTheDesk),
        ...inTheField.map((roll, i) => plans[i][moment](using(roll), team.workers[i], roll)),
      ]);
      await expectAlwaysTrue(team);
    }
    server.clock.advance(DAY);
    team.model.day++;
  }
  await expectHistoryToAgree(team, dates);
}

test(
  'random days, with repeated and simultaneous writes, agree with an independent model',
  { timeout: RUNS * 30_000 },
  async () => {
    await fc.assert(fc.asyncProperty(fc.tuple(randomDay, randomDay), liveThrough), {
      seed: 2027,
      numRuns: RUNS,
      unbiased: true,
      endOnFailure: true,
    });
    expect(await server.bookMismatches()).toEqual([]);
  },
);
