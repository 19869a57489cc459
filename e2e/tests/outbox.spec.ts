import { addOrder, addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { addEntry } from '../support/field-work';
import {
  button,
  choose,
  field,
  figure,
  heading,
  openTab,
  signInByHand,
  takePhoto,
  tap,
  text,
  type,
} from '../support/gestures';
import { loseSignalAfter, savedCalls, storedKeys } from '../support/signal';

async function team(server) {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const entries = async () => (await owner.get('/ledger')).items;
  return { owner, worker, entries };
}

test('a refused hand-off is noticed at once, and is edited in its own form', async ({
  server,
  open,
}) => {
  const { owner, worker } = await team(server);
  await deliverNew(owner, worker);
  const page = await open(worker, '/my-money?view=cash');
  await loseSignalAfter(page, 'getToday', 'getCashStatement', 'listHandoffs');
  await tap(page, 'Hand off cash');
  await choose(page, /Part of it/);
  await type(page, 'Amount', '40');
  await tap(page, 'Start hand-off');
  await text(page, '1 change is waiting').waitFor();
  await worker.post('/ledger', { type: 'expense', category: 'fuel', amount: 30 });

  await page.context().setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('There is not that much cash in hand.');
  await tap(page, 'Open the outbox');
  await tap(page, 'Edit');
  await expect(field(page, 'Amount')).toHaveValue('40');
  await type(page, 'Amount', '15');
  await tap(page, 'Start hand-off');
  await expect.poll(() => owner.get('/handoffs')).toMatchObject({ items: [{ expected: 15 }] });
  await tap(page, 'Back');
  await expect(heading(page, 'Everything is sent')).toBeVisible();
});

test('a refused entry holds up only its own edit, counts for nothing, and is retried or discarded', async ({
  server,
  open,
}) => {
  const { owner, worker, entries } = await team(server);
  const page = await open(worker, '/my-money');
  await loseSignalAfter(page, 'listLedger', 'getShift');
  await addEntry(page, '42', 'Income');
  await tap(page, /€42\.00.*Pending/);
  await tap(page, 'Edit');
  await type(page, 'Amount', '45');
  await tap(page, 'Save entry');
  await figure(page, 'Income').waitFor();
  await tap(page, 'Back');
  await addEntry(page, '7', 'Income');
  await addEntry(page, '3', 'Parking');
  await owner.patch(`/members/${worker.id}`, { canHandleCash: false });

  await page.context().setOffline(false);
  await expect.poll(entries).toMatchObject([{ amount: 3 }]);
  await tap(page, 'Not now');
  await expect(figure(page, 'Income')).toContainText('€0.00');
  await tap(page, /2 changes need attention/);
  await expect(text(page, /^Waits for .*€42\.00/)).toBeVisible();
  await button(page, 'Discard').first().click();
  await expect(page.getByRole('dialog')).toContainText(/Another change waits for it[^]*€45\.00/);
  await tap(page, 'Not now');
  await button(page, 'Discard').last().click();
  await tap(page, 'Discard it');
  await expect(button(page, 'Discard')).toHaveCount(1);

  await owner.patch(`/members/${worker.id}`, { canHandleCash: true });
  await tap(page, 'Try again');
  await expect(heading(page, 'Everything is sent')).toBeVisible();
  expect(await entries()).toMatchObject([{ amount: 3 }, { amount: 45 }]);
});

test('an entry waits with a photo that will not upload, until it is sent without', async ({
  server,
  open,
}) => {
  const { worker, entries } = await team(server);
  const page = await open(worker, '/my-money', { permissions: ['camera'] });
  await page.route('**/api/media', (route) => route.fulfill({ status: 504 }));
  await addEntry(page, '3', 'Parking', () => takePhoto(page, 'Add receipt'));
  await tap(page, /1 change/);
  await tap(page, 'Send without photo');
  expect(await entries()).toEqual([]);
  await tap(page, 'Leave it out');
  await expect.poll(entries).toMatchObject([{ amount: 3, receiptKey: null }]);
  expect(await storedKeys(page, 'tallyrun', 'outbox-files')).toEqual([]);
});

test("field cases 9 and 10: after a 401, A's work waits for A, and nothing of it shows to B", async ({
  server,
  open,
}) => {
  const { owner, worker, entries } = await team(server);
  const ben = await addWorker(owner, { name: 'Ben Okafor' });
  await deliverNew(owner, worker, { amountToCollect: 777, courierFee: 0 });
  const page = await open(worker, '/my-money');
  await loseSignalAfter(page, 'listLedger', 'getToday');
  for (const amount of ['771', '772', '773']) await addEntry(page, amount, 'Parking');
  await worker.delete('/session');
  await page.context().setOffline(false);
  await field(page, 'Email').waitFor();
  await expect.poll(() => savedCalls(page)).toEqual([]);

  const recordAllThatShows = () =>
    page.evaluateHandle(() => {
      const shown = [];
      const changes = { subtree: true, childList: true, characterData: true };
      new MutationObserver(() => shown.push(document.body.textContent)).observe(document, changes);
      return shown;
    });
  const shownToBen = await recordAllThatShows();
  await signInByHand(page, server, ben.identity);
  await openTab(page, 'Money');
  await addEntry(page, '55', 'Parking');
  await expect.poll(entries).toMatchObject([{ amount: 55, memberId: ben.id }, { amount: 777 }]);
  await openTab(page, 'Me');
  await tap(page, /^Sign out/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await field(page, 'Email').waitFor();
  expect((await shownToBen.jsonValue()).join()).toMatch(/^(?!.*(Ana|€77\d)).*Ben/s);

  const shownToAna = await recordAllThatShows();
  await signInByHand(page, server, worker.identity);
  await expect(figure(page, 'Expenses')).toContainText('€2,316.00');
  await expect
    .poll(async () => (await owner.get(`/ledger?memberId=${worker.id}`)).items)
    .toMatchObject([773, 772, 771, 777].map((amount) => ({ amount })));
  expect((await shownToAna.jsonValue()).join()).not.toMatch(/Ben|€55/);
});

for (const times of [1, 2]) {
  test(`a claim that is won says so, with ${times} of its answers lost`, async ({
    server,
    open,
  }) => {
    const { owner, worker } = await team(server);
    await addOrder(owner);
    const page = await open(worker, '/pool');
    const loseAnswer = (route) => route.fetch().then(() => route.abort());
    await page.route('**/claim', loseAnswer, { times });
    await tap(page, /^Claim/);
    await expect(page.getByRole('status')).toContainText('Claimed.');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('a phone that was offline while its account changed company mixes nothing of the two', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  await addOrder(owner, { assigneeId: worker.id });
  const page = await open(worker);
  await loseSignalAfter(page, 'getToday', 'listOrdersInHand', 'listVehicles', 'listLedger');
  await button(page, 'Start shift').first().click();
  await choose(page, /^On foot/);
  await tap(page, 'Start shift');
  await openTab(page, 'Money');
  await addEntry(page, '7', 'Parking');
  await openTab(page, 'Today');
  await expect(figure(page, 'Expenses')).toContainText('€7.00');

  const rapid = await createCompany(server, { name: 'Rapid' });
  await owner.delete(`/members/${worker.id}`);
  await worker.post('/companies/join', { inviteCode: rapid.company.inviteCode, name: 'Ana' });
  await page.context().setOffline(false);
  await expect(page.getByRole('dialog')).toContainText('You are no longer in this company.');
  await tap(page, 'Not now');
  await expect(figure(page, 'Expenses')).toContainText('€0.00');
  await expect(text(page, '21 Mill Lane')).toBeHidden();
  expect((await rapid.get('/shifts')).items).toEqual([]);
});
