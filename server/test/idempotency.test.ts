import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { refused } from './support/client';
import { addOrder, addWorker, createCompany } from './support/company';
import { picture } from './support/pictures';
import { useServer } from './support/server';

const server = useServer();
const KEY = { 'idempotency-key': 'one-key' };
const FUEL = { type: 'expense', category: 'fuel', amount: 30 };

let owner, worker;
beforeEach(async () => {
  owner = await createCompany(server);
  worker = await addWorker(owner);
});

test('a repeat gets the first answer, though its keys are reordered and the record has changed', async () => {
  const first = await worker.post('/ledger', FUEL, KEY);
  await worker.patch(`/ledger/${first.id}`, { amount: 28 });
  expect(
    await worker.post('/ledger', { amount: 30, category: 'fuel', type: 'expense' }, KEY),
  ).toEqual(first);
  expect((await worker.get('/today')).expenses).toBe(28);
});

test('the same key with another body or another call gets 409', async () => {
  await worker.post('/ledger', FUEL, KEY);
  expect(await worker.try.post('/ledger', { ...FUEL, amount: 31 }, KEY)).toMatchObject(
    refused(409, 'key_reused'),
  );
  expect(await worker.try.post('/handoffs', {}, KEY)).toMatchObject(refused(409, 'key_reused'));
});

test("one account's key never gives another its answer", async () => {
  await worker.post('/ledger', FUEL, KEY);
  expect((await owner.post('/ledger', FUEL, KEY)).memberId).toBe(owner.id);
});

test('a refused write leaves its key free for the retry', async () => {
  expect(await worker.try.post('/handoffs', {}, KEY)).toMatchObject(refused(409, 'exceeds_cash'));
  await worker.post('/ledger', { type: 'income', category: 'fare', amount: 12 });
  expect((await worker.post('/handoffs', {}, KEY)).expected).toBe(12);
});

test('the repeat of a held delivery is a 202 too, and books nothing more', async () => {
  const order = await addOrder(owner, { assigneeId: worker.id });
  await owner.post(`/orders/${order.id}/cancel`);
  const proof = { recipientName: 'R', collectedAmount: 50, occurredAt: server.clock.now() };
  const send = () => worker.try.post(`/orders/${order.id}/deliver`, proof, KEY);

  const { status, body } = await send();

  expect(status).toBe(202);
  expect(await send()).toMatchObject({ status, body });
  expect((await worker.get('/today')).cashInHand).toBe(50);
});

test('an upload sent again keeps its file key, and other bytes get 409', async () => {
  async function upload(colour) {
    const form = new FormData();
    form.set('file', new Blob([await picture(8, 8, colour).png().toBuffer()]), 'receipt.png');
    return worker.try.post('/media', form, KEY);
  }
  const { body } = await upload('red');
  expect(await upload('red')).toMatchObject({ status: 200, body });
  expect(await upload('blue')).toMatchObject(refused(409, 'key_reused'));
});

test("a create keeps the sender's id, which no later record can take", async () => {
  const id = randomUUID();
  expect((await addOrder(owner, { id })).id).toBe(id);
  expect(await worker.try.post('/ledger', { ...FUEL, id })).toMatchObject(
    refused(409, 'already_exists'),
  );
});
