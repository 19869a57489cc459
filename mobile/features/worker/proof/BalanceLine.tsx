import { add, subtract, type OrderDetail } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { amountTyped } from '@/utils/amount-typed';

/** What the typed amount will leave the customer owing. */
export function BalanceLine({ order, typed }: { order: OrderDetail; typed: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amountToCollect, customerBalance, customer } = order;
  const collected = amountTyped(typed);
  if (collected === undefined) return null;

  const short = subtract(amountToCollect, collected);
  const gap = { amount: format.money(Math.abs(short)) };
  if (short < 0)
    return <Notice tone="info" lead={t('proof.over', gap)} message={t('proof.overHint')} />;

  const balance = customerBalance === null ? 0 : add(customerBalance, short);
  const message =
    balance === 0
      ? undefined
      : t(balance > 0 ? 'proof.willOwe' : 'debts.willHaveCredit', {
          name: customer?.name,
          amount: format.money(Math.abs(balance)),
        });
  if (short > 0) return <Notice tone="warning" lead={t('proof.short', gap)} message={message} />;
  return (
    <Notice
      tone="success"
      lead={t(amountToCollect > 0 ? 'proof.paidInFull' : 'proof.nothingDue')}
      message={message}
    />
  );
}
