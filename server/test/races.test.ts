import { afterEach, beforeEach, expect, test } from 'vitest';
import { addOrder, addVehicle, addWorker, createCompany, deliverNew } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker;
beforeEach(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner);
});
afterEach(async () => expect(await server.bookMismatches()).toEqual([]));

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

async function deliveriesAgainstCancellations(proof) {
  const outcomes = [];
  for (let round = 0; round < 12; round++) {
    const { id } = await addOrder(owner, { assigneeId: worker.id });
    const rivals = [
      () =>
        worker.try.post(`/orders/${id}/deliver`, {
          recipientName: 'R',
          collectedAmount: 50,
          ...proof,
        }),
      () => owner.try.post(`/orders/${id}/cancel`, {}),
    ];
    const answers = await Promise.all(
      (round % 2 ? rivals : rivals.reverse()).map((send) => send()),
    );
    outcomes.push(`${statusesOf(answers)} ${(await owner.get(`/orders/${id}`)).status}`);
  }
  return (outcome) => outcomes.filter((each) => each === outcome).length;
}

test('of two confirmations at once, one counts', async () => {
  await deliverNew(owner, worker);
  const { id } = await worker.post('/handoffs');
  const answers = await Promise.all(
    [40, 55].map((counted) => owner.try.post(`/handoffs/${id}/confirm`, { counted })),
  );
  expect(statusesOf(answers)).toEqual([200, 409]);
  const { counted } = answers.find(({ status }) => status === 200).body;
  expect((await owner.get('/desk')).balance).toBe(counted);
  expect(await worker.get('/today')).toMatchObject({ cashInHand: 0, differences: counted - 50 });
});

test('a delivery that races a cancellation is booked whole or not at all', async () => {
  const countOf = await deliveriesAgainstCancellations();
  const delivered = countOf('200,409 delivered');
  expect(delivered + countOf('200,409 cancelled')).toBe(12);
  expect(await worker.get('/today')).toMatchObject({
    delivered,
    cashInHand: 50 * delivered,
    earnings: 5 * delivered,
  });
});

test('a queued delivery that races a cancellation keeps its money either way', async () => {
  const countOf = await deliveriesAgainstCancellations({ occurredAt: server.clock.now() });
  const delivered = countOf('200,409 delivered');
  expect(delivered + countOf('200,202 cancelled')).toBe(12);
  expect(await worker.get('/today')).toMatchObject({ cashInHand: 600, earnings: 5 * delivered });
});

test('two payouts at once never pay more than is owed', async () => {
  await deliverNew(owner, worker);
  const pay = () =>
    owner.try.post('/desk/transfers', { kind: 'payout', amount: 4, memberId: worker.id });
  expect(statusesOf(await Promise.all([pay(), pay()]))).toEqual([200, 409]);
  expect((await worker.get('/today')).earningsOwed).toBe(1);
});

test('of two workers who take one vehicle at once, one gets it', async () => {
  const { id: vehicleId } = await addVehicle(owner);
  const drivers = await Promise.all([1, 2].map(() => addWorker(owner, { onShift: false })));
  const answers = await Promise.all(
    drivers.map((driver) => driver.try.post('/shifts', { transport: 'car', vehicleId })),
  );
  expect(statusesOf(answers)).toEqual([200, 409]);
});
