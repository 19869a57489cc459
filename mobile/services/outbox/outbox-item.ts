import type { AnyPayload, FieldProblems, WriteName } from '@tallyrun/contract';
import type { FailureCode } from '../api-error';
import type { Preview } from './preview';

export const OUTBOX_FORMAT = 1;

/** The form that a write came from, so that a refused write can be opened there again. */
export interface FormOrigin<Values = object> {
  href: string;
  draftName: string;
  /** The id for what the form creates. It stays the same through edits and restarts. */
  id: string;
  values: Values;
}

/** The time as the phone took it to be, with what it takes to judge that later. */
export interface ClockReading {
  time: number;
  /** What was added to the phone's clock. */
  offset: number;
  notBefore: number;
  /** How long the app had run, and in which of its launches. */
  stopwatch: number;
  launch: number;
}

export interface Write {
  op: WriteName;
  payload: AnyPayload;
  /** When the user made it, by the server's clock. */
  madeAt: string;
  /** Kept until the write first goes out. From then on its time must stay as the server may have it. */
  clock?: ClockReading;
  /** It goes to this company or to none. */
  companyId?: string;
  /** What it is, in the user's words. */
  label: string;
  /** The id of the record that it makes or changes. Writes to one record never overtake each other. */
  subject: string;
  /** Ids of other records that must reach the server first. */
  needs?: string[];
  /** A kept file to upload first. Its key then goes into that field of the body. */
  file?: { name: string; field: string; kind?: 'document' };
  preview?: Preview;
  origin?: FormOrigin;
}

/** What a domain says about its write, beside the call. */
export type WriteDetails = Omit<Write, 'op' | 'payload' | 'madeAt' | 'clock' | 'companyId'>;

export interface OutboxItem extends Write {
  format: number;
  /** The idempotency key, the same on every try. */
  key: string;
  /** Its place in the queue. It rises from item to item, whatever the clock does. */
  queuedAt: number;
  tries: number;
  serverErrors: number;
  /** It has gone out and no answer has come, so the server may or may not have it. */
  inDoubt: boolean;
  /** Why it needs attention. */
  problem: { code: FailureCode; fields?: FieldProblems; about: 'write' | 'file' } | null;
  /** Rises like `queuedAt`. A sent item stays a while, to be laid over reads that lack it. */
  sentAt: number | null;
}

export const isUnsent = (item: OutboxItem) => item.sentAt === null;

export const isRefused = (item: OutboxItem) => item.problem?.about === 'write';

export const isForCompany = (item: OutboxItem, companyId: string | undefined) =>
  (item.companyId ?? companyId) === companyId;

export const awaitsUpload = ({ file, payload }: OutboxItem) =>
  file !== undefined && !payload.body?.[file.field];

/** A document is its file, so there would be nothing left to send. */
export const canGoWithoutFile = (item: OutboxItem) =>
  awaitsUpload(item) && item.file?.kind !== 'document';
