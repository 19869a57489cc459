import { onlineManager } from '@tanstack/react-query';
import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { DetailHeader, Loaded, Screen, Skeleton, TabHeader } from '@/components/ui';
import { useIsShowing, type Loadable } from '@/hooks/read.hooks';
import { fetchEveryLanguage } from '@/locales/i18n';
import { ApiError } from '@/services/api-error';
import { fetchScreens } from './fetch-screens';
import type * as screens from './screens';

// A browser starts with sign-in, Today and Command alone. Not through the router's async routes,
// which blank each screen as it first opens and never ask again for a file that failed.

type Screens = typeof screens;

/** Lets the first screen finish drawing. Safari has no `requestIdleCallback`. */
const SETTLING_MS = 200;
const RETRY_MS = 5000;

const useScreens = create<Loadable<Screens>>(() => ({ data: undefined, error: null, refetch }));

async function refetch(): Promise<void> {
  try {
    useScreens.setState({ data: await fetchScreens(), error: null });
    fetchEveryLanguage();
  } catch {
    useScreens.setState({ error: new ApiError('offline') });
  }
}

onlineManager.subscribe((online) => {
  if (online && useScreens.getState().error) void refetch();
});

// A phone has them already, and takes them in behind its splash screen.
if (Platform.OS !== 'web') void refetch();

/** Fetches the other screens once a first one shows, so that they open at once and without signal. */
export function useLaterScreens(firstIsShown: boolean): void {
  const due = useIsShowing() && firstIsShown;
  const failure = useScreens(({ error }) => error);
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => void refetch(), failure ? RETRY_MS : SETTLING_MS);
    return () => clearTimeout(timer);
  }, [due, failure]);
}

function Awaited({ Header }: { Header: typeof TabHeader }) {
  const { t } = useTranslation();
  const read = useScreens();
  useEffect(() => void refetch(), []);
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      {/* Even offline, the service worker may have them. */}
      {read.error ? <Loaded read={read}>{() => null}</Loaded> : <Skeleton />}
    </Screen>
  );
}

const later = (Header: typeof TabHeader) => (name: keyof Screens) =>
  function LaterScreen() {
    const Fetched: ComponentType | undefined = useScreens(({ data }) => data?.[name]);
    return Fetched ? <Fetched /> : <Awaited Header={Header} />;
  };

export const laterScreen = later(DetailHeader);
/** For a screen with no way back. */
export const laterTab = later(TabHeader);
