import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { StartupError } from '@tallyrun/server/platform/startup';

export const LOOPBACK = '127.0.0.1';

/** This machine as a phone on the same network reaches it. Home networks come before virtual ones. */
export function lanAddress(interfaces = networkInterfaces()): string {
  const addresses = Object.values(interfaces)
    .flatMap((candidates) => candidates ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = addresses.find((candidate) => candidate.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new StartupError('This machine is on no network, so --lan cannot work.');
  return address;
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new StartupError(`Port ${port} is taken. Free it, or set ${setting} to another.`);
  });
  await once(probe.close(), 'close');
}
