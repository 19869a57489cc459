import 'reflect-metadata';
import multipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { LIMITS } from '@tallyrun/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { AppModule } from './app.module';
import { Database } from './database/database';
import { SERVER_PATIENCE } from './database/patience';
import { invalid } from './http/refusal';
import { webApp } from './http/web-app';
import { QuietWsAdapter } from './live/quiet-ws.adapter';
import { nestLogger } from './platform/logging';
import type { Surroundings } from './platform/surroundings';

/** Many clients name JSON on every request, also on those that have no body. */
function acceptJson(fastify: FastifyInstance): void {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parse(request, body, done);
    },
  );
}

/** No browser or proxy may keep an answer of the API, unless its route says otherwise. */
function keepAnswersPrivate(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    if (request.url.startsWith('/api/')) {
      void reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    }
    done();
  });
}

/** A connection that was busy when the server began to stop would be kept alive for a minute more. */
function hangUpWhenStopping(fastify: FastifyInstance): void {
  fastify.addHook('preClose', (done) => {
    fastify.server.keepAliveTimeout = 1;
    done();
  });
}

/** Migrates the database and builds the server. The caller makes it listen. */
export async function createApp(surroundings: Surroundings): Promise<NestFastifyApplication> {
  const { DATABASE_URL, MAP_STYLE_URL, TRUST_PROXY = 'false' } = surroundings.settings;
  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.jsonBytes,
    return503OnClosing: false,
    trustProxy: { true: true, false: false }[TRUST_PROXY] ?? TRUST_PROXY,
    logger: {
      level: 'warn',
      stream: surroundings.log,
      // A query can hold a searched name or address.
      serializers: { req: ({ method }: { method: string }) => ({ method }) },
    },
    frameworkErrors: (_error: unknown, _request: unknown, reply: FastifyReply) => {
      void reply.status(400).send(invalid({ path: 'bad_characters' }).body);
    },
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  acceptJson(fastify);
  keepAnswersPrivate(fastify);
  hangUpWhenStopping(fastify);

  const module = AppModule.within(surroundings, await Database.open(DATABASE_URL, SERVER_PATIENCE));
  const app = await NestFactory.create<NestFastifyApplication>(module, adapter, {
    logger: nestLogger(fastify.log),
    bodyParser: false,
    abortOnError: false,
  });
  app.setGlobalPrefix('api');
  app.useWebSocketAdapter(new QuietWsAdapter(app));
  void fastify.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, parts: 10 },
  });
  if (surroundings.webAppDir) {
    void fastify.register(webApp, { root: surroundings.webAppDir, mapStyleUrl: MAP_STYLE_URL });
  }
  return app;
}
