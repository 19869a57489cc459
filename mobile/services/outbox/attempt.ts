import { ApiError } from '../api-error';
import type { Transport } from '../transport';
import { datedBack } from './dating';
import { awaitsUpload, isUnsent, type ClockReading, type OutboxItem } from './outbox-item';
import type { Shelf } from './shelf';

const MOST_SERVER_ERRORS = 5;

type Step = 'check-in' | 'file' | 'write';

export interface Carrier {
  transport: Transport;
  /** Gives the server's time, and fails unless the account is still in that company. */
  checkIn(companyId: string, signal: AbortSignal): Promise<ClockReading>;
  files: { open(name: string): Promise<Blob | null>; remove(name: string): Promise<void> };
}

async function upload(
  shelf: Shelf,
  { transport, files }: Carrier,
  item: OutboxItem & Required<Pick<OutboxItem, 'file'>>,
  signal: AbortSignal,
) {
  const { key, file, payload } = item;
  const bytes = await files.open(file.name);
  if (!bytes) throw new ApiError('file_missing');
  const options = { file: bytes, idempotencyKey: `${key}:${file.name}`, signal };
  const { fileKey } = await transport('uploadMedia', { query: { kind: file.kind } }, options);
  const body = { ...payload.body, [file.field]: fileKey };
  await shelf.put({ ...item, serverErrors: 0, payload: { ...payload, body } });
}

/** Lets go of an item's file, unless another needs it. One that is left behind is swept up later. */
export async function releaseFile(shelf: Shelf, { files }: Carrier, { file }: OutboxItem) {
  if (!file || shelf.items.some((other) => isUnsent(other) && other.file?.name === file.name))
    return;
  await files.remove(file.name).catch(() => undefined);
}

async function write(shelf: Shelf, carrier: Carrier, item: OutboxItem) {
  if (!item.inDoubt) await shelf.put({ ...item, inDoubt: true });
  await carrier.transport(item.op, item.payload, { idempotencyKey: item.key });
  const { origin, file, ...kept } = item;
  const sentAt = Math.max(Date.now(), shelf.lastSentAt + 1);
  await shelf.put({ ...kept, payload: {}, inDoubt: false, sentAt });
  await releaseFile(shelf, carrier, item);
}

function afterFailure(
  item: OutboxItem,
  { code, status, fields }: ApiError,
  step: Step,
): OutboxItem {
  const serverErrors = item.serverErrors + (status === 500 ? 1 : 0);
  // A proxy can answer 500 for a write that the server took.
  const unanswered = code === 'offline' || (status === 500 && serverErrors < MOST_SERVER_ERRORS);
  const passing = unanswered || code === 'too_often' || code === 'no_session';
  return {
    ...item,
    tries: item.tries + 1,
    serverErrors,
    // Only the server's verdict on the write itself settles an earlier try that went unanswered.
    inDoubt: passing && (item.inDoubt || (step === 'write' && unanswered)),
    problem: passing ? null : { code, fields, about: step === 'file' ? step : 'write' },
  };
}

/** Gives the item with its final time. The clock that misdated it misdated those after it too. */
async function checkIn(shelf: Shelf, carrier: Carrier, item: OutboxItem, signal: AbortSignal) {
  if (!item.companyId) return item;
  const now = await carrier.checkIn(item.companyId, signal);
  const mended = datedBack(shelf.items, now);
  for (const one of mended) await shelf.put(one);
  const { clock, ...dated } = mended.find(({ key }) => key === item.key) ?? item;
  return dated;
}

/**
 * Takes an item one step on: its file first, then the write. True when it is worth waiting before
 * the next. The signal breaks off anything but the write.
 */
export async function attempt(
  shelf: Shelf,
  carrier: Carrier,
  key: string,
  signal: AbortSignal,
): Promise<boolean> {
  let item = await shelf.reload(key);
  if (item?.sentAt !== null || item.problem) return false;
  let step: Step = 'check-in';
  try {
    item = await checkIn(shelf, carrier, item, signal);
    const file = awaitsUpload(item) ? item.file : undefined;
    step = file ? 'file' : 'write';
    await (file ? upload(shelf, carrier, { ...item, file }, signal) : write(shelf, carrier, item));
    return false;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return (await shelf.put(afterFailure(item, error, step))).problem === null;
  }
}
