import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { StartupError } from '@tallyrun/server/platform/startup';

/** This machine as a phone on the same network reaches it. Home networks come before virtual ones. */
export function lanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((candidates) => candidates ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = addresses.find((candidate) => candidate.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new StartupError('This machine is on no network, so --lan cannot work.');
  return address;
}

interface Bundler {
  host: string;
  port: number;
  serverUrl: string;
  lan: boolean;
}

/** Starts the app's bundler, which prints the QR code for a phone. */
export function startBundler({ host, port, serverUrl, lan }: Bundler): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cli, 'start', lan ? '--lan' : '--localhost', '--port', String(port)],
    {
      cwd: new URL('..', import.meta.url),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Headless keeps it from fetching its debugger, but also from drawing the QR code.
        EXPO_UNSTABLE_HEADLESS: lan ? '0' : '1',
      },
    },
  );
}
