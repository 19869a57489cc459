import { addOrder, addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { button, choose, figure, openTab, tap, text, type } from '../support/gestures';
import { loseSignalAfter } from '../support/signal';

test('a payment taken offline shows at once, and reaches the books once', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const { customerId } = await deliverNew(owner, worker, {}, { collectedAmount: 30 });
  const page = await open(worker, '/my-money?view=debts');
  await tap(page, /Corner Café/);
  await tap(page, 'Record payment');

  await type(page, 'Amount', '1.250');
  await tap(page, 'Save payment');
  await expect(text(page, 'This could mean thousands or decimals')).toBeVisible();

  await page.context().setOffline(true);
  await type(page, 'Amount', '12,50');
  await expect(text(page, 'Corner Café will owe €7.50.')).toBeVisible();
  await tap(page, 'Save payment');
  await expect(figure(page, 'Owes')).toContainText('€7.50');
  await expect(text(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toBeHidden();
  await expect(figure(page, 'Owes')).toContainText('€7.50');
  expect((await owner.get(`/debts/${customerId}`)).balance).toBe(7.5);
});

test('field case 14: a debt made offline is paid offline with 82.49, 77.99 and 70.46', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const { customerId } = await addOrder(owner, { assigneeId: worker.id, amountToCollect: 300 });
  const page = await open(worker);
  await loseSignalAfter(page, 'getToday', 'listOrdersInHand', 'listDebts', 'getCashStatement');
  await tap(page, 'Deliver');
  await type(page, /Received by/, 'M. Weber');
  await type(page, 'Amount collected', '0');
  await tap(page, 'Confirm delivery');
  await openTab(page, 'Money');
  await choose(page, 'Debts');
  await expect(figure(page, 'Owed')).toContainText('€300.00');

  await tap(page, /Corner Café/);
  for (const amount of ['82.49', '77,99', '70.46']) {
    await tap(page, 'Record payment');
    await type(page, 'Amount', amount);
    await tap(page, 'Save payment');
  }
  await expect(figure(page, 'Owes')).toContainText('€69.06');
  await tap(page, 'Back');
  await choose(page, 'Cash desk');
  await expect(figure(page, 'Cash in hand')).toContainText('€230.94');

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toHaveCount(0);
  await expect(figure(page, 'Cash in hand')).toContainText('€230.94');
  const { items } = await owner.get(`/debts/${customerId}`);
  expect(items.map((row) => row.amount)).toEqual([-70.46, -77.99, -82.49, 300]);
});

test('a new customer’s opening balance is written off, and search still finds them', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const page = await open(owner, '/money?view=debts');
  await tap(page, 'New customer');
  await page.context().setOffline(true);
  await type(page, 'Name', 'Hotel Müller');
  await type(page, 'Opening balance', '120');
  await tap(page, 'Save customer');
  await expect(figure(page, 'Owes')).toContainText('€120.00');

  await tap(page, 'Adjust');
  await tap(page, 'All €120.00 owed');
  await expect(text(page, 'Hotel Müller will owe nothing.')).toBeVisible();
  await type(page, 'Reason', 'Closed down');
  await tap(page, 'Save adjustment');
  await tap(page, 'Edit contact details');
  await type(page, 'Phone', '+49 241 555 0100');
  await tap(page, 'Save customer');
  await expect(button(page, 'Call Hotel Müller')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => owner.get('/customers'))
    .toMatchObject({ items: [{ phone: '+49 241 555 0100', balance: 0 }] });
  await tap(page, 'Back');
  await expect(text(page, 'Nobody owes anything')).toBeVisible();
  await page.getByRole('searchbox').fill('muller');
  await tap(page, /Hotel Müller/);
  await expect(button(page, /Adjustment.*Closed down/)).toContainText('−€120.00');
});

test('Record payment says why it is locked', async ({ server, open }) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false, canHandleCash: false });
  const { customerId } = await addOrder(owner, { assigneeId: worker.id });
  const page = await open(worker, `/customer/${customerId}`);
  await expect(button(page, 'Record payment: Ask the owner to let you handle cash')).toBeDisabled();
  await owner.patch(`/members/${worker.id}`, { canHandleCash: true });
  await expect(button(page, 'Record payment: Start a shift first')).toBeDisabled();
});
