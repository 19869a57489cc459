import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { errors as storageErrors } from 'flydrive';
import { isDatabaseAway, SQL_STATE, sqlStateOf } from '../database/faults';
import { describeFault } from '../platform/logging';
import { invalid, Refusal } from './refusal';

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseAway(error)) return new Refusal('unavailable');
  // As a 503, so that phones keep the photo and go on trying.
  if (error instanceof storageErrors.E_CANNOT_WRITE_FILE) {
    return new Refusal('unavailable', 'The file store is away. Try again shortly.');
  }

  const state = sqlStateOf(error);
  if (state === SQL_STATE.uniqueViolation) return new Refusal('already_exists');
  // Inputs are checked one by one, so what overflows is a balance or a product of two.
  if (state === SQL_STATE.outOfRange) return invalid({ amount: 'too_big' });

  const status =
    error instanceof HttpException
      ? error.getStatus()
      : ((error as Partial<FastifyError>).statusCode ?? 500);
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return new Refusal('too_large');
  if (status >= 500) return new Refusal('server_error');
  return new Refusal('invalid_input', (error as Error).message, { body: 'wrong_type' });
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const refusal = asRefusal(error);
    if (refusal !== error && refusal.status >= 500) Logger.error(describeFault(error));
    void host.switchToHttp().getResponse<FastifyReply>().status(refusal.status).send(refusal.body);
  }
}
