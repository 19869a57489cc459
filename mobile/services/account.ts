import { useClockStore } from '@/stores/clock.store';
import { claimDrafts, DRAFTS_KEY, useDraftStore } from '@/stores/drafts.store';
import { dismissFeedback } from '@/stores/feedback.store';
import { usePreferenceStore } from '@/stores/preferences.store';
import { SESSION_KEY, useSessionStore, type Session } from '@/stores/session.store';
import { takeTurns } from '@/utils/take-turns';
import { followCompany } from './company';
import { onStorageChange } from './other-tabs';
import { runOutbox } from './outbox/run-outbox';
import { keepReadsSaved } from './saved-reads';
import { sweepStrayFiles } from './stray-files';

/** Brings up what the phone holds for an account. The function that it gives puts it all away. */
async function openAccount(session: Session): Promise<() => Promise<void>> {
  claimDrafts(session.userId);
  const wipeReads = await keepReadsSaved(session.userId);
  const stopOutbox = await runOutbox(session);
  const stopFollowing = followCompany();
  return async () => {
    stopFollowing();
    dismissFeedback();
    await Promise.allSettled([stopOutbox(), wipeReads()]);
  };
}

const inTurn = takeTurns();
let closeAccount: (() => Promise<void>) | undefined;

const followSession = () =>
  inTurn(async () => {
    await closeAccount?.();
    closeAccount = undefined;
    const { session } = useSessionStore.getState();
    if (session) closeAccount = await openAccount(session);
    useSessionStore.setState({ openToken: session?.token ?? null });
    sweepStrayFiles().catch(console.error);
  });

/** Restores what was saved, and from then on keeps exactly the signed-in account open. */
export async function restoreAccount(): Promise<void> {
  const stores = [useSessionStore, useDraftStore, usePreferenceStore, useClockStore];
  await Promise.all(stores.map(async (store) => store.persist.rehydrate()));
  useSessionStore.subscribe((state, earlier) => {
    if (state.session?.token !== earlier.session?.token) void followSession();
  });
  onStorageChange((key) => {
    if (key === SESSION_KEY) void useSessionStore.persist.rehydrate();
    if (key === DRAFTS_KEY) void useDraftStore.persist.rehydrate();
  });
  await followSession();
}
