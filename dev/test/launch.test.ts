import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { lanAddress, requireFreePort } from '../server/network';
import { clockNote } from '../server/terminal';

async function listener() {
  const server = createServer((socket) => socket.end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, close: () => server.close() };
}

test('with no PostgreSQL it stops with one line that names DATABASE_URL', async () => {
  const { port, close } = await listener();
  const run = promisify(execFile)(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'main.ts'],
    {
      cwd: new URL('../server', import.meta.url),
      env: { DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/tallyrun` },
    },
  );
  await expect(run.finally(close)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot use PostgreSQL [^\n]+ DATABASE_URL\.\n$/),
  });
});

test('a taken port is named with its setting', async () => {
  const { port, close } = await listener();
  await expect(requireFreePort(port, 'APP_PORT').finally(close)).rejects.toThrow(
    `Port ${port} is taken. Free it, or set APP_PORT to another.`,
  );
});

test('--lan prefers the home network to a virtual one, and says when there is none', () => {
  const card = (address, internal = false) => [{ address, family: 'IPv4', internal }];
  const lo = card('127.0.0.1', true);
  expect(lanAddress({ lo, docker0: card('172.17.0.1'), wlan0: card('192.168.1.20') })).toBe(
    '192.168.1.20',
  );
  expect(() => lanAddress({ lo })).toThrow('on no network');
});

test('the welcome gives the demo’s time only where it differs from this machine’s', () => {
  const here = DateTime.fromISO('2027-03-13T00:10', { zone: 'Europe/Berlin' });
  expect(clockNote(here, 'America/New_York')).toEqual([expect.stringContaining('Friday 18:10')]);
  expect(clockNote(here, 'Europe/Paris')).toEqual([]);
});
