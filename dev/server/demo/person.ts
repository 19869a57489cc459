import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  calls,
  pathOf,
  type Answer,
  type AnyPayload,
  type CallName,
  type Payload,
  type Query,
} from '@tallyrun/contract';
import { Sessions } from '@tallyrun/server/accounts/sessions';
import { Database } from '@tallyrun/server/database/database';
import type { DemoClock } from './demo-clock';

/** The server that the demo plays on, and the clock that it was handed. */
export interface Stage {
  app: NestFastifyApplication;
  clock: DemoClock;
}

export class Refused extends Error {}

interface Sending extends Omit<AnyPayload, 'body'> {
  body?: object;
  headers?: Record<string, string>;
}

/** Makes real calls as one account, without the network. With `at`, it makes them in the past. */
export class Person {
  private constructor(
    private readonly stage: Stage,
    readonly identity: string,
    readonly token: string,
  ) {}

  static async signIn(stage: Stage, identity: string): Promise<Person> {
    const { app } = stage;
    const token = await app.get(Database).write((tx) => app.get(Sessions).start(tx, identity));
    return new Person(stage, identity, token);
  }

  call<N extends CallName>(name: N, payload: Payload<N>, at?: number): Promise<Answer<N>> {
    return this.stage.clock.at(at, () => this.send(name, payload));
  }

  async upload(picture: Buffer, at?: number, query: Query<'uploadMedia'> = {}): Promise<string> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(picture)]), 'picture.jpg');
    const encoded = new Response(form);
    const headers = Object.fromEntries(encoded.headers);
    const body = Buffer.from(await encoded.arrayBuffer());
    const send = () => this.send('uploadMedia', { query, headers, body });
    return (await this.stage.clock.at(at, send)).fileKey;
  }

  private async send<N extends CallName>(name: N, { params, query, headers, body }: Sending) {
    const answer = await this.stage.app.inject({
      method: calls[name].method,
      url: `/api${pathOf(name, params)}`,
      query: query as Record<string, string> | undefined,
      headers: { ...headers, authorization: `Bearer ${this.token}` },
      body,
    });
    if (answer.statusCode >= 300) throw new Refused(`The demo's ${name} failed: ${answer.body}`);
    return answer.json<Answer<N>>();
  }
}
