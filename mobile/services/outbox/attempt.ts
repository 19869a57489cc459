import { ApiError } from '../api-error';
import type { Transport } from '../transport';
import type { OutboxItem } from './outbox-item';
import type { Shelf } from './shelf';

const MOST_SERVER_ERRORS = 5;

export interface Courier {
  transport: Transport;
  files: { open(name: string): Promise<Blob | null>; remove(name: string): Promise<void> };
}

async function upload(
  shelf: Shelf,
  { transport, files }: Courier,
  { file, ...item }: OutboxItem & Required<Pick<OutboxItem, 'file'>>,
) {
  const bytes = await files.open(file.name);
  if (!bytes) throw new ApiError('file_missing');
  const options = { file: bytes, idempotencyKey: `${item.key}:file` };
  const { fileKey } = await transport('uploadMedia', { query: { kind: file.kind } }, options);
  await shelf.put({
    ...item,
    file,
    payload: { ...item.payload, body: { ...item.payload.body, [file.field]: fileKey } },
  });
}

async function write(shelf: Shelf, { transport, files }: Courier, item: OutboxItem) {
  if (!item.inDoubt) await shelf.put({ ...item, inDoubt: true });
  await transport(item.op, item.payload, { idempotencyKey: item.key });
  await shelf.put({ ...item, payload: {}, origin: undefined, inDoubt: false, sentAt: Date.now() });
  // A file left behind wastes room, but must not make a write that arrived look failed.
  if (item.file) await files.remove(item.file.name).catch(() => undefined);
}

function afterFailure(
  item: OutboxItem,
  { code, status, fields }: ApiError,
  about: 'write' | 'file',
): OutboxItem {
  const serverErrors = item.serverErrors + (status === 500 ? 1 : 0);
  const passing =
    ['offline', 'too_often', 'no_session'].includes(code) ||
    (status === 500 && serverErrors < MOST_SERVER_ERRORS);
  // Only the server's verdict on the write itself settles an earlier try that went unanswered.
  const inDoubt = passing && about === 'write' && (item.inDoubt || code === 'offline');
  return {
    ...item,
    tries: item.tries + 1,
    serverErrors,
    inDoubt,
    problem: passing ? null : { code, fields, about },
  };
}

export const awaitsUpload = ({ file, payload }: OutboxItem) =>
  file !== undefined && !payload.body?.[file.field];

/** Takes an item one step on: its file first, then the write. True when it is worth waiting before the next. */
export async function attempt(shelf: Shelf, courier: Courier, key: string): Promise<boolean> {
  const item = await shelf.reload(key);
  if (item?.sentAt !== null || item.problem) return false;
  const file = awaitsUpload(item) ? item.file : undefined;
  try {
    await (file ? upload(shelf, courier, { ...item, file }) : write(shelf, courier, item));
    return false;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return (await shelf.put(afterFailure(item, error, file ? 'file' : 'write'))).problem === null;
  }
}
