import { createCompany, expect, test } from '../support/fixtures';
import { button, heading, openTab, tap } from '../support/gestures';

const LINES = Array.from({ length: 400 }, (_, at) => `${at + 1} Mill Lane`).join('\n');

for (const [cover, leave, comeBack] of [
  ['an order', (_page, card) => card.click(), (page) => tap(page, 'Back')],
  ['another tab', (page) => openTab(page, 'Team'), (page) => openTab(page, 'Orders')],
]) {
  test(`a long list rests while ${cover} covers it, and comes back where it was`, async ({
    server,
    open,
  }) => {
    const owner = await createCompany(server);
    await owner.post('/runs', { name: 'Big day', text: LINES });
    const { address } = (await owner.get('/orders')).items[15];
    const page = await open(owner, '/orders');
    const cells = page.locator('[data-cell]');
    const card = button(page, new RegExp(`\\b${address}`));
    await cells.first().hover();
    await page.mouse.wheel(0, (await cells.first().boundingBox()).height * 14);
    await expect(card).toBeInViewport({ ratio: 1 });
    await card.hover();
    const place = await card.boundingBox();
    const laterPages = [];
    page.on(
      'request',
      (request) => request.url().includes('cursor=') && laterPages.push(request.url()),
    );

    await leave(page, card);
    await expect(heading(page, 'Orders')).toHaveCount(0);
    // Nothing must happen, so there is nothing to wait for.
    await page.waitForTimeout(1500);
    expect(await cells.count()).toBeLessThan(25);

    await comeBack(page);
    await expect.poll(() => card.boundingBox()).toEqual(place);
    expect(laterPages).toEqual([]);
  });
}
