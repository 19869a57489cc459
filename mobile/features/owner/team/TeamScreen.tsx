import { isOverCashLimit, type Member, mentions } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Pill, Row, Screen, SearchBox, TabHeader } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { describeStanding, STANDINGS, standingOf } from '@/features/common/member/standing';
import { useFormat } from '@/hooks/account.hooks';
import { useNow } from '@/hooks/clock.hooks';
import { useWorkers } from '@/hooks/members.hooks';
import { dotted } from '@/utils/format';

const SEARCH_FROM = 9;

export function TeamScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const workers = useWorkers();
  const [typed, setTyped] = useState('');

  const everyone = workers.data?.items ?? [];
  const rank = (worker: Member) => STANDINGS.indexOf(standingOf(worker));
  const items = everyone
    .filter(({ name }) => mentions(name, typed))
    .sort((a, b) => rank(a) - rank(b));
  const count = everyone.filter(({ status }) => status !== 'former').length;
  const invite = {
    label: t('team.invite'),
    icon: 'user-plus',
    onPress: () => router.push('/invite'),
  } as const;

  const header = (
    <TabHeader
      title={t('tabs.team')}
      subtitle={count > 0 ? t('team.count', { count }) : undefined}
      end={<Button compact {...invite} />}
    >
      {everyone.length >= SEARCH_FROM && (
        <SearchBox label={t('team.search')} value={typed} onChange={setTyped} />
      )}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        list={{ ...workers, data: workers.data && { items } }}
        as="rows"
        sectionOf={(worker) => t(`team.sections.${standingOf(worker)}`)}
        renderItem={(worker) => <WorkerRow worker={worker} now={now} />}
        empty={
          everyone.length > 0
            ? { icon: 'search', title: t('common.nothingFound'), message: t('team.noMatch') }
            : {
                icon: 'users',
                title: t('team.emptyTitle'),
                message: t('team.empty'),
                action: { ...invite, label: t('team.showCode') },
              }
        }
      />
    </Screen>
  );
}

function WorkerRow({ worker, now }: { worker: Member; now: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, status, canClaim, canHandleCash, cashInHand, activeOrders } = worker;
  const { online, detail } = describeStanding(worker, { now, format, t });
  return (
    <Row
      picture={<Avatar name={name} online={online} />}
      title={name}
      detail={dotted(detail, activeOrders > 0 && t('team.activeOrders', { count: activeOrders }))}
      value={cashInHand === 0 ? undefined : format.money(cashInHand)}
      valueColor={isOverCashLimit(worker) ? 'danger' : 'strong'}
      pill={
        status === 'active' &&
        !canClaim &&
        !canHandleCash && <Pill tone="warning" label={t('team.noRights')} />
      }
      onPress={() => router.push(`/member/${id}`)}
    />
  );
}
