import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { demoTown, writeDemoTown } from '../../dev/server/town/demo-town';
import { builtFile, startBuiltServer } from '../../server/test/support/built-server';
import { expect, test as base } from './fixtures';

export * from './fixtures';

/** As the plain `test`, but its `server` has the demo town's map. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
    async ({}, use) => {
      const server = await startBuiltServer();
      try {
        const command = [builtFile('map-import'), await writeDemoTown(server.settings.DATA_DIR)];
        await promisify(execFile)(process.execPath, command, {
          env: { PATH: process.env.PATH, ...server.settings },
        });
        await use(server);
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker' },
  ],
});

/** A house of the demo town, such as `house('12 High Street')`, as an order or a base takes it. */
export function house(numberAndStreet) {
  const { text, lat, lng } = demoTown().addresses.find(({ text }) =>
    text.startsWith(`${numberAndStreet},`),
  );
  return { address: text, lat, lng };
}

export const streetsDrawn = (page) =>
  expect(page.locator('.maplibregl-map[aria-busy="false"]:visible')).toBeVisible();
