import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '@/utils/new-id';

// The system may wipe the cache folder and move this one, so only a file's name is ever stored.
const folder = () => new Directory(Paths.document, 'outbox');
const fileNamed = (name: string) => new File(folder(), name);

function erase(file: File): void {
  if (file.exists) file.delete();
}

/** Photos and documents that wait on the phone until they are sent. */
export const keptFiles = {
  async keep(uri: string): Promise<string> {
    const name = newId();
    folder().create({ idempotent: true });
    fileNamed(name).write(await new File(uri).bytes());
    keptFiles.releaseUri(uri);
    return name;
  },

  names(): Promise<string[]> {
    const files = folder().exists ? folder().list() : [];
    return Promise.resolve(files.map(({ name }) => name));
  },

  uriOf: (name: string): Promise<string | null> => Promise.resolve(fileNamed(name).uri),

  /** The camera and the pickers leave their files in the cache, where they would outlast signing out. */
  releaseUri(uri: string | null): void {
    if (uri?.startsWith(Paths.cache.uri)) erase(new File(uri));
  },

  open(name: string): Promise<Blob | null> {
    const { exists, uri } = fileNamed(name);
    // React Native's FormData takes a file as this description, where browsers take a Blob.
    const part = { uri, name, type: 'application/octet-stream' } as unknown as Blob;
    return Promise.resolve(exists ? part : null);
  },

  remove(name: string): Promise<void> {
    erase(fileNamed(name));
    return Promise.resolve();
  },
};
