import { field, tap, text, type } from '../support/gestures';
import { addOrder, createCompany, expect, house, test } from '../support/town';

test('a doubtful address waits until the owner accepts, retypes or waives its pin', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const { address, lat } = house('12 High Street');
  const retyped = await addOrder(owner, { address: 'Behind the old dairy' });
  const waived = await addOrder(owner, { address: 'Third barn past the windmill' });
  const published = async () => (await owner.get('/orders?status=open')).items;
  const page = await open(owner, '/orders?view=draft');

  await tap(page, 'Add');
  await type(page, 'Address', '12 Hihg Street');
  await type(page, 'To collect', '10');
  await type(page, 'Courier fee', '2');
  await tap(page, 'Create order');
  await expect(text(page, 'Did you mean')).toContainText('12 High Street');
  await tap(page, 'Yes, publish');
  await tap(page, 'Back');

  await tap(page, /windmill.*Check address/);
  await tap(page, 'Publish without a pin');
  await tap(page, 'Back');

  await tap(page, /dairy.*Check address/);
  await tap(page, 'Fix address');
  await expect(field(page, 'Address')).toHaveValue('Behind the old dairy');
  await type(page, 'Address', address);
  await tap(page, 'Publish with this pin');

  await expect.poll(published).toMatchObject([
    { amountToCollect: 10, lat: expect.closeTo(lat, 4) },
    { id: waived.id, address: waived.address, lat: null },
    { id: retyped.id, address, lat: expect.closeTo(lat, 4) },
  ]);
});
