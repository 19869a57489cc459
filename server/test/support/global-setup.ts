import { migrateDatabase } from '../../src/database/migrate';
import { createDatabase } from './databases';

/** Migrates once. Each test file then clones the result. */
export default async function setup({ provide }) {
  const template = await createDatabase();
  await migrateDatabase(template.url);
  provide('templateDatabase', template.name);
  return template.drop;
}
