import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { orderName, sentTo } from '@/components/orders/describe-order';
import { OrderStatusPill } from '@/components/orders/OrderStatusPill';
import { WorkerPicker } from '@/components/orders/WorkerPicker';
import { DetailHeader, Loaded, PendingPill, Screen } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDispatch, useOrder } from '@/hooks/orders.hooks';
import type { Assignee } from '@/services/dispatch.api';
import type { ShownOrder } from '@/services/previews/orders';
import { toast } from '@/stores/feedback.store';
import { dotted } from '@/utils/format';
import { OrderBody, type OrderViewProps } from './OrderBody';
import { useOwnerActions } from './owner-actions';
import { useWorkerActions } from './worker-actions';

export function OrderScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const read = useOrder(useLocalSearchParams<{ id: string }>().id);
  const RoleView = isOwner ? OwnerView : WorkerView;
  return (
    <Screen
      header={
        read.data ? <OrderHeader order={read.data} /> : <DetailHeader title={t('order.title')} />
      }
    >
      <Loaded read={read}>{(order) => <RoleView order={order} onRefresh={read.refetch} />}</Loaded>
    </Screen>
  );
}

function OrderHeader({ order }: { order: ShownOrder }) {
  const { t } = useTranslation();
  const { runName, stop, runStops: stops, reference } = order;
  const place =
    stop !== null && (stops ? t('order.stopOf', { stop, stops }) : t('orders.stop', { stop }));
  return (
    <DetailHeader
      title={orderName(t, order)}
      subtitle={dotted(runName, place, reference)}
      end={
        <View style={styles.pills}>
          <OrderStatusPill order={order} />
          {order.pending && <PendingPill />}
        </View>
      }
    />
  );
}

function WorkerView(view: OrderViewProps) {
  return <OrderBody {...view} actions={useWorkerActions(view.order)} />;
}

function OwnerView(view: OrderViewProps) {
  const { order } = view;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [picking, setPicking] = useState(false);
  const actions = useOwnerActions(order, () => setPicking(true));

  async function assign(to: Assignee) {
    await dispatch.assign(order, to);
    toast(sentTo(t, to));
  }

  return (
    <>
      <OrderBody {...view} actions={actions} />
      {picking && (
        <WorkerPicker
          load={{ count: 1, collectsCash: order.amountToCollect > 0 }}
          value={order.status === 'draft' ? undefined : order.assigneeId}
          onPick={assign}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pills: { alignItems: 'flex-end', gap: 2, marginVertical: -2 } });
