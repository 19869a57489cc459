import { add, type Debtor } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';

/** Where a customer will stand once their balance has changed by this much. */
export function BalanceAfter({ customer, change }: { customer: Debtor; change: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = add(customer.balance, change);
  const words = { name: customer.name, amount: format.money(Math.abs(balance)) };
  if (balance > 0) return <Notice tone="warning" message={t('debts.willOwe', words)} />;
  if (balance < 0) return <Notice tone="info" message={t('debts.willHaveCredit', words)} />;
  return <Notice tone="success" message={t('debts.willBeSettled', words)} />;
}
