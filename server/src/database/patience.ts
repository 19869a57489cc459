import type { Query } from 'drizzle-orm';
import type pg from 'pg';
import type { Connection, Db } from './connection';

const PATIENCE_MS = 30_000;
const LONG_PATIENCE_MS = 30 * 60_000;

/**
 * A connection can go silent without closing. Then the server must stop waiting for an answer, and
 * PostgreSQL must free the locks of the abandoned transaction. Commands run longer, and go without.
 */
export const SERVER_PATIENCE: pg.ClientConfig = {
  query_timeout: PATIENCE_MS,
  statement_timeout: PATIENCE_MS,
  idle_in_transaction_session_timeout: PATIENCE_MS,
};

/** Runs one of the few statements that grow with a whole history, and may outlast that patience. */
export async function runLong(db: Db, statement: { toSQL(): Query }): Promise<void> {
  const { sql: text, params } = statement.toSQL();
  const patiently = { text, query_timeout: LONG_PATIENCE_MS };
  await db.execute(`set local statement_timeout = ${LONG_PATIENCE_MS}`);
  await (db as Db & { $client: Connection }).$client.query(patiently, params);
}
