import { expect, test } from 'vitest';
import { demoTown } from '../../dev/server/town/demo-town';
import { refused } from './support/client';
import { addWorker, createCompany } from './support/company';
import { useTownServer } from './support/maps';

const server = useTownServer();
const { addresses, centre } = demoTown();
const departure = { start: { lat: centre.lat, lng: centre.lng }, transport: 'car' };
const idsOf = (orders) => orders.map(({ id }) => id);
const activeOf = async (worker) => (await worker.get('/orders?status=active&sort=stop')).items;
const deliver = (worker, { id }) =>
  worker.post(`/orders/${id}/deliver`, { recipientName: 'M. Weber', collectedAmount: 10 });

async function runForAna(count, ...moreLines) {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  const lines = Array.from(
    { length: count },
    (_, at) => addresses[(at * 311) % addresses.length].text,
  );
  const text = [...lines, ...moreLines].join('\n');
  const run = await owner.post('/runs', {
    name: 'Morning',
    text,
    assigneeId: ana.id,
    amountToCollect: 10,
  });
  return { owner, ana, run, path: `/runs/${run.id}` };
}

test('field case 23: the rest of a run moves in one action, in order, and the cash stays', async () => {
  const { owner, ana, run, path } = await runForAna(6);
  const ben = await addWorker(owner, { name: 'Ben' });
  for (const order of run.orders.slice(0, 3)) {
    expect((await ana.get('/today')).activeOrder.id).toBe(order.id);
    await deliver(ana, order);
  }
  await ana.post(`/orders/${run.orders[4].id}/pickup`);

  expect(await owner.post(`${path}/assign`, { assigneeId: ben.id })).toMatchObject({
    assigneeName: 'Ben',
    delivered: 3,
    unfinished: 3,
    amountCollected: 30,
    amountDue: 60,
  });
  expect(idsOf(await activeOf(ben))).toEqual(idsOf(run.orders.slice(3)));
  expect(await ana.get('/today')).toMatchObject({ activeOrder: null, cashInHand: 30 });
  expect(await ben.get('/today')).toMatchObject({ cashInHand: 0 });

  await owner.post(`${path}/assign`, { assigneeId: null });
  expect(await owner.get('/orders/counts')).toMatchObject({ open: 3, active: 0 });
});

test('progress counts a second try once, a cancelled stop not at all, and money as corrected', async () => {
  const { owner, ana, run } = await runForAna(3);
  const [first, second, third] = idsOf(run.orders);
  await deliver(ana, { id: first });
  await owner.post(`/orders/${first}/corrections`, { collectedAmount: 4, reason: 'Mistyped' });
  await ana.post(`/orders/${second}/refuse`, { reasonCode: 'not_home' });
  await deliver(ana, await ana.post(`/orders/${second}/redeliver`));
  await owner.post(`/orders/${third}/cancel`);

  expect((await owner.get('/runs')).items).toMatchObject([
    { stopCount: 2, delivered: 2, unfinished: 0, amountDue: 20, amountCollected: 14 },
  ]);
});

test('a stop carries its correction, so that the stops add up to the run', async () => {
  const { owner, ana, run, path } = await runForAna(1);
  const right = { collectedAmount: 4, amountToCollect: 7 };
  await deliver(ana, run.orders[0]);
  await owner.post(`/orders/${run.orders[0].id}/corrections`, { ...right, reason: 'Mistyped' });

  expect(await owner.get(path)).toMatchObject({
    amountDue: 7,
    amountCollected: 4,
    stops: [{ collectedAmount: 10, correction: right }],
  });
});

test('best order shortens the way, leaves finished stops alone, and is never worse the second time', async () => {
  const { owner, ana, run, path } = await runForAna(25, 'behind the station');
  await deliver(ana, run.orders[0]);
  const best = await owner.post(`${path}/optimise`, departure);

  expect(best.metersAfter).toBeLessThan(best.metersBefore * 0.7);
  expect(best.orders.map(({ stop }) => stop)).toEqual(run.orders.map(({ stop }) => stop));
  expect(idsOf(best.orders).sort()).toEqual(idsOf(run.orders).sort());
  expect([best.orders[0].status, best.orders.at(-1).status]).toEqual(['delivered', 'draft']);
  expect(idsOf(await activeOf(ana))).toEqual(idsOf(best.orders.slice(1, -1)));
  expect((await owner.get(`${path}/route`)).line.length).toBeGreaterThanOrEqual(24);

  const again = await owner.post(`${path}/optimise`, departure);
  expect(again.metersBefore).toBe(best.metersAfter);
  expect(again.metersAfter).toBeLessThanOrEqual(again.metersBefore);
});

test('a run with nothing left to order is answered as it is', async () => {
  const { owner, ana, run, path } = await runForAna(1);
  await deliver(ana, run.orders[0]);
  expect(await owner.post(`${path}/optimise`, {})).toMatchObject({
    metersBefore: 0,
    metersAfter: 0,
  });
  expect(await owner.get(`${path}/route`)).toMatchObject({ line: [], meters: 0 });
});

test('a stop moved by hand takes its new place around the finished ones', async () => {
  const { owner, ana, run, path } = await runForAna(4);
  const [a, b, c, d] = idsOf(run.orders);
  const move = async (orderId, stop) => {
    await owner.post(`${path}/reorder`, { orderId, stop });
    return idsOf((await owner.get(path)).stops);
  };
  await deliver(ana, { id: b });
  expect(await move(d, 1)).toEqual([d, b, a, c]);
  expect(await move(d, 3)).toEqual([a, b, d, c]);
  await expect(move(b, 1)).rejects.toThrow('wrong_status');
});

test('a split makes even runs, and leaves what is finished with the first worker', async () => {
  const { owner, ana, run, path } = await runForAna(20, 'behind the station');
  const [ben, cy] = [
    await addWorker(owner, { name: 'Ben' }),
    await addWorker(owner, { name: 'Cy' }),
  ];
  await deliver(ana, run.orders[5]);

  const { runs } = await owner.post(`${path}/split`, { assigneeIds: [ben.id, ana.id, cy.id] });
  expect(runs).toMatchObject([
    { id: run.id, assigneeId: ana.id, delivered: 1, amountCollected: 10 },
    { name: 'Morning (2)', assigneeId: ben.id },
    { name: 'Morning (3)', assigneeId: cy.id },
  ]);
  expect(runs.map(({ unfinished }) => unfinished).sort()).toEqual([6, 7, 7]);
  for (const { id, assigneeId } of runs) {
    const { stops } = await owner.get(`/runs/${id}`);
    expect(stops).toMatchObject(stops.map((_, index) => ({ stop: index + 1, assigneeId })));
  }
});

test("runs are the owner's alone", async () => {
  const { ana, run, path } = await runForAna(2);
  const stranger = await createCompany(server);
  for (const outsider of [ana, stranger]) {
    const answers = await Promise.all([
      outsider.try.get(path),
      outsider.try.get(`${path}/route`),
      outsider.try.post(`${path}/optimise`, departure),
      outsider.try.post(`${path}/assign`, { assigneeId: null }),
      outsider.try.post(`${path}/reorder`, { orderId: run.orders[0].id, stop: 2 }),
      outsider.try.post(`${path}/split`, { assigneeIds: [ana.id, ana.id] }),
      outsider.try.post('/runs', { name: 'Mine', text: '12 High Street', assigneeId: ana.id }),
    ]);
    expect(answers).toMatchObject(answers.map(() => refused(403, 'access_denied')));
  }
});
