import { addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { button, figure, heading, tap, text } from '../support/gestures';

const MARKET = { latitude: 50.776, longitude: 6.083 };

const blockSocket = (page) => page.routeWebSocket(/live/, (socket) => socket.close());

for (const blocked of [false, true]) {
  test(`the owner watches a worker move, deliver, pass the cash limit and hand off${blocked ? ', with the socket blocked' : ''}`, async ({
    server,
    open,
  }) => {
    const owner = await createCompany(server);
    const ana = await addWorker(owner, { cashLimit: 60 });
    const ben = await addWorker(owner, { name: 'Ben Okafor' });
    await ben.post(`/members/${ben.id}/ping`, { lat: MARKET.latitude, lng: MARKET.longitude });
    const phone = await open(ana, '/', { permissions: ['geolocation'], geolocation: MARKET });
    const latitudeOfAna = async () => (await owner.get(`/members/${ana.id}`)).lastLocation?.lat;
    await expect.poll(latitudeOfAna).toBe(MARKET.latitude);

    const desk = await open(owner, 'about:blank');
    if (blocked) await Promise.all([blockSocket(desk), desk.clock.install()]);
    await desk.goto('/');
    const nextPoll = () => blocked && desk.clock.fastForward(15_000);
    await expect(text(desk, '2 of 2 couriers online')).toBeVisible();
    await expect(text(desk, /^Live$/)).toBeVisible({ visible: !blocked });
    const map = desk.getByRole('group', { name: 'Couriers on the map' });
    await expect(button(map, /^2 /)).toBeVisible();

    await phone.clock.setSystemTime(Date.now() + 10_000);
    await phone.context().setGeolocation({ ...MARKET, latitude: 50.786 });
    await expect.poll(latitudeOfAna).toBe(50.786);
    await nextPoll();
    await tap(map, 'Ana Ruiz');
    await expect(desk.getByRole('dialog')).toContainText('Located just now');
    await tap(desk, 'Close');

    await deliverNew(owner, ana, { amountToCollect: 80 });
    await nextPoll();
    await expect(figure(desk, 'Delivered')).toHaveAccessibleName('Delivered: 1');
    await expect(figure(desk, 'Profit today')).toContainText('€75.00');
    await expect(button(desk, /over the cash limit/)).toContainText('€80.00 of €60.00');

    const handoff = await ana.post('/handoffs', {});
    await nextPoll();
    await expect(button(desk, /Ana Ruiz is handing off cash/)).toContainText('€80.00 to count');
    await owner.post(`/handoffs/${handoff.id}/confirm`, { counted: 70 });
    await nextPoll();
    await expect(heading(desk, /Cash held/i)).toContainText('€0.00');
    await expect(button(desk, /Hand-off differences/)).toContainText('−€10.00');
    await expect(button(desk, /over the cash limit|handing off/)).toHaveCount(0);

    await tap(desk, /Hand-off differences/);
    await expect(button(desk, /^Shortage.*Ana Ruiz/)).toContainText('−€10.00');
    await tap(desk, 'Back');
    await tap(desk, 'Delivered: 1');
    await expect(button(desk, /21 Mill Lane/)).toContainText('Collected €80.00');
  });
}

test('a crash shows a calm screen, and the app carries on from its home', async ({
  server,
  open,
}) => {
  const page = await open(await createCompany(server), 'about:blank');
  await page.addInitScript(() => {
    window.reported = [];
    console.error = (error) => window.reported.push(error.name);
  });
  await page.route('**/api/desk', (route) => route.fulfill({ json: {} }));
  await page.goto('/desk');
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  expect(await page.evaluate(() => window.reported)).toContain('TypeError');

  await tap(page, 'Carry on');
  await expect(heading(page, 'Invite code')).toBeVisible();
});
