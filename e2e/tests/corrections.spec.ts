import {
  addVehicle,
  addWorker,
  createCompany,
  deliverNew,
  expect,
  test,
} from '../support/fixtures';
import { button, figure, tap, text, type } from '../support/gestures';

async function saveBecause(page, reason) {
  await type(page, 'Reason', reason);
  await tap(page, 'Save correction');
  await expect(text(page, 'Correction saved')).toBeVisible();
}

test('500 typed for 50 is corrected from its row, with a preview, and shows beside the original', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  await deliverNew(owner, worker, {}, { collectedAmount: 500 });
  const page = await open(owner, `/cash/${worker.id}`);
  await tap(page, /Collected/);
  await tap(page, 'Correct');
  await expect(button(page, /Change what was wrong first/)).toBeDisabled();
  await type(page, 'Amount collected', '50');
  await expect(figure(page, 'Courier’s cash in hand')).toContainText('−€450.00');
  await tap(page, 'Save correction');
  await expect(text(page, 'This is required.')).toBeVisible();

  await page.context().setOffline(true);
  await saveBecause(page, 'One zero too many');
  await expect(figure(page, 'Courier’s cash in hand')).toContainText('+€50.00');
  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toHaveCount(0);
  await expect(text(page, 'One zero too many')).toBeVisible();
  expect(await worker.get('/today')).toMatchObject({ cashInHand: 50, income: 50, earnings: 5 });
});

test('the same form corrects a count, a reading, a write-off and a payout', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  const vehicleId = (await addVehicle(owner)).id;
  const shift = await worker.post('/shifts', { transport: 'car', vehicleId, odoStart: 1000 });
  const { customerId } = await deliverNew(owner, worker, {}, { collectedAmount: 30 });
  const handoff = await worker.post('/handoffs', {});
  await owner.post(`/handoffs/${handoff.id}/confirm`, { counted: 3 });
  await worker.post(`/shifts/${shift.id}/close`, { odoEnd: 10_500 });
  const writeOff = await owner.post(`/debts/${customerId}/adjustments`, {
    amount: -20,
    reason: 'Goodwill',
  });
  const payout = await owner.post('/desk/transfers', {
    kind: 'payout',
    memberId: worker.id,
    amount: 3,
  });

  const page = await open(owner, `/correction?handoff=${handoff.id}`);
  await type(page, 'Counted', '30');
  await expect(figure(page, 'Desk')).toContainText('+€27.00');
  await saveBecause(page, 'Miscounted');

  await page.goto(`/correction?shift=${shift.id}`);
  await type(page, 'Odometer at end', '1050');
  await expect(figure(page, 'Expenses')).toContainText('−€1,890.00');
  await saveBecause(page, 'Misread');

  await page.goto(`/correction?event=${writeOff.eventId}`);
  await type(page, 'Amount', '2');
  await expect(figure(page, 'Customer’s debt')).toContainText('+€18.00');
  await saveBecause(page, 'Only 2 was promised');

  await page.goto(`/correction?event=${payout.eventId}`);
  await type(page, 'Amount', '5.01');
  await expect(text(page, 'No balance changes so far.')).toBeVisible();
  await type(page, 'Reason', 'It was all of it');
  await tap(page, 'Save correction');
  await expect(page.getByRole('alert')).toHaveText('That is more than the earnings owed.');
  await type(page, 'Amount', '5');
  await saveBecause(page, 'It was all of it');

  await expect.poll(() => owner.get(`/members/${worker.id}`)).toMatchObject({ earningsOwed: 0 });
  await expect.poll(() => owner.get(`/debts/${customerId}`)).toMatchObject({ balance: 18 });
  expect(await worker.get('/today')).toMatchObject({ expenses: 10, differences: 0 });
});
