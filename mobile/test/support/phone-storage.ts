const MB = 1024 * 1024;

/** AsyncStorage with Android's limits: no value above 2 MB can be read, and all must fit in 6. */
export function limitedStore(values) {
  const size = (text) => Buffer.byteLength(text ?? '');
  const used = () => [...values.values()].reduce((sum, text) => sum + text.length, 0);
  async function getItem(key) {
    if (size(values.get(key)) > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
    return values.get(key) ?? null;
  }
  return {
    getItem,
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    removeItem: async (key) => void values.delete(key),
    async setItem(key, text) {
      if (used() + size(text) > 6 * MB) throw new Error('database or disk is full');
      values.set(key, text);
    },
  };
}

/** The part of expo-file-system that the app uses, over `disk.files`: contents by address. */
export function fileSystemOn(disk) {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
  }
  class File extends Entry {
    get exists() {
      return disk.files.has(this.uri);
    }
    bytes = async () => disk.files.get(this.uri);
    text = this.bytes;
    write = (content) => disk.files.set(this.uri, content);
    delete = () => disk.files.delete(this.uri);
  }
  class Directory extends Entry {
    get exists() {
      return this.list().length > 0;
    }
    list = () =>
      [...disk.files.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
    create = () => undefined;
    delete = () => this.list().forEach((file) => file.delete());
  }
  return { File, Directory, Paths: { document: disk.documents, cache: { uri: 'file:///cache/' } } };
}
