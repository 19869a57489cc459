import { auditBooks } from '../books/audit';
import { Database } from '../database/database';
import { readSettings, SETTINGS } from '../platform/settings';
import { runCommand } from '../platform/startup';

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(SETTINGS.pick(['DATABASE_URL']));
  const database = await Database.open(DATABASE_URL);
  const { companies, mismatches } = await auditBooks(database).finally(() => database.close());
  for (const mismatch of mismatches) console.error(mismatch);
  console.log(`Companies checked: ${companies}. Mismatches: ${mismatches.length}.`);
  process.exitCode = mismatches.length > 0 ? 1 : 0;
});
