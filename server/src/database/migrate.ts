import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { blame, StartupError } from '../platform/startup';
import { withoutParameters } from './faults';

const MIGRATION_LOCK = 7_411_786;
const PLAIN_ROLE = 'tallyrun_app';

async function connect(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const place = `${client.host}:${client.port}`;
    throw new StartupError(
      `Cannot use PostgreSQL at ${place} (${message || code}). Check DATABASE_URL.`,
    );
  }
}

/** Superusers ignore row security, so the server works under a plain role when it is given one. */
async function plainRoleFor(client: pg.Client): Promise<string | undefined> {
  const { rowCount } = await client.query(
    'select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
  );
  if (!rowCount) return undefined;
  await client.query(`
    do $$ begin
      create role ${PLAIN_ROLE} nologin role current_user;
    exception when duplicate_object or unique_violation then null;
    end $$;
    grant usage on schema public to ${PLAIN_ROLE};
    grant select, insert, update, delete on all tables in schema public to ${PLAIN_ROLE}`);
  return PLAIN_ROLE;
}

/** Brings the schema up to date, one server at a time, and gives the role to work under. */
export async function migrateDatabase(databaseUrl: string): Promise<{ role: string | undefined }> {
  const client = await connect(databaseUrl);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
    return { role: await plainRoleFor(client) };
  } catch (error) {
    return blame('DATABASE_URL')(withoutParameters(error));
  } finally {
    await client.end();
  }
}
