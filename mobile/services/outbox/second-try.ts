import { isRefused, type OutboxItem, type Write } from './outbox-item';

/** The refused item that a write does over: the same call, about the same record, from the same form. */
export const firstTryOf = (items: readonly OutboxItem[], write: Write) =>
  items.find(
    (item) =>
      isRefused(item) &&
      item.op === write.op &&
      item.subject === write.subject &&
      item.origin?.draftName === write.origin?.draftName,
  );

/** A write that was only corrected in its form still happened when it was first made. */
export function datedLike(first: OutboxItem, write: Write): Write {
  const occurredAt = first.payload.body?.occurredAt;
  if (!first.origin || first.origin.id !== write.origin?.id || typeof occurredAt !== 'string')
    return write;
  const { payload, preview } = write;
  return {
    ...write,
    madeAt: first.madeAt,
    payload: { ...payload, body: { ...payload.body, occurredAt } },
    preview: { ...preview, rows: preview?.rows?.map((row) => ({ ...row, occurredAt })) },
  };
}
