import { allows, type Body, type HeldDelivery, type OrderDetail } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/account.hooks';
import { useDispatch } from '@/hooks/orders.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { useGoodsActions } from './goods-actions';
import { confirmCancelling, telling, type OrderActions } from './order-action';

function useHeldActions(order: OrderDetail): OrderActions {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const waiting = order.heldDeliveries.find((delivery) => delivery.status === 'waiting');

  async function dismiss(delivery: HeldDelivery) {
    const { collectedAmount, memberName: name } = delivery;
    const agreed = await confirm({
      tone: 'warning',
      title: t('held.dismissTitle'),
      message:
        collectedAmount > 0
          ? t('held.dismissPaid', { name, amount: format.money(collectedAmount) })
          : t('held.dismissUnpaid', { name }),
      action: t('held.dismissYes'),
    });
    if (!agreed) return;
    await dispatch.dismissHeld(order, delivery);
    toast(t('orders.done.dismiss'));
  }

  if (!waiting) return [];
  return [
    order.status !== 'delivered' && {
      label: t('held.accept'),
      icon: 'check-circle',
      onPress: telling(t('orders.done.accept'), () => dispatch.acceptHeld(order, waiting)),
    },
    { label: t('held.dismiss'), onPress: () => dismiss(waiting) },
  ];
}

function useDraftActions(order: OrderDetail): OrderActions {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id, flag, suggestion } = order;
  const publishAt = (place: Body<'publishOrder'>) =>
    telling(t('orders.done.publish'), () => dispatch.publish(order, place));

  if (!allows(order, 'publish')) return [];
  if (!flag) return [{ label: t('orders.actions.publish'), icon: 'send', onPress: publishAt({}) }];
  return [
    suggestion !== null && {
      label: t('draft.useSuggestion'),
      icon: 'check',
      onPress: publishAt({ address: suggestion.label, lat: suggestion.lat, lng: suggestion.lng }),
    },
    { label: t('draft.fix'), icon: 'map-pin', onPress: () => router.push(`/order/${id}/address`) },
    {
      label: t('draft.publishUnpinned'),
      icon: 'send',
      onPress: publishAt({ lat: null, lng: null }),
    },
  ];
}

export function useOwnerActions(order: OrderDetail, chooseWorker: () => void): OrderActions {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { markReturned, deliverAgain } = useGoodsActions();
  const decisions = useHeldActions(order);
  const publishing = useDraftActions(order);

  async function cancel() {
    if (!(await confirmCancelling([order]))) return;
    await dispatch.cancel(order);
    toast(t('orders.done.cancel', { count: 1 }));
  }

  return [
    ...decisions,
    ...publishing,
    allows(order, 'assign') &&
      !order.flag && {
        label: t(order.assigneeId ? 'orders.actions.reassign' : 'orders.actions.assign'),
        icon: 'user-plus',
        onPress: chooseWorker,
      },
    allows(order, 'edit') && {
      label: t('common.edit'),
      icon: 'edit-2',
      onPress: () => router.push(`/order/${order.id}/edit`),
    },
    allows(order, 'return') && order.goodsInHand && markReturned(order),
    allows(order, 'redeliver') && deliverAgain(order),
    allows(order, 'cancel') && {
      label: t('orders.actions.cancel'),
      icon: 'x-circle',
      kind: 'danger',
      onPress: cancel,
    },
  ];
}
