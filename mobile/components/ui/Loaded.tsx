import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOnline, type Loadable } from '@/hooks/read.hooks';
import { failureCodeOf } from '@/services/api-error';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Skeleton } from './Skeleton';

/** It scrolls, since a tall header or large text can leave it too little room. */
const Unavailable = (state: EmptyStateProps) => (
  <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
    <EmptyState {...state} />
  </ScrollView>
);

export function AccessDenied() {
  const { t } = useTranslation();
  const action = {
    label: t('common.goHome'),
    kind: 'secondary',
    onPress: () => router.replace('/'),
  } as const;
  return (
    <Unavailable
      icon="lock"
      tone="danger"
      title={t('states.deniedTitle')}
      message={t('failures.access_denied')}
      action={action}
    />
  );
}

interface LoadedProps<Data> {
  read: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, saved or fresh, or else why there is none: loading, offline, failed or denied. */
export function Loaded<Data>({ read: { data, error, refetch }, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  const online = useOnline();
  const failure = error && failureCodeOf(error);

  if (failure === 'access_denied') return <AccessDenied />;
  if (data !== undefined) return children(data);
  if (!online)
    return (
      <Unavailable
        icon="wifi-off"
        tone="neutral"
        title={t('states.offlineTitle')}
        message={t('states.offline')}
      />
    );
  if (!failure) return <Skeleton />;
  return (
    <Unavailable
      icon="alert-triangle"
      tone="danger"
      title={t('states.failedTitle')}
      message={t(`failures.${failure}`)}
      action={{ label: t('common.tryAgain'), icon: 'refresh-cw', onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
