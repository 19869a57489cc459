import type { Order } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui';
import { useRedeliver, useReturnGoods } from '@/hooks/orders.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { dotted } from '@/utils/format';

/** What the worker and the owner alike can do with goods that were not delivered. */
export function useGoodsActions() {
  const { t } = useTranslation();
  const returnGoods = useReturnGoods();
  const redeliver = useRedeliver();

  const markReturned = (order: Order): ButtonProps => ({
    label: t('orders.actions.markReturned'),
    icon: 'corner-down-left',
    async onPress() {
      const areBack = await confirm({
        icon: 'corner-down-left',
        title: t('order.returnedTitle'),
        message: dotted(order.items, order.address),
        action: t('order.returnedYes'),
      });
      if (!areBack) return;
      await returnGoods(order);
      toast(t('orders.done.return'));
    },
  });

  const deliverAgain = (order: Order): ButtonProps => ({
    label: t('orders.actions.redeliver'),
    icon: 'repeat',
    async onPress() {
      router.replace(`/order/${await redeliver(order)}`);
      toast(t('orders.done.redeliver'));
    },
  });

  return { markReturned, deliverAgain };
}
