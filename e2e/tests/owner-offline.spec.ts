import {
  addOrder,
  addVehicle,
  addWorker,
  createCompany,
  deliverNew,
  expect,
  test,
} from '../support/fixtures';
import { button, choose, figure, heading, tap, text, type } from '../support/gestures';
import { loseSignalAfter, savedCalls } from '../support/signal';

/** Shows each screen until its read is saved, and then cuts the connection. */
async function offlineAfterSeeing(open, owner, screens) {
  const page = await open(owner, '/', { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const [path, call] of Object.entries(screens)) {
    await page.goto(path);
    await expect.poll(() => savedCalls(page)).toContain(call);
  }
  await loseSignalAfter(page, 'getMe');
  return page;
}

async function expectSameAfterSync(page, expectFigures) {
  await expectFigures();
  await page.goto('/outbox');
  await page.context().setOffline(false);
  await expect(heading(page, 'Everything is sent')).toBeVisible();
  await expectFigures();
}

test('a hand-off that was never opened is counted offline, with all that stands behind it', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  await deliverNew(owner, worker, { amountToCollect: 200 });
  await worker.post('/handoffs', {});
  await worker.post('/ledger', { type: 'expense', category: 'fuel', amount: 30 });
  const page = await open(owner);
  await loseSignalAfter(page, 'getCommandCentre', 'getHandoff');

  await tap(page, /^Ana Ruiz is handing off cash/);
  await expect(figure(page, 'Collected on 1 order')).toContainText('€200.00');
  await choose(page, /Yes, out of this cash/);
  await type(page, 'Counted', '170');
  await tap(page, 'Confirm €170.00');
  await tap(page, 'Done');
  await expect(text(page, /Cash held.*€0\.00/i)).toBeVisible();
  await expect(text(page, 'Ana Ruiz is handing off cash')).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(() => owner.get('/handoffs'))
    .toMatchObject({ items: [{ expected: 170, counted: 170, difference: 0 }] });
});

test('a shift that is closed offline counts in its vehicle, the day and the report', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  const vehicleId = (await addVehicle(owner)).id;
  const shift = await worker.post('/shifts', { transport: 'car', vehicleId, odoStart: 1000 });
  await worker.post(`/members/${worker.id}/ping`, { locationOff: true });
  await deliverNew(owner, worker);
  const page = await offlineAfterSeeing(open, owner, {
    '/command': 'getCommandCentre',
    '/vehicles': 'listVehicles',
    '/reports?span=today': 'getReport',
    [`/shift/${shift.id}/end`]: 'getShift',
  });
  await type(page, 'Odometer at end', '1050');
  await tap(page, 'Close shift');
  await text(page, '1 change is waiting').waitFor();

  await expectSameAfterSync(page, async () => {
    await page.goto('/vehicles');
    await expect(button(page, /AC TR 204/)).toContainText('1,050 km');
    await page.goto('/command');
    await expect(text(page, /^0 of 1/)).toBeVisible();
    await tap(page, /^Profit today.*€35\.00/);
    await expect(figure(page, 'Profit')).toContainText('€35.00');
    await expect(button(page, /AC TR 204/)).toContainText(/50\skm.*€35\.00/);
  });
});

test('orders that are assigned and cancelled offline count in runs, the pool and the courier card', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  await addOrder(owner);
  const farms = { name: 'Farms', text: 'The mill\nThe farm\nThe dairy', amountToCollect: 10 };
  const run = await owner.post('/runs', farms);
  const [mill] = (await owner.get(`/runs/${run.id}`)).stops;
  const page = await offlineAfterSeeing(open, owner, {
    '/command': 'getCommandCentre',
    '/team': 'listMembers',
    [`/member/${worker.id}`]: 'getMember',
    '/orders?side=runs': 'listRuns',
    [`/run/${run.id}`]: 'getRun',
    [`/order/${mill.id}`]: 'getOrder',
  });
  await tap(page, 'Cancel order');
  await tap(page, /^Yes, cancel/);
  await text(page, '1 change is waiting').waitFor();
  await page.goto(`/run/${run.id}`);
  await tap(page, 'Assign run');
  await tap(page, /Ana Ruiz/);
  await text(page, '2 changes are waiting').waitFor();

  await expectSameAfterSync(page, async () => {
    await page.goto('/orders?side=runs');
    await expect(button(page, /Farms/)).toContainText(/0 of 2 delivered.*of €20\.00/);
    await page.goto('/command');
    await expect(figure(page, 'In the pool')).toContainText('1');
    await page.goto(`/member/${worker.id}`);
    await expect(button(page, /^Active orders/)).toContainText('2');
  });
});

test('with no signal at midnight, the command centre starts the new day from nothing', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  await deliverNew(owner, await addWorker(owner));
  const page = await offlineAfterSeeing(open, owner, { '/command': 'getCommandCentre' });
  await expect(figure(page, 'Profit today')).toContainText('€45.00');

  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await page.reload();
  await expect(figure(page, 'Profit today')).toContainText('€0.00');
  await expect(text(page, /Cash held.*€50\.00/i)).toBeVisible();
});
