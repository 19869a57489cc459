import { runCommand } from '@tallyrun/server/platform/startup';
import { startBundler } from './bundler';
import { createDatabaseIfMissing } from './database';
import { requireFreePort } from './network';
import { readOptions } from './options';
import { showProgress, showWelcome } from './terminal';
import { OWNER_LOGIN, TEST_LOGINS } from './test-logins';

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await runCommand(async () => {
  const options = readOptions();
  const { settings } = options;
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await requireFreePort(settings.PORT, 'PORT');
  await requireFreePort(settings.APP_PORT, 'APP_PORT');

  const bundler = startBundler(options);
  showProgress('Starting the server');
  // The server takes seconds to load, which the bundler can use.
  const { startApi } = await import('./api');
  const demo = await startApi(options);
  const logins = await Promise.all(
    TEST_LOGINS.map(async ({ role, handle }) => ({
      role,
      identity: (await demo.signIn(handle)).identity,
    })),
  );
  const { timezone } = await (await demo.signIn(OWNER_LOGIN.handle)).call('getCompany', {});

  showProgress('Bundling the app');
  await bundler.ready;
  showWelcome(options, { timezone, logins });
  bundler.showLog();
});
