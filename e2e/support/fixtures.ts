import { test as base, expect } from '@playwright/test';
import { startBuiltServer } from '../../server/test/support/built-server';
import { noteArrivalOfScreens } from './signal';

export * from '../../server/test/support/company';
export { expect };

// Chromium logs every refused or failed request, which some tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to|navigator\.vibrate/;

export const test = base.extend({
  /** The production build, with real SMTP and PostgreSQL. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
    async ({}, use) => {
      const server = await startBuiltServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app on a phone of its own, signed in as a person from `company.ts`, or as nobody. */
  async open({ browser, server }, use) {
    const contexts = [];
    const complaints = [];
    await use(async (person, path = '/', options = {}) => {
      const { url } = person?.server ?? server;
      const session = person && { token: person.token, userId: (await person.get('/me')).user.id };
      const localStorage = [
        { name: 'session', value: JSON.stringify({ state: { session }, version: 1 }) },
      ];
      const context = await browser.newContext({
        baseURL: url,
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('requestfinished', noteArrivalOfScreens);
      context.on('weberror', (failure) => complaints.push(failure.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, 'the console is clean').toEqual([]);
  },
});
