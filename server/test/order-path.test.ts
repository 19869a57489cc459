import { beforeAll, describe, expect, test } from 'vitest';
import { refused } from './support/client';
import { addOrder, addWorker, createCompany } from './support/company';
import { useServer } from './support/server';

const server = useServer();
let owner, worker, colleague;
beforeAll(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner, { maxActiveOrders: 1000 });
  colleague = await addWorker(owner);
});

const PROOF = { recipientName: 'M. Weber', collectedAmount: 50 };
const ACTIONS = {
  edit: (path) => owner.try.patch(path, { courierFee: 6 }),
  publish: (path) => owner.try.post(`${path}/publish`),
  assign: (path) => owner.try.post(`${path}/assign`, { assigneeId: colleague.id }),
  pool: (path) => owner.try.post(`${path}/assign`, { assigneeId: null }),
  claim: (path, { version }) => worker.try.post(`${path}/claim`, { version }),
  release: (path) => worker.try.post(`${path}/release`),
  pickup: (path) => worker.try.post(`${path}/pickup`),
  deliver: (path) => worker.try.post(`${path}/deliver`, PROOF),
  refuse: (path) => worker.try.post(`${path}/refuse`, { reasonCode: 'not_home' }),
  return: (path) => owner.try.post(`${path}/return`, { reasonCode: 'not_home' }),
  cancel: (path) => owner.try.post(`${path}/cancel`),
  redeliver: (path) => owner.try.post(`${path}/redeliver`),
  correct: (path) => owner.try.post(`${path}/corrections`, { collectedAmount: 5, reason: 'Typo' }),
};

const DISPATCH = { assign: 'assigned', pool: 'open', cancel: 'cancelled' };
const AT_THE_DOOR = { deliver: 'delivered', refuse: 'refused' };

/** Each state, the steps from a draft to it, and the status that each allowed action leaves. */
const STATES = [
  ['a draft', [], { ...DISPATCH, edit: 'draft', publish: 'open' }],
  ['open', ['publish'], { ...DISPATCH, edit: 'open', claim: 'assigned' }],
  [
    'assigned',
    ['publish', 'claim'],
    { ...DISPATCH, ...AT_THE_DOOR, edit: 'assigned', release: 'open', pickup: 'picked_up' },
  ],
  [
    'picked up',
    ['publish', 'claim', 'pickup'],
    { ...DISPATCH, ...AT_THE_DOOR, edit: 'picked_up', return: 'returned' },
  ],
  ['delivered', ['publish', 'claim', 'deliver'], { correct: 'delivered' }],
  [
    'refused',
    ['publish', 'claim', 'refuse'],
    { return: 'returned', redeliver: 'returned', cancel: 'cancelled' },
  ],
  ['returned', ['publish', 'claim', 'refuse', 'return'], { redeliver: 'returned' }],
  ['copied already', ['publish', 'claim', 'refuse', 'redeliver'], {}],
  ['cancelled before pick-up', ['publish', 'claim', 'cancel'], {}],
  ['cancelled after pick-up', ['publish', 'claim', 'pickup', 'cancel'], { return: 'cancelled' }],
];

const read = ({ id }) => owner.get(`/orders/${id}`);
const act = (action, order) => ACTIONS[action](`/orders/${order.id}`, order);

async function orderAfter(steps) {
  const draft = await addOrder(owner, { draft: true });
  let latest = draft;
  for (const step of steps) latest = (await act(step, latest)).body;
  return read(draft);
}

describe.each(STATES)('an order that is %s', (_, steps, allowed) => {
  test.each(Object.entries(allowed))('allows %s, which leaves it %s', async (action, status) => {
    const order = await orderAfter(steps);
    expect((await act(action, order)).status).toBe(200);
    const after = await read(order);
    expect(after.status).toBe(status);
    if (status !== order.status) expect(after.timeline.at(-1).status).toBe(status);
  });

  test('refuses every other action and changes nothing', async () => {
    const order = await orderAfter(steps);
    for (const action of Object.keys(ACTIONS).filter((name) => !(name in allowed))) {
      // A worker may not learn that a draft exists.
      const hidden =
        order.status === 'draft' && ['release', 'pickup', 'deliver', 'refuse'].includes(action);
      expect((await act(action, order)).status, action).toBe(hidden ? 403 : 409);
    }
    expect(await read(order)).toEqual(order);
  });
});

test("a colleague's order can be neither read nor worked on", async () => {
  const order = await addOrder(owner, { assigneeId: colleague.id });
  const queued = { ...PROOF, occurredAt: server.clock.now() };
  const answers = await Promise.all([
    worker.try.get(`/orders/${order.id}`),
    worker.try.post(`/orders/${order.id}/deliver`, queued),
    ...['release', 'pickup', 'deliver', 'refuse'].map((action) => act(action, order)),
  ]);
  expect(answers).toMatchObject(answers.map(() => refused(403, 'access_denied')));
});

test.each([
  [{}, 'reasonCode'],
  [{ reasonCode: 'other', reasonNote: ' ' }, 'reasonNote'],
])('a refusal with %j needs its %s', async (reason, field) => {
  const order = await orderAfter(['publish', 'claim']);
  expect(await worker.try.post(`/orders/${order.id}/refuse`, reason)).toMatchObject(
    refused(400, 'invalid_input', { [field]: 'required' }),
  );
});

test('field case 22: a refused order that is delivered again makes one fee and leaves no goods', async () => {
  const courier = await addWorker(owner);
  const order = await addOrder(owner, { assigneeId: courier.id, customer: { name: 'Late Riser' } });
  await courier.post(`/orders/${order.id}/refuse`, { reasonCode: 'not_home' });
  expect(await courier.get('/today')).toMatchObject({ goodsInHand: 1, earnings: 0 });

  const copy = await courier.post(`/orders/${order.id}/redeliver`);
  await courier.post(`/orders/${copy.id}/deliver`, PROOF);

  expect(await courier.get('/today')).toMatchObject({
    goodsInHand: 0,
    earnings: 5,
    cashInHand: 50,
  });
  expect(await read(order)).toMatchObject({
    status: 'returned',
    copyId: copy.id,
    customerBalance: 0,
  });
});

test('a bulk action changes the orders that allow it, and none if one is not in view', async () => {
  const orders = await Promise.all(
    [['publish'], ['publish', 'claim'], ['publish', 'claim', 'deliver']].map(orderAfter),
  );
  const ids = orders.map(({ id }) => id);
  const statuses = async () => (await Promise.all(orders.map(read))).map(({ status }) => status);
  const foreign = await addOrder(await createCompany(server));

  expect(await owner.post('/orders/assign', { ids, assigneeId: colleague.id })).toEqual({
    changed: 2,
    skipped: 1,
  });
  expect(await owner.try.post('/orders/cancel', { ids: [...ids, foreign.id] })).toMatchObject(
    refused(403, 'access_denied'),
  );
  expect(await statuses()).toEqual(['assigned', 'assigned', 'delivered']);
  expect(await owner.post('/orders/cancel', { ids })).toEqual({ changed: 2, skipped: 1 });
  expect(await statuses()).toEqual(['cancelled', 'cancelled', 'delivered']);
});
