import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionBar, DetailHeader, Notice, Screen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useOutboxActions, useUnsentChanges } from '@/hooks/outbox.hooks';
import { useOutboxStore } from '@/stores/outbox.store';
import { goBack } from '@/utils/go-back';
import { ChangeCard } from './ChangeCard';

function markShowing() {
  useOutboxStore.setState({ isShowing: true });
  return () => useOutboxStore.setState({ isShowing: false });
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useUnsentChanges();
  const { sendNow } = useOutboxActions();
  const count = items.length;
  const waiting = items.filter(({ state }) => state === 'waiting').length;
  useFocusEffect(markShowing);

  const reassurance = () => (
    <Notice tone="info" icon="shield" lead={t('outbox.safeLead')} message={t('outbox.safe')} />
  );
  return (
    <Screen header={<DetailHeader title={t('me.outbox')} />}>
      <PagedList
        as="cards"
        list={{ data: { items }, error: null, refetch: sendNow }}
        above={count > 0 && waiting === count ? reassurance : undefined}
        sectionOf={({ state }) => t(`outbox.states.${state}`)}
        renderItem={(change) => <ChangeCard change={change} />}
        empty={{
          icon: 'check-circle',
          tone: 'success',
          title: t('outbox.emptyTitle'),
          message: t('outbox.empty'),
          action: { label: t('common.done'), kind: 'secondary', onPress: goBack },
        }}
      />
      {waiting > 0 && (
        <ActionBar main={{ label: t('outbox.sendNow'), icon: 'upload-cloud', onPress: sendNow }} />
      )}
    </Screen>
  );
}
