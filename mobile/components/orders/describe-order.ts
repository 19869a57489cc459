import { allows, type Order, type OrderAction } from '@tallyrun/contract';
import type { TFunction } from 'i18next';
import type { Assignee } from '@/services/dispatch.api';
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

/** Why a form's button is locked, once its order has moved on. */
export function lockOf(t: TFunction, order: Order, action: OrderAction): string | null {
  if (allows(order, action)) return null;
  return order.held ? t('orders.locks.delivery_held') : t(`orders.statuses.${order.status}`);
}

/** Says that orders went to a worker, or with null to the pool. */
export const sentTo = (t: TFunction, to: Assignee, count = 1) =>
  t(to ? 'orders.done.assign' : 'orders.done.pool', { count, name: to?.name });
