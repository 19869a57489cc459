import { subtract, type Body, type Order } from '@tallyrun/contract';
import { t } from 'i18next';
import { ask } from '@/stores/feedback.store';
import type { Format } from '@/utils/format';

/** What stays with the worker. A surplus is change or a payment, and null means that they did not say. */
export async function amountKept(
  format: Format,
  { amountToCollect, customer }: Order,
  { collectedAmount, method }: Body<'deliverOrder'>,
): Promise<number | null> {
  const surplus = subtract(collectedAmount, amountToCollect);
  if (surplus <= 0) return collectedAmount;

  const amount = format.money(surplus);
  const due = format.money(amountToCollect);
  const choice = await ask({
    title: t(method === 'cash' ? 'proof.surplusTitle' : 'proof.overpaidTitle'),
    message: t('proof.surplus', { amount, due, name: customer?.name }),
    choices: [
      {
        value: 'change',
        label:
          method === 'cash' ? t('proof.giveChange', { amount }) : t('proof.recordDue', { due }),
      },
      { value: 'payment', label: t('proof.keepAsPayment', { amount }) },
    ],
  });
  return choice && { change: amountToCollect, payment: collectedAmount }[choice];
}
