import { ACTIVE_STATUSES, allows, type Order } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '@/hooks/account.hooks';
import { useClaimBlock, useDeliveryBlock } from '@/hooks/order-rights.hooks';
import { useClaim, usePickUp, useRelease, useStopAfter } from '@/hooks/orders.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';
import { useGoodsActions } from './goods-actions';
import { telling, type OrderActions } from './order-action';

export function useWorkerActions(order: Order): OrderActions {
  const { t } = useTranslation();
  const isActive = useWorkplace().member.status === 'active';
  const claimBlock = useClaimBlock();
  const deliveryBlock = useDeliveryBlock(order);
  const claim = useClaim();
  const pickUp = usePickUp();
  const release = useRelease();
  const { markReturned, deliverAgain } = useGoodsActions();
  const next = useStopAfter(order.id);
  const open = (form: string) => () => router.push(`/order/${order.id}/${form}`);

  async function giveBack() {
    const agreed = await confirm({
      tone: 'warning',
      title: t('order.releaseTitle'),
      message: t(order.claimedAt ? 'order.releaseClaimed' : 'order.releaseAssigned'),
      action: t('order.releaseYes'),
    });
    if (!agreed) return;
    await release(order);
    toast(t('orders.done.release'));
    goBack();
  }

  return [
    allows(order, 'claim') && {
      label: t('orders.actions.claim'),
      locked: claimBlock && t(`orders.locks.${claimBlock}`),
      onPress: telling(t('orders.done.claim'), () => claim(order)),
    },
    ACTIVE_STATUSES.includes(order.status) && {
      label: t('orders.actions.deliver'),
      icon: 'check-circle',
      locked: deliveryBlock && t(`orders.locks.${deliveryBlock}`),
      onPress: open('proof'),
    },
    allows(order, 'pickup') &&
      isActive &&
      !order.held && {
        label: t('orders.actions.pickup'),
        onPress: telling(t('orders.done.pickup'), () => pickUp(order)),
      },
    allows(order, 'refuse') && {
      label: t('orders.actions.refuse'),
      icon: 'slash',
      onPress: open('refuse'),
    },
    allows(order, 'release') && {
      label: t('orders.actions.release'),
      icon: 'inbox',
      onPress: giveBack,
    },
    order.goodsInHand &&
      next !== undefined && {
        label: t('orderList.next'),
        icon: 'arrow-right',
        onPress: () => router.replace(`/order/${next.id}`),
      },
    allows(order, 'return') &&
      (order.goodsInHand
        ? markReturned(order)
        : { label: t('orders.actions.return'), icon: 'corner-down-left', onPress: open('return') }),
    allows(order, 'redeliver') && order.goodsInHand && isActive && deliverAgain(order),
  ];
}
