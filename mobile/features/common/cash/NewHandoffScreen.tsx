import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CashHolderRow } from '@/components/money/CashHolderRow';
import { DetailHeader, EmptyState, Loaded, Screen } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useWorkplace } from '@/hooks/account.hooks';
import { useCashStatement, useHolder } from '@/hooks/cash.hooks';
import { usePendingHandoffOf } from '@/hooks/handoffs.hooks';
import { useWorkers } from '@/hooks/members.hooks';
import { HandoffForm } from './HandoffForm';

export function NewHandoffScreen() {
  const { member, isOwner } = useWorkplace();
  const { memberId = isOwner ? undefined : member.id } = useLocalSearchParams<{
    memberId?: string;
  }>();
  return memberId ? <NewHandoff memberId={memberId} /> : <WhoseCash />;
}

function NewHandoff({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const holder = useHolder(memberId);
  const statement = useCashStatement(memberId);
  const waiting = usePendingHandoffOf(memberId);
  return (
    <Screen
      header={
        <DetailHeader title={t('handoff.new')} subtitle={isOwner ? holder.data?.name : undefined} />
      }
    >
      {waiting ? (
        <EmptyState
          icon="clock"
          tone="warning"
          title={t('handoff.oneAtATime')}
          message={t('failures.handoff_pending')}
          action={{
            label: t('handoff.view'),
            onPress: () => router.replace(`/handoff/${waiting.id}`),
          }}
        />
      ) : (
        <Loaded read={holder}>
          {(worker) => (
            <Loaded read={statement}>
              {({ balance }) => <HandoffForm worker={{ ...worker, cashInHand: balance }} />}
            </Loaded>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

function WhoseCash() {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('handoff.new')} subtitle={t('handoff.whose')} />}>
      <PagedList
        list={useWorkers()}
        as="rows"
        renderItem={(worker) => (
          <CashHolderRow
            worker={worker}
            onPress={() => router.setParams({ memberId: worker.id })}
          />
        )}
        empty={{ icon: 'users', title: t('team.emptyTitle'), message: t('cash.noWorkers') }}
      />
    </Screen>
  );
}
