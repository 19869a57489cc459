import { negate } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { methodWord } from '@/components/money/describe-row';
import { MoneyRowItem } from '@/components/money/MoneyRowItem';
import { Photo } from '@/components/photo/Photo';
import { useWorkplace } from '@/hooks/account.hooks';
import type { LedgerLine } from '@/services/previews/ledger';
import { dotted } from '@/utils/format';
import { receiptOf } from './receipt';

export function LedgerRow({ line }: { line: LedgerLine }) {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const { type, amount, earned, orderNumber } = line;
  const mine = line.memberId === member.id;
  const receipt = receiptOf(line);
  // The server gives an automatic row its id, so until then there is nothing to open.
  const opens = line.id === line.eventId || !line.pending;
  return (
    <MoneyRowItem
      row={line}
      change={type === 'expense' ? negate(amount) : amount}
      detail={dotted(
        format.time(line.occurredAt),
        line.method && methodWord(t, line.method),
        line.eventKind === 'mileage' && t('ledger.wear'),
        !mine && line.memberName,
        earned !== undefined &&
          t(mine ? 'ledger.youEarned' : 'ledger.theyEarned', { amount: format.money(earned) }),
        line.reason ?? line.note,
      )}
      picture={receipt && <Photo thumbnail label={t('ledger.receipt')} {...receipt} />}
      {...(type === 'income' &&
        orderNumber && { title: t('orders.order', { number: orderNumber }) })}
      {...(type === 'earning' && { value: format.money(amount), valueColor: 'brand' })}
      {...(opens && { onPress: () => router.push(`/entry/${line.id}`) })}
    />
  );
}
