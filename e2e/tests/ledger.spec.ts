import sharp from 'sharp';
import { picture } from '../../server/test/support/pictures';
import { addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { button, choose, figure, heading, takePhoto, tap, text, type } from '../support/gestures';

async function team(server) {
  const owner = await createCompany(server);
  return { owner, worker: await addWorker(owner) };
}

const paper = (width, height) => picture(width, height, 'ivory').jpeg().toBuffer();

const addExpense = (worker, category, amount, receiptKey) =>
  worker.post('/ledger', { type: 'expense', category, amount, receiptKey });

async function addFuelWithReceipt(worker) {
  return addExpense(worker, 'fuel', 30, (await worker.upload(await paper(60, 90))).fileKey);
}

async function storedReceipt(worker) {
  await expect.poll(async () => (await worker.get('/ledger')).items).toHaveLength(1);
  const [{ receiptKey }] = (await worker.get('/ledger')).items;
  return sharp(await worker.get(`/media/${receiptKey}`)).metadata();
}

async function typeParking(page) {
  await tap(page, 'Add');
  await type(page, 'Amount', '3,50');
  await choose(page, 'Parking');
}

test("acceptance check 10, isolation: another worker's ledger and receipt are denied", async ({
  server,
  open,
}) => {
  const { owner, worker } = await team(server);
  const other = await addWorker(owner, { name: 'Ben Okafor' });
  const entry = await addFuelWithReceipt(other);
  const page = await open(worker, `/ledger/${other.id}`);
  await expect(heading(page, 'Access denied')).toBeVisible();
  await expect(text(page, /Ben Okafor|€30/)).toHaveCount(0);

  await page.goto(`/entry/${entry.id}`);
  await expect(heading(page, 'Access denied')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Receipt' })).toHaveCount(0);
  expect((await worker.try.get(`/media/${entry.receiptKey}`)).status).toBe(403);
});

test('a receipt is retaken with the camera, listed as a thumbnail and opened full screen', async ({
  server,
  open,
}) => {
  const { worker } = await team(server);
  const page = await open(worker, '/my-money', { permissions: ['camera'] });
  await typeParking(page);
  await tap(page, 'Add receipt');
  for (const verdict of ['Retake', 'Use photo']) {
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await tap(page, 'Take photo');
    await tap(page, verdict);
  }
  const download = page.waitForRequest(/\/api\/media\//);
  await tap(page, 'Save entry');
  expect((await download).url()).toContain('size=thumbnail');
  expect((await storedReceipt(worker)).format).toBe('jpeg');

  await tap(page, /Parking/);
  await tap(page, 'Enlarge: Receipt');
  await expect(button(page, 'Save or share')).toBeVisible();
});

test('with the camera denied, a receipt is picked from the gallery and stored at 1600 px', async ({
  server,
  open,
}) => {
  const { worker } = await team(server);
  const page = await open(worker, '/my-money');
  await typeParking(page);
  await tap(page, 'Add receipt');
  await expect(text(page, 'Tallyrun cannot use the camera')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from gallery');
  const file = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await paper(3000, 4000) };
  await (await chooser).setFiles(file);
  await button(page, 'Remove photo').waitFor();
  await tap(page, 'Save entry');
  expect(await storedReceipt(worker)).toMatchObject({ width: 1200, height: 1600 });
});

test('entries are added, edited and deleted offline, and the totals follow each step', async ({
  server,
  open,
}) => {
  const { owner, worker } = await team(server);
  const { number } = await deliverNew(owner, worker);
  await addExpense(worker, 'fuel', 30);
  const page = await open(worker, '/my-money', { permissions: ['camera'] });
  await expect(button(page, /you earned €5\.00/)).toContainText(new RegExp(`Order ${number}.*€50`));
  await expect(figure(page, 'Expenses')).toContainText('€30.00');
  await page.context().setOffline(true);

  await typeParking(page);
  await takePhoto(page, 'Add receipt');
  await tap(page, 'Save entry');
  await expect(figure(page, 'Expenses')).toContainText('€33.50');

  await tap(page, /Parking.*Pending/);
  await tap(page, 'Edit');
  await type(page, 'Amount', '4');
  await tap(page, 'Remove photo');
  await tap(page, 'Save entry');
  await expect(figure(page, 'Expense')).toContainText('€4.00');
  await expect(button(page, 'Enlarge: Receipt')).toBeHidden();
  await tap(page, 'Back');
  await expect(figure(page, 'Expenses')).toContainText('€34.00');

  await tap(page, /Fuel/);
  await tap(page, 'Delete');
  await tap(page, 'Delete entry');
  await expect(figure(page, 'Expenses')).toContainText('€4.00');
  await expect(button(page, /Fuel/)).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await owner.get('/ledger?type=expense')).items)
    .toMatchObject([{ category: 'parking', amount: 4, receiptKey: null }]);
  await expect(text(page, 'Pending')).toBeHidden();
  await expect(figure(page, 'Expenses')).toContainText('€4.00');
});

test('an entry of a closed shift is locked, and says why', async ({ server, open }) => {
  const { worker } = await team(server);
  const entry = await addExpense(worker, 'fuel', 30);
  await worker.post(`/shifts/${worker.shift.id}/close`, {});
  const page = await open(worker, `/entry/${entry.id}`);
  await expect(text(page, 'Its shift is closed, so this entry cannot be edited.')).toBeVisible();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
});

test("the owner credits an earning, and filters the company's ledger with its totals", async ({
  server,
  open,
}) => {
  const { owner, worker } = await team(server);
  await addFuelWithReceipt(worker);
  await addExpense(worker, 'toll', 2);
  await addExpense(await addWorker(owner, { name: 'Ben Okafor' }), 'fuel', 18);
  const page = await open(owner, '/money');
  const pick = async (filter, option) => {
    await tap(page, new RegExp(`^${filter}:`));
    await tap(page, option);
  };
  await tap(page, 'Add');
  await choose(page, 'Earning');
  await type(page, 'Amount', '25');
  await pick('Courier', 'Ana Ruiz');
  await tap(page, 'Save entry');
  await expect(figure(page, 'Earnings')).toContainText('€25.00');

  await page.getByRole('checkbox', { name: 'No receipt' }).click();
  await expect(figure(page, 'Expenses')).toContainText('€20.00');
  await tap(page, 'Clear');
  await pick('Category', 'Fuel');
  await expect(figure(page, 'Expenses')).toContainText('€48.00');
  await pick('Courier', 'Ana Ruiz');
  await expect(figure(page, 'Expenses')).toContainText('€30.00');
  await expect(button(page, /€/)).toHaveCount(1);

  await tap(page, /^Dates:/);
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await tap(page, 'Show these dates');
  await expect(heading(page, 'No entries here')).toBeVisible();
  expect((await worker.get('/today')).earningsOwed).toBe(25);
});
