import { addOrder, addWorker, createCompany, expect, test } from '../support/fixtures';
import { button, choose, field, openTab, tap, text } from '../support/gestures';
import { loseSignalAfter, SCREENS_FILE } from '../support/signal';

const IN_SPANISH = 'Acceso denegado';

async function courierWithOrder(server, open) {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  await addOrder(owner, { assigneeId: ana.id });
  return open(ana, 'about:blank');
}

/** Holds back the scripts that contain these words. */
const withholdWords = (page, words) =>
  page.route(/\.js$/, async (route) => {
    const response = await route.fetch();
    await ((await response.text()).includes(words) ? route.abort() : route.fulfill({ response }));
  });

test('after Today alone, other screens and the other language open without signal', async ({
  server,
  open,
}) => {
  const page = await courierWithOrder(server, open);
  const isSpanish = async (file) =>
    file.url().endsWith('.js') && (await file.text()).includes(IN_SPANISH);
  await Promise.all([page.waitForResponse(isSpanish), page.goto('/')]);
  await loseSignalAfter(page, 'listOrdersInHand');

  await tap(page, 'Deliver');
  await expect(field(page, 'Received by')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Me');
  await choose(page, 'Español');
  await expect(page.getByRole('tab', { name: 'Hoy' })).toBeVisible();
});

test('screens that did not arrive behind Today are fetched again unasked', async ({
  server,
  open,
}) => {
  const page = await courierWithOrder(server, open);
  await page.route(SCREENS_FILE, (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await loseSignalAfter(page, 'listOrdersInHand');

  await tap(page, 'Deliver');
  await expect(field(page, 'Received by')).toBeVisible();
});

for (const [mended, mend] of [
  ['on request', (page) => tap(page, 'Try again')],
  [
    'when the signal returns',
    async (page) => {
      await page.context().setOffline(true);
      await expect(text(page, 'Not saved on this phone')).toBeVisible();
      await page.context().setOffline(false);
    },
  ],
]) {
  test(`screens that did not arrive say so, and come ${mended}`, async ({ server, open }) => {
    const page = await courierWithOrder(server, open);
    await page.route(SCREENS_FILE, (route) => route.abort());
    await Promise.all([page.waitForRequest(SCREENS_FILE), page.goto('/')]);
    await Promise.all([page.waitForEvent('requestfailed'), tap(page, 'Deliver')]);
    await expect(text(page, 'This could not be loaded')).toBeVisible();

    await page.unroute(SCREENS_FILE);
    await mend(page);
    await expect(field(page, 'Received by')).toBeVisible();
  });
}

test('words that did not arrive at the start are fetched again on request', async ({
  page,
  server,
}) => {
  await withholdWords(page, 'Send code');
  await page.goto(server.url);
  await expect(text(page, 'Something went wrong')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await tap(page, 'Carry on');
  await expect(button(page, 'Send code')).toBeVisible();
});

test('a language that did not arrive leaves the app in the one that it has', async ({ open }) => {
  const page = await open(null, 'about:blank');
  await withholdWords(page, IN_SPANISH);
  await page.goto('/');
  await choose(page, 'Español');
  await expect(text(page, /server cannot be reached/)).toBeVisible();
  await tap(page, 'OK');
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await page.unrouteAll({ behavior: 'wait' });
});
