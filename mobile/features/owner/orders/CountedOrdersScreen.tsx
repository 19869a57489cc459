import { date } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, IconButton, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useWorkers } from '@/hooks/members.hooks';
import { useLinkedView } from './OrderFilters';
import { OrderList } from './OrderList';

/** The orders behind a count on another screen. Unlike the Orders tab, it leads back there. */
export function CountedOrdersScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useLinkedView();
  const { assigneeId, deliveredOn } = useLocalSearchParams<{
    assigneeId?: string;
    deliveredOn?: string;
  }>();
  const assignee = useWorkers().data?.items.find(({ id }) => id === assigneeId);
  const [selecting, setSelecting] = useState(false);
  const header = (
    <DetailHeader
      title={t(view === 'active' ? 'card.activeOrders' : `orderList.views.${view}`)}
      subtitle={
        deliveredOn && date().isValidSync(deliveredOn) ? format.date(deliveredOn) : assignee?.name
      }
      end={
        view !== 'delivered' && (
          <IconButton
            icon={selecting ? 'x' : 'check-square'}
            label={t(selecting ? 'common.done' : 'orderList.select')}
            onPress={() => setSelecting(!selecting)}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <OrderList
        key={String(selecting)}
        query={{ status: view === 'all' ? undefined : view, assigneeId, deliveredOn }}
        selecting={selecting}
        onActed={() => setSelecting(false)}
      />
    </Screen>
  );
}
