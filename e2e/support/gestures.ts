// Screens that are covered stay in the page, so everything here looks only at what a user can reach.

const named = (name) => ({ name, exact: typeof name === 'string' });

export const button = (page, name) => page.getByRole('button', named(name));
export const field = (page, name) => page.getByRole('textbox', named(name));
export const heading = (page, name) => page.getByRole('heading', named(name));

export const text = (page, words) =>
  page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

/** A tile, a hero card or a line of a sum, by its label. */
export const figure = (page, label) => {
  const name = new RegExp(`^${label}(:|$)`);
  return page.getByRole('group', { name }).or(page.getByRole('button', { name }));
};

export const tap = (page, name) => button(page, name).click();
export const choose = (page, name) => page.getByRole('radio', { name }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const type = (page, name, value) => field(page, name).fill(value);

export async function signInByHand(page, server, identity) {
  await type(page, 'Email', identity);
  await tap(page, 'Send code');
  await field(page, 'Code').waitFor();
  await type(page, 'Code', server.codeFor(identity));
  await tap(page, 'Sign in');
}

/** Needs a page opened with `{ permissions: ['camera'] }`. */
export async function takePhoto(page, label) {
  await tap(page, label);
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await tap(page, 'Take photo');
  await tap(page, 'Use photo');
  await button(page, 'Remove photo').waitFor();
}
