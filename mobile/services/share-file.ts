import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet, from which a file can also be saved. */
export async function shareFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
