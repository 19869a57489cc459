import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from './network';
import type { Options } from './options';

/** Asks for the page and its script as a browser would, so that the first visit is quick. */
async function warmUp(origin: string): Promise<void> {
  let page;
  while (!(page = await fetch(origin).catch(() => null))) await sleep(250);
  for (const [, path = ''] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(path, origin))).arrayBuffer();
  }
}

/** Starts the app's bundler. It and this process end together. */
export function startBundler({ host, serverUrl, lan, settings: { APP_PORT } }: Options) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const command = [cli, 'start', lan ? '--lan' : '--localhost', '--port', String(APP_PORT)];
  // Metro binds the first address of `localhost`. Were that ::1, 127.0.0.1 would not answer.
  const bundler = spawn(process.execPath, ['--dns-result-order=ipv4first', ...command], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // One bundle, so that warming it covers the map too.
      EXPO_NO_METRO_LAZY: '1',
      // Keeps it from fetching its debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  bundler.stdout.resume();
  bundler.once('exit', (code) => process.exit(code ?? 0));
  process.once('exit', () => bundler.kill());
  return {
    // A bundle that was not warmed is made on the first visit.
    ready: warmUp(`http://${LOOPBACK}:${APP_PORT}`).catch(() => undefined),
    showLog: () => bundler.stdout.pipe(process.stdout),
  };
}
