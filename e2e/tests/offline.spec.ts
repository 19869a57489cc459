import { addOrder, addVehicle, addWorker, createCompany, expect, test } from '../support/fixtures';
import { addEntry, sign } from '../support/field-work';
import {
  button,
  choose,
  figure,
  heading,
  openTab,
  takePhoto,
  tap,
  text,
  type,
} from '../support/gestures';
import { loseSignalAfter } from '../support/signal';

const KEPT = [
  ...['getMe', 'getToday', 'listOrdersInHand', 'listLedger', 'listDebts', 'listVehicles'],
  ...['listShifts', 'listHandoffs', 'getCashStatement', 'getEarningsStatement'],
];

/** Shows only Today before the signal goes. From then on the page itself comes from the browser. */
async function intoTheBasement(open, worker) {
  const page = await open(worker, '/', { permissions: ['camera'], serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await loseSignalAfter(page, ...KEPT);
  return page;
}

async function expectFigures(page, figures) {
  for (const [label, amount] of Object.entries(figures))
    await expect(figure(page, label)).toContainText(amount);
}

test('acceptance check 11, offline entry: it is pending, outlasts a reload, and syncs once', async ({
  server,
  open,
}) => {
  const worker = await addWorker(await createCompany(server));
  const page = await intoTheBasement(open, worker);
  await openTab(page, 'Money');
  await addEntry(page, '3,50', 'Parking', () => takePhoto(page, 'Add receipt'));
  const thumbnail = button(page, /Parking.*Pending/).locator('img');
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await page.reload();
  await expect(text(page, 'Offline. 1 change is waiting.')).toBeVisible();
  await expect(button(page, /Parking.*Pending/)).toBeVisible();
  await expectFigures(page, { Expenses: '€3.50' });
  expect((await worker.get('/ledger')).items).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, /Pending|Offline/)).toHaveCount(0);
  await expectFigures(page, { Expenses: '€3.50' });
  expect((await worker.get('/ledger')).items).toMatchObject([
    { amount: 3.5, receiptKey: expect.any(String) },
  ]);
});

test('a whole shift with no signal shows the same figures before and after it syncs', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  await addVehicle(owner);
  const first = await addOrder(owner, { assigneeId: worker.id });
  const second = await addOrder(owner, { assigneeId: worker.id, address: '3 Oak Road' });
  const page = await intoTheBasement(open, worker);
  await page.reload();

  await button(page, 'Start shift').first().click();
  await choose(page, /^Car/);
  await tap(page, 'Start shift');
  await openTab(page, 'Orders');
  await tap(page, /21 Mill Lane/);
  await tap(page, 'Pick up');
  await expect(page.getByRole('listitem').last()).toContainText('Picked up');
  await tap(page, 'Deliver');
  await type(page, 'Received by', 'M. Weber');
  await type(page, 'Amount collected', '30');
  await takePhoto(page, 'Add photo');
  await sign(page);
  await tap(page, 'Confirm delivery');
  await tap(page, 'Refused');
  await choose(page, 'Nobody home');
  await tap(page, 'Record refusal');
  await tap(page, 'Mark returned');
  await tap(page, 'Yes, they are back');
  await text(page, '5 changes are waiting').waitFor();

  await page.goto('/my-orders?view=delivered');
  await expect(button(page, /21 Mill Lane/)).toContainText('Pending');
  await openTab(page, 'Money');
  await expect(button(page, /Order 1.*Pending/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Receipt' })).toHaveCount(0);
  await addEntry(page, '42', 'Income');
  await addEntry(page, '9', 'Parking');
  await addEntry(page, '20', 'Fuel');
  await tap(page, /Fuel/);
  await tap(page, 'Edit');
  await type(page, 'Amount', '18');
  await tap(page, 'Save entry');
  await figure(page, 'Expense').waitFor();
  await tap(page, 'Back');
  await tap(page, /Parking/);
  await tap(page, 'Delete');
  await tap(page, 'Delete entry');
  await expectFigures(page, { Income: '€72.00', Expenses: '€18.00' });
  await choose(page, 'Debts');
  await expectFigures(page, { Owed: '€20.00' });
  await tap(page, /Corner Café/);
  await tap(page, 'Record payment');
  await type(page, 'Amount', '12');
  await tap(page, 'Save payment');
  await expectFigures(page, { Owes: '€8.00' });

  await page.goto('/today');
  await tap(page, 'End shift');
  await type(page, 'Odometer at end', '1050');
  await tap(page, 'End shift');
  await expectFigures(page, { 'Shift profit': /€51\.00.*1 delivery · 1 refusal/ });
  await tap(page, 'Hand off €66.00');
  await tap(page, 'Start hand-off');
  await text(page, '13 changes are waiting').waitFor();

  async function expectTheDay(phone) {
    await expectFigures(phone, { 'Profit today': '€51.00', Income: '€84.00', Expenses: '€28.00' });
    await expectFigures(phone, { 'My earnings': '€5.00' });
    await expect(text(phone, 'Hand-off pending')).toBeVisible();
    await tap(phone, /Cash in hand.*€66\.00/);
    await expectFigures(phone, { 'Cash in hand': '€66.00' });
    await openTab(phone, 'Today');
    await tap(phone, /^Expenses/);
    await expect(button(phone, /€/)).toHaveText([/Mileage.*€10\.00/, /Fuel.*€18\.00/]);
    await tap(phone, 'Back');
  }
  await page.goto('/today');
  await expectTheDay(page);
  await tap(page, /13 changes are waiting/);
  await page.context().setOffline(false);
  await expect(heading(page, 'Everything is sent')).toBeVisible();
  await tap(page, 'Done');
  await expectTheDay(page);
  await expectTheDay(await open(worker));

  expect(await owner.get(`/orders/${first.id}`)).toMatchObject({
    proofPhotoKey: expect.any(String),
    signature: expect.stringMatching(/^M/),
  });
  expect((await owner.get(`/orders/${second.id}`)).status).toBe('returned');
  expect((await owner.get(`/debts/${first.customerId}`)).balance).toBe(8);
  expect((await owner.get('/shifts')).items).toMatchObject([{ summary: { profit: 51 } }]);
  expect((await owner.get('/handoffs')).items).toMatchObject([{ expected: 66 }]);
});

test('field case 5: two tabs and a lost answer make one delivery, which both show once', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const { customerId } = await addOrder(owner, { assigneeId: worker.id });
  const page = await open(worker);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await button(otherTab, 'Deliver').waitFor();
  await loseSignalAfter(page, 'listOrdersInHand');
  await tap(page, 'Deliver');
  await type(page, 'Received by', 'M. Weber');
  await type(page, 'Amount collected', '30');
  await tap(page, 'Confirm delivery');
  await expectFigures(otherTab, { Income: '€30.00' });

  let tries = 0;
  await page.context().route('**/deliver', async (route) => {
    const response = await route.fetch();
    await (++tries === 1 ? route.abort() : route.fulfill({ response }));
  });
  await page.context().setOffline(false);
  await expect.poll(() => tries).toBeGreaterThan(1);
  for (const tab of [page, otherTab]) {
    await expect(text(tab, /Offline|Sending/)).toHaveCount(0);
    await expectFigures(tab, { Income: '€30.00', 'My earnings': '€5.00' });
  }
  expect(await worker.get('/today')).toMatchObject({ income: 30, earnings: 5, delivered: 1 });
  expect((await owner.get(`/debts/${customerId}`)).balance).toBe(20);
});

test('an entry that is made offline under a clock set ahead is booked at its true time', async ({
  server,
  open,
}) => {
  const worker = await addWorker(await createCompany(server));
  const page = await open(worker, '/my-money');
  await loseSignalAfter(page, 'listLedger', 'getToday');
  // Not Playwright's clock, which would stand in for the page's stopwatch too.
  await page.evaluate(() => {
    const trueNow = Date.now;
    Date.now = () => trueNow() + 3_600_000;
  });
  await addEntry(page, '3', 'Parking');
  await text(page, '1 change is waiting').waitFor();
  const savedAt = Date.now();
  // Long enough to tell the time of the work from that of its arrival.
  await expect.poll(() => Date.now() - savedAt).toBeGreaterThan(10_000);

  await page.context().setOffline(false);
  await expect(text(page, /Pending|Offline/)).toHaveCount(0);
  const [{ occurredAt }] = (await worker.get('/ledger')).items;
  expect(Date.parse(occurredAt)).toBeLessThan(savedAt + 5000);
});
