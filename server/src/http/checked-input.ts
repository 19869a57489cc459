import { fieldProblems, LIMITS, shape, UUID, type Call } from '@tallyrun/contract';
import type { FastifyRequest } from 'fastify';
import type { AnyObjectSchema } from 'yup';
import { invalid } from './refusal';

const NO_FIELDS = shape({}) as AnyObjectSchema;
const OPTIONS = { abortEarly: false, disableStackTrace: true };
const STRICTLY = { ...OPTIONS, strict: true };
const DEEPEST = 5;

/** yup checks every item of a list and prints any value that it refuses, whatever their size. */
function checkBulk(value: unknown, path: string[] = []): void {
  if (typeof value !== 'object' || value === null) return;
  const [field = 'body'] = path;
  if (path.length > DEEPEST) throw invalid({ [field]: 'wrong_type' });
  const { length } = Array.isArray(value) ? value : Object.keys(value);
  if (length > LIMITS.runRows) throw invalid({ [field]: 'too_many' });
  for (const [key, inner] of Object.entries(value)) checkBulk(inner, [...path, key]);
}

function checked(check: () => unknown): unknown {
  try {
    return check();
  } catch (error) {
    throw invalid(fieldProblems(error));
  }
}

/** JSON has types of its own, so nothing is converted until the body has passed as it came. */
function checkBody(schema: AnyObjectSchema, body: unknown) {
  if (Array.isArray(body)) throw invalid({ body: 'wrong_type' });
  checkBulk(body);
  return checked(() => schema.cast(schema.validateSync(body, STRICTLY)));
}

/** A query or a path is all text, so its values are converted first. */
function checkText(schema: AnyObjectSchema, values: Record<string, unknown>) {
  const given = Object.entries(values).filter(([, value]) => value !== '');
  for (const [name, value] of given) {
    if (!Object.hasOwn(schema.fields as object, name)) throw invalid({ [name]: 'unknown_field' });
    if (typeof value !== 'string') throw invalid({ [name]: 'wrong_type' });
  }
  return schema === NO_FIELDS
    ? {}
    : checked(() => schema.validateSync(Object.fromEntries(given), OPTIONS));
}

function checkIds(params: Record<string, string>) {
  const ids = Object.entries(params).map(([name, id]): [string, string] => {
    if (!UUID.test(id)) throw invalid({ [name]: 'bad_id' });
    return [name, id.toLowerCase()];
  });
  return Object.fromEntries(ids);
}

export function checkedInput(call: Call, request: FastifyRequest) {
  // A form is never parsed into `body`, so its fields would pass for an empty request.
  if (request.isMultipart() && !call.upload) throw invalid({ body: 'wrong_type' });
  const params = request.params as Record<string, string>;
  const hasBody = call.body !== undefined || request.body !== undefined;
  return {
    params: call.params ? checkText(call.params, params) : checkIds(params),
    query: checkText(call.query ?? NO_FIELDS, request.query as Record<string, unknown>),
    body: hasBody ? checkBody(call.body ?? NO_FIELDS, request.body ?? {}) : undefined,
  };
}

export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const part = request.isMultipart() ? await request.file().catch(unreadable) : undefined;
  if (part?.fieldname !== 'file') throw invalid({ file: 'required' });
  return part.toBuffer().catch(unreadable);
}

function unreadable(error: unknown): never {
  // The parser's errors for a broken form carry no status.
  throw error instanceof Error && 'statusCode' in error ? error : invalid({ file: 'wrong_type' });
}
