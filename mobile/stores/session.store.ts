import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '@/services/secret-storage';

export const SESSION_KEY = 'session';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** The token whose saved data is open. Screens wait for it, so that none shows another account's. */
  openToken: string | null;
}

export const useSessionStore = create(
  persist((): SessionState => ({ session: null, openToken: null }), {
    name: SESSION_KEY,
    version: 1,
    storage: createJSONStorage(() => secretStorage),
    partialize: ({ session }) => ({ session }),
    skipHydration: true,
  }),
);

export const useSignedIn = () =>
  useSessionStore(({ session, openToken }) => session?.token === openToken);
