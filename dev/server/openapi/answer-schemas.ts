import { join } from 'node:path';
import type { CallName } from '@tallyrun/contract';
import schemas, { type Definition } from 'typescript-json-schema';

const ANSWER_TYPES = join(import.meta.dirname, 'answer-types.ts');
const CONTRACT_CONFIG = join(import.meta.dirname, '../../../contract/tsconfig.json');
const PLAIN_NAME = /^\w+$/;

interface AnswerSchemas {
  ofCalls: Partial<Record<CallName, Definition>>;
  named: Record<string, Definition>;
}

/** The JSON Schema of each call's answer and of `RefusalBody`, from their TypeScript types. */
export function answerSchemas(): AnswerSchemas {
  const program = schemas.programFromConfig(CONTRACT_CONFIG, [ANSWER_TYPES]);
  // Type errors are for `npm run typecheck` to find.
  const options = { required: true, strictNullChecks: true, ignoreErrors: true };
  const found = schemas
    .buildGenerator(program, options)
    ?.getSchemaForSymbols(['JsonAnswers', 'RefusalBody']);
  const { JsonAnswers, ...definitions } = found?.definitions as Record<string, Definition>;
  const named = Object.entries(definitions)
    .filter(([name]) => PLAIN_NAME.test(name))
    .sort(([a], [b]) => (a < b ? -1 : 1));

  function forOpenApi(_key: string, value: Definition | null): object | null {
    // The library writes tuples as an older draft of JSON Schema does.
    if (Array.isArray(value?.items))
      return { ...value, items: undefined, prefixItems: value.items };
    if (!value?.$ref) return value;
    const { $ref, ...rest } = value;
    const name = decodeURIComponent($ref.replace('#/definitions/', ''));
    // OpenAPI takes no name like `Page<Order>`, so such a type is written out where it is used.
    return PLAIN_NAME.test(name)
      ? { ...rest, $ref: `#/components/schemas/${name}` }
      : forOpenApi(name, { ...definitions[name], ...rest });
  }

  const all = { ofCalls: JsonAnswers?.properties, named: Object.fromEntries(named) };
  return JSON.parse(JSON.stringify(all, forOpenApi)) as AnswerSchemas;
}
