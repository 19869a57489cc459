import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { normaliseIdentity } from '@tallyrun/server/accounts/identity';
import type { Mailbox } from './mailbox';

/** What the sign-in screen's test panel calls. */
export function addDevRoutes(
  app: NestFastifyApplication,
  mailbox: Mailbox,
  tokenFor: (handle: string) => Promise<string>,
): void {
  const fastify = app.getHttpAdapter().getInstance();
  fastify.get<{ Querystring: { identity: string } }>('/dev/mailbox', ({ query }) => ({
    code: mailbox.codes.get(normaliseIdentity(query.identity)),
  }));
  fastify.post<{ Body: { handle: string } }>('/dev/login', async ({ body }) => ({
    token: await tokenFor(body.handle),
  }));
}
