import { choose, tap, type } from './gestures';

/** From the ledger. `kind` is a category of expense, or Income. */
export async function addEntry(page, amount, kind, more) {
  await tap(page, 'Add');
  await type(page, 'Amount', amount);
  await choose(page, kind);
  if (kind === 'Income') await choose(page, 'Fare');
  await more?.();
  await tap(page, 'Save entry');
}

export const signature = (page) => page.getByRole('img', { name: 'Signature' });

export async function sign(page) {
  await tap(page, 'Add signature');
  const { x, y, width, height } = await signature(page).boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 4, { steps: 3 });
  await page.mouse.move(x + width + 10, y + height + 5, { steps: 3 });
  await page.mouse.up();
  await tap(page, 'Done');
}
