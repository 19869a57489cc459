import { addOrder, addWorker, createCompany, expect, test } from '../support/fixtures';
import { button, figure, tap, text, type } from '../support/gestures';

/** The worker delivers with no signal while the owner changes the order. Both then look at it. */
async function heldBy(change, server, open) {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const order = await addOrder(owner, { assigneeId: worker.id });
  const page = await open(worker, '/my-orders');
  await tap(page, /21 Mill Lane/);
  await tap(page, 'Deliver');
  await page.context().setOffline(true);
  await type(page, 'Received by', 'M. Weber');
  await tap(page, 'Confirm delivery');
  await text(page, 'Nothing to deliver').waitFor();
  await change(owner, `/orders/${order.id}`);
  await page.context().setOffline(false);
  await expect(text(page, 'Your proof is safe')).toContainText('Delivery to 21 Mill Lane held.');

  const office = await open(owner, '/orders');
  await tap(office, /Decide on a delivery by Ana Ruiz/);
  await expect(text(office, 'Received by M. Weber')).toBeVisible();
  await expect(figure(office, 'Collected · cash')).toContainText('€50.00');

  const books = async () => ({
    ...(await owner.get(`/members/${worker.id}`)),
    status: (await owner.get(`/orders/${order.id}`)).status,
    debt: (await owner.get(`/debts/${order.customerId}`)).balance,
  });
  return { page, office, books };
}

test('accepting a held delivery delivers the order and books its fee once', async ({
  server,
  open,
}) => {
  const cancel = (owner, order) => owner.post(`${order}/cancel`);
  const { page, office, books } = await heldBy(cancel, server, open);

  await tap(office, 'Accept delivery');
  await expect
    .poll(books)
    .toMatchObject({ status: 'delivered', cashInHand: 50, earningsOwed: 5, debt: 0 });
  await expect(button(office, /^Fee/)).toHaveCount(1);
  await expect(text(page, 'Your proof is safe')).toBeHidden();
});

test('dismissing one leaves the customer in credit, and the worker is told', async ({
  server,
  open,
}) => {
  const reassign = async (owner, order) =>
    owner.post(`${order}/assign`, {
      assigneeId: (await addWorker(owner, { name: 'Ben Okafor' })).id,
    });
  const { page, office, books } = await heldBy(reassign, server, open);

  await tap(office, 'Dismiss');
  await tap(office, 'Yes, dismiss it');
  await expect(text(page, 'The owner set it aside')).toBeVisible();
  expect(await books()).toMatchObject({
    status: 'assigned',
    cashInHand: 50,
    earningsOwed: 0,
    debt: -50,
  });
});
