import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refused } from './support/client';
import { addOrder, addWorker, createCompany } from './support/company';
import { useServer } from './support/server';

const server = useServer();

const many = (count, make) => Promise.all(Array.from({ length: count }, make));
const claim = (worker, order) =>
  worker.try.post(`/orders/${order.id}/claim`, { version: order.version });
const countOf = (answers, outcome) =>
  answers.filter(({ status, body }) => (body.code ?? status) === outcome).length;

test('50 simultaneous claims of one order have one winner', async () => {
  const owner = await createCompany(server);
  const workers = await many(50, () => addWorker(owner));
  const order = await addOrder(owner);

  const answers = await Promise.all(workers.map((worker) => claim(worker, order)));

  expect([countOf(answers, 200), countOf(answers, 'already_taken')]).toEqual([1, 49]);
  const winner = workers[answers.findIndex(({ status }) => status === 200)];
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({
    status: 'assigned',
    assigneeId: winner.id,
  });
});

test('a worker with a limit of 3 who claims 20 at once gets 3', async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const orders = await many(20, () => addOrder(owner));

  const answers = await Promise.all(orders.map((order) => claim(worker, order)));

  expect([countOf(answers, 200), countOf(answers, 'order_limit')]).toEqual([3, 17]);
  expect((await owner.get('/orders?status=assigned')).items).toHaveLength(3);
});

test.each([
  ['with one key', () => ({ 'idempotency-key': 'the-same' }), 20],
  ['with a new key each time', () => ({ 'idempotency-key': randomUUID() }), 1],
])('one delivery sent 20 times at once %s books once', async (_, headers, successes) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const order = await addOrder(owner, { assigneeId: worker.id });
  const proof = { recipientName: 'M. Weber', collectedAmount: 30 };

  const answers = await many(20, () =>
    worker.try.post(`/orders/${order.id}/deliver`, proof, headers()),
  );

  expect(countOf(answers, 200)).toBe(successes);
  expect(await worker.get('/today')).toMatchObject({
    income: 30,
    earnings: 5,
    cashInHand: 30,
    delivered: 1,
  });
  expect((await owner.get(`/debts/${order.customerId}`)).balance).toBe(20);
});

test.each([
  [{ canClaim: false }, 'cannot_claim'],
  [{ onShift: false }, 'no_shift'],
  [{ maxActiveOrders: 0 }, 'order_limit'],
])('a worker with %o is refused with %s', async (settings, code) => {
  const owner = await createCompany(server);
  expect(await claim(await addWorker(owner, settings), await addOrder(owner))).toMatchObject(
    refused(403, code),
  );
});

test('a claim of an order that changed since it was read is refused', async () => {
  const owner = await createCompany(server);
  const order = await addOrder(owner);
  await owner.patch(`/orders/${order.id}`, { courierFee: 1 });
  expect(await claim(await addWorker(owner), order)).toMatchObject(refused(409, 'already_taken'));
});

test("the pool withholds the customer and the door note until the order is the worker's", async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const customer = { name: 'Corner Café', phone: '+49 30 23125001' };
  await addOrder(owner, { customer, assigneeId: worker.id });
  const order = await addOrder(owner, { customer, note: 'Side door' });

  expect((await worker.get('/orders?status=open')).items).toMatchObject([
    { customer: null, note: null },
  ]);
  expect(await worker.get(`/orders/${order.id}`)).toMatchObject({
    customer: null,
    note: null,
    customerBalance: null,
  });
  expect((await worker.get('/orders?status=open&q=corner')).items).toEqual([]);
  expect((await claim(worker, order)).body).toMatchObject({ customer, note: 'Side door' });
});
