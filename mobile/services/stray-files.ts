import AsyncStorage from '@react-native-async-storage/async-storage';
import { freshDrafts } from '@/stores/drafts.store';
import { keptFiles } from './kept-files';
import { OUTBOX_PREFIX } from './outbox/shelf';

/** Removes the kept files that no draft names, and no account's outbox. */
export async function sweepStrayFiles(): Promise<void> {
  // Listed first, so that a photo taken meanwhile is not among them.
  const names = await keptFiles.names();
  if (names.length === 0) return;
  // A file goes from a draft to the outbox, so it is looked for in that order.
  const drafts = JSON.stringify(freshDrafts());
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(OUTBOX_PREFIX));
  const holders = [drafts, ...(await AsyncStorage.multiGet(keys)).map(([, item]) => item ?? '')];
  const strays = names.filter((name) => !holders.some((holder) => holder.includes(name)));
  await Promise.all(strays.map(keptFiles.remove));
}
