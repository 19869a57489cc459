import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  type StreamableFile,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  calls,
  type Answer,
  type CallName,
  type Calls,
  type Done,
  type Download,
  type Payload,
  type ReadName,
} from '@tallyrun/contract';
import type { FastifyRequest } from 'fastify';
import type { Account, Caller } from '../platform/actor';
import type { WrittenJson } from './written-json';

type Sender<Access> = Access extends 'public'
  ? { request: FastifyRequest }
  : Access extends 'account'
    ? { account: Account }
    : { caller: Caller };

/** What a handler is given: who asks, and their checked `params`, `query` and `body`. */
export type Asked<N extends CallName> = Sender<Calls[N]['access']> &
  Required<Payload<N>> &
  (Calls[N] extends { upload: true } ? { file: Buffer } : unknown);

export type AskedRequest = FastifyRequest & { asked?: object };

/** An answer to work that was kept but is not finished: HTTP 202. */
export class Accepted<Record> {
  constructor(readonly record: Record) {}
}

export const DONE: Done = { ok: true };

type Result<N extends CallName> =
  Answer<N> extends Download
    ? StreamableFile
    : Answer<N> | Accepted<Answer<N>> | (N extends ReadName ? WrittenJson<Answer<N>> : never);

export const ServedCall = Reflector.createDecorator<CallName>();

/** Routes a call of the contract to a method, which must take and give what the call declares. */
export function Serves<N extends CallName>(
  name: N,
): <Handler extends (asked: Asked<N>, ...more: never[]) => Result<N> | Promise<Result<N>>>(
  controller: object,
  method: string,
  descriptor: TypedPropertyDescriptor<Handler>,
) => void {
  const { method, path } = calls[name];
  return applyDecorators(
    RequestMapping({ path, method: RequestMethod[method] }),
    HttpCode(200),
    ServedCall(name),
  );
}

export const Input = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<AskedRequest>().asked,
);
