import type { Order, Query } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldNotices } from '@/components/orders/HeldNotices';
import { OrderCard } from '@/components/orders/OrderCard';
import type { EmptyStateProps } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useHeldDeliveries, useOrders } from '@/hooks/orders.hooks';
import { BulkActions } from './BulkActions';

interface OrderListProps {
  query: Query<'listOrders'>;
  selecting: boolean;
  onActed: () => void;
}

export function OrderList({ query, selecting, onActed }: OrderListProps) {
  const { t } = useTranslation();
  const held = useHeldDeliveries().filter(
    ({ memberId }) => memberId === (query.assigneeId ?? memberId),
  );
  const list = useOrders(query);
  const shown = list.data?.items ?? [];
  // Whole orders, so that those found by one search stay selected through the next.
  const [selected, setSelected] = useState<ReadonlyMap<string, Order>>(new Map());

  function toggle(order: Order) {
    const next = new Map(selected);
    if (!next.delete(order.id)) next.set(order.id, order);
    setSelected(next);
  }

  const latest = new Map(shown.map((order) => [order.id, order]));
  const filtered = query.status ?? query.assigneeId;
  const empty: EmptyStateProps = query.q
    ? { icon: 'search', title: t('orderList.noMatchTitle'), message: t('orderList.noMatch') }
    : {
        icon: 'package',
        title: t(filtered ? 'orderList.noneHereTitle' : 'orderList.emptyTitle'),
        message: t(filtered ? 'orderList.noneHere' : 'orderList.empty'),
        action: {
          label: t('orders.newOrder'),
          icon: 'plus',
          onPress: () => router.push('/order/new'),
        },
      };

  return (
    <>
      <PagedList
        list={list}
        above={held.length > 0 && !selecting ? () => <HeldNotices deliveries={held} /> : undefined}
        as="cards"
        renderItem={(order) => (
          <OrderCard
            order={order}
            selection={
              selecting
                ? { checked: selected.has(order.id), toggle: () => toggle(order) }
                : undefined
            }
          />
        )}
        empty={empty}
      />
      {selecting && (
        <BulkActions
          orders={[...selected.values()].map((order) => latest.get(order.id) ?? order)}
          listed={shown.length}
          onSelectListed={() => setSelected(new Map([...selected, ...latest]))}
          onActed={onActed}
        />
      )}
    </>
  );
}
