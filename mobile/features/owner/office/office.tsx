import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { DetailHeader, Loaded, Screen } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useOnline, type Loadable } from '@/hooks/read.hooks';
import { fetchScreens } from './fetch-screens';
import type * as screens from './screens';

type Screens = typeof screens;

const useOffice = create<Loadable<Screens>>((set) => ({
  data: undefined,
  error: null,
  refetch: () =>
    fetchScreens().then(
      (data) => set({ data }),
      (error: unknown) => set({ error: error as Error }),
    ),
}));

/** Fetches the owner's back-office screens ahead of need, so that they open without signal too. */
export function OfficeKeptReady() {
  const online = useOnline();
  const refetch = useOffice((office) => office.refetch);
  useEffect(() => void refetch(), [refetch, online]);
  return null;
}

export function officeScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  return function OfficeScreen(props: object) {
    const { company } = useWorkplace();
    const office = useOffice();
    const Fetched = office.data?.[name] as ComponentType | undefined;
    if (Fetched) return <Fetched {...props} />;
    return (
      <Screen header={<DetailHeader title={company.name} />}>
        <Loaded read={office}>{() => null}</Loaded>
      </Screen>
    );
  } as Screens[Name];
}
