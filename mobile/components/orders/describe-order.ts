import type { Order } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import { dotted, type Format } from '@/utils/format';

export const orderName = (t: TFunction, { number }: Pick<Order, 'number'>) =>
  number === 0 ? t('orders.newOrder') : t('orders.order', { number });

export const reasonOf = (t: TFunction, order: Pick<Order, 'reasonCode' | 'reasonNote'>) =>
  dotted(order.reasonCode && t(`orders.reasons.${order.reasonCode}`), order.reasonNote);

/** What is to be collected or, once delivered, what was. */
export function amountOf(t: TFunction, format: Format, order: Order): string {
  const { amountToCollect, collectedAmount } = order.correction ?? order;
  if (amountToCollect === 0 && !collectedAmount) return t('orders.prepaid');
  return collectedAmount === null
    ? t('orders.collect', { amount: format.money(amountToCollect) })
    : t('orders.collected', { amount: format.money(collectedAmount) });
}
