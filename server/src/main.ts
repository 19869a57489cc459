import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { createApp } from './create-app';
import { WEB_APP_DIR } from './paths';
import { smsGateway, smtpMailer } from './platform/senders';
import { readSettings, SETTINGS } from './platform/settings';
import { blame, runCommand } from './platform/startup';
import { openStorage } from './platform/storage';
import { systemClock } from './platform/surroundings';

await runCommand(async () => {
  const settings = readSettings(SETTINGS);
  await mkdir(settings.DATA_DIR, { recursive: true }).catch(blame('DATA_DIR'));
  const app = await createApp({
    settings,
    clock: systemClock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_GATEWAY_URL ? smsGateway(settings.SMS_GATEWAY_URL) : null,
    storage: await openStorage(settings),
    log: process.stderr,
    webAppDir: existsSync(WEB_APP_DIR) ? WEB_APP_DIR : undefined,
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void app.close());
  await app.init();
  // Nest's own `listen` would log a failure a second time.
  const url = await app
    .getHttpAdapter()
    .getInstance()
    .listen({ port: settings.PORT, host: settings.HOST })
    .catch(blame('HOST and PORT'));
  console.log(`Tallyrun is listening on ${url}`);
});
