import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { calls, type Access, type Call, type CallName } from '@tallyrun/contract';
import type { FastifyReply } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { Sessions } from '../accounts/sessions';
import type { Intent } from '../database/transaction';
import type { Account } from '../platform/actor';
import { digest } from '../platform/digest';
import { checkedInput, uploadedFile } from './checked-input';
import { Idempotency, type Outcome } from './idempotency';
import { Refusal } from './refusal';
import { Accepted, ServedCall, type AskedRequest } from './serves';
import { WrittenJson } from './written-json';

function intentOf({ method, fleeting }: Call): Intent {
  if (method === 'GET') return 'read';
  return fleeting ? 'fleeting' : 'write';
}

function admit({ caller }: Account, access: Access): void {
  if (access === 'account') return;
  if (!caller) throw new Refusal('no_company');
  if (access !== 'member' && access !== caller.member.role) throw new Refusal('access_denied');
}

/** Every request passes through here: session, access, input and idempotency, in one transaction. */
@Injectable()
export class CallInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
    private readonly idempotency: Idempotency,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const name = this.reflector.get<CallName | undefined>(ServedCall, context.getHandler());
    // A route that serves no call of the contract has declared no access.
    if (!name) throw new Refusal('access_denied');

    const http = context.switchToHttp();
    const request = http.getRequest<AskedRequest>();
    if (calls[name].access !== 'public') {
      return from(this.serveSignedIn(name, request, http.getResponse(), next));
    }
    request.asked = { request, ...checkedInput(calls[name], request) };
    return next.handle();
  }

  private async serveSignedIn(
    name: CallName,
    request: AskedRequest,
    reply: FastifyReply,
    next: CallHandler<unknown>,
  ) {
    const call: Call = calls[name];
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('no_session');

    const file = call.upload && (await this.receiveFile(token, call, request));
    const intent = intentOf(call);
    const { status, answer } = await this.sessions.within(token, intent, (account) => {
      admit(account, call.access);
      const input = checkedInput(call, request);
      request.asked = { account, caller: account.caller, file, ...input };
      const handle = async (): Promise<Outcome> => {
        const result = await lastValueFrom(next.handle());
        return result instanceof Accepted
          ? { status: 202, answer: result.record }
          : { status: 200, answer: result };
      };
      if (intent === 'read') return handle();
      return this.idempotency.once(account, request, [name, input, file && digest(file)], handle);
    });
    void reply.status(status);
    if (!(answer instanceof WrittenJson)) return answer;
    void reply.type('application/json; charset=utf-8');
    return answer.text;
  }

  /** A slow upload must hold no connection, so it is read between two transactions. */
  private async receiveFile(token: string, call: Call, request: AskedRequest): Promise<Buffer> {
    admit(
      await this.sessions.within(token, 'read', (account) => Promise.resolve(account)),
      call.access,
    );
    return uploadedFile(request);
  }
}
