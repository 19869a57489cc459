import { launch, newPhone, settle } from './support/launch';

const load = (path) => jest.requireActual(`@/${path}`);

/** Ana's phone holds Swift's data, and work for Swift that found no signal. */
async function withUnsentWork() {
  const phone = newPhone();
  const world = { company: 'swift', signal: true, written: [] };
  const app = await launch(phone, async (call) => {
    if (!world.signal) throw new app.ApiError('offline');
    if (call !== 'getMe') world.written.push(call);
    return { company: world.company && { id: world.company } };
  });
  const readMe = () => app.queryClient.fetchQuery({ ...app.read('getMe', {}), staleTime: 0 });
  await readMe();
  app.queryClient.setQueryData(['listDebts', {}], { value: 'Corner Café' });
  app.saveDraft('entry', { id: 'new', values: { note: 'Corner Café' } });
  world.signal = false;
  await app.enqueue('startShift', { body: {} }, { subject: 'shift' });
  await app.enqueue('closeShift', { body: {} }, { subject: 'shift' });
  await settle();
  const stored = () => JSON.stringify([...phone.values, ...phone.files]);
  return { app, world, readMe, stored };
}

const retries = () => jest.advanceTimersByTimeAsync(60_000);

test('work for a former company is never sent to the next, and holds up nothing there', async () => {
  const { app, world, readMe } = await withUnsentWork();
  Object.assign(world, { company: 'rapid', signal: true });
  await retries();
  expect(world.written).toEqual([]);
  expect(app.items()[0].problem).toMatchObject({ code: 'no_company' });

  await readMe();
  await app.enqueue('startShift', { body: {} }, { subject: 'first at Rapid' });
  await app.useOutboxStore.getState().outbox.retry(app.items()[0].key);
  await retries();
  expect(world.written).toEqual(['startShift']);
  expect(app.items().map(({ sentAt }) => sentAt !== null)).toEqual([false, false, true]);
});

test.each([null, 'rapid'])('reads and drafts go when the company becomes %s', async (company) => {
  const { world, readMe, stored } = await withUnsentWork();
  expect(stored().match(/Corner Café/g)).toHaveLength(2);
  Object.assign(world, { company, signal: true });
  await retries();
  await readMe();
  await settle();
  expect(stored()).not.toContain('Corner Café');
});

test('a deleted account leaves no unsent work on the phone', async () => {
  const { stored } = await withUnsentWork();
  await load('services/account.api').accountApi.forgetAccount();
  await settle();
  expect(stored()).not.toContain('outbox:');
});

test('a write that is answered after signing out leaves no copy', async () => {
  const phone = newPhone();
  const app = await launch(phone, () => new Promise((answer) => setTimeout(answer, 5000, {})));
  await app.enqueue('addEntry', { body: {} }, { subject: 'entry', label: 'Corner Café' });
  await settle();
  app.useSessionStore.setState({ session: null });
  await retries();
  expect([...phone.values.keys()].join()).not.toContain('outbox:');
});
