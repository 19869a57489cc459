import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useAlerts } from '@/hooks/alerts.hooks';

export function AlertsBell() {
  const { t } = useTranslation();
  const unread = useAlerts().data?.unread ?? 0;
  return (
    <IconButton
      icon="bell"
      dot={unread > 0}
      label={unread > 0 ? t('alerts.bell', { unread }) : t('alerts.title')}
      onPress={() => router.push('/alerts')}
    />
  );
}
