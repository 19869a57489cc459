import { createRequire } from 'node:module';
import { LOCALES } from './variants';

const require = createRequire(import.meta.url);

// What Chromium says without a graphics card or a network, and Playwright about itself.
const TOOL_NOISE = /GL Driver Message|software WebGL|WebSocket connection to|blocked by Playwright/;

/** The app on one person's phone, kept open from scene to scene. */
export async function openPhone(open, { person, ids, position, language }) {
  const page = await open(person, 'about:blank', {
    locale: LOCALES[language],
    permissions: ['camera', 'geolocation'],
    geolocation: position,
    reducedMotion: 'reduce',
  });
  const texts = require(`../../mobile/locales/${language}/index.ts`);
  const warnings = [];
  const unanswered = new Set();
  page.on('console', (message) => {
    if (message.type() === 'warning' && !TOOL_NOISE.test(message.text()))
      warnings.push(`console: ${message.text()}`);
  });
  page.on('request', (request) => request.url().includes('/api/') && unanswered.add(request));
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));

  const painted = () =>
    page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );

  async function settle() {
    do await painted();
    while (unanswered.size > 0);
    await page.waitForFunction(
      () =>
        ![...document.querySelectorAll('.maplibregl-map[aria-busy=true]')].some((map) =>
          map.checkVisibility(),
        ),
      null,
      { timeout: 60_000 },
    );
    await painted();
  }

  /** Follows a link as the browser's Back button would, which spares a reload. */
  async function visit(link) {
    const path = link.replace(/:(\w+)/g, (_, name) => ids[name]);
    if (page.url() === 'about:blank') await page.goto(path);
    else {
      await page.evaluate((to) => {
        history.replaceState(null, '', to);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path);
    }
    // The app's name alone heads a screen that has yet to arrive.
    await page
      .locator('h1:visible, h2:visible', { hasNotText: /^Tallyrun$/ })
      .first()
      .waitFor({ timeout: 30_000 });
    await settle();
  }

  /** Closes a sheet or a dialog, and waits out a toast. */
  async function clear() {
    await page.keyboard.press('Escape');
    await page.locator('[role=status]').last().getByText(/./).last().waitFor({ state: 'hidden' });
  }

  /** A text of the app by its key, as a pattern in this phone's language. */
  function words(key) {
    if (key instanceof RegExp) return key;
    const text = key.split('.').reduce((group, name) => group?.[name], texts);
    if (!text) throw new Error(`The app has no text "${key}".`);
    return new RegExp(`^${text.replace(/[.?()+]/g, '\\$&').replace(/{{\w+}}/g, '.*')}`);
  }

  const leaveUnanswered = (route) => void unanswered.delete(route.request());
  return { page, warnings, settle, visit, clear, words, leaveUnanswered };
}
