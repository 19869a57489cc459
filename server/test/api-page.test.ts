import { readFile } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { createCompany, newEmail } from './support/company';
import { codeUnder, runShell } from './support/manual';
import { useServer } from './support/server';

const server = useServer();

test('the curl walk-through prints what its comments say', async () => {
  const [commands] = await codeUnder('api.md', 'A delivery with curl');
  const emails = { OWNER_EMAIL: newEmail(), COURIER_EMAIL: newEmail() };

  const shell = runShell(commands, { SERVER: server.url, ...emails });
  for (const email of Object.values(emails)) {
    shell.child.stdin.write(`${await vi.waitFor(() => server.codeFor(email), 30_000)}\n`);
  }

  const promised = [...commands.matchAll(/\S # (.+\n)/g)].map(([, line]) => line);
  expect((await shell).stdout).toBe(promised.join(''));
});

test.each(['orders', 'ledger', 'handoffs', 'debts'])(
  '%s.csv has the documented columns',
  async (name) => {
    const owner = await createCompany(server);
    const header = await owner.get(`/reports/${name}.csv?from=2027-03-01&to=2027-03-31`);

    const page = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');
    const [, columns] = new RegExp(`^\\| \`${name}.csv\`.*\\| (.+?) +\\|$`, 'm').exec(page);
    expect(String(header).trim().split(',')).toEqual(columns.split(', '));
  },
);
