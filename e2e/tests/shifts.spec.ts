import { driveTo, startDriving } from '../../server/test/support/driving';
import {
  addOrder,
  addVehicle,
  addWorker,
  createCompany,
  deliverNew,
  expect,
  test,
} from '../support/fixtures';
import { button, choose, field, figure, openTab, tap, text, type } from '../support/gestures';

async function fleet(server, vehicle, company) {
  const owner = await createCompany(server, company);
  const worker = await addWorker(owner, { onShift: false });
  return { owner, worker, car: await addVehicle(owner, vehicle) };
}

test('acceptance check 9, mileage cost: 1000 to 1050 at 0.2 books 10 and adds 50 km', async ({
  server,
  open,
}) => {
  const { owner, worker, car } = await fleet(server);
  const colleague = await addWorker(owner, { name: 'Ben Okafor', onShift: false });
  await startDriving(colleague, await addVehicle(owner, { plate: 'AC TR 999' }));
  const page = await open(worker, '/today');
  await button(page, 'Start shift').first().click();
  await choose(page, /^Car/);
  await expect(page.getByRole('radio', { name: /AC TR 999.*Taken/ })).toBeDisabled();
  await expect(field(page, 'Odometer at start')).toHaveValue('1000');
  await tap(page, 'Start shift');

  await tap(page, 'End shift');
  await type(page, 'Odometer at end', '999');
  await tap(page, 'End shift');
  await expect(text(page, 'This cannot be below the start.')).toBeVisible();
  await type(page, 'Odometer at end', '10500');
  await tap(page, 'End shift');
  await expect(text(page, '9,500 km in one shift?')).toBeVisible();
  await tap(page, 'Not now');
  await type(page, 'Odometer at end', '1050');
  await expect(figure(page, 'Driven')).toContainText('50 km');
  await expect(figure(page, 'Mileage at €0.20 a km')).toContainText('€10.00');
  await tap(page, 'End shift');

  await expect(figure(page, 'Mileage')).toContainText('−€10.00');
  await tap(page, 'See every entry');
  await expect(button(page, /^Mileage/)).toContainText('−€10.00');
  const office = await open(owner, `/vehicle/${car.id}`);
  await expect(figure(office, 'Mileage')).toContainText('1,050 km');
});

test('a shift starts with the last vehicle, unless another has taken it', async ({
  server,
  open,
}) => {
  const { owner, worker, car } = await fleet(server);
  await addVehicle(owner, { plate: 'AC A 1' });
  await driveTo(worker, car, 1050);
  const page = await open(worker, '/shift/start');
  const chosen = page.getByRole('radio', { checked: true });
  await expect(chosen).toContainText(['Car', car.plate]);
  await expect(field(page, 'Odometer at start')).toHaveValue('1050');

  await startDriving(await addWorker(owner, { name: 'Ben Okafor', onShift: false }), car);
  await expect(chosen).toHaveText([/Car/]);
  await expect(button(page, /^Start shift: /)).toBeDisabled();
});

test('field case 15: 50 km at 0.125 cost €6.25, and yen show no decimals', async ({
  server,
  open,
}) => {
  for (const [currency, shown, booked] of [
    ['EUR', /€6\.25$/, 6.25],
    ['JPY', /¥6$/, 6],
  ]) {
    const { worker, car } = await fleet(server, { costPerKm: 0.125 }, { currency });
    const page = await open(worker, `/shift/${(await startDriving(worker, car)).id}/end`);
    await type(page, 'Odometer at end', '1050');
    await tap(page, 'End shift');
    await button(page, 'See every entry').waitFor();
    await expect(figure(page, 'Mileage')).toHaveText(shown);
    await expect(text(page, /¥[\d,]+\.\d/)).toHaveCount(0);
    expect((await worker.get('/ledger')).items).toMatchObject([{ amount: booked }]);
  }
});

test('a whole shift with no signal has the summary that the server then gives it', async ({
  server,
  open,
}) => {
  const { owner, worker } = await fleet(server);
  await addOrder(owner, { assigneeId: worker.id });
  const page = await open(worker, '/today');
  await text(page, '21 Mill Lane').waitFor();
  await openTab(page, 'Money');
  await tap(page, 'Start shift');
  await choose(page, /^Car/);
  await page.context().setOffline(true);
  await type(page, 'Odometer at start', '1012');
  await tap(page, 'Start shift');
  await expect(text(page, '12 km above the last reading')).toBeVisible();
  await tap(page, 'The reading is right');

  await tap(page, 'Add');
  await type(page, 'Amount', '42');
  await choose(page, 'Income');
  await choose(page, 'Fare');
  await tap(page, 'Save entry');
  await openTab(page, 'Today');
  await tap(page, 'Deliver');
  await type(page, 'Received by', 'M. Weber');
  await tap(page, 'Confirm delivery');
  await tap(page, 'End shift');
  await type(page, 'Odometer at end', '1049');
  await tap(page, 'End shift');
  await expect(figure(page, 'Shift profit')).toContainText(/€79\.60.*1 delivery/);
  await expect(button(page, 'Hand off €92.00')).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'See every entry').waitFor();
  await expect(figure(page, 'Shift profit')).toContainText(/€79\.60.*1 delivery/);
  expect((await owner.get('/shifts')).items).toMatchObject([
    { odometerGap: 12, summary: { km: 37, income: 92, expenses: 7.4, profit: 79.6 } },
  ]);
});

test('cash, goods and orders in hand warn at the end of a shift, and do not block it', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  await deliverNew(owner, worker);
  await addOrder(owner, { assigneeId: worker.id });
  const refused = await addOrder(owner, { assigneeId: worker.id });
  await worker.post(`/orders/${refused.id}/refuse`, { reasonCode: 'not_home' });

  const page = await open(worker, `/shift/${worker.shift.id}/end`);
  for (const warning of ['1 order is not finished', 'the goods of 1 order', 'You hold €50.00'])
    await expect(text(page, warning)).toBeVisible();
  await tap(page, 'End shift');
  await expect(figure(page, 'Shift profit')).toContainText(/€45\.00.*1 delivery · 1 refusal/);
  await tap(page, 'Hand off €50.00');
  await tap(page, 'Start hand-off');
  await expect(text(page, 'Give the cash to the owner.')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'View hand-off')).toBeVisible();
});

test('the owner closes a forgotten shift without its reading, and can add that later', async ({
  server,
  open,
}) => {
  const { owner, worker, car } = await fleet(server);
  const shift = await startDriving(worker, car);
  const page = await open(owner, '/shifts');
  await choose(page, 'Open');
  await tap(page, /Ana Ruiz/);
  await tap(page, 'Close shift');
  await field(page, 'Odometer at end').waitFor();
  await tap(page, 'Close shift');
  await tap(page, 'Correct a reading');
  await expect(page).toHaveURL(`/correction?shift=${shift.id}`);
  expect((await worker.get('/today')).shift).toBeNull();
});
