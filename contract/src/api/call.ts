import type { AnyObjectSchema } from 'yup';

/** Who may make a call. `account` is anyone signed in, with or without a company. */
export type Access = 'public' | 'account' | 'member' | 'worker' | 'owner';

export const TOPICS = [
  'company',
  'members',
  'positions',
  'shifts',
  'orders',
  'pool',
  'money',
  'vehicles',
  'alerts',
] as const;
export type Topic = (typeof TOPICS)[number];

/** One HTTP call. The server routes and checks by it, and the app sends by it. */
export interface Call {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  /** Only for paths whose parameters are not ids. */
  params?: AnyObjectSchema;
  query?: AnyObjectSchema;
  body?: AnyObjectSchema;
  /** Takes the multipart field `file` in place of a JSON body. */
  upload?: true;
  /** A write that the next one replaces, so it waits for neither the disk nor other writes. */
  fleeting?: true;
  /** What a read depends on: a change to one of these makes its answer stale. */
  topics?: readonly Topic[];
  answer: Gives<unknown>;
}

export interface Gives<Answer> {
  type?: [Answer];
}

/** Carries the type of a call's answer. It holds nothing at run time. */
export const gives = <Answer>(): Gives<Answer> => ({});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The answer of a write that leaves no record to show. */
export interface Done {
  ok: true;
}

/** The answer of a call that sends bytes, not JSON. */
export interface Download {
  readonly download: unique symbol;
}
