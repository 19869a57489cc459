import { randomUUID } from 'node:crypto';
import { add, effectOf } from '@tallyrun/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { previewedRows, writesAfter } from '@/services/outbox/preview';
import { addOrder, addWorker, createCompany, deliverNew, signIn } from '../support/company';
import { picture } from '../support/pictures';
import { useServer } from '../support/server';
import { startProxy } from './flaky-proxy';
import { launchApp, newPhone } from './phone';

const server = useServer();
const now = () => server.clock.now().toISOString();

/** A courier on shift with no signal. Setting `network.fate` changes that. */
async function inTheBasement() {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const network = { fate: () => 'requestDropped' };
  const proxy = await startProxy(server.url, (request) => network.fate(request));
  const phone = newPhone();
  onTestFinished(proxy.stop);
  async function launch(person = worker) {
    const app = await launchApp(phone, proxy.url, person);
    onTestFinished(app.kill);
    return app;
  }
  const reconnect = (app) => ((network.fate = () => 'arrives'), app.drained());
  const amounts = async () => (await owner.get('/ledger')).items.map(({ amount }) => amount);
  return { owner, worker, phone, network, launch, reconnect, amounts, app: await launch() };
}

function expense(amount, { id = randomUUID(), ...more } = {}) {
  const body = { id, type: 'expense', category: 'fuel', amount, occurredAt: now() };
  const preview = { rows: [{ kind: 'expense', method: 'cash', amount }] };
  const madeAt = body.occurredAt;
  return { op: 'addEntry', subject: id, payload: { body }, madeAt, preview, ...more };
}

function delivery({ id }, collectedAmount, more) {
  const body = { recipientName: 'M. Weber', collectedAmount, occurredAt: now() };
  return { op: 'deliverOrder', subject: id, payload: { params: { id }, body }, ...more };
}

test('field case 1: two orders delivered offline each get their own photo', async () => {
  const { owner, worker, phone, app, reconnect } = await inTheBasement();
  const widths = new Map();
  for (const width of [40, 90]) {
    const order = await addOrder(owner, { assigneeId: worker.id });
    phone.files.set(order.id, await picture(width, 30).jpeg().toBuffer());
    await app.outbox.add(delivery(order, 50, { file: { name: order.id, field: 'proofPhotoKey' } }));
    widths.set(order.id, width);
  }
  await reconnect(app);
  for (const [id, width] of widths) {
    const { proofPhotoKey } = await owner.get(`/orders/${id}`);
    expect((await sharp(await owner.get(`/media/${proofPhotoKey}`)).metadata()).width).toBe(width);
  }
  expect(phone.files.size).toBe(0);
});

test('field case 5: two tabs with no lock and a lost answer book one delivery, earning and debt', async () => {
  const { owner, worker, network, launch, app, amounts } = await inTheBasement();
  const order = await addOrder(owner, { assigneeId: worker.id });
  await app.outbox.add(delivery(order, 30));
  const otherTab = await launch();
  let arrivals = 0;
  network.fate = () => (++arrivals <= 4 ? 'answerDropped' : 'arrives');
  await Promise.all([app.drained(), otherTab.drained()]);

  expect([...app.unsent(), ...otherTab.unsent()]).toEqual([]);
  expect((await amounts()).sort()).toEqual([30, 5]);
  expect((await owner.get(`/debts/${order.customerId}`)).balance).toBe(20);
});

test('field case 6: the shift’s end and the hand-off wait for an expense whose photo is stuck', async () => {
  const { owner, worker, app, reconnect } = await inTheBasement();
  await deliverNew(owner, worker);
  const { id } = worker.shift;
  const stuck = await app.outbox.add(expense(30, { file: { name: 'gone', field: 'receiptKey' } }));
  const edit = { params: { id: stuck.subject }, body: { amount: 28, occurredAt: now() } };
  await app.outbox.add({ op: 'editEntry', subject: stuck.subject, payload: edit });
  await app.outbox.add(expense(2));
  const end = { params: { id }, body: { occurredAt: now() } };
  await app.outbox.add({ op: 'closeShift', subject: id, payload: end });
  await app.outbox.add({ op: 'startHandoff', subject: randomUUID(), payload: { body: {} } });

  await reconnect(app);
  expect(app.unsent()).toMatchObject([
    { problem: { code: 'file_missing', about: 'file' } },
    ...['editEntry', 'closeShift', 'startHandoff'].map((op) => ({ op, tries: 0 })),
  ]);
  await app.outbox.sendWithoutFile(stuck.key);
  await app.drained();
  expect(app.unsent()).toEqual([]);
  expect((await owner.get(`/shifts/${id}`)).summary.expenses).toBe(30);
  expect((await owner.get('/handoffs')).items).toMatchObject([{ expected: 20 }]);
});

test('field case 10: three writes outlast a 401, are never sent as B, and go once when A returns', async () => {
  const { owner, worker, network, launch, app, amounts } = await inTheBasement();
  for (const amount of [1, 2, 3]) await app.outbox.add(expense(amount));
  await worker.delete('/session');
  const tokens = [];
  network.fate = ({ headers }) => (tokens.push(headers.authorization), 'arrives');
  await expect.poll(() => tokens.length, { timeout: 20_000 }).toBeGreaterThan(6);
  expect(app.unsent().map(({ problem }) => problem)).toEqual([null, null, null]);
  app.kill();

  const ben = await addWorker(owner, { name: 'Ben Okafor' });
  expect((await launch(ben)).items()).toEqual([]);
  await (await launch({ ...(await signIn(server, worker.identity)), id: worker.id })).drained();
  expect((await amounts()).sort()).toEqual([1, 2, 3]);
  expect(tokens).not.toContain(`Bearer ${ben.token}`);
});

test('a fifth 500 asks for attention, and a second version cannot book what the first did', async () => {
  const { network, app, reconnect, amounts } = await inTheBasement();
  network.fate = () => 'failsAfter';
  const { subject: id } = await app.outbox.add(expense(30));
  await app.drained();
  expect(app.unsent()).toMatchObject([{ tries: 5, problem: { code: 'server_error' } }]);

  await app.outbox.add(expense(31, { id }));
  await reconnect(app);
  expect(app.unsent()).toMatchObject([{ problem: { code: 'key_reused' } }]);
  expect(await amounts()).toEqual([30]);
});

test('a refused write that is corrected in its form keeps its place and the time it happened', async () => {
  const { owner, app, reconnect } = await inTheBasement();
  const id = randomUUID();
  const origin = { id, draftName: 'entry' };
  const first = await app.outbox.add(expense(-30, { id, origin }));
  const edit = { params: { id }, body: { note: 'Diesel' } };
  await app.outbox.add({ op: 'editEntry', subject: id, payload: edit });
  await reconnect(app);
  expect(app.unsent()).toMatchObject([{ problem: { code: 'invalid_input' } }, { tries: 0 }]);

  server.clock.advance(60_000);
  await app.outbox.add(expense(30, { id, origin }));
  await app.drained();
  const { occurredAt } = first.payload.body;
  expect(await owner.get(`/ledger/${id}`)).toMatchObject({
    amount: 30,
    note: 'Diesel',
    occurredAt,
  });
});

function assignment(order, worker) {
  const payload = { params: { id: order.id }, body: { assigneeId: worker.id } };
  return { op: 'assignOrder', subject: order.id, payload, preview: moving(order) };
}

const moving = (...orders) => ({
  records: orders.map(({ id }) => ({ kind: 'order', id, patch: { status: 'assigned' } })),
});

/** The owner, with no signal, does not know that Ana can take no orders. */
async function withAnaSuspended() {
  const { owner, worker: ana, launch, reconnect } = await inTheBasement();
  const ben = await addWorker(owner, { name: 'Ben Okafor' });
  await owner.patch(`/members/${ana.id}`, { status: 'suspended' });
  return { owner, ana, ben, reconnect, order: await addOrder(owner), app: await launch(owner) };
}

test('a new decision replaces a refused one, and goes after those made between them', async () => {
  const { owner, ana, ben, order, app, reconnect } = await withAnaSuspended();
  await app.outbox.add(assignment(order, ana));
  await app.outbox.add(assignment(order, ben));
  await reconnect(app);
  await app.outbox.add(assignment(order, await addWorker(owner, { name: 'Cara Lund' })));
  await app.drained();
  expect(app.unsent()).toEqual([]);
  expect((await owner.get(`/orders/${order.id}`)).assigneeName).toBe('Cara Lund');
});

test('a write to one order does not overtake a refused write to many', async () => {
  const { owner, ana, ben, order, app, reconnect } = await withAnaSuspended();
  const payload = { body: { ids: [order.id], assigneeId: ana.id } };
  const many = { op: 'assignOrders', subject: randomUUID(), payload, preview: moving(order) };
  const { key } = await app.outbox.add(many);
  await app.outbox.add(assignment(order, ben));
  await reconnect(app);
  await owner.patch(`/members/${ana.id}`, { status: 'active' });
  await app.outbox.retry(key);
  await app.drained();
  expect((await owner.get(`/orders/${order.id}`)).assigneeName).toBe('Ben Okafor');
});

test('a document is never sent without its file', async () => {
  const { worker, app, reconnect } = await inTheBasement();
  const file = { name: 'gone', field: 'fileKey', kind: 'document' };
  const payload = { params: { id: worker.id }, body: { kind: 'licence', fileKey: '' } };
  const { key } = await app.outbox.add({ op: 'addDocument', subject: 'new', payload, file });
  await reconnect(app);
  await app.outbox.sendWithoutFile(key);
  expect(app.unsent()).toMatchObject([{ file, problem: { code: 'file_missing' } }]);
});

test('a refused download gives its reason, and does not pass for a lost signal', async () => {
  const { app, reconnect } = await inTheBasement();
  await reconnect(app);
  const params = { fileKey: randomUUID() };
  const download = app.transport('getMedia', { params }, { responseType: 'arraybuffer' });
  await expect(download).rejects.toMatchObject({ code: 'access_denied' });
});

test('reads count each write once, through lost answers, restarts and a clock that jumps', async () => {
  const basement = await inTheBasement();
  let { app } = basement;
  let writes = 0;
  basement.network.fate = ({ method }) =>
    method === 'GET' ? 'arrives' : ['answerDropped', 'failsAfter', 'arrives'][writes++ % 3];
  const read = () =>
    app.outbox.betweenWrites(async (sentUpTo) => ({
      sentUpTo,
      ...(await app.transport('getToday', {})),
    }));
  const shown = ({ cashInHand, sentUpTo }) =>
    add(cashInHand, effectOf(previewedRows(writesAfter(app.items(), sentUpTo))).cash);
  const trueNow = Date.now;
  const phoneClock = vi.spyOn(Date, 'now');
  onTestFinished(() => phoneClock.mockRestore());

  const reads = [await read()];
  for (const [index, hours] of [5, -5, 0, -9].entries()) {
    phoneClock.mockImplementation(() => trueNow() + hours * 3_600_000);
    await app.outbox.add(expense(10));
    reads.push(await read());
    await app.drained();
    app.kill();
    app = await basement.launch();
    expect(new Set(reads.map(shown))).toEqual(new Set([-10 * (index + 1)]));
  }
});
