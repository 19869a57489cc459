import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  calls,
  pathOf,
  type Answer,
  type AnyPayload,
  type CallName,
  type Payload,
} from '@tallyrun/contract';
import { Sessions } from '@tallyrun/server/accounts/sessions';
import { Database } from '@tallyrun/server/database/database';

export const tokenFor = (app: NestFastifyApplication, identity: string) =>
  app.get(Database).write((tx) => app.get(Sessions).start(tx, identity));

export type DemoClient = <N extends CallName>(name: N, payload: Payload<N>) => Promise<Answer<N>>;

/** Makes real calls as one person, without the network. */
export async function clientFor(
  app: NestFastifyApplication,
  identity: string,
): Promise<DemoClient> {
  const authorization = `Bearer ${await tokenFor(app, identity)}`;
  return async (name, payload) => {
    const { params, query, body } = payload as AnyPayload;
    const answer = await app.inject({
      method: calls[name].method,
      url: `/api${pathOf(name, params)}`,
      query: query as Record<string, string> | undefined,
      headers: { authorization },
      body,
    });
    if (answer.statusCode >= 300) throw new Error(`The demo's ${name} was refused: ${answer.body}`);
    return answer.json();
  };
}
