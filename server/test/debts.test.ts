import { beforeEach, expect, test } from 'vitest';
import { refused } from './support/client';
import { addOrder, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner;
beforeEach(async () => void (owner = await createCompany(server)));

test.each([
  [
    'one phone, written two ways',
    1,
    { name: 'Ana', phone: '+49 30 5555701' },
    { name: 'A. Ruiz', phone: '030/555 57 01' },
  ],
  [
    'one name and address, written two ways',
    1,
    { name: 'José', address: '5 Mill Lane' },
    { name: 'JOSE', address: '5,  mill lane.' },
  ],
  [
    'one name at two addresses',
    2,
    { name: 'Ana', address: '5 Mill Lane' },
    { name: 'Ana', address: '7 Mill Lane' },
  ],
  [
    'one name with two phones',
    2,
    { name: 'Ana', phone: '5555701' },
    { name: 'Ana', phone: '5555702' },
  ],
  ['one number in two countries', 2, { phone: '+49 612345678' }, { phone: '+34 612345678' }],
  ['only an address', 2, {}, {}],
])('two orders with %s make %i customer(s)', async (_, count, ...contacts) => {
  const orders = await Promise.all(
    contacts.map(({ address = '21 Mill Lane', ...customer }) =>
      addOrder(owner, { address, customer }),
    ),
  );
  expect(new Set(orders.map(({ customerId }) => customerId)).size).toBe(count);
});

test("a customer's history is signed, and adds up to their balance", async () => {
  const worker = await addWorker(owner);
  const { id, customerId } = await deliverNew(owner, worker, {}, { collectedAmount: 30 });
  await owner.post(`/debts/${customerId}/payments`, { amount: 12 });
  await owner.post(`/debts/${customerId}/adjustments`, { amount: -3, reason: 'Goodwill' });

  const { balance, items } = await owner.get(`/debts/${customerId}`);

  expect([balance, items.map(({ amount }) => amount)]).toEqual([5, [-3, -12, -30, 50]]);
  expect(items.at(-1)).toMatchObject({
    companyId: owner.company.id,
    customerId,
    orderId: id,
    createdAt: expect.any(String),
  });
  expect((await owner.get('/desk')).balance).toBe(12);
  expect(await worker.get(`/debts/${customerId}`)).toMatchObject({
    balance: 5,
    items: [{ amount: -30 }, { amount: 50 }],
  });
});

test('a worker deals only with the customers of their active orders and open shift', async () => {
  const [worker, colleague] = await Promise.all([
    addWorker(owner),
    addWorker(owner, { canHandleCash: false }),
  ]);
  const { customerId } = await deliverNew(owner, worker, {}, { collectedAmount: 30 });
  await worker.post(`/debts/${customerId}/payments`, { amount: 5 });
  expect((await worker.get('/debts')).items).toMatchObject([{ customerId, balance: 15 }]);
  await worker.post(`/shifts/${worker.shift.id}/close`);

  for (const outsider of [worker, colleague]) {
    expect((await outsider.get('/debts')).items).toEqual([]);
    expect(await outsider.try.get(`/debts/${customerId}`)).toMatchObject(
      refused(403, 'access_denied'),
    );
    expect(await outsider.try.post(`/debts/${customerId}/payments`, { amount: 5 })).toMatchObject(
      refused(403, 'access_denied'),
    );
  }
});
