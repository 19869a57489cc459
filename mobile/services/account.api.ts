import type { Body, Language } from '@tallyrun/contract';
import { claimDrafts } from '@/stores/drafts.store';
import { useOutboxStore } from '@/stores/outbox.store';
import { useSessionStore } from '@/stores/session.store';
import { send, transportFor } from './api';
import { refreshTopics } from './query-client';
import { read } from './reads';

export const accountApi = {
  me: () => read('getMe', {}),
  signInOptions: () => read('getSignInOptions', {}),
  locales: (language: Language) => read('getLocales', { query: { language } }),

  requestCode: (identity: string) => send('requestCode', { body: { identity } }),

  async signIn(body: Body<'signIn'>): Promise<void> {
    await accountApi.adoptToken((await send('signIn', { body })).token);
  },

  async adoptToken(token: string): Promise<void> {
    const { user } = await transportFor(token)('getMe', {});
    useSessionStore.setState({ session: { token, userId: user.id } });
  },

  /** The phone forgets the token even when the server cannot be told. Unsent work stays for its author. */
  signOut(): void {
    send('signOut', {}).catch(() => undefined);
    forgetSession();
  },

  /** Nobody can send the unsent work of a deleted account, so that goes too. */
  async forgetAccount(): Promise<void> {
    const { outbox, items } = useOutboxStore.getState();
    forgetSession();
    for (const { key } of items) await outbox?.discard(key);
  },

  // Read again after a failure too: a try whose answer was lost may have worked.
  createCompany: (body: Body<'createCompany'>) =>
    send('createCompany', { body }).finally(readMeAgain),
  joinCompany: (body: Body<'joinCompany'>) => send('joinCompany', { body }).finally(readMeAgain),
};

const readMeAgain = () => void refreshTopics(['company']);

function forgetSession(): void {
  useSessionStore.setState({ session: null });
  claimDrafts(null);
}
