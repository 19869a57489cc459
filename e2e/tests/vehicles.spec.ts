import { driveTo } from '../../server/test/support/driving';
import { addVehicle, addWorker, createCompany, expect, test } from '../support/fixtures';
import { button, choose, figure, heading, tap, text, type } from '../support/gestures';

test('a vehicle is added and serviced offline, which books the cost and ends the reminder', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const page = await open(owner, '/vehicles');
  await tap(page, 'Add a vehicle');
  await page.context().setOffline(true);
  await choose(page, 'Van');
  await type(page, 'Plate', 'AC TR 7');
  await type(page, 'Mileage', '14800');
  await type(page, 'Cost per km', '0,125');
  await type(page, 'Next service at', '15000');
  await tap(page, 'Save vehicle');
  await tap(page, /AC TR 7.*Service · 200 km left/);

  await tap(page, 'Record service');
  await type(page, 'Cost', '180');
  await type(page, 'Next service at', '30000');
  await tap(page, 'Save service');
  await expect(button(page, /Next: 30,000 km/)).not.toContainText('left');

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toBeHidden();
  await expect(figure(page, 'Total for 0 km')).toContainText('€180.00');
  expect((await owner.get('/vehicles')).items).toMatchObject([
    { type: 'van', odometer: 14_800, costPerKm: 0.125, nextServiceKm: 30_000 },
  ]);
  expect((await owner.get('/command')).alerts).toEqual([]);
});

test('an edit keeps the kilometres of a shift that ended meanwhile, and the chart shows them', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const car = await addVehicle(owner);
  const page = await open(owner, `/vehicle/${car.id}`);
  await tap(page, 'Edit');
  await type(page, 'Garage', 'South yard');
  await driveTo(await addWorker(owner, { onShift: false }), car, 1050);
  await tap(page, 'Save vehicle');
  await tap(page, /Renew insurance/);
  await type(page, 'Cost', '15');
  await tap(page, 'Save renewal');

  await expect(text(page, 'Insured until 1 Jan 2100')).toBeVisible();
  await expect(figure(page, 'Full cost per km')).toContainText('€0.50');
  expect(await owner.get(`/vehicles/${car.id}`)).toMatchObject({
    garage: 'South yard',
    mileage: 1050,
  });
  await choose(page, 'Distance');
  await tap(page, 'Next bar');
  await expect(page.getByRole('status').getByText('0 km', { exact: true })).toBeVisible();
});

test('a vehicle with history is archived and restored, and one without is deleted', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  await addVehicle(owner, { plate: 'UNUSED' });
  const { id } = await addVehicle(owner, { plate: 'SERVICED' });
  await owner.post(`/vehicles/${id}/services`, { amount: 80 });
  const page = await open(owner, '/vehicles');
  for (const [plate, way] of [
    [/UNUSED/, 'Delete'],
    [/SERVICED/, 'Archive'],
  ]) {
    await tap(page, plate);
    await tap(page, `${way} vehicle`);
    await tap(page, way);
  }
  await expect(heading(page, 'No vehicles yet')).toBeVisible();

  await choose(page, 'Archived');
  await expect(button(page, /UNUSED|SERVICED/)).toHaveCount(1);
  await tap(page, /SERVICED/);
  await tap(page, 'Restore');
  await expect(text(page, /^Free$/)).toBeVisible();
  expect((await owner.get('/vehicles')).items).toMatchObject([{ id }]);
});
