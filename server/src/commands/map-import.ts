import { resolve } from 'node:path';
import { Database } from '../database/database';
import { importMap } from '../maps/import-map';
import { readSettings, SETTINGS } from '../platform/settings';
import { runCommand, StartupError } from '../platform/startup';

await runCommand(async () => {
  // npm runs scripts from the root, and keeps the folder that they were typed in as INIT_CWD.
  const files = process.argv.slice(2).map((file) => resolve(process.env.INIT_CWD ?? '', file));
  if (files.length === 0) {
    throw new StartupError('Name one or more extracts: npm run map:import -- FILE.osm.pbf');
  }
  const { DATABASE_URL, DATA_DIR } = readSettings(SETTINGS.pick(['DATABASE_URL', 'DATA_DIR']));
  const database = await Database.open(DATABASE_URL);
  try {
    await importMap({ database, dataDir: DATA_DIR, files, report: console.log });
  } finally {
    await database.close();
  }
});
