import { randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIR } from '../src/paths';
import { plainlyOwnedDatabase, runSql, urlOf } from './support/databases';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** Migrates as a plain owner, from whom row security hides the rows that were stored midway. */
async function migrateWithRows(before, statements) {
  const { name, url, drop } = await plainlyOwnedDatabase();
  onTestFinished(drop);
  for (const [number, { sql }] of migrations.entries()) {
    if (number === before) await runSql(urlOf(name), statements);
    await runSql(url, sql.join(''));
  }
  return (query) => runSql(urlOf(name), query);
}

test('orders and customers that were stored before the search index are in it', async () => {
  const id = randomUUID();
  const read = await migrateWithRows(
    2,
    `insert into companies (id, name, currency, timezone, invite_code, created_at)
     values ('${id}', 'Swift', 'EUR', 'UTC', 'ABCDEF', now());
     insert into customers (company_id, id, name, address, search_text)
     values ('${id}', '${id}', 'Greta', '', 'greta');
     insert into orders (company_id, number, status, customer_id, address, items, amount_to_collect,
       courier_fee, search_text, created_at, updated_at)
     values ('${id}', 7, 'open', '${id}', 'Dock', 'flour', 0, 0, '7 dock flour', now(), now())`,
  );
  expect(await read('select text from customer_texts')).toEqual([{ text: ' greta' }]);
  expect(await read('select position::int, text from order_texts')).toEqual([
    { position: 7, text: ' 7 dock flour greta' },
  ]);
});
