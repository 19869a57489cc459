import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createApp } from '@tallyrun/server/create-app';
import { readSettings, SETTINGS } from '@tallyrun/server/platform/settings';
import { blame, runCommand } from '@tallyrun/server/platform/startup';
import { openStorage } from '@tallyrun/server/platform/storage';
import { systemClock } from '@tallyrun/server/platform/surroundings';
import { createDatabaseIfMissing } from './database';
import { seedDemo } from './demo/seed';
import { addDevRoutes } from './dev-routes';
import { lanAddress, startBundler } from './expo';
import { Mailbox } from './mailbox';
import { provideMap } from './map';
import { TEST_LOGINS } from './test-logins';

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/tallyrun_dev',
  DATA_DIR: fileURLToPath(new URL('../.data', import.meta.url)),
};

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const settings = readSettings(SETTINGS.omit(['SMTP_URL', 'MAIL_FROM']), {
    ...DEFAULTS,
    ...process.env,
  });
  const host = lan ? lanAddress() : 'localhost';
  const appPort = Number(process.env.APP_PORT ?? 8081);
  const serverUrl = `http://${host}:${settings.PORT}`;

  await createDatabaseIfMissing(settings.DATABASE_URL);
  const mailbox = new Mailbox();
  const app = await createApp({
    settings,
    clock: systemClock,
    mailer: mailbox,
    sms: mailbox,
    storage: await openStorage(settings),
    log: process.stderr,
  });
  app.enableCors({
    origin: [host, 'localhost', '127.0.0.1'].map((name) => `http://${name}:${appPort}`),
    methods: '*',
    exposedHeaders: 'Date',
    maxAge: 3600,
  });
  addDevRoutes(app, mailbox);
  await app.init();
  await app.listen(settings.PORT, lan ? '0.0.0.0' : 'localhost').catch(blame('PORT'));
  await provideMap(app, settings.DATA_DIR);
  await seedDemo(app);

  console.log(`\nTallyrun is at http://${host}:${appPort} and its API at ${serverUrl}/api`);
  for (const { role, identity } of TEST_LOGINS)
    console.log(`  ${role}: ${identity} (one tap on Sign in)`);

  const bundler = startBundler({ host, port: appPort, serverUrl, lan });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => bundler.kill());
  bundler.once('exit', () => void app.close());
});
