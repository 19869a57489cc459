import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../src/database/migrate';
import { prepareSite, spawnServer } from './support/built-server';
import { busyCompany } from './support/busy-company';
import { apiClient, refused } from './support/client';
import { createCompany, deliverNew } from './support/company';
import { administer, createDatabase, everyRow, plainlyOwnedDatabase } from './support/databases';
import { codeUnder, runShell } from './support/manual';

const [makeBackupUser, backUp] = await codeUnder('operations.md', 'Back up');
const [restore] = await codeUnder('operations.md', 'Restore');

async function newSite(makeDatabase) {
  const site = await prepareSite(makeDatabase);
  onTestFinished(site.clear);
  return site;
}

async function serve(site) {
  const server = await spawnServer(site.settings);
  onTestFinished(() => server.end());
  return { ...site, ...server };
}

/** Roles belong to the whole PostgreSQL server, so each test gives the page's role a name of its own. */
async function backupSettings({ name, url }) {
  const username = `${name}_backup`;
  await administer(makeBackupUser.replace('tallyrun_backup', username));
  const folder = await mkdtemp(join(tmpdir(), 'tallyrun backups '));
  onTestFinished(() =>
    Promise.all([administer(`drop role ${username}`), rm(folder, { recursive: true })]),
  );
  return {
    BACKUP_URL: Object.assign(new URL(url), { username, password: 'PASSWORD' }).href,
    BACKUP: join(folder, 'tonight'),
  };
}

test.each([
  ["a plain owner's", plainlyOwnedDatabase],
  ["a superuser's", createDatabase],
])(
  'the documented backup of %s database brings back every row and photo',
  async (_, makeDatabase) => {
    const old = await serve(await newSite(makeDatabase));
    const { owner, workers } = await busyCompany(old, 'Café "Süd"', ['Añá\t李']);
    const [{ client: worker, ids }] = workers;
    const rival = await createCompany(old);
    const backup = await backupSettings(old.database);
    const fresh = await newSite(makeDatabase);

    await runShell(backUp, { ...old.settings, ...backup });
    const { stdout } = await runShell(restore, { ...fresh.settings, ...backup });

    expect(stdout).toContain('Companies checked: 2. Mismatches: 0.');
    const rows = await everyRow(old.database.name);
    expect(await everyRow(fresh.database.name)).toEqual(rows);
    expect(
      Object.keys(rows)
        .filter((table) => rows[table].length === 0)
        .sort(),
    ).toEqual(['maps', 'sign_in_codes', 'streets']);

    const { url } = await serve(fresh);
    const moved = (client) => ({ ...client, ...apiClient(url, client.token) });
    for (const path of [
      `/media/${ids.photo}`,
      `/media/${ids.photo}?size=thumbnail`,
      `/media/${ids.scan}`,
    ]) {
      expect(await moved(worker).get(path)).toEqual(await worker.get(path));
    }
    expect(await deliverNew(moved(owner), moved(worker))).toMatchObject({
      status: 'delivered',
      number: Math.max(...(await owner.get('/orders')).items.map(({ number }) => number)) + 1,
    });
    expect(await moved(rival).try.get(`/orders/${ids.order}`)).toMatchObject(
      refused(403, 'access_denied'),
    );
  },
);

test("a backup by the server's own plain user fails, and does not pass for a whole one", async () => {
  const site = await newSite(plainlyOwnedDatabase);
  await migrateDatabase(site.database.url);
  const backup = { ...(await backupSettings(site.database)), BACKUP_URL: site.database.url };

  await expect(runShell(backUp, { ...site.settings, ...backup })).rejects.toThrow(
    'row-level security',
  );
});
