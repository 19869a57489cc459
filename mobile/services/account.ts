import { claimDrafts, useDraftStore } from '@/stores/drafts.store';
import { dismissFeedback } from '@/stores/feedback.store';
import { usePreferenceStore } from '@/stores/preferences.store';
import { SESSION_KEY, useSessionStore, type Session } from '@/stores/session.store';
import { onStorageChange } from './other-tabs';
import { runOutbox } from './outbox/run-outbox';
import { queryClient } from './query-client';
import { keepReadsSaved, restoreReads } from './saved-reads';

/** Brings up what the phone holds for an account. The function that it gives puts it all away. */
async function openAccount(session: Session): Promise<() => void> {
  claimDrafts(session.userId);
  await restoreReads(session.userId);
  const stopOutbox = await runOutbox(session);
  const wipeReads = keepReadsSaved(session.userId);
  return () => {
    stopOutbox();
    wipeReads();
    queryClient.clear();
    dismissFeedback();
  };
}

let closeAccount: (() => void) | undefined;
let switching = Promise.resolve();

function followSession(): Promise<void> {
  return (switching = switching.then(async () => {
    closeAccount?.();
    const { session } = useSessionStore.getState();
    closeAccount = session ? await openAccount(session) : undefined;
    useSessionStore.setState({ openToken: session?.token ?? null });
  }));
}

/** Restores what was saved, and from then on keeps exactly the signed-in account open. */
export async function restoreAccount(): Promise<void> {
  await Promise.all(
    [useSessionStore, useDraftStore, usePreferenceStore].map(async (store) =>
      store.persist.rehydrate(),
    ),
  );
  useSessionStore.subscribe((state, earlier) => {
    if (state.session?.token !== earlier.session?.token) void followSession();
  });
  onStorageChange((key) => {
    if (key === SESSION_KEY) void useSessionStore.persist.rehydrate();
  });
  await followSession();
}
