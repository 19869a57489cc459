import { beforeEach, expect, test } from 'vitest';
import { refused } from './support/client';
import { addOrder, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner;
beforeEach(async () => void (owner = await createCompany(server)));

const FARE = { type: 'income', category: 'fare', amount: 9 };

async function expectNoMoneyTaken(worker, { id, customerId }, code) {
  const answers = await Promise.all([
    worker.try.post(`/orders/${id}/deliver`, { recipientName: 'R', collectedAmount: 0 }),
    worker.try.post(`/debts/${customerId}/payments`, { amount: 5, method: 'card' }),
    worker.try.post('/ledger', FARE),
  ]);
  expect(answers).toMatchObject(answers.map(() => refused(403, code)));
}

test('a worker with no shift takes no money', async () => {
  const worker = await addWorker(owner, { onShift: false });
  await expectNoMoneyTaken(worker, await addOrder(owner, { assigneeId: worker.id }), 'no_shift');
});

test('a worker without the cash right takes no money, but delivers prepaid and is repaid expenses', async () => {
  const worker = await addWorker(owner, { canHandleCash: false });
  const float = (amount) =>
    owner.try.post('/desk/transfers', { kind: 'float', amount, memberId: worker.id });
  await expectNoMoneyTaken(
    worker,
    await addOrder(owner, { assigneeId: worker.id }),
    'cannot_handle_cash',
  );
  const byCard = await worker.post('/ledger', { ...FARE, method: 'card' });
  expect(await worker.try.patch(`/ledger/${byCard.id}`, { method: 'cash' })).toMatchObject(
    refused(403, 'cannot_handle_cash'),
  );

  expect((await deliverNew(owner, worker, { amountToCollect: 0 })).status).toBe('delivered');
  await worker.post('/ledger', { type: 'expense', category: 'parking', amount: 4 });
  expect(await float(4.01)).toMatchObject(refused(403, 'cannot_handle_cash'));
  await float(4);
  expect((await worker.get('/today')).cashInHand).toBe(0);
});

test('a suspended worker gets no pool and no new work, but can sync, return goods and hand off', async () => {
  const worker = await addWorker(owner);
  await deliverNew(owner, worker);
  const [active, goods, pooled] = await Promise.all(
    [worker.id, worker.id, null].map((assigneeId) => addOrder(owner, { assigneeId })),
  );
  await worker.post(`/orders/${goods.id}/refuse`, { reasonCode: 'not_home' });
  const occurredAt = server.clock.now();
  await owner.patch(`/members/${worker.id}`, { status: 'suspended' });

  await expectNoMoneyTaken(worker, active, 'suspended');
  expect((await worker.get('/orders?status=open')).items).toEqual([]);
  expect([
    await worker.try.get(`/orders/${pooled.id}`),
    await worker.try.post(`/orders/${pooled.id}/claim`, { version: pooled.version }),
    await worker.try.post(`/orders/${active.id}/pickup`),
    await owner.try.post(`/orders/${pooled.id}/assign`, { assigneeId: worker.id }),
    await owner.try.post(`/orders/${goods.id}/redeliver`),
  ]).toMatchObject([
    refused(403, 'access_denied'),
    refused(403, 'cannot_claim'),
    refused(403, 'suspended'),
    refused(409, 'worker_unavailable'),
    refused(409, 'worker_unavailable'),
  ]);

  await worker.post('/ledger', { ...FARE, occurredAt });
  await worker.post(`/orders/${goods.id}/return`);
  await worker.post(`/shifts/${worker.shift.id}/close`);
  expect((await worker.post('/handoffs')).expected).toBe(59);
  expect(await worker.get('/today')).toMatchObject({ cashInHand: 59, goodsInHand: 0 });
  expect(await worker.try.post('/shifts', { transport: 'foot' })).toMatchObject(
    refused(403, 'suspended'),
  );
});
