import { Directory, File, Paths } from 'expo-file-system';
import { NIL, v5 } from 'uuid';

const folder = () => new Directory(Paths.document, 'saved-reads');
const fileOf = (key: string) => new File(folder(), v5(key, NIL));

function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

/** Saved reads are files, since Android's key-value store holds 6 MB, and the outbox needs those. */
export const readCopies = {
  all(): Promise<string[]> {
    const entries = folder().exists ? folder().list() : [];
    return Promise.all(entries.filter((entry) => entry instanceof File).map((file) => file.text()));
  },

  set(key: string, text: string): Promise<void> {
    folder().create({ idempotent: true });
    fileOf(key).write(text);
    return Promise.resolve();
  },

  remove: (key: string) => remove(fileOf(key)),

  clear: () => remove(folder()),
};
