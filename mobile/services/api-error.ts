import type { FieldProblems, RefusalCode } from '@tallyrun/contract';

/** The server's refusals, and what can go wrong before a request gets there. */
export type FailureCode = RefusalCode | 'offline' | 'file_missing' | 'unexpected';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** 0 when no answer came. */
    readonly status = 0,
    readonly fields?: FieldProblems,
  ) {
    super(code);
  }
}

export const failureCodeOf = (error: unknown): FailureCode =>
  error instanceof ApiError ? error.code : 'unexpected';
