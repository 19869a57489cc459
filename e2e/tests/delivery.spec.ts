import { sign, signature } from '../support/field-work';
import { addOrder, addWorker, createCompany, expect, test } from '../support/fixtures';
import {
  button,
  choose,
  field,
  figure,
  heading,
  takePhoto,
  tap,
  text,
  type,
} from '../support/gestures';

async function assignedOrder(server, details = {}, rights = {}) {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, rights);
  const order = await addOrder(owner, { assigneeId: worker.id, ...details });
  return { owner, worker, order, standing: () => owner.get(`/members/${worker.id}`) };
}

async function deliver(page) {
  await tap(page, 'Deliver');
  await type(page, 'Received by', 'M. Weber');
  await tap(page, 'Confirm delivery');
}

test('acceptance check 6, short payment: delivered with proof, and 20 is owed', async ({
  server,
  open,
}) => {
  const { owner, worker, order } = await assignedOrder(server);
  const page = await open(worker, `/order/${order.id}`, { permissions: ['camera'] });
  const office = await open(owner, `/order/${order.id}`);
  await tap(page, 'Deliver');
  await type(page, 'Amount collected', '30');
  await expect(text(page, '€20.00 short. Corner Café will owe €20.00 in all.')).toBeVisible();
  await tap(page, 'Confirm delivery');
  await expect(text(page, 'This is required.')).toBeVisible();

  await type(page, 'Received by', 'M. Weber');
  await takePhoto(page, 'Add photo');
  await sign(page);
  await tap(page, 'Confirm delivery');

  await expect(text(office, 'Received by M. Weber')).toBeVisible();
  await expect(figure(office, 'Collected of €50.00')).toContainText('€30.00');
  await expect(button(office, 'Enlarge: Delivery photo')).toBeVisible();
  // The stroke ran off the pad, and ends in its corner.
  await expect(signature(office).locator('path')).toHaveAttribute('d', /^M.*L600 300$/);
  await expect(button(office, /^Corner Café/)).toContainText('Owes €20.00 in all');
  expect((await owner.get(`/orders/${order.id}`)).status).toBe('delivered');
  expect((await owner.get(`/debts/${order.customerId}`)).balance).toBe(20);
});

test('acceptance check 7, refusal: it needs a reason, and leaves goods in hand', async ({
  server,
  open,
}) => {
  const { owner, worker, order, standing } = await assignedOrder(server);
  const page = await open(worker, '/my-orders');
  await tap(page, /21 Mill Lane/);
  await tap(page, 'Pick up');
  await tap(page, 'Refused');
  await tap(page, 'Record refusal');
  await expect(page.getByRole('alert')).toHaveText('Choose one of the options.');
  await choose(page, 'Something else');
  await tap(page, 'Record refusal');
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  expect((await standing()).goodsInHand).toBe(0);

  await choose(page, 'Nobody home');
  await tap(page, 'Record refusal');
  await expect.poll(standing).toMatchObject({ goodsInHand: 1 });
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({
    status: 'refused',
    reasonCode: 'not_home',
  });

  await tap(page, 'Back');
  await choose(page, 'Goods in hand · 1');
  await tap(page, 'Mark returned');
  await tap(page, 'Yes, they are back');
  await expect(text(page, 'Nothing to bring back')).toBeVisible();
  await expect.poll(standing).toMatchObject({ goodsInHand: 0, earningsOwed: 0 });
});

test('field case 8: the form comes back after the app dies with the camera open', async ({
  server,
  open,
}) => {
  const { worker, order } = await assignedOrder(server);
  const page = await open(worker, `/order/${order.id}/proof`, { permissions: ['camera'] });
  await type(page, 'Received by', 'M. Weber');
  await type(page, 'Amount collected', '42,50');
  await choose(page, 'Card');
  await tap(page, 'Add photo');
  await button(page, 'Take photo').waitFor();

  await page.reload();
  await expect(field(page, 'Received by')).toHaveValue('M. Weber');
  await expect(field(page, 'Amount collected')).toHaveValue('42,50');
  await expect(page.getByRole('radio', { name: 'Card' })).toBeChecked();
});

test('field case 11: 100 handed over for 60 is change or a payment, as the worker says', async ({
  server,
  open,
}) => {
  const { owner, worker, order, standing } = await assignedOrder(server, { amountToCollect: 60 });
  const { customerId } = order;
  await addOrder(owner, { assigneeId: worker.id, customerId, amountToCollect: 60 });
  const page = await open(worker, `/order/${order.id}`);
  async function take100(answer) {
    await tap(page, 'Deliver');
    await tap(page, 'Received by Corner Café');
    await type(page, 'Amount collected', '100');
    await tap(page, 'Confirm delivery');
    await tap(page, answer);
  }

  await take100('Give €40.00 change');
  await expect.poll(standing).toMatchObject({ cashInHand: 60 });
  await take100('Keep €40.00 as a payment');
  await expect.poll(standing).toMatchObject({ cashInHand: 160 });
  expect((await owner.get(`/debts/${customerId}`)).balance).toBe(-40);
});

test('field case 22: refused, then delivered after all with no signal, earns one fee', async ({
  server,
  open,
}) => {
  const { owner, worker, standing } = await assignedOrder(server);
  const next = await addOrder(owner, {
    assigneeId: worker.id,
    address: '3 Oak Road',
    note: 'Ring twice',
  });
  const page = await open(worker, '/my-orders');
  await button(page, /3 Oak Road/).waitFor();
  await page.context().setOffline(true);

  await tap(page, /21 Mill Lane/);
  await tap(page, 'Refused');
  await choose(page, 'Nobody home');
  await tap(page, 'Record refusal');
  await tap(page, 'Next stop');
  await expect(heading(page, `Order ${next.number}`)).toBeVisible();
  await tap(page, 'Back');
  await choose(page, 'Goods in hand · 1');
  await tap(page, /21 Mill Lane/);
  await tap(page, 'Deliver again');
  await deliver(page);
  await expect(heading(page, `Order ${next.number}`)).toBeVisible();
  await expect(text(page, 'Ring twice')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(standing)
    .toMatchObject({ earningsOwed: 5, cashInHand: 50, goodsInHand: 0, activeOrders: 1 });
});

test('without the cash right, only a prepaid order can be delivered', async ({ server, open }) => {
  const { owner, worker, order, standing } = await assignedOrder(
    server,
    {},
    { canHandleCash: false },
  );
  const page = await open(worker, `/order/${order.id}`);
  await expect(button(page, 'Deliver: Ask the owner')).toBeDisabled();

  await owner.patch(`/orders/${order.id}`, { amountToCollect: 0 });
  await deliver(page);
  await expect.poll(standing).toMatchObject({ earningsOwed: 5, cashInHand: 0 });
});
