import { afterEach, beforeEach, expect, test } from 'vitest';
import { MINUTE } from '../src/platform/durations';
import { refused } from './support/client';
import { addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker;
beforeEach(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner, { cashLimit: 150 });
  await deliverNew(owner, worker, { amountToCollect: 200 });
});
afterEach(async () => expect(await server.bookMismatches()).toEqual([]));

const FUEL = { type: 'expense', category: 'fuel', amount: 30 };
const confirm = ({ id }, counted, more) =>
  owner.post(`/handoffs/${id}/confirm`, { counted, ...more });
const alertKinds = async () => (await owner.get('/command')).alerts.map(({ kind }) => kind).sort();

async function holdings() {
  const { cashInHand, differences } = await owner.get(`/members/${worker.id}`);
  return { cashInHand, differences, desk: (await owner.get('/desk')).balance };
}

/** The time on a phone that will sync later. */
function aMomentAgo() {
  const occurredAt = server.clock.now();
  server.clock.advance(MINUTE);
  return { occurredAt, shiftId: worker.shift.id };
}

test('a shortage empties the cash in hand, clears the alerts and docks no pay', async () => {
  const handoff = await worker.post('/handoffs');
  expect(await alertKinds()).toEqual(['cash_limit', 'handoff_pending']);
  expect(await confirm(handoff, 190)).toMatchObject({
    status: 'confirmed',
    expected: 200,
    difference: -10,
    confirmedBy: owner.id,
  });
  expect(await holdings()).toEqual({ cashInHand: 0, differences: -10, desk: 190 });
  expect(await worker.get('/today')).toMatchObject({ profit: 195, earningsOwed: 5 });
  expect(await alertKinds()).toEqual([]);
  expect(await worker.try.post(`/handoffs/${handoff.id}/cancel`)).toMatchObject(
    refused(409, 'wrong_status'),
  );
});

test('field case 6: an expense queued before the shift end and the hand-off is in both', async () => {
  const [spentAt, endedAt, offeredAt] = [aMomentAgo(), aMomentAgo(), aMomentAgo()];
  await worker.post('/ledger', { ...FUEL, ...spentAt });
  expect((await worker.post(`/shifts/${worker.shift.id}/close`, endedAt)).summary.expenses).toBe(
    30,
  );
  expect((await worker.post('/handoffs', offeredAt)).expected).toBe(170);
});

test.each([
  [true, { cashInHand: 0, differences: 0, desk: 170 }],
  [false, { cashInHand: -30, differences: -30, desk: 170 }],
])(
  'with an expense since the start, spentFromThisCash %s leaves %j',
  async (spentFromThisCash, left) => {
    const handoff = await worker.post('/handoffs');
    await worker.post('/ledger', FUEL);
    await confirm(handoff, 170, { spentFromThisCash });
    expect(await holdings()).toEqual(left);
  },
);

test('the lines of a hand-off explain the change that was carried over and kept', async () => {
  await confirm(await worker.post('/handoffs', { amount: 180 }), 180);
  await deliverNew(owner, worker);
  await deliverNew(owner, worker, { amountToCollect: 80 }, { method: 'card' });
  const { id } = await worker.post('/handoffs', { amount: 65 });
  expect(await owner.get(`/handoffs/${id}`)).toMatchObject({
    cardTotal: 80,
    lines: [
      { source: 'carried_over', amount: 20 },
      { source: 'deliveries', amount: 50 },
      { source: 'kept', amount: -5 },
    ],
  });
});

test.each([
  [250, { cashInHand: 0, differences: 0 }],
  [230, { cashInHand: 20, differences: 0 }],
  [260, { cashInHand: 0, differences: 10 }],
  [190, { cashInHand: 50, differences: -10 }],
])('50 that syncs after a count of %i against 200 leaves %j', async (counted, left) => {
  const collectedAt = aMomentAgo();
  const handoff = await confirm(await owner.post('/handoffs', { memberId: worker.id }), counted);
  await deliverNew(owner, worker, {}, collectedAt);
  expect(await holdings()).toEqual({ ...left, desk: counted });
  expect((await owner.get('/handoffs')).items).toEqual([handoff]);
});

test('late cash explains an overage only while both stand, and newer cash never does', async () => {
  const collectedAt = aMomentAgo();
  const handoff = await owner.post('/handoffs', { memberId: worker.id });
  const late = await deliverNew(owner, worker, {}, collectedAt);
  await deliverNew(owner, worker, { amountToCollect: 7 }, aMomentAgo());
  await confirm(handoff, 257);
  expect(await holdings()).toEqual({ cashInHand: 7, differences: 7, desk: 257 });

  await owner.post(`/orders/${late.id}/corrections`, { collectedAmount: 20, reason: 'Typo' });
  expect(await holdings()).toEqual({ cashInHand: 7, differences: 37, desk: 257 });

  await owner.post(`/handoffs/${handoff.id}/corrections`, { counted: 200, reason: 'Recounted' });
  expect(await holdings()).toEqual({ cashInHand: 27, differences: 0, desk: 200 });
});
