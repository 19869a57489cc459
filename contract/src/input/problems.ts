import { ValidationError } from 'yup';

/** What can be wrong with one field. Schemas give the code, and each side words it. */
export const PROBLEMS = {
  required: 'is required',
  wrong_type: 'has the wrong type',
  unknown_field: 'is not a field of this call',
  not_allowed: 'is not one of the allowed values',
  bad_characters: 'holds control characters or broken text',
  too_long: 'is too long',
  too_many: 'has too many items',
  too_big: 'is too large',
  too_small: 'is too small',
  negative: 'must not be below 0',
  not_positive: 'must be above 0',
  zero: 'must not be 0',
  not_whole: 'must be a whole number',
  not_a_number: 'must be a number',
  too_many_decimals: 'has too many decimals',
  ambiguous_number: 'can be read as two different numbers',
  bad_id: 'must be a UUID',
  bad_time: 'must be an ISO 8601 time with its offset',
  bad_date: 'must be a date, YYYY-MM-DD',
  bad_identity: 'must be an email address, or a phone number with its country code',
  bad_phone: 'must be a phone number',
  bad_code: 'must have six characters',
  bad_cursor: 'is not a cursor that this list gave',
  below_start: 'must not be below the start',
} as const;

export type Problem = keyof typeof PROBLEMS;
export type FieldProblems = Record<string, Problem>;

const isProblem = (text: string): text is Problem => text in PROBLEMS;

/** The first problem of each field. Any other error is thrown on. */
export function fieldProblems(error: unknown): FieldProblems {
  if (!ValidationError.isError(error)) throw error;
  const failures = error.inner.length > 0 ? error.inner : [error];
  return Object.fromEntries(
    failures
      .map(({ path = '', message }): [string, Problem] => [
        path === '' ? 'body' : path,
        isProblem(message) ? message : 'wrong_type',
      ])
      .reverse(),
  );
}
