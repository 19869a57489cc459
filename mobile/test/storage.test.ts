import { effectOf } from '@tallyrun/contract';
import { QueryObserver } from '@tanstack/react-query';
import formatOne from './support/format-1.json';
import { ANA, launch, newPhone, settle } from './support/launch';

const acceptingServer = () => jest.fn(async () => ({ fileKey: 'uploaded' }));

async function takePhoto(app, phone, content) {
  phone.files.set('file:///cache/camera.jpg', content);
  return app.keptFiles.keep('file:///cache/camera.jpg');
}

const queueExpense = (app, amount, more) =>
  app.enqueue('addEntry', { body: { amount } }, { label: 'Fuel', subject: `${amount}`, ...more });

async function queueReceipt(app, phone, content) {
  const name = await takePhoto(app, phone, content);
  await queueExpense(app, 30, { file: { name, field: 'receiptKey' } });
}

test('field case 3: a queued receipt outlasts a wiped cache and a moved documents folder', async () => {
  const phone = newPhone();
  await queueReceipt(await launch(phone), phone, 'the receipt');
  await settle();

  const moved = 'file:///second-container/Documents';
  const kept = [...phone.files].filter(([uri]) => uri.startsWith(phone.documents));
  phone.files = new Map(kept.map(([uri, bytes]) => [uri.replace(phone.documents, moved), bytes]));
  phone.documents = moved;
  const received = [];
  await launch(phone, async (call, { body }, { file }) => {
    received.push([call, file ? phone.files.get(file.uri) : body]);
    return { fileKey: 'uploaded' };
  });

  expect(received).toEqual([
    ['uploadMedia', 'the receipt'],
    ['addEntry', { amount: 30, receiptKey: 'uploaded' }],
  ]);
  expect(phone.files.size).toBe(0);
});

test('field case 4: 300 writes beside 5,000 saved orders outlast a restart, within Android’s limits', async () => {
  const phone = newPhone();
  const app = await launch(phone);
  const { preview } = Object.values(formatOne.values).find(({ op }) => op === 'deliverOrder');
  const items = Array.from({ length: 5000 }, (_, id) => ({ ...preview.records[0].record, id }));
  const queryKey = ['listOrdersInHand', {}, 'whole'];
  const queryFn = () => ({ value: { items }, sentUpTo: 0 });
  new QueryObserver(app.queryClient, { queryKey, queryFn }).subscribe(() => undefined);
  const amounts = Array.from({ length: 300 }, (_, index) => index + 1);
  for (const amount of amounts) await queueExpense(app, amount, { preview });
  await settle();

  expect((await launch(phone)).queryClient.getQueryData(queryKey).value.items).toHaveLength(5000);
  const server = acceptingServer();
  await launch(phone, server);
  expect(server.mock.calls.map(([, { body }]) => body.amount)).toEqual(amounts);
});

test('old sent writes make room, but only once every read in use holds them', async () => {
  const server = acceptingServer();
  const app = await launch(newPhone(), server);
  new QueryObserver(app.queryClient, app.read('getToday', {})).subscribe(() => undefined);
  await app.queryClient.fetchQuery(app.read('listDebts', {}));
  server.mockImplementation(async (call) => (call === 'getToday' ? Promise.reject(Error()) : {}));
  for (const amount of [1, 2, 3]) await queueExpense(app, amount, { label: 'x'.repeat(300_000) });
  await settle();
  expect(app.items()).toHaveLength(3);

  server.mockResolvedValue({});
  await queueExpense(app, 4);
  await settle();
  expect(app.items().map(({ subject }) => subject)).toEqual(['3', '4']);
  expect(app.queryClient.getQueryData(['listDebts', {}])).toBeUndefined();
});

test('a write that finds no room is refused aloud, and those before it stay', async () => {
  const phone = newPhone();
  const app = await launch(phone);
  await queueExpense(app, 1);
  phone.values.set('filler', 'x'.repeat(6 * 1024 * 1024));
  await expect(queueExpense(app, 2)).rejects.toThrow('full');
  expect(app.items()).toMatchObject([{ subject: '1' }]);
});

test('field case 9: signing out leaves only unsent work on the phone, for its author', async () => {
  const phone = newPhone();
  await queueExpense(await launch(phone, acceptingServer()), 1, { label: 'Corner Café' });
  await settle();
  const app = await launch(phone);
  app.queryClient.setQueryData(['listDebts', {}], { value: 'Corner Café' });
  app.saveDraft('payment', { id: 'new', values: { note: 'Corner Café' } });
  await queueExpense(app, 2);
  await settle();
  const mentions = () => JSON.stringify([...phone.values, ...phone.files]).match(/Corner Café/g);
  expect(mentions()).toHaveLength(3);

  app.useSessionStore.setState({ session: { token: 'token-of-ben', userId: 'ben' } });
  await settle();
  expect([mentions(), app.items()]).toEqual([null, []]);
  app.useSessionStore.setState({ session: ANA });
  await settle();
  expect(app.items()).toMatchObject([{ subject: '2' }]);
});

test('a photo goes, from the cache too, once no draft and no account’s outbox names it', async () => {
  const phone = newPhone();
  const app = await launch(phone);
  await queueReceipt(app, phone, 'queued');
  const photo = { localFile: await takePhoto(app, phone, 'in a form') };
  app.saveDraft('proof', { id: 'order', values: { photo } });
  await takePhoto(app, phone, 'taken out of its form');
  const kept = () => [...phone.files.values()];

  const { useSessionStore } = await launch(phone);
  expect(kept()).toEqual(['queued', 'in a form']);
  useSessionStore.setState({ session: { token: 'token-of-ben', userId: 'ben' } });
  await settle();
  expect(kept()).toEqual(['queued']);
});

test('a phone that stored format 1 opens whole: session, settings, draft, reads and outbox', async () => {
  const phone = newPhone();
  const asText = (entries, prefix = '') =>
    Object.entries(entries).map(([key, value]) => [prefix + key, JSON.stringify(value)]);
  phone.values = new Map(asText(formatOne.values));
  phone.keychain = new Map(asText(formatOne.keychain));
  phone.files = new Map(asText(formatOne.files, `${phone.documents}/`));
  jest.useFakeTimers({ now: formatOne.values.clock.state.notBefore });

  const app = await launch(phone);
  const today = app.queryClient.getQueryData(['getToday', {}]);
  const queued = effectOf(app.previewedRows(app.writesAfter(app.items(), today.sentUpTo)));
  expect([today.value.cashInHand, queued.cash, queued.debt]).toEqual([0, 26.5, 20]);
  expect(app.findDraft('entry:expense:').values).toEqual({ amount: '12,5' });
  expect(app.usePreferenceStore.getState()).toEqual({ language: 'es', appearance: 'dark' });

  const server = acceptingServer();
  await launch(phone, server);
  expect(server.mock.calls.map(([call, { body }]) => [call, body])).toMatchObject([
    ['startShift', { transport: 'foot' }],
    ['uploadMedia', undefined],
    ['deliverOrder', { collectedAmount: 30, proofPhotoKey: 'uploaded' }],
    ['addEntry', { amount: 3.5 }],
  ]);
});
