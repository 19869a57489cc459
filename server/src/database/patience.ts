import type pg from 'pg';

const PATIENCE_MS = 30_000;

/**
 * A connection can go silent without closing. Then the server must stop waiting for an answer, and
 * PostgreSQL must free the locks of the abandoned transaction. Commands run longer, and go without.
 */
export const SERVER_PATIENCE: pg.ClientConfig = {
  query_timeout: PATIENCE_MS,
  statement_timeout: PATIENCE_MS,
  idle_in_transaction_session_timeout: PATIENCE_MS,
};
