import { loseSignalAfter } from '../support/signal';

/**
 * One picture: who opens which link, and what they then do. `:name` in a link stands for that
 * record's id in the sample company, and a null link stays on the screen of the scene before.
 * Steps name a control by the key of its text, or by a pattern.
 */
export const scene = (name, who, link, ...steps) => ({ name, who, link, steps });

// What lies on top, a sheet or the action bar, comes last in the page.
const control = ({ page, words }, role, key) => page.getByRole(role, { name: words(key) }).last();

export const tap = (key) => (phone) => control(phone, 'button', key).click();
export const choose = (key) => (phone) => control(phone, 'radio', key).click();
export const type = (key, text) => (phone) => control(phone, 'textbox', key).fill(text);

export const see =
  (key) =>
  ({ page, words }) =>
    page.getByText(words(key)).filter({ visible: true }).last().waitFor();

export const visit =
  (...links) =>
  async (phone) => {
    for (const link of links) await phone.visit(link);
  };

export async function loseSignal(phone) {
  await loseSignalAfter(phone.page);
  await see('banner.offline')(phone);
}

export const regainSignal = ({ page }) => page.context().setOffline(false);
