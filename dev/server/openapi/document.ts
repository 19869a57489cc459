import { join } from 'node:path';
import { calls, id, shape, type Access, type Call, type CallName } from '@tallyrun/contract';
import type { Definition } from 'typescript-json-schema';
import manifest from '../../../package.json' with { type: 'json' };
import { answerSchemas } from './answer-schemas';
import { bodySchema, parametersIn } from './request-schemas';

export const OPENAPI_FILE = join(import.meta.dirname, '../../../docs/openapi.json');

const PATH_PARAMETER = /:(\w+)/g;

const WHO_MAY: Record<Access, string> = {
  public: 'For anyone.',
  account: 'For anyone who is signed in.',
  member: 'For the owner and workers.',
  worker: 'For workers.',
  owner: 'For the owner.',
};

const UPLOAD = {
  required: true,
  content: {
    'multipart/form-data': {
      schema: {
        type: 'object',
        properties: { file: { type: 'string', format: 'binary' } },
        required: ['file'],
      },
    },
  },
};

const json = (schema: Definition) => ({ 'application/json': { schema } });

function parametersOf({ path, params, query, method, access }: Call) {
  const ids = (path.match(PATH_PARAMETER) ?? []).map(
    (name) => [name.slice(1), id().required()] as const,
  );
  const takesKey = method !== 'GET' && access !== 'public';
  return [
    ...parametersIn('path', params ?? shape(Object.fromEntries(ids))),
    ...parametersIn('query', query),
    ...(takesKey ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : []),
  ];
}

function requestBodyOf({ upload, body }: Call) {
  if (!body) return upload && UPLOAD;
  const schema = bodySchema(body);
  return { required: schema.required !== undefined, content: json(schema) };
}

const operationOf = (name: CallName, call: Call, answer: Definition | undefined) => ({
  operationId: name,
  tags: [call.path.split('/')[1]],
  summary: call.summary,
  description: WHO_MAY[call.access],
  security: call.access === 'public' ? [] : undefined,
  parameters: parametersOf(call),
  requestBody: requestBodyOf(call),
  responses: {
    '2XX': answer
      ? { description: 'The answer.', content: json(answer) }
      : { description: "The file's bytes.", content: { '*/*': {} } },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

/** The contract as the text of an OpenAPI file. */
export function openApiText(): string {
  const { ofCalls, named } = answerSchemas();
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, call] of Object.entries(calls) as [CallName, Call][]) {
    const methods = (paths[call.path.replace(PATH_PARAMETER, '{$1}')] ??= {});
    methods[call.method.toLowerCase()] = operationOf(name, call, ofCalls[name]);
  }
  const document = {
    openapi: '3.1.0',
    info: {
      title: 'Tallyrun',
      version: manifest.version,
      description: 'Written by `npm run docs:api`. The conventions are in api.md.',
    },
    servers: [{ url: '/api' }],
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      parameters: {
        IdempotencyKey: {
          in: 'header',
          name: 'Idempotency-Key',
          description: 'A write that is sent again under the same key gets its first answer.',
          schema: { type: 'string' },
        },
      },
      responses: {
        Refusal: {
          description: 'A refusal.',
          content: json({ $ref: '#/components/schemas/RefusalBody' }),
        },
      },
      schemas: named,
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
