import { addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { figure, tap, text, type } from '../support/gestures';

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
  await tap(page, 'Save payment');
  await expect(figure(page, 'Owes')).toContainText('€7.50');
  await expect(text(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toBeHidden();
  await expect(figure(page, 'Owes')).toContainText('€7.50');
  expect((await owner.get(`/debts/${customerId}`)).balance).toBe(7.5);
});
