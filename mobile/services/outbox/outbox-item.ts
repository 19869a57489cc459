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

export interface Write {
  op: WriteName;
  payload: AnyPayload;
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

export interface OutboxItem extends Write {
  format: typeof OUTBOX_FORMAT;
  /** The idempotency key, the same on every try. */
  key: string;
  /** Its place in the queue: the time it was added, made unique. */
  queuedAt: number;
  tries: number;
  serverErrors: number;
  /** It has gone out and no answer has come, so the server may or may not have it. */
  inDoubt: boolean;
  /** Why it needs attention. */
  problem: { code: FailureCode; fields?: FieldProblems; about: 'write' | 'file' } | null;
  /** A sent item stays a while, to be laid over reads that are older than it. */
  sentAt: number | null;
}

export const isUnsent = (item: OutboxItem) => item.sentAt === null;

/** Unsent items that need attention, or that depend on an earlier one which is stuck. */
export function stuckItems(items: readonly OutboxItem[]): Set<OutboxItem> {
  const stuck = new Set<OutboxItem>();
  const subjects = new Set<string>();
  for (const item of items.filter(isUnsent)) {
    if (item.problem || [item.subject, ...(item.needs ?? [])].some((id) => subjects.has(id))) {
      stuck.add(item);
      subjects.add(item.subject);
    }
  }
  return stuck;
}

export function nextToSend(items: readonly OutboxItem[]): OutboxItem | undefined {
  const stuck = stuckItems(items);
  return items.find((item) => isUnsent(item) && !stuck.has(item));
}
