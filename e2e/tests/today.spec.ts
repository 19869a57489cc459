import {
  addOrder,
  addVehicle,
  addWorker,
  createCompany,
  deliverNew,
  expect,
  test,
} from '../support/fixtures';
import { button, choose, figure, heading, openTab, tap, text, type } from '../support/gestures';
import { loseSignalAfter } from '../support/signal';

test('acceptance check 12, earnings split: a fee of 5 is the courier’s, and no part of income', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  await owner.patch('/company', { dailyGoal: 90 });
  const worker = await addWorker(owner);
  await addOrder(owner, { assigneeId: worker.id });
  const page = await open(worker);
  await tap(page, 'Deliver');
  await type(page, /Received by/, 'M. Weber');
  await tap(page, 'Confirm delivery');

  await expect(figure(page, 'Income')).toContainText('€50.00');
  await expect(figure(page, 'Profit today')).toContainText('€45.00');
  await expect(text(page, '50% of the €90.00 goal')).toBeVisible();
  await tap(page, 'My earnings: €5.00');
  await expect(figure(page, 'Still owed')).toContainText('€5.00');
  await expect(heading(page, 'Today · €5.00 earned')).toBeVisible();
  await expect
    .poll(() => owner.get('/command'))
    .toMatchObject({ totals: { income: 50, earnings: 5 } });
});

test('a taxi fare takes two taps and the amount, and parking three', async ({ server, open }) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  const taxi = await addVehicle(owner, { type: 'taxi' });
  await worker.post('/shifts', { transport: 'taxi', vehicleId: taxi.id });
  const page = await open(worker);
  await tap(page, 'Add fare');
  await type(page, 'Amount', '23,50');
  await tap(page, 'Save entry');
  await tap(page, 'Add expense');
  await type(page, 'Amount', '2');
  await choose(page, 'Parking');
  await tap(page, 'Save entry');

  await tap(page, 'Expenses: €2.00');
  await expect(button(page, /^Parking/)).toContainText('−€2.00');
  await tap(page, 'Back');
  await openTab(page, 'Money');
  await expect(button(page, /^Fare/)).toContainText('+€23.50');
});

test('field case 16: today is Auckland’s 25-hour day on a phone in Los Angeles, even offline', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server, { timezone: 'Pacific/Auckland' });
  const worker = await addWorker(owner);
  await deliverNew(owner, worker, {}, { collectedAmount: 30 });
  const page = await open(worker, 'about:blank', { timezoneId: 'America/Los_Angeles' });
  await page.clock.install();
  await page.goto('/today');
  await expect(figure(page, 'Income')).toContainText('€30.00');
  await loseSignalAfter(page, 'listDebts', 'getCashStatement');

  async function skipTo(time) {
    await page.clock.setSystemTime(time);
    await page.clock.fastForward('00:20');
  }

  await skipTo('2100-04-04T00:30:00+13:00');
  await expect(figure(page, 'Income')).toContainText('€0.00');
  await tap(page, /Cash in hand.*€30.00/);
  await choose(page, 'Debts');
  await tap(page, /Corner Café/);
  await tap(page, 'Record payment');
  await tap(page, 'Save payment');
  await expect(button(page, /Debt payment.* 00:3\d/)).toBeVisible();
  await tap(page, 'Back');

  await skipTo('2100-04-04T23:50:00+12:00');
  await choose(page, 'Cash desk');
  await expect(heading(page, 'Today')).toBeVisible();
  await openTab(page, 'Today');
  await expect(figure(page, 'Income')).toContainText('€20.00');

  await skipTo('2100-04-05T00:10:00+12:00');
  await expect(figure(page, 'Income')).toContainText('€0.00');
  await tap(page, /Cash in hand.*€50.00/);
  await expect(heading(page, 'Yesterday')).toBeVisible();
});
