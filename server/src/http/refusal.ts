import {
  PROBLEMS,
  REFUSALS,
  type FieldProblems,
  type RefusalBody,
  type RefusalCode,
} from '@tallyrun/contract';

/** An expected "no". It rolls the request's transaction back and becomes its answer. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
    readonly fields?: FieldProblems,
  ) {
    super(message);
    this.status = REFUSALS[code][0];
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function invalid(fields: FieldProblems): Refusal {
  const sentences = Object.entries(fields).map(
    ([name, problem]) => `${name} ${PROBLEMS[problem]}.`,
  );
  return new Refusal('invalid_input', sentences.join(' '), fields);
}

/** Refuses with the reason that one of the shared rules gave, if it gave one. */
export function refuseIf(block: RefusalCode | null): void {
  if (block) throw new Refusal(block);
}

/** A record that is hidden and one that does not exist get the same answer. */
export function visible<Found>(record: Found | undefined): Found {
  if (record === undefined) throw new Refusal('access_denied');
  return record;
}
