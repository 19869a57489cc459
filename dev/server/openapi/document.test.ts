import { readFileSync } from 'node:fs';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiText } from './document';

const written = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

test('docs/openapi.json is current, or else run `npm run docs:api`', () => {
  expect(written).toEqual(JSON.parse(openApiText()));
});

test('docs/openapi.json is valid OpenAPI', async () => {
  expect(await new Validator().validate(written)).toEqual({ valid: true });
});

test('a call is described with its path, its checks and its answer', () => {
  const { parameters, requestBody, responses } = written.paths['/orders/{id}/deliver'].post;
  expect(parameters[0]).toMatchObject({ in: 'path', name: 'id', schema: { format: 'uuid' } });
  expect(requestBody.content['application/json'].schema).toMatchObject({
    additionalProperties: false,
    required: ['recipientName', 'collectedAmount'],
    properties: {
      collectedAmount: { type: 'number', minimum: 0 },
      method: { enum: ['cash', 'card', 'transfer'] },
      occurredAt: { format: 'date-time' },
    },
  });
  expect(responses['2XX'].content['application/json'].schema.$ref).toBe(
    '#/components/schemas/Order',
  );
  expect(written.components.schemas.Order.required).toContain('amountToCollect');
});
