import { UUID } from '@tallyrun/contract';
import type { Definition } from 'typescript-json-schema';
import type {
  AnyObjectSchema,
  SchemaDescription,
  SchemaFieldDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

type Described = SchemaDescription & Partial<SchemaObjectDescription & SchemaInnerTypeDescription>;
type Check = SchemaDescription['tests'][number];

/** What one of the contract's checks says in JSON Schema, if that has words for it. */
function keywordsOf(type: string, { name, params = {} }: Check): object {
  switch (`${type} ${name ?? ''}`) {
    case 'string date':
      return { format: 'date' };
    case 'string instant':
      return { format: 'date-time' };
    case 'string matches':
      return params.regex === UUID
        ? { format: 'uuid' }
        : { pattern: (params.regex as RegExp).source };
    case 'string filled':
      return { minLength: 1 };
    case 'string max':
      return { maxLength: params.max };
    case 'number min':
      return { minimum: params.min, exclusiveMinimum: params.more };
    case 'number max':
      return { maximum: params.max };
    case 'number integer':
      return { type: 'integer' };
    case 'array min':
      return { minItems: params.min };
    case 'array max':
      return { maxItems: params.max };
    case 'object known':
      return { additionalProperties: false };
    default:
      return {};
  }
}

const fieldsOf = ({ fields = {} }: Described) =>
  Object.entries(fields).map(([name, field]) => ({
    name,
    required: !(field as Described).optional,
    schema: schemaOf(field),
  }));

function schemaOf(description: SchemaFieldDescription): Definition {
  const described = description as Described;
  const { type, tests, oneOf, nullable, innerType } = described;
  const schema = { type } as Definition;
  for (const check of tests) Object.assign(schema, keywordsOf(type, check));
  if (oneOf.length > 0) schema.enum = oneOf as string[];
  if (innerType) schema.items = schemaOf(innerType as SchemaFieldDescription);
  for (const field of fieldsOf(described)) {
    (schema.properties ??= {})[field.name] = field.schema;
    if (field.required) (schema.required ??= []).push(field.name);
  }
  return nullable ? { anyOf: [schema, { type: 'null' }] } : schema;
}

export const bodySchema = (body: AnyObjectSchema) => schemaOf(body.describe());

export const parametersIn = (
  place: 'path' | 'query',
  fields: Pick<AnyObjectSchema, 'describe'> | undefined,
) => (fields ? fieldsOf(fields.describe()).map((field) => ({ in: place, ...field })) : []);
