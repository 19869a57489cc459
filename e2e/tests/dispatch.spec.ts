import { addOrder, addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { button, choose, figure, heading, tap, text, type } from '../support/gestures';

const address = (page) => page.getByLabel('Address', { exact: true });

test('the owner creates an order for a known customer, and an edit sends only its changes', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { canHandleCash: false });
  const { customerId } = await addOrder(owner);
  const page = await open(owner, '/orders');

  await tap(page, 'Add');
  await tap(page, 'Create order');
  await expect(text(page, 'This is required.')).toHaveCount(3);
  await type(page, 'Customer', 'corner cafe');
  await tap(page, /Corner Café/);
  await expect(address(page)).toHaveValue('21 Mill Lane');
  await type(page, 'To collect', '1.234,50');
  await type(page, 'Courier fee', '4');
  await type(page, 'Items', 'Espresso machine');
  await tap(page, 'Assign to: The pool');
  await tap(page, /Ana Ruiz/);
  await expect(text(page, 'Ana Ruiz may not handle cash')).toBeVisible();
  await tap(page, 'Assign anyway');
  await tap(page, 'Create order');

  await tap(page, /Order \d+.*Espresso machine/);
  const [created] = (await owner.get('/orders?status=assigned')).items;
  expect(created).toMatchObject({
    customerId,
    assigneeId: worker.id,
    amountToCollect: 1234.5,
    courierFee: 4,
  });

  await tap(page, 'Edit');
  await type(page, 'Note for the door', 'Ring twice');
  await owner.patch(`/orders/${created.id}`, { courierFee: 9 });
  const edit = page.waitForRequest((request) => request.method() === 'PATCH');
  await tap(page, 'Save changes');
  expect((await edit).postDataJSON()).toEqual({ note: 'Ring twice' });
  await expect(text(page, 'Ring twice')).toBeVisible();
  await expect(figure(page, 'Courier fee')).toContainText('€9.00');
});

test('a draft made offline opens and is published there, and arrives once', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const page = await open(owner, '/orders');
  await tap(page, 'New order');
  await address(page).fill('3 Oak Road');
  await page.context().setOffline(true);
  await type(page, 'To collect', '0');
  await type(page, 'Courier fee', '3');
  await tap(page, 'Save draft');
  await expect(page.getByRole('radio', { name: 'Drafts · 1' })).toBeVisible();
  await tap(page, /3 Oak Road.*Draft.*Pending/);
  await tap(page, 'Publish');
  await expect(text(page, /^In the pool$/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(heading(page, /^Order \d+$/)).toBeVisible();
  expect((await owner.get('/orders')).items).toMatchObject([
    { address: '3 Oak Road', status: 'open' },
  ]);
});

test('the owner finds orders, and assigns, pools and cancels many at once', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { maxActiveOrders: 2 });
  await deliverNew(owner, worker);
  await addOrder(owner, {
    address: '3 Oak Road',
    customer: { name: 'Bea', phone: '+49 241 555 0142' },
  });
  await addOrder(owner, { address: '5 Elm Street' });
  await addOrder(owner, { address: '7 Ash Close' });
  const counts = () => owner.get('/orders/counts');
  const page = await open(owner, '/orders');
  const tick = (name) => page.getByRole('checkbox', { name }).click();

  await page.getByRole('searchbox').fill('0241 5550142');
  await expect(button(page, /Order \d/)).toHaveText([/3 Oak Road/]);
  await tap(page, 'Clear');

  await tap(page, 'Select orders');
  await tap(page, 'Select these 4');
  await tap(page, 'Assign');
  await tap(page, /^Ana Ruiz/);
  await expect(text(page, 'would have 3 active orders, past their limit of 2')).toBeVisible();
  await tap(page, 'Assign anyway');
  await expect.poll(counts).toMatchObject({ open: 0, assigned: 3 });

  await choose(page, 'Active · 3');
  await tap(page, 'Select orders');
  await tick(/Oak Road/);
  await tap(page, 'Assign');
  await tap(page, /The pool/);
  await expect.poll(counts).toMatchObject({ open: 1, assigned: 2 });

  await tap(page, 'Select orders');
  await tick(/Elm Street/);
  await tick(/Ash Close/);
  await tap(page, 'Cancel orders');
  await tap(page, 'Yes, cancel them');
  await expect(text(page, 'No orders here')).toBeVisible();
  await expect.poll(counts).toMatchObject({ open: 1, assigned: 0 });
});
