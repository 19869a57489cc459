import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY } from '../src/platform/durations';
import { addOrder, addWorker, createCompany, deliverNew, signIn } from './support/company';
import { useServer } from './support/server';

const server = useServer();

const alertsOf = async (reader) => (await reader.get('/alerts')).items;
const kindsOf = async (reader) => (await alertsOf(reader)).map(({ kind }) => kind);
const idsOf = async (reader) => (await alertsOf(reader)).map(({ id }) => id);

async function quietTeam(rights) {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, rights);
  await worker.post('/alerts/dismiss', { ids: await idsOf(worker) });
  return { owner, worker };
}

test('joining alerts the owner until rights are given, and then the worker', async () => {
  const owner = await createCompany(server);
  const worker = await signIn(server);
  const { inviteCode } = owner.company;
  const { member } = await worker.post('/companies/join', { inviteCode, name: 'Ana Ruiz' });
  expect(await alertsOf(owner)).toMatchObject([{ kind: 'member_joined', memberName: 'Ana Ruiz' }]);
  expect(await alertsOf(worker)).toEqual([]);

  await owner.patch(`/members/${member.id}`, { canClaim: true, canHandleCash: true });
  expect(await kindsOf(owner)).toEqual([]);
  expect(await kindsOf(worker)).toEqual(['rights_changed']);
});

test('the cash limit alerts once, cannot be dismissed, and clears with the hand-off', async () => {
  const { owner, worker } = await quietTeam({ cashLimit: 50 });
  await deliverNew(owner, worker);
  expect(await kindsOf(owner)).toEqual([]);

  await deliverNew(owner, worker, { amountToCollect: 0.01 });
  const ids = await idsOf(owner);
  await owner.post('/alerts/read', { ids });
  await owner.post('/alerts/dismiss', { ids });
  await deliverNew(owner, worker, { amountToCollect: 10 });
  expect(await owner.get('/alerts')).toMatchObject({
    unread: 0,
    items: [{ id: ids[0], kind: 'cash_limit', values: { cashInHand: 60.01, cashLimit: 50 } }],
  });

  const handoff = await worker.post('/handoffs', {});
  await owner.post(`/handoffs/${handoff.id}/confirm`, { counted: 60.01 });
  expect(await kindsOf(owner)).toEqual([]);
  expect(await kindsOf(worker)).toEqual(['handoff_confirmed']);
});

test("a worker's alerts about an order clear when their cause does", async () => {
  const { owner, worker } = await quietTeam();
  const path = `/orders/${(await addOrder(owner, { assigneeId: worker.id })).id}`;
  expect(await kindsOf(worker)).toEqual(['orders_assigned']);
  await owner.post(`${path}/assign`, { assigneeId: null });
  expect(await kindsOf(worker)).toEqual(['orders_taken_back']);
  await owner.post(`${path}/assign`, { assigneeId: worker.id });
  expect(await kindsOf(worker)).toEqual(['orders_assigned']);
  await worker.post(`${path}/pickup`, {});
  expect(await worker.get('/alerts')).toMatchObject({ items: [], unread: 0 });

  await owner.post(`${path}/cancel`, {});
  await server.sweep();
  expect(await kindsOf(worker)).toEqual(['orders_cancelled']);
  await worker.post(`${path}/return`, {});
  expect(await kindsOf(worker)).toEqual([]);
});

test("nobody can read or dismiss another's alerts, and one that is gone is no fault", async () => {
  const owner = await createCompany(server);
  const [ana, ben] = [await addWorker(owner), await addWorker(owner)];
  const ids = [...(await idsOf(ana)), randomUUID()];
  for (const other of [owner, ben]) {
    await other.post('/alerts/read', { ids });
    await other.post('/alerts/dismiss', { ids });
  }
  expect(await ana.get('/alerts')).toMatchObject({ unread: 1, items: [{ id: ids[0] }] });
});

test('alerts of events are swept after 14 days, and those that stand are not', async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { cashLimit: 10 });
  await deliverNew(owner, worker);
  await worker.post(`/shifts/${worker.shift.id}/close`, {});

  server.clock.advance(13 * DAY);
  await server.sweep();
  expect(await kindsOf(worker)).toEqual(['rights_changed']);
  server.clock.advance(DAY);
  await server.sweep();
  expect(await kindsOf(worker)).toEqual([]);
  expect(await kindsOf(owner)).toEqual(['cash_limit']);
});
