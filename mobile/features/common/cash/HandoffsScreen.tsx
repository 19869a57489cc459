import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Screen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useWorkplace } from '@/hooks/account.hooks';
import { useHandoffs } from '@/hooks/handoffs.hooks';
import { HandoffRow } from './HandoffRow';

export function HandoffsScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const handoffs = useHandoffs(memberId);
  const subtitle = isOwner && memberId ? handoffs.data?.items[0]?.memberName : undefined;
  return (
    <Screen header={<DetailHeader title={t('handoff.past')} subtitle={subtitle} />}>
      <PagedList
        list={handoffs}
        as="rows"
        renderItem={(handoff) => <HandoffRow handoff={handoff} named={isOwner && !memberId} />}
        empty={{
          icon: 'archive',
          title: t('handoff.emptyTitle'),
          message: t('handoff.empty'),
          action: {
            label: t('handoff.start'),
            onPress: () => router.push({ pathname: '/handoff/new', params: { memberId } }),
          },
        }}
      />
    </Screen>
  );
}
