import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useOutboxCounts } from '@/hooks/outbox.hooks';

export function OutboxRow() {
  const { t } = useTranslation();
  const { unsent: count } = useOutboxCounts();
  return (
    <Row
      icon="upload-cloud"
      tone={count > 0 ? 'warning' : 'brand'}
      title={t('me.outbox')}
      detail={count > 0 ? t('me.unsent', { count }) : t('outbox.emptyTitle')}
      onPress={() => router.push('/outbox')}
    />
  );
}
