import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/tallyrun_dev';

export const urlOf = (name) => Object.assign(new URL(SERVER_URL), { pathname: name }).href;

/** Runs one statement as the user in the address, outside the server and its row security. */
export async function runSql(url, text, values = []) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export const administer = (text, values = []) => runSql(urlOf('postgres'), text, values);

export async function createDatabase(
  template = 'template1',
  name = `tallyrun_test_${randomBytes(6).toString('hex')}`,
) {
  await administer(`create database ${name} template ${template}`);
  return { name, url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}

/** An empty database whose owner is no superuser, as a hosted PostgreSQL gives one. */
export async function plainlyOwnedDatabase() {
  const { name, url, drop } = await createDatabase();
  await administer(`create role ${name} login password '${name}'`);
  await administer(`alter database ${name} owner to ${name}`);
  return {
    name,
    url: Object.assign(new URL(url), { username: name, password: name }).href,
    drop: () => drop().then(() => administer(`drop role ${name}`)),
  };
}

/** Every row as text, by table, read past row security. */
export async function everyRow(name) {
  const tables = await runSql(
    urlOf(name),
    `select tablename, xpath('//line/text()', query_to_xml(
       format('select stored::text as line from %I as stored order by 1', tablename), false, false, ''))::text[] as rows
     from pg_tables where schemaname = 'public'`,
  );
  return Object.fromEntries(tables.map(({ tablename, rows }) => [tablename, rows]));
}
