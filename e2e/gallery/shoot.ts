import { join } from 'node:path';
import { accessFaults, controlFaults, textFaults } from '../support/audit';
import { SHOTS } from './contact-sheets';

const MOST_SCREENFULS = 3;

async function show({ page, settle }, { width, height, colorScheme }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await settle();
}

/** Scrolls what is on top by so many screenfuls, and says whether that showed anything new. */
const scroll = (page, screenfuls) =>
  page.evaluate((times) => {
    const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
    const body = [...top.querySelectorAll('div')].findLast(
      (box) => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === 'auto',
    );
    if (!body) return false;
    const before = body.scrollTop;
    body.scrollTop += times * body.clientHeight;
    return body.scrollTop - before > 120;
  }, screenfuls);

/** Pictures and checks a scene in each variant. In the first, it also looks below the fold. */
export async function shoot(phone, name, variants) {
  const { page } = phone;
  const shots = [];
  const faults = new Map();
  async function take(variant, suffix, checks) {
    const path = join(SHOTS, variant.name, `${name}${suffix}.png`);
    await page.screenshot({ path, caret: 'initial', timeout: 60_000 });
    shots.push({ variant, path });
    const found = await Promise.all(checks.map((check) => check(page)));
    for (const fault of [...found.flat(), ...phone.warnings.splice(0)])
      faults.set(fault, `${name} ${variant.name}: ${fault}`);
  }

  const modals = () => page.locator('[aria-modal]').count();
  await phone.settle();
  const opened = await modals();
  // Backwards, so that the next scene starts in the first variant.
  for (const variant of variants.toReversed()) {
    await show(phone, variant);
    const firstInScheme = variants.find(({ colorScheme }) => colorScheme === variant.colorScheme);
    await take(variant, '', [
      textFaults,
      controlFaults,
      ...(variant === firstInScheme ? [accessFaults] : []),
    ]);
  }
  if ((await modals()) < opened) faults.set('closed', `${name}: resizing closed its sheet`);
  for (let part = 2; part <= MOST_SCREENFULS && (await scroll(page, 1)); part++) {
    await phone.settle();
    await take(variants[0], `.${part}`, [textFaults]);
  }
  await scroll(page, -MOST_SCREENFULS);
  return { shots, faults: [...faults.values()] };
}
