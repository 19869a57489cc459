import { addOrder, addWorker, createCompany, expect, test } from '../support/fixtures';
import { button, choose, openTab, tap, text } from '../support/gestures';

test('acceptance check 3, claim: the order moves to their orders as assigned', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { maxActiveOrders: 1 });
  await addOrder(owner, { address: '3 Oak Road', courierFee: 2 });
  const best = await addOrder(owner);
  const page = await open(worker, '/pool');

  await choose(page, 'Best fee');
  await expect(button(page, /2 crates/)).toContainText(['21 Mill Lane', '3 Oak Road']);
  await page.context().setOffline(true);
  await expect(button(page, 'Claim: Needs a connection').first()).toBeDisabled();
  await page.context().setOffline(false);

  await button(page, 'Claim').first().click();
  await expect(button(page, /^Claim/)).toHaveText([/At your limit/]);
  await openTab(page, 'Orders');
  await expect(button(page, /21 Mill Lane/)).toContainText('Assigned');
  expect(await owner.get(`/orders/${best.id}`)).toMatchObject({
    status: 'assigned',
    assigneeId: worker.id,
  });
});

test('acceptance check 4, double claim: one wins, and the others see "Already taken"', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const order = await addOrder(owner);
  const workers = [await addWorker(owner), await addWorker(owner, { name: 'Ben Okafor' })];
  const pages = await Promise.all(workers.map((worker) => open(worker, '/pool')));

  // Neither claim leaves its phone until both have been tapped.
  const claims = [];
  for (const page of pages) {
    await page.route('**/claim', (claim) => claims.push(claim));
    await tap(page, 'Claim');
  }
  await expect.poll(() => claims.length).toBe(2);
  await Promise.all(claims.map((claim) => claim.continue()));

  await expect.poll(async () => (await owner.get(`/orders/${order.id}`)).status).toBe('assigned');
  const { assigneeId } = await owner.get(`/orders/${order.id}`);
  const [winner, loser] = assigneeId === workers[0].id ? pages : pages.toReversed();
  await expect(button(loser, 'Claim: Already taken')).toBeDisabled();
  await expect(text(loser, '0 of 3 active')).toBeVisible();
  await expect(text(winner, '1 of 3 active')).toBeVisible();
  await expect(text(winner, 'The pool is empty')).toBeVisible();
});

test('an order that another takes says so before it leaves the pool', async ({ server, open }) => {
  const owner = await createCompany(server);
  const rival = await addWorker(owner, { name: 'Ben Okafor' });
  const { id, version } = await addOrder(owner);
  await addOrder(owner, { address: '3 Oak Road', amountToCollect: 0 });
  const page = await open(await addWorker(owner, { canHandleCash: false }), '/pool');
  await expect(text(page, 'You need the cash right')).toHaveCount(1);

  await rival.post(`/orders/${id}/claim`, { version });
  await expect(button(page, /^Claim/)).toHaveText([/Already taken/, 'Claim']);
});

test('"Nearest" keeps to the distances that it shows as the courier moves', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  await addOrder(owner, { address: '3 Oak Road', lat: 50.7735, lng: 6.08 });
  await addOrder(owner, { address: '21 Mill Lane', lat: 50.7765, lng: 6.08 });
  const page = await open(await addWorker(owner), '/pool', {
    permissions: ['geolocation'],
    geolocation: { latitude: 50.7744, longitude: 6.08 },
  });
  await expect(button(page, /2 crates/)).toHaveText([/Oak Road.*100.m/, /Mill Lane.*230.m/]);

  await page.context().setGeolocation({ latitude: 50.7756, longitude: 6.08 });
  await expect(button(page, /2 crates/)).toHaveText([/Mill Lane.*100.m/, /Oak Road.*230.m/]);
});

test('acceptance check 5, claim right off: Claim is disabled, with the reason', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  await addOrder(owner);
  const page = await open(worker, '/pool');
  await expect(button(page, 'Claim: Start a shift first')).toBeDisabled();

  await worker.post('/shifts', { transport: 'foot' });
  await expect(button(page, 'Claim')).toBeEnabled();

  await owner.patch(`/members/${worker.id}`, { canClaim: false });
  await expect(button(page, 'Claim: Ask the owner')).toBeDisabled();
  await expect(text(page, 'You may not claim orders yet')).toBeVisible();
});
