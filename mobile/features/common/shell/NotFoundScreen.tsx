import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader } from '@/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <EmptyState
        icon="compass"
        title={t('states.notFoundTitle')}
        message={t('states.notFound')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
