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

/** An edit keeps the place and time of its first try. Anything else is a new decision, and goes last. */
export const isEditOf = (first: OutboxItem, { origin }: Write) =>
  origin !== undefined && first.origin?.id === origin.id;
