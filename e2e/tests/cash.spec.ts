import { addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { button, choose, field, figure, tap, text, type } from '../support/gestures';
import { loseSignalAfter } from '../support/signal';

async function workerHolding(server, amountToCollect) {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  await deliverNew(owner, worker, { amountToCollect });
  return { owner, worker };
}

test('acceptance check 8, shortage, and field case 12: 190 of 200 outlasts a refresh and is logged', async ({
  server,
  open,
}) => {
  const { owner, worker } = await workerHolding(server, 200);
  const phone = await open(worker);
  await tap(phone, /Cash in hand/);
  await tap(phone, 'Hand off cash');
  await tap(phone, 'Start hand-off');
  await expect(figure(phone, 'Collected on 1 order')).toContainText('€200.00');

  const desk = await open(owner, '/money?view=cash');
  await tap(desk, /Ana Ruiz.*To count/);
  await expect(figure(desk, 'Collected on 1 order')).toContainText('€200.00');
  await type(desk, 'Counted', '190');
  const fuel = await worker.post('/ledger', { type: 'expense', category: 'fuel', amount: 30 });
  await expect(text(desk, 'Cash in hand has fallen to €170.00.')).toBeVisible();
  await worker.delete(`/ledger/${fuel.id}`);
  await expect(figure(desk, 'Shortage')).toContainText('−€10.00');
  await expect(field(desk, 'Counted')).toHaveValue('190');

  await tap(desk, 'Confirm €190.00');
  await tap(desk, 'Done');
  await expect(figure(desk, 'In the desk')).toContainText('€190.00');
  await expect(figure(phone, 'Shortage')).toContainText('−€10.00');
  await tap(phone, 'Back');
  await expect(figure(phone, 'Cash in hand')).toContainText('€0.00');
  expect(await owner.get(`/members/${worker.id}`)).toMatchObject({
    cashInHand: 0,
    differences: -10,
  });
});

test('a partial hand-off is counted by notes and coins, less what was spent from it', async ({
  server,
  open,
}) => {
  const { owner, worker } = await workerHolding(server, 200);
  const page = await open(owner, `/cash/${worker.id}`);
  await tap(page, 'Count cash');
  await choose(page, /Part of it/);
  await type(page, 'Amount', '200,01');
  await tap(page, 'Start hand-off');
  await expect(text(page, 'There is not that much cash in hand.')).toBeVisible();
  await type(page, 'Amount', '180');
  await tap(page, 'Start hand-off');
  await expect(figure(page, 'Kept as change')).toContainText('−€20.00');

  await worker.post('/ledger', { type: 'expense', category: 'fuel', amount: 49.7 });
  await expect(button(page, /Answer the question above first/)).toBeDisabled();
  await choose(page, /Yes, out of this cash/);
  await tap(page, 'Count by notes and coins');
  await type(page, 'How many of €50.00', '3');
  await tap(page, 'One more of €0.20');
  await tap(page, 'One more of €0.10');
  await tap(page, 'Done');
  await expect(figure(page, 'It matches')).toBeVisible();
  await tap(page, 'Confirm €150.30');

  await expect
    .poll(() => owner.get('/handoffs'))
    .toMatchObject({ items: [{ expected: 150.3, counted: 150.3, difference: 0 }] });
});

test('offline, a hand-off can be cancelled and begun again, and a full one takes all there is', async ({
  server,
  open,
}) => {
  const { owner, worker } = await workerHolding(server, 200);
  const page = await open(worker, '/my-money?view=cash');
  await loseSignalAfter(page, 'getCashStatement', 'listHandoffs');
  await tap(page, 'Hand off cash');
  await choose(page, /Part of it/);
  await type(page, 'Amount', '150');
  await tap(page, 'Start hand-off');
  await expect(figure(page, 'Expected')).toContainText('€150.00');
  await tap(page, 'Cancel hand-off');
  await tap(page, 'Yes, cancel it');
  await tap(page, 'Hand off cash');
  await tap(page, 'Start hand-off');
  await expect(figure(page, 'Expected')).toContainText('€200.00');

  await owner.post('/desk/transfers', { kind: 'float', amount: 20, memberId: worker.id });
  await page.context().setOffline(false);
  await expect(figure(page, 'Expected')).toContainText('€220.00');
  expect((await owner.get('/handoffs')).items).toMatchObject([
    { status: 'pending', expected: 220 },
  ]);
});

test('a payout stays within what is owed, and asks before the desk goes below 0', async ({
  server,
  open,
}) => {
  const { owner, worker } = await workerHolding(server, 50);
  const page = await open(owner, '/money?view=cash');
  await tap(page, 'Payout');
  await tap(page, /^Courier/);
  await tap(page, /Ana Ruiz/);
  await type(page, 'Amount', '6');
  await tap(page, 'Pay out');
  await expect(text(page, 'That is more than the earnings owed.')).toBeVisible();
  await tap(page, 'All €5.00 owed');
  await tap(page, 'Pay out');
  await tap(page, 'Save anyway');
  await expect(figure(page, 'In the desk')).toContainText('−€5.00');

  await tap(page, 'Deposit');
  await type(page, 'Amount', '100');
  await tap(page, 'Save deposit');
  await tap(page, /In the desk/);
  await expect(button(page, /Earnings paid out.*Ana Ruiz/)).toContainText('−€5.00');
  await expect.poll(() => owner.get('/desk')).toMatchObject({ balance: 95 });
  expect(await worker.get('/today')).toMatchObject({ earningsOwed: 0, profit: 45 });
});
