import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The database could not be reached, or dropped the connection. */
export class DatabaseAway extends Error {
  constructor(cause: unknown) {
    super('The database is away.', { cause });
  }
}

export const SQL_STATE = {
  outOfRange: '22003',
  uniqueViolation: '23505',
  alreadyFailed: '25P02',
  deadlock: '40P01',
} as const;

/** Drizzle's own error quotes the statement's parameters, which are users' data. */
export const withoutParameters = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export function sqlStateOf(error: unknown): string | undefined {
  const cause = withoutParameters(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

// Out of disk or memory, stopped or timed out, or read-only after a failover.
const PASSING_STATES = /^(53|57|25006)/;

/** Whether the same request may succeed later, so that a phone must keep its write. */
export const isDatabaseAway = (error: unknown): boolean =>
  error instanceof DatabaseAway || PASSING_STATES.test(sqlStateOf(error) ?? '');
