import type { Order } from '@tallyrun/contract';
import { t } from 'i18next';
import type { ButtonProps } from '@/components/ui';
import { confirm, toast } from '@/stores/feedback.store';

/** What can be done with an order, most wanted first. False stands for what cannot. */
export type OrderActions = (ButtonProps | false)[];

/** A handler that saves, then says so. */
export const telling = (message: string, save: () => Promise<unknown>) => async () => {
  await save();
  toast(message);
};

export function confirmCancelling(orders: Order[]): Promise<boolean> {
  const count = orders.length;
  const carried = orders.some((order) => order.status === 'picked_up' || order.goodsInHand);
  return confirm({
    tone: 'danger',
    title: t('order.cancelTitle', { count }),
    message: t(carried ? 'order.cancelCarried' : 'order.cancelFinal'),
    action: t('order.cancelYes', { count }),
  });
}
