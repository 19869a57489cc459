import { extname } from 'node:path';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { Refusal } from './refusal';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built app. Its pages may reach no other host, unless an outside map style is set. */
export const webApp: FastifyPluginAsync<{ root: string; mapStyleUrl?: string }> = async (
  site,
  { root, mapStyleUrl },
) => {
  // A style may take its tiles and fonts from any host.
  const mapHosts = mapStyleUrl ? [new URL(mapStyleUrl).origin, 'https:'] : [];
  const sources = ["'self'", 'blob:', 'data:', ...mapHosts];
  await site.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: sources,
        imgSrc: sources,
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await site.register(compress);
  await site.register(staticFiles, { root, serve: false });

  site.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    if (/^api(\/|$)/.test(path)) return reply.status(404).send(new Refusal('not_found').body);
    if (extname(path) === '') return reply.sendFile('index.html');
    return reply.sendFile(
      path,
      NAMED_BY_CONTENT.test(path) ? { maxAge: '1y', immutable: true } : {},
    );
  });
};
