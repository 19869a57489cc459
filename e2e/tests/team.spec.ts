import { addOrder, addWorker, createCompany, deliverNew, expect, test } from '../support/fixtures';
import { button, choose, figure, heading, tap, text, type } from '../support/gestures';

test('the owner gives rights, sets limits and suspends from the courier card', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner, { canClaim: false, canHandleCash: false });
  const page = await open(owner, '/team');

  await tap(page, /Ana Ruiz.*No rights/);
  await page.getByRole('switch', { name: 'Claim orders' }).click();
  await tap(page, /Cash limit/);
  await type(page, 'Orders at a time', '5');
  await type(page, 'Cash limit', '400');
  await tap(page, 'Save');
  await expect(button(page, /Cash limit.*€400.00/)).toBeVisible();
  await page.getByRole('switch', { name: 'Suspended' }).click();

  await expect
    .poll(() => owner.get(`/members/${ana.id}`))
    .toMatchObject({
      canClaim: true,
      canHandleCash: false,
      maxActiveOrders: 5,
      cashLimit: 400,
      status: 'suspended',
    });
});

test('field case 13: the card shows a shortage, and removing its worker says what is written off', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner);
  await deliverNew(owner, ana);
  await owner.post(`/handoffs/${(await ana.post('/handoffs', { amount: 30 })).id}/confirm`, {
    counted: 20,
  });
  await addOrder(owner, { assigneeId: ana.id, address: '3 Oak Road' });
  const page = await open(owner, `/member/${ana.id}`);

  await tap(page, /^Active orders/);
  await expect(button(page, /3 Oak Road/)).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /Total shortage/)).toContainText('−€10.00');
  await tap(page, 'Remove from the team');
  await expect(text(page, 'The €20.00 they hold is written off')).toBeVisible();
  await tap(page, 'Remove');

  await expect
    .poll(() => owner.get(`/members/${ana.id}`))
    .toMatchObject({ status: 'former', differences: -30 });
});

test('a worker adds a PDF to their own card', async ({ server, open }) => {
  const owner = await createCompany(server);
  const ana = await addWorker(owner, { onShift: false });
  const page = await open(ana, '/me');
  await tap(page, /My card/);
  await expect(figure(page, 'Reliability')).toContainText('—');

  await tap(page, /Add a document/);
  await choose(page, 'Permit');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add PDF')]);
  await chooser.setFiles({
    name: 'permit.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await page.getByLabel('Valid until').fill('2020-01-31');
  await tap(page, 'Save');

  await expect(button(page, /Permit.*Expired/)).toBeVisible();
  expect((await owner.get('/command')).alerts).toMatchObject([{ kind: 'document_expiring' }]);
});

test('leaving lists what is still in hand, then leads back to onboarding', async ({
  server,
  open,
}) => {
  const ana = await addWorker(await createCompany(server));
  const page = await open(ana, '/profile/leave');
  await expect(button(page, 'End your shift')).toBeVisible();
  await expect(button(page, /Settle what is left first/)).toBeDisabled();

  await ana.post(`/shifts/${ana.shift.id}/close`, {});
  await tap(page, 'Leave the company');
  await tap(page, 'Leave');
  await expect(heading(page, 'Welcome')).toBeVisible();

  await tap(page, 'Delete my account');
  await tap(page, 'Delete');
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await ana.try.get('/me')).status).toBe(401);
});
