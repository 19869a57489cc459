import { createStore, del, get, keys, set } from 'idb-keyval';
import { newId } from '@/utils/new-id';

const store = createStore('tallyrun', 'outbox-files');

const open = async (name: string) => (await get<Blob>(name, store)) ?? null;

/** Photos and documents that wait in the browser until they are sent. */
export const keptFiles = {
  // A blob: address dies with its page, so the bytes themselves are stored.
  async keep(uri: string): Promise<string> {
    const name = newId();
    await set(name, await (await fetch(uri)).blob(), store);
    keptFiles.releaseUri(uri);
    return name;
  },

  names: () => keys<string>(store),

  async uriOf(name: string): Promise<string | null> {
    const file = await open(name);
    return file && URL.createObjectURL(file);
  },

  /** The page holds a file's bytes for as long as an address of it lives. */
  releaseUri(uri: string | null): void {
    if (uri) URL.revokeObjectURL(uri);
  },

  open,

  remove: (name: string) => del(name, store),
};
