import { createApp } from '@tallyrun/server/create-app';
import { blame } from '@tallyrun/server/platform/startup';
import { openStorage } from '@tallyrun/server/platform/storage';
import { DemoClock } from './demo/demo-clock';
import { keepWorking, openDemo, type RunningDemo } from './demo/running-demo';
import { addDevRoutes } from './dev-routes';
import { Mailbox } from './mailbox';
import { provideMap } from './map';
import { LOOPBACK } from './network';
import type { Options } from './options';
import { showProgress as report } from './terminal';

const DAYS_OF_HISTORY = 30;

/** The real server with the stand-ins handed in, a map, and the demo company at work. */
export async function startApi(options: Options): Promise<RunningDemo> {
  const { settings, host, lan, reset } = options;
  const clock = new DemoClock();
  const mailbox = new Mailbox();
  const app = await createApp({
    settings,
    clock,
    mailer: mailbox,
    sms: mailbox,
    storage: await openStorage(settings),
    log: process.stderr,
  });
  app.enableCors({
    origin: [host, 'localhost', LOOPBACK].map((name) => `http://${name}:${settings.APP_PORT}`),
    methods: '*',
    exposedHeaders: ['Date', 'Content-Disposition'],
    maxAge: 3600,
  });
  // A tap that comes before the demo is ready waits for it.
  addDevRoutes(app, mailbox, async (handle) => (await (await demo).signIn(handle)).token);

  const demo = app
    .listen(settings.PORT, lan ? '0.0.0.0' : LOOPBACK)
    .catch(blame('PORT'))
    .then(() => provideMap(app, options, report))
    .then((mapFolder) =>
      openDemo({ app, clock }, { mapFolder, reset, report, days: DAYS_OF_HISTORY }),
    );
  void keepWorking(await demo);
  return demo;
}
