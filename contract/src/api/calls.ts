import type { InferType, ISchema } from 'yup';
import { accountCalls } from '../domains/accounts';
import { alertCalls } from '../domains/alerts';
import { bookCalls } from '../domains/books';
import { cashCalls } from '../domains/cash';
import { companyCalls } from '../domains/companies';
import { customerCalls } from '../domains/customers';
import { departureCalls } from '../domains/departures';
import { documentCalls } from '../domains/documents';
import { ledgerCalls } from '../domains/ledger';
import { mapCalls } from '../domains/maps';
import { mediaCalls } from '../domains/media';
import { memberCalls } from '../domains/members';
import { orderCalls } from '../domains/order-calls';
import { overviewCalls } from '../domains/overview';
import { reportCalls } from '../domains/reports';
import { runImportCalls } from '../domains/run-imports';
import { runCalls } from '../domains/runs';
import { shiftCalls } from '../domains/shifts';
import { streetMapCalls } from '../domains/street-map';
import { vehicleCalls } from '../domains/vehicles';
import type { Call } from './call';

/** The whole API. Phones store these names with their queued writes, so a name never changes. */
export const calls = {
  ...accountCalls,
  ...alertCalls,
  ...bookCalls,
  ...cashCalls,
  ...companyCalls,
  ...customerCalls,
  ...departureCalls,
  ...documentCalls,
  ...ledgerCalls,
  ...mapCalls,
  ...mediaCalls,
  ...memberCalls,
  ...orderCalls,
  ...overviewCalls,
  ...reportCalls,
  ...runCalls,
  ...runImportCalls,
  ...shiftCalls,
  ...streetMapCalls,
  ...vehicleCalls,
} satisfies Record<string, Call>;

export type Calls = typeof calls;
export type CallName = keyof Calls;
export type ReadName = { [N in CallName]: Calls[N]['method'] extends 'GET' ? N : never }[CallName];
export type WriteName = Exclude<CallName, ReadName>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Part<C, Key extends string> =
  C extends Record<Key, infer Schema extends ISchema<unknown>>
    ? object extends InferType<Schema>
      ? Partial<Record<Key, InferType<Schema>>>
      : Record<Key, InferType<Schema>>
    : unknown;

type Params<C extends { path: string }> = C extends { params: unknown }
  ? Part<C, 'params'>
  : [ParamNames<C['path']>] extends [never]
    ? unknown
    : { params: Record<ParamNames<C['path']>, string> };

/** What a call takes: `params`, `query` and `body`, each only where the call has it. */
export type Payload<N extends CallName> = object &
  Params<Calls[N]> &
  Part<Calls[N], 'query'> &
  Part<Calls[N], 'body'>;

type PartOf<N extends CallName, Key extends string> =
  Calls[N] extends Record<Key, infer Schema extends ISchema<unknown>> ? InferType<Schema> : never;

export type Body<N extends CallName> = PartOf<N, 'body'>;
export type Query<N extends CallName> = PartOf<N, 'query'>;
export type Answer<N extends CallName> = NonNullable<Calls[N]['answer']['type']>[0];

/** Any call's payload, for code that carries one without looking inside. */
export interface AnyPayload {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export function pathOf(name: CallName, params: AnyPayload['params'] = {}): string {
  return calls[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
}
