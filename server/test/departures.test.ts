import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refused } from './support/client';
import {
  addOrder,
  addVehicle,
  addWorker,
  createCompany,
  deliverNew,
  signIn,
} from './support/company';
import { useServer } from './support/server';

const server = useServer();

const PDF = Buffer.from('%PDF-1.4\n%%EOF');

async function addDocument(sender, worker, expiresAt = null) {
  const { fileKey } = await sender.upload(PDF, '/media?kind=document');
  return sender.post(`/members/${worker.id}/documents`, { kind: 'licence', fileKey, expiresAt });
}

const filesOf = (owner) =>
  readdir(join(server.settings.DATA_DIR, 'media', owner.company.id)).catch(() => []);
const alertKinds = async (owner) => (await owner.get('/command')).alerts.map((alert) => alert.kind);

test('a document is for its worker and the owner alone', async () => {
  const owner = await createCompany(server);
  const [ana, ben] = [await addWorker(owner), await addWorker(owner)];
  const document = await addDocument(owner, ana);

  expect((await ana.get(`/members/${ana.id}`)).documents).toEqual([document]);
  expect(await ana.get(`/media/${document.fileKey}`)).toEqual(PDF);
  expect(await ben.try.get(`/media/${document.fileKey}`)).toMatchObject(
    refused(403, 'access_denied'),
  );
  expect(await ben.try.delete(`/documents/${document.id}`)).toMatchObject(
    refused(403, 'access_denied'),
  );
});

test('a proof or receipt cannot be made a document, and deleted as one', async () => {
  const ana = await addWorker(await createCompany(server));
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { fileKey } = await ana.upload(photo);
  expect(
    (await ana.try.post(`/members/${ana.id}/documents`, { kind: 'other', fileKey })).status,
  ).toBe(400);
});

test('a document alerts from 14 days before it expires until it is deleted', async () => {
  server.clock.set('2027-03-10T22:58:00Z');
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  const document = await addDocument(ana, ana, '2027-03-25');
  expect(await alertKinds(owner)).toEqual([]);

  server.clock.set('2027-03-10T23:00:00Z');
  await server.sweep();
  expect(await alertKinds(owner)).toEqual(['document_expiring']);

  await ana.delete(`/documents/${document.id}`);
  expect(await alertKinds(owner)).toEqual([]);
  expect(await filesOf(owner)).toEqual([]);
});

test('a worker leaves only with nothing in hand, and can still be paid what they are owed', async () => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  await deliverNew(owner, ana);
  await ana.post(`/shifts/${ana.shift.id}/close`, {});
  expect(await ana.try.delete('/me/membership')).toMatchObject(refused(409, 'still_in_hand'));
  expect(await ana.try.delete('/me')).toMatchObject(refused(409, 'still_in_hand'));

  await owner.post(`/handoffs/${(await ana.post('/handoffs', {})).id}/confirm`, { counted: 50 });
  await ana.delete('/me/membership');

  expect(await ana.get('/me')).toMatchObject({ member: null, company: null });
  expect((await owner.get('/members?role=worker')).items).toMatchObject([
    { status: 'former', earningsOwed: 5, email: null },
  ]);
  await owner.post('/desk/transfers', { kind: 'payout', amount: 5, memberId: ana.id });
  expect((await owner.get('/members?role=worker')).items).toEqual([]);
});

test('deleting an account keeps its money under "Former member", in every company it was in', async () => {
  const [first, second] = [await createCompany(server), await createCompany(server)];
  const ana = await addWorker(first);
  await deliverNew(first, ana, {}, { method: 'card' });
  await ana.post(`/shifts/${ana.shift.id}/close`, {});
  await ana.delete('/me/membership');
  const { member } = await ana.post('/companies/join', {
    inviteCode: second.company.inviteCode,
    name: 'Ana',
  });
  await addDocument(ana, member);

  await ana.delete('/me', undefined, { 'idempotency-key': 'goodbye' });

  expect((await ana.try.get('/me')).status).toBe(401);
  expect((await first.get('/ledger?type=income')).items).toMatchObject([
    { amount: 50, memberName: 'Former member' },
  ]);
  expect(await second.get(`/members/${member.id}`)).toMatchObject({
    name: 'Former member',
    userId: null,
    phone: null,
    documents: [],
  });
  expect(await filesOf(second)).toEqual([]);
  expect((await (await signIn(server, ana.identity)).get('/me')).member).toBeNull();
});

test('removing a worker pools their orders and writes their cash off as a shortage', async () => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner, { cashLimit: 10 });
  await deliverNew(owner, ana);
  const active = await addOrder(owner, { assigneeId: ana.id });
  const goods = await addOrder(owner, { assigneeId: ana.id });
  await ana.post(`/orders/${goods.id}/refuse`, { reasonCode: 'not_home' });
  await ana.post('/handoffs', {});

  expect(await owner.delete(`/members/${ana.id}`)).toMatchObject({
    status: 'former',
    cashInHand: 0,
    differences: -50,
    goodsInHand: 0,
    shift: null,
  });
  expect((await owner.get(`/orders/${active.id}`)).status).toBe('open');
  expect(await owner.get('/command')).toMatchObject({
    totals: { income: 50, differences: -50 },
    alerts: [],
  });
  expect(await ana.try.get('/orders')).toMatchObject(refused(403, 'no_company'));
  expect(await server.bookMismatches()).toEqual([]);
});

test("a removed worker's account keeps none of the answers to their writes", async () => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  const order = await addOrder(owner, { assigneeId: ana.id });
  await ana.post(`/orders/${order.id}/pickup`, {}, { 'idempotency-key': order.id });
  const kept = () => server.sql('select from idempotency_keys where key = $1', [order.id]);
  expect(await kept()).toHaveLength(1);

  await owner.delete(`/members/${ana.id}`);

  expect(await kept()).toEqual([]);
});

test('documents that are deleted during a sweep leave no alert', async () => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  const documents = [];
  while (documents.length < 8) documents.push(await addDocument(ana, ana, '2020-01-01'));

  const deleting = async () => {
    while (documents.length > 0) await owner.delete(`/documents/${documents.pop().id}`);
  };
  const sweeping = async () => {
    while (documents.length > 0) await server.sweep();
  };
  await Promise.all([deleting(), sweeping()]);

  expect(await alertKinds(owner)).not.toContain('document_expiring');
});

test("closing a company deletes its every row and file, and nobody else's", async () => {
  const [owner, neighbour] = [await createCompany(server), await createCompany(server)];
  await deliverNew(neighbour, await addWorker(neighbour));
  const ana = await addWorker(owner, { onShift: false });
  const shift = await ana.post('/shifts', {
    transport: 'car',
    vehicleId: (await addVehicle(owner)).id,
  });
  await deliverNew(owner, ana);
  await ana.post(`/shifts/${shift.id}/close`, { odoEnd: 1010 });
  await ana.post('/handoffs', {}, { 'idempotency-key': 'kept' });
  await addDocument(ana, ana);

  expect(await owner.try.delete('/me')).toMatchObject(refused(409, 'owns_company'));
  expect((await owner.try.post('/company/close', { name: 'Swift' })).status).toBe(400);
  await owner.post('/company/close', { name: 'swift couriers' });

  const tables = await server.sql(
    "select table_name from information_schema.columns where column_name = 'company_id'",
  );
  for (const { table_name: table } of tables) {
    expect(
      await server.sql(`select from ${table} where company_id = $1`, [owner.company.id]),
      table,
    ).toEqual([]);
  }
  expect(await filesOf(owner)).toEqual([]);
  expect((await owner.try.get('/me')).status).toBe(401);
  await ana.post('/companies/join', { inviteCode: neighbour.company.inviteCode, name: 'Ana' });
  expect((await neighbour.get('/command')).totals.income).toBe(50);
});
