import { createCompany, expect, newEmail, signIn, test } from '../support/fixtures';
import {
  button,
  choose,
  figure,
  heading,
  signInByHand,
  tap,
  text,
  type,
} from '../support/gestures';

test('acceptance check 1, new company: the command centre opens empty, with an invite code', async ({
  server,
  open,
}) => {
  const identity = newEmail();
  const page = await open(null, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await signInByHand(page, server, identity);
  await choose(page, /Start a company/);
  await type(page, 'Company name', 'Swift Couriers');
  await type(page, 'Your name', 'Olga Brandt');
  await tap(page, /^Currency/);
  await page.getByRole('dialog').getByPlaceholder('Search').fill('euro');
  await page.getByRole('dialog').getByText('Euro', { exact: true }).click();
  await tap(page, 'Create company');

  await expect(heading(page, 'Command')).toBeVisible();
  await expect(figure(page, 'In the pool')).toHaveAccessibleName('In the pool: 0');
  await expect(text(page, 'No couriers yet')).toBeVisible();
  await expect(button(page, /Create your first order/)).toBeVisible();
  const { company } = await (await signIn(server, identity)).get('/me');
  await expect(text(page, company.inviteCode)).toBeVisible();
  await tap(page, 'Copy');
  await expect(text(page, 'Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(company.inviteCode);
});

test('acceptance check 2, join: a worker sees Today with no shift, and gets rights in one tap', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const [desk, phone] = await Promise.all([open(owner), open(null)]);
  await signInByHand(phone, server, newEmail());
  await choose(phone, /Join a team/);
  await type(phone, 'Invite code', owner.company.inviteCode.toLowerCase());
  await type(phone, 'Your name', 'Ana Ruiz');
  await type(phone, 'Phone', '+44 7700 900123');
  await tap(phone, 'Join company');
  await expect(heading(phone, 'Today')).toBeVisible();
  await expect(button(phone, 'Start shift').first()).toBeVisible();

  await expect(button(desk, 'Alerts, 1 unread')).toBeVisible();
  await tap(desk, 'Allow claiming and cash');
  await expect(text(desk, 'Ana Ruiz joined your team')).toBeHidden();

  await tap(phone, 'Alerts, 1 unread');
  await tap(phone, /You can claim orders and handle cash/);
  await expect(heading(phone, 'Today')).toBeVisible();
  await expect(phone.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
  await tap(phone, 'Alerts');
  await tap(phone, 'Dismiss: Your rights changed');
  await expect(heading(phone, 'All clear')).toBeVisible();
  expect((await owner.get('/command')).workers).toMatchObject([
    {
      name: 'Ana Ruiz',
      phone: '+44 7700 900123',
      canClaim: true,
      canHandleCash: true,
      shift: null,
    },
  ]);
});
