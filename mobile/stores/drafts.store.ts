import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { serverTime } from '@/services/server-clock';

export const DRAFTS_KEY = 'drafts';
const DRAFT_LIFE_MS = 24 * 60 * 60_000;

/** What has been typed into a form and not yet saved. */
export interface Draft {
  id: string;
  values: object;
}

interface DraftState {
  userId: string | null;
  drafts: Record<string, Draft & { typedAt: number }>;
}

export const useDraftStore = create(
  persist((): DraftState => ({ userId: null, drafts: {} }), {
    name: DRAFTS_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const freshDrafts = () =>
  Object.fromEntries(
    Object.entries(useDraftStore.getState().drafts).filter(
      ([, { typedAt }]) => serverTime() - typedAt < DRAFT_LIFE_MS,
    ),
  );

export const findDraft = (name: string): Draft | undefined => freshDrafts()[name];

export function saveDraft(name: string, { id, values }: Draft): void {
  useDraftStore.setState({
    drafts: { ...freshDrafts(), [name]: { id, values, typedAt: serverTime() } },
  });
}

export function dropDraft(name: string): void {
  const { [name]: _, ...drafts } = freshDrafts();
  useDraftStore.setState({ drafts });
}

/** Drafts belong to one account, and go when another takes over. */
export function claimDrafts(userId: string | null): void {
  if (useDraftStore.getState().userId !== userId) useDraftStore.setState({ userId, drafts: {} });
}
