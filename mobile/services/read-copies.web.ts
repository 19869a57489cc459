import { clear, createStore, del, set, values } from 'idb-keyval';

const store = createStore('tallyrun-reads', 'copies');

/** Saved reads are in IndexedDB, since local storage holds 5 MB, and the outbox needs those. */
export const readCopies = {
  all: () => values<string>(store),
  set: (key: string, text: string) => set(key, text, store),
  remove: (key: string) => del(key, store),
  clear: () => clear(store),
};
