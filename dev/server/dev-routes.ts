import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { normaliseIdentity } from '@tallyrun/server/accounts/identity';
import { tokenFor } from './demo/demo-client';
import type { Mailbox } from './mailbox';

/** What the sign-in screen's test panel calls. */
export function addDevRoutes(app: NestFastifyApplication, mailbox: Mailbox): void {
  const fastify = app.getHttpAdapter().getInstance();
  fastify.get<{ Querystring: { identity: string } }>('/dev/mailbox', ({ query }) => ({
    code: mailbox.codes.get(normaliseIdentity(query.identity)),
  }));
  fastify.post<{ Body: { identity: string } }>('/dev/login', async ({ body }) => ({
    token: await tokenFor(app, body.identity),
  }));
}
