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
