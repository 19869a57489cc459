import type { MoneyRow } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PendingPill, Pill, Row, type RowProps } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import type { Shown } from '@/services/outbox/preview';
import { dotted } from '@/utils/format';
import { describeRow, methodWord } from './describe-row';

interface MoneyRowItemProps extends Partial<RowProps> {
  row: Shown<MoneyRow>;
  /** What the row did to the balance or total that this list explains. */
  change: number;
  /** The worker or customer that the whole list is about, whose name is then left out. */
  holderId?: string;
}

/** Any row of the books, in a list whose headings give the day. It opens its money event. */
export function MoneyRowItem({ row, change, holderId, ...overrides }: MoneyRowItemProps) {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const { title, ...look } = describeRow(t, row);
  const isDebt = row.customerId === holderId;
  const detail = dotted(
    format.time(row.occurredAt),
    row.method && methodWord(t, row.method),
    row.memberId !== member.id && row.memberId !== holderId && row.memberName,
    row.reason ?? row.note,
  );
  return (
    <Row
      {...look}
      title={dotted(
        title,
        row.orderNumber
          ? t('money.order', { number: row.orderNumber })
          : !isDebt && row.customerName,
      )}
      detail={detail}
      value={format.signedMoney(change)}
      valueColor={change > 0 && !isDebt ? 'success' : 'strong'}
      pill={<RowPill row={row} />}
      chevron={false}
      onPress={() => router.push(`/money-event/${row.eventId}`)}
      {...overrides}
    />
  );
}

export function RowPill({ row }: { row: Shown<MoneyRow> }) {
  const { t } = useTranslation();
  if (row.pending) return <PendingPill />;
  if (row.reversesId) return <Pill label={t('money.reversal')} />;
  if (row.cause !== 'original') return <Pill tone="info" label={t(`money.${row.cause}`)} />;
  return row.late ? <Pill tone="warning" label={t('money.late')} /> : null;
}
