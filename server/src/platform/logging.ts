import { Logger, type LoggerService } from '@nestjs/common';
import type { FastifyBaseLogger } from 'fastify';
import { withoutParameters } from '../database/faults';

/** A fault's kind and place. Messages stay out of the log, as libraries quote users' data in them. */
export function describeFault(fault: unknown): Record<string, unknown> {
  const error = withoutParameters(fault);
  if (!(error instanceof Error)) return { fault: typeof error };
  const { code, table, column, constraint, routine } = error as Error & Record<string, unknown>;
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .slice(1)
    .map((frame) => frame.trim());
  const cause = error.cause === undefined ? undefined : describeFault(error.cause);
  return { fault: error.constructor.name, code, table, column, constraint, routine, frames, cause };
}

export function logFault(fault: unknown): void {
  Logger.error(describeFault(fault));
}

/** Sends Nest's log through Fastify's pino, so that there is one log. */
export const nestLogger = (pino: FastifyBaseLogger): LoggerService => ({
  log: (entry: unknown) => pino.info(entry),
  warn: (entry: unknown) => pino.warn(entry),
  error: (entry: unknown) => pino.error(entry),
});
