import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '../src/platform/durations';
import { refused } from './support/client';
import { addOrder, addWorker, createCompany } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker, colleague, order, offline;
beforeEach(async () => {
  owner = await createCompany(server);
  [worker, colleague] = await Promise.all([addWorker(owner), addWorker(owner)]);
  order = await addOrder(owner, { assigneeId: worker.id });
  offline = { occurredAt: server.clock.now().toISOString(), shiftId: worker.shift.id };
});
afterEach(async () => expect(await server.bookMismatches()).toEqual([]));

const PROOF = {
  recipientName: 'M. Weber',
  collectedAmount: 50,
  amountDue: 50,
  signature: 'M1 1L9 9',
};
const step = (client, action, body) => client.try.post(`/orders/${order.id}/${action}`, body);
const syncDelivery = (proof) => step(worker, 'deliver', { ...PROOF, ...offline, ...proof });
const detail = () => owner.get(`/orders/${order.id}`);
const heldFor = async (client) => (await client.get('/held-deliveries')).items;
const decide = async (decision) =>
  owner.try.post(`/held-deliveries/${(await detail()).heldDeliveries[0].id}/${decision}`);

describe.each([
  ['the order was cancelled', 'cancelled', 0, () => step(owner, 'cancel')],
  [
    'the order went to a colleague',
    'reassigned',
    0,
    () => step(owner, 'assign', { assigneeId: colleague.id }),
  ],
  [
    'the order went to the pool',
    'reassigned',
    0,
    () => step(owner, 'assign', { assigneeId: null }),
  ],
  [
    'the price rose',
    'repriced',
    10,
    () => owner.patch(`/orders/${order.id}`, { amountToCollect: 60 }),
  ],
  [
    'the cash right was taken',
    'right_lost',
    0,
    () => owner.patch(`/members/${worker.id}`, { canHandleCash: false }),
  ],
  [
    'the worker was suspended',
    'right_lost',
    0,
    () => owner.patch(`/members/${worker.id}`, { status: 'suspended' }),
  ],
])('when %s meanwhile', (_, cause, debt, change) => {
  test('a queued delivery is held with its money, and accepting books charge and fee once', async () => {
    await change();
    expect((await syncDelivery()).status).toBe(202);
    expect(await detail()).toMatchObject({
      held: true,
      customerBalance: -50,
      heldDeliveries: [{ ...PROOF, cause }],
    });
    expect(await worker.get('/today')).toMatchObject({ cashInHand: 50, earnings: 0, delivered: 0 });
    expect((await owner.get('/command')).alerts).toMatchObject([
      { kind: 'held_delivery', orderId: order.id, memberId: worker.id },
    ]);

    const answers = await Promise.all([decide('accept'), decide('accept')]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await detail()).toMatchObject({
      status: 'delivered',
      assigneeId: worker.id,
      deliveredAt: offline.occurredAt,
      signature: PROOF.signature,
      customerBalance: debt,
    });
    expect(await worker.get('/today')).toMatchObject({
      cashInHand: 50,
      income: 50,
      earnings: 5,
      delivered: 1,
    });
    expect((await owner.get('/command')).alerts).toEqual([]);
  });
});

test("field case 7: 50 collected offline for a cancelled order is in the worker's cash", async () => {
  await step(owner, 'cancel');
  await step(worker, 'pickup', offline);
  expect((await worker.get('/today')).goodsInHand).toBe(1);
  await syncDelivery();
  expect(await worker.get('/today')).toMatchObject({ cashInHand: 50, goodsInHand: 0 });
  expect(await heldFor(owner)).toMatchObject([{ cause: 'cancelled', orderNumber: order.number }]);
});

test('nobody delivers until the owner decides, and dismissing leaves the customer in credit', async () => {
  await step(owner, 'assign', { assigneeId: colleague.id });
  expect((await syncDelivery()).body).toMatchObject({ customer: null, assigneeId: null });
  expect(await step(colleague, 'deliver', PROOF)).toMatchObject(refused(409, 'delivery_held'));
  expect(await heldFor(colleague)).toEqual([]);

  await decide('dismiss');

  expect(await detail()).toMatchObject({ status: 'assigned', held: false, customerBalance: -50 });
  expect((await syncDelivery()).status).toBe(409);
  await step(colleague, 'deliver', { ...PROOF, collectedAmount: 0 });
  expect(await detail()).toMatchObject({ status: 'delivered', customerBalance: 0 });
  expect(await worker.get('/today')).toMatchObject({ cashInHand: 50, earnings: 0 });
});

test('a held order leaves the pool, and its worker hears of the dismissal for a day', async () => {
  await step(owner, 'assign', { assigneeId: null });
  const { version } = (await syncDelivery()).body;
  expect((await colleague.get('/orders?status=open')).items).toEqual([]);
  expect(await step(colleague, 'claim', { version })).toMatchObject(refused(409, 'already_taken'));

  await decide('dismiss');

  expect(await heldFor(owner)).toEqual([]);
  expect(await heldFor(worker)).toMatchObject([{ status: 'dismissed', address: order.address }]);
  server.clock.advance(DAY);
  expect(await heldFor(worker)).toEqual([]);
});

test('an order that a colleague has delivered since is not delivered twice', async () => {
  await step(owner, 'assign', { assigneeId: colleague.id });
  await step(colleague, 'deliver', PROOF);
  expect((await syncDelivery()).status).toBe(202);
  expect(await decide('accept')).toMatchObject(refused(409, 'wrong_status'));
  await decide('dismiss');
  expect(await detail()).toMatchObject({
    assigneeId: colleague.id,
    held: false,
    customerBalance: -50,
  });
});

test('a payment that was corrected while it waited is accepted as corrected', async () => {
  await step(owner, 'cancel');
  await syncDelivery({ collectedAmount: 500 });
  const [{ eventId }] = (await detail()).moneyRows;
  await owner.post(`/money-events/${eventId}/corrections`, {
    amount: 50,
    method: 'card',
    reason: 'Typo',
  });
  await decide('accept');
  expect(await detail()).toMatchObject({ collectedAmount: 50, method: 'card', customerBalance: 0 });
});

test("a former assignee's late pick-up and refusal go on the timeline and block nothing", async () => {
  await step(owner, 'assign', { assigneeId: colleague.id });
  await step(worker, 'pickup', offline);
  await step(worker, 'refuse', { ...offline, reasonCode: 'not_home' });

  expect((await detail()).timeline.slice(-2)).toMatchObject([
    { action: 'pickup', status: null },
    { action: 'refuse', status: null, reasonCode: 'not_home' },
  ]);
  expect((await step(colleague, 'deliver', PROOF)).body.status).toBe('delivered');
});

test.each([
  ['cancelled', () => step(owner, 'cancel')],
  ['open', () => step(owner, 'assign', { assigneeId: null })],
])(
  'refusing and delivering again offline keeps the money of an order that is %s by now',
  async (status, change) => {
    await change();
    await step(worker, 'refuse', { ...offline, reasonCode: 'not_home' });
    const copy = await worker.post(`/orders/${order.id}/redeliver`, offline);
    await worker.post(`/orders/${copy.id}/deliver`, { ...PROOF, ...offline });

    expect(await heldFor(owner)).toMatchObject([{ orderId: copy.id, collectedAmount: 50 }]);
    expect(await worker.get('/today')).toMatchObject({ cashInHand: 50, goodsInHand: 0 });
    expect((await detail()).status).toBe(status);
  },
);
