import { addOrder, createCompany, expect, test } from '../support/fixtures';
import { button, choose, heading, openTab, tap } from '../support/gestures';

const DESK = { viewport: { width: 1280, height: 800 } };

test('the side rail stays beside a detail, and leads to each tab as it was left', async ({
  server,
  open,
}) => {
  const owner = await createCompany(server);
  const order = await addOrder(owner);
  const page = await open(owner, `/order/${order.id}`, DESK);
  const currentTab = page.getByRole('tab', { selected: true });

  await openTab(page, 'Money');
  await choose(page, 'Debts');
  await openTab(page, 'Orders');
  await tap(page, /21 Mill Lane/);
  await expect(button(page, 'Back')).toBeVisible();
  await expect(currentTab).toContainText('Orders');
  await page.setViewportSize({ width: 800, height: 1280 });
  await expect(currentTab).toBeHidden();
  await page.setViewportSize(DESK.viewport);
  await expect(currentTab).toContainText('Orders');

  await openTab(page, 'Money');
  await expect(page.getByRole('radio', { name: 'Debts' })).toBeChecked();
  await expect(currentTab).toContainText('Money');
  await openTab(page, 'Team');
  await expect(heading(page, 'Team')).toBeVisible();
});

test('the Tab key walks a long list in order, down and up', async ({ server, open }) => {
  const owner = await createCompany(server);
  const addresses = Array.from({ length: 30 }, (_, house) => `${house + 10} Mill Lane`);
  for (const address of addresses.toReversed()) await addOrder(owner, { address });
  const page = await open(owner, '/orders', DESK);

  async function walk(key, stops) {
    for (const address of stops) {
      const card = button(page, new RegExp(address));
      await card.waitFor();
      await page.keyboard.press(key);
      await expect(card).toBeFocused();
    }
  }
  await button(page, /10 Mill Lane/).focus();
  await walk('Tab', addresses.slice(1));
  await walk('Shift+Tab', addresses.toReversed().slice(1));
});
