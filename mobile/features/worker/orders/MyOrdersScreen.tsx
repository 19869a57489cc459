import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HeldNotices } from '@/components/orders/HeldNotices';
import { OrderCard } from '@/components/orders/OrderCard';
import { Button, Chips, Screen, TabHeader } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useGoodsActions } from '@/features/common/orders/goods-actions';
import { useWorkplace } from '@/hooks/account.hooks';
import { useHeldDeliveries, useOrders, useOrdersInHand } from '@/hooks/orders.hooks';

const VIEWS = ['active', 'goods', 'delivered', 'returned', 'cancelled'] as const;
type MyView = (typeof VIEWS)[number];

export function MyOrdersScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((known) => known === params.view) ?? 'active';
  const inHand = useOrdersInHand().data;
  const counts: Partial<Record<MyView, number>> = {
    active: inHand?.active.length,
    goods: inHand?.goods.length,
  };
  return (
    <Screen
      header={
        <TabHeader title={t('tabs.orders')}>
          <Chips
            label={t('orderList.status')}
            options={VIEWS.map((value) => ({
              value,
              label: t(`orderList.views.${value}`),
              count: counts[value],
            }))}
            value={view}
            onChange={(chosen) => router.setParams({ view: chosen })}
          />
        </TabHeader>
      }
    >
      {view === 'active' && <ActiveOrders />}
      {view === 'goods' && <GoodsInHand />}
      {!(view in counts) && <FinishedOrders key={view} status={view} />}
    </Screen>
  );
}

function ActiveOrders() {
  const { t } = useTranslation();
  const held = useHeldDeliveries();
  const { data, ...read } = useOrdersInHand();
  return (
    <PagedList
      list={{ ...read, data: data && { items: data.active } }}
      above={held.length > 0 ? () => <HeldNotices deliveries={held} /> : undefined}
      as="cards"
      sectionOf={(order) => {
        if (order.held) return t('orders.locks.delivery_held');
        return t(order.id === data?.active[0]?.id ? 'orderList.next' : 'orderList.later');
      }}
      renderItem={(order) => <OrderCard order={order} />}
      empty={{
        icon: 'package',
        title: t('orderList.noneActiveTitle'),
        message: t('orderList.noneActive'),
        action: { label: t('orderList.openPool'), onPress: () => router.navigate('/pool') },
      }}
    />
  );
}

function GoodsInHand() {
  const { t } = useTranslation();
  const { data, ...read } = useOrdersInHand();
  const { markReturned } = useGoodsActions();
  return (
    <PagedList
      list={{ ...read, data: data && { items: data.goods } }}
      as="cards"
      sectionOf={() => t('orderList.bringBack')}
      renderItem={(order) => (
        <OrderCard order={order}>
          {!order.held && (
            <Button key={order.id} compact kind="secondary" {...markReturned(order)} />
          )}
        </OrderCard>
      )}
      empty={{
        icon: 'check-circle',
        title: t('orderList.noGoodsTitle'),
        message: t('orderList.noGoods'),
      }}
    />
  );
}

function FinishedOrders({ status }: { status: MyView }) {
  const { t } = useTranslation();
  const { member } = useWorkplace();
  return (
    <PagedList
      list={useOrders({ status, assigneeId: member.id })}
      as="cards"
      renderItem={(order) => <OrderCard order={order} />}
      empty={{
        icon: 'archive',
        title: t('orderList.noneHereTitle'),
        message: t('orderList.noneFinished'),
      }}
    />
  );
}
