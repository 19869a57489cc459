import { beforeEach, expect, test } from 'vitest';
import { DAY } from '../src/platform/durations';
import { refused } from './support/client';
import { addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker;
beforeEach(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner);
});

const spend = (amount) => worker.post('/ledger', { type: 'expense', category: 'fuel', amount });
const amountsOf = ({ items }) => items.map(({ amount }) => amount);

test('field case 14: amounts are stored as typed and add up exactly', async () => {
  for (const amount of [82.49, 77.99, 70.46]) await spend(amount);
  expect(amountsOf(await worker.get('/ledger'))).toEqual([70.46, 77.99, 82.49]);
  expect(await worker.get('/today')).toMatchObject({ expenses: 230.94, cashInHand: -230.94 });
});

test('an edit and a deletion keep their history', async () => {
  const { id } = await spend(30);
  expect(await worker.patch(`/ledger/${id}`, { amount: 28 })).toMatchObject({ id, amount: 28 });
  expect(amountsOf(await worker.get('/ledger'))).toEqual([28]);
  await worker.delete(`/ledger/${id}`);
  expect(amountsOf(await worker.get('/ledger'))).toEqual([]);
  expect((await owner.get(`/money-events/${id}`)).rows.map(({ amount }) => amount)).toEqual([
    30, -30, 28, -28,
  ]);
});

test('an automatic entry is locked, and a typed one of the same category is not', async () => {
  await deliverNew(owner, worker, { courierFee: 0 });
  const { items } = await worker.get('/ledger');
  expect(items).toMatchObject([{ type: 'income', category: 'delivery', method: 'cash' }]);
  expect(await owner.try.delete(`/ledger/${items[0].id}`)).toMatchObject(
    refused(409, 'entry_locked'),
  );

  const typed = await worker.post('/ledger', { type: 'income', category: 'delivery', amount: 7 });
  await worker.patch(`/ledger/${typed.id}`, { amount: 8 });
  const handoff = await worker.post('/handoffs');
  expect((await owner.get(`/handoffs/${handoff.id}`)).lines).toMatchObject([
    { source: 'deliveries', amount: 50 },
    { source: 'income', amount: 8 },
  ]);
});

test("a closed shift's entry changes only by a correction, dated today beside the original", async () => {
  const { id } = await spend(500);
  await worker.post(`/shifts/${worker.shift.id}/close`);
  expect(await worker.try.patch(`/ledger/${id}`, { amount: 50 })).toMatchObject(
    refused(409, 'shift_closed'),
  );
  expect(await owner.try.delete(`/ledger/${id}`)).toMatchObject(refused(409, 'shift_closed'));
  server.clock.advance(DAY);

  await owner.post(`/money-events/${id}/corrections`, { amount: 50, reason: 'One zero too many' });

  expect(amountsOf(await worker.get('/ledger'))).toEqual([50, -500, 500]);
  expect(await worker.get('/today')).toMatchObject({ expenses: -450, cashInHand: -50 });
});

test("a worker credits no earning and reads no colleague's ledger", async () => {
  const colleague = await addWorker(owner);
  const { id } = await spend(30);
  const answers = await Promise.all([
    colleague.try.post('/ledger', {
      type: 'earning',
      category: 'bonus',
      amount: 5,
      memberId: colleague.id,
    }),
    colleague.try.get(`/ledger/${id}`),
    colleague.try.delete(`/ledger/${id}`),
    colleague.try.get(`/ledger?memberId=${worker.id}`),
    colleague.try.get(`/ledger?shiftId=${worker.shift.id}`),
  ]);
  expect(answers).toMatchObject(answers.map(() => refused(403, 'access_denied')));
});
