import { demoTown } from '../../dev/server/town/demo-town';
import { button, figure, heading, tap, text, type } from '../support/gestures';
import { addWorker, createCompany, expect, streetsDrawn, test } from '../support/town';

const { addresses } = demoTown();
const scattered = (count) =>
  Array.from({ length: count }, (_, at) => addresses[(at * 311) % addresses.length].text);
const onlyRunOf = async (owner) => owner.get(`/runs/${(await owner.get('/runs')).items[0].id}`);

test('30 pasted lines become a run that is fixed, ordered, assigned and delivered in order', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { maxActiveOrders: 50 });
  const desk = await open(owner, '/order/new?side=many');
  await type(desk, 'Your list', [...scattered(29), 'the blue house behind the station'].join('\n'));
  await tap(desk, 'Check the list');
  await expect(button(desk, /the blue house/)).toContainText('Not found');
  await tap(desk, 'Import 30 orders');

  await tap(desk, 'Fix stop 30');
  await tap(desk, 'Set the pin on the map');
  await streetsDrawn(desk);
  await desk.getByLabel('Map with the pin').first().click();
  await tap(desk, 'Publish with this pin');
  await expect.poll(() => onlyRunOf(owner)).toMatchObject({ flagged: 0 });

  await tap(desk, 'Best order');
  await tap(desk, 'Car');
  await expect(heading(desk, /^Saves /)).toBeVisible();
  await tap(desk, 'OK');
  await tap(desk, 'Assign run');
  await tap(desk, /Ana Ruiz/);
  const hers = { status: 'assigned', assigneeId: worker.id, lat: expect.any(Number) };
  await expect.poll(() => onlyRunOf(owner)).toMatchObject({ stops: Array(30).fill(hers) });

  const { stops } = await onlyRunOf(owner);
  const phone = await open(worker, '/today');
  for (const { address } of stops.slice(0, 2)) {
    await expect(text(phone, address).first()).toBeVisible();
    await tap(phone, 'Deliver');
    await type(phone, 'Received by', 'M. Weber');
    await tap(phone, 'Confirm delivery');
  }
  await expect(text(phone, stops[2].address).first()).toBeVisible();
  await expect(text(desk, '2 of 30 delivered')).toBeVisible();
  const statuses = (await onlyRunOf(owner)).stops.map(({ status }) => status);
  expect(statuses.slice(0, 3)).toEqual(['delivered', 'delivered', 'assigned']);
});

test('a file is mended in the preview, and imports as it was shown', async ({ server, open }) => {
  const owner = await createCompany(server);
  const page = await open(owner, '/order/new?side=many');
  const csv = 'Address;Client;Owed\nThe mill;Bo;10,50\nThe farm;Al;ask me\nThe mill;Bo;10,50';
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /Open a file/)]);
  await chooser.setFiles({ name: 'day.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(text(page, 'day.csv')).toBeVisible();
  await tap(page, 'Check the list');

  await tap(page, /^Columns/);
  await tap(page, /^Owed/);
  await tap(page, 'Amount to collect');
  await tap(page, 'Close');
  await expect(figure(page, 'To collect')).toContainText('€21.00');

  await tap(page, /Same as line 2/);
  await tap(page, 'Leave out');
  await expect(figure(page, 'To collect')).toContainText('€10.50');
  await tap(page, /“ask me” is not an amount/);
  await tap(page, 'Save');
  await expect(text(page, 'This is required.')).toBeVisible();
  await type(page, 'To collect', '7');
  await tap(page, 'Save');
  await expect(figure(page, 'To collect')).toContainText('€17.50');

  await page.reload();
  await tap(page, 'Check the list');
  await tap(page, 'Import 2 orders');
  await expect(text(page, '€0.00 of €17.50')).toBeVisible();
});

test('a stop that is moved offline shows in its new place at once', async ({ server, open }) => {
  const owner = await createCompany(server);
  const run = await owner.post('/runs', { name: 'Farms', text: 'The mill\nThe farm\nThe dairy' });
  const page = await open(owner, `/run/${run.id}`);
  await button(page, 'Move stop 3').waitFor();

  await page.context().setOffline(true);
  await tap(page, 'Move stop 3');
  await tap(page, /Before stop 1/);
  await expect(button(page, /^1 The dairy/)).toContainText('Pending');

  await page.context().setOffline(false);
  await expect.poll(async () => (await onlyRunOf(owner)).stops[0].address).toBe('The dairy');
});
