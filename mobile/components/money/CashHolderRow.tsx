import type { Member } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Avatar, ProgressBar, Row } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { describeCash } from './describe-cash';

/** A worker with the cash that they hold, against their limit. */
export function CashHolderRow({ worker, onPress }: { worker: Member; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, cashInHand, cashLimit, earningsOwed } = worker;
  const { tone, detail } = describeCash(t, format, cashInHand, cashLimit);
  const toPay = earningsOwed > 0 && t('earnings.toPay', { amount: format.money(earningsOwed) });
  return (
    <Row
      picture={<Avatar name={name} />}
      title={name}
      detail={[detail, toPay].filter(Boolean).join('\n')}
      value={format.money(cashInHand)}
      valueColor={tone === 'brand' ? 'strong' : tone}
      onPress={onPress}
    >
      {cashLimit !== null && cashInHand > 0 && (
        <ProgressBar
          label={t('money.limit', { amount: format.money(cashLimit) })}
          share={cashInHand / cashLimit}
          color={tone === 'danger' ? 'alarm' : 'bright'}
        />
      )}
    </Row>
  );
}
