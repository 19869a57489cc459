import { negate, type Correction, type MoneyLine } from '@tallyrun/contract';
import type { Schema } from 'yup';
import { newId } from '@/utils/new-id';
import type { FormOrigin, WriteDetails } from './outbox/outbox-item';
import type { Preview } from './outbox/preview';
import { rowsFor } from './outbox/preview-rows';
import { serverNow } from './server-clock';

/** A money event that the owner can correct, whatever record it came from. */
export interface Correctable<Values> {
  /** A value that it lets be left blank stays as it is. */
  schema: Pick<Schema<Partial<Values> & { reason: string }>, 'validateSync' | 'isValidSync'> & {
    fields: object;
  };
  /** What it says now, after any earlier correction. */
  values: Values;
  problemWith?(values: Values): [field: string, message: string] | null;
  linesFor(values: Values): MoneyLine[];
  event: Parameters<typeof rowsFor>[0];
  previewOf?(correction: Correction<Values>): Preview;
  enqueue(body: Values & { reason: string }, write: WriteDetails): Promise<void>;
}

/** The one mechanism: take back the lines that stand, and book the right ones. */
export function correctionLines<Values>(mistake: Correctable<Values>, right: Values) {
  const standing = mistake.linesFor(mistake.values);
  return {
    reversals: standing.map((line) => ({ ...line, amount: negate(line.amount) })),
    rightLines: mistake.linesFor(right),
  };
}

export function correct<Values>(
  mistake: Correctable<Values>,
  right: Values & { reason: string },
  label: string,
  origin: FormOrigin,
) {
  const at = serverNow();
  const { reversals, rightLines } = correctionLines(mistake, right);
  const rows = rowsFor(
    {
      ...mistake.event,
      cause: 'correction',
      reason: right.reason,
      late: false,
      occurredAt: at,
      recordedAt: at,
    },
    // Only the server knows which rows these take back. A screen needs to know only that they do.
    [...reversals.map((line) => ({ ...line, reversesId: newId() })), ...rightLines],
  );
  return mistake.enqueue(right, {
    label,
    subject: mistake.event.orderId ?? mistake.event.eventId,
    preview: { ...mistake.previewOf?.({ ...right, at }), rows },
    origin,
  });
}
