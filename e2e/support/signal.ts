import { expect } from '@playwright/test';

/** The keys in one of the app's IndexedDB stores. */
export const storedKeys = (page, database, store) =>
  page.evaluate(
    async ([name, storeName]) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      // Opening a database makes it, and then the app could not give it its store.
      if (!(await indexedDB.databases()).some((known) => known.name === name)) return [];
      const opened = await result(indexedDB.open(name));
      return result(opened.transaction(storeName).objectStore(storeName).getAllKeys());
    },
    [database, store],
  );

export const savedCalls = async (page) =>
  (await storedKeys(page, 'tallyrun-reads', 'copies')).map((key) => JSON.parse(key)[0]);

export const SCREENS_FILE = /\/screens-\w+\.js$/;

const withEveryScreen = new WeakSet();

export function noteArrivalOfScreens(request) {
  if (SCREENS_FILE.test(request.url()) && !request.serviceWorker())
    withEveryScreen.add(request.frame().page());
}

/** Cuts the connection, once the phone has every screen and has saved the answers of these calls. */
export async function loseSignalAfter(page, ...calls) {
  await expect.poll(() => withEveryScreen.has(page), { intervals: [100] }).toBe(true);
  await expect
    .poll(() => savedCalls(page), { intervals: [100] })
    .toEqual(expect.arrayContaining(calls));
  await page.context().setOffline(true);
}
