import { isUnfinished, type OrderDetail } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeRow, methodWord } from '@/components/money/describe-row';
import { MoneyRowItem } from '@/components/money/MoneyRowItem';
import { Notice, Row, RowGroup, SectionTitle, Tiles, type Tile } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { dotted } from '@/utils/format';

/** What the order is worth, as last corrected. */
export function OrderAmounts({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const { correction } = order;
  const { amountToCollect, collectedAmount, courierFee } = correction ?? order;
  const due = format.money(amountToCollect);
  const delivered = collectedAmount !== null;

  function amount(): Tile {
    if (amountToCollect === 0 && !collectedAmount)
      return { label: t('order.nothingToCollect'), figure: t('orders.prepaid'), tone: 'success' };
    if (!delivered) return { label: t('order.toCollect'), figure: due, tone: 'warning' };
    return {
      label:
        collectedAmount === amountToCollect
          ? t('order.collected')
          : t('order.collectedOf', { due }),
      figure: format.money(collectedAmount),
      tone: collectedAmount < amountToCollect ? 'warning' : 'success',
    };
  }

  // Refusals and cancellations make no fee and no debt.
  if (!delivered && !isUnfinished(order)) return null;
  const earning = t(delivered ? 'order.youEarned' : 'orders.youEarn');
  return (
    <>
      <Tiles
        tiles={[
          amount(),
          {
            label: isOwner ? t('order.courierFee') : earning,
            figure: format.money(courierFee),
            tone: 'brand',
          },
        ]}
      />
      {correction && (
        <Notice tone="info" icon="edit-3" lead={t('order.corrected')} message={correction.reason} />
      )}
    </>
  );
}

/** What the books hold for the order, with each correction after its original. */
export function OrderMoneyRows({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const correctable = isOwner && order.status === 'delivered';
  if (order.moneyRows.length === 0 && !correctable) return null;
  return (
    <>
      <SectionTitle>{t('order.inTheBooks')}</SectionTitle>
      <RowGroup>
        {order.moneyRows.map((row) => (
          <MoneyRowItem
            key={row.id}
            row={row}
            change={row.amount}
            title={describeRow(t, row).title}
            detail={dotted(
              format.moment(row.occurredAt),
              row.method && methodWord(t, row.method),
              row.memberId !== order.assigneeId && row.memberName,
            )}
            value={format.money(row.amount)}
            valueColor="strong"
          />
        ))}
        {correctable && (
          <Row
            icon="edit-3"
            tone="neutral"
            title={t('corrections.correct')}
            detail={t('order.correctHint')}
            onPress={() => router.push(`/correction?order=${order.id}`)}
          />
        )}
      </RowGroup>
    </>
  );
}
