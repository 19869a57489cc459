import type { Company, Membership, User } from '@tallyrun/contract';
import { createContext, use } from 'react';
import { accountApi } from '@/services/account.api';
import { previewed } from '@/services/outbox/preview';
import { usePreferenceStore } from '@/stores/preferences.store';
import { useSignedIn } from '@/stores/session.store';
import type { Format } from '@/utils/format';
import { useRead } from './read.hooks';

export interface Workplace {
  user: User;
  member: Membership;
  company: Company;
  isOwner: boolean;
  format: Format;
}

export const WorkplaceContext = createContext<Workplace | null>(null);

/** Who is signed in, and where. Every screen past onboarding has it. */
export function useWorkplace(): Workplace {
  const workplace = use(WorkplaceContext);
  if (!workplace) throw new Error('This screen is outside a company.');
  return workplace;
}

export const useFormat = () => useWorkplace().format;

export function useMe() {
  const { data: me, writes, ...read } = useRead({ ...accountApi.me(), enabled: useSignedIn() });
  const data = me && {
    user: me.user,
    member: me.member && previewed(writes, 'member', me.member),
    company: me.company && previewed(writes, 'company', me.company),
  };
  return { ...read, data };
}

export const useSignInOptions = () => useRead(accountApi.signInOptions());

export const useLocales = () =>
  useRead(accountApi.locales(usePreferenceStore(({ language }) => language)));

export const useAccountActions = () => accountApi;
