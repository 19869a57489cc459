import { isOverCashLimit, type Member } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '@/components/navigation/open-link';
import { Row, RowGroup, Tiles } from '@/components/ui';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';

export function HoldingTiles({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, cashInHand, earningsOwed } = worker;
  return (
    <Tiles
      tiles={[
        {
          label: t(cashInHand < 0 ? 'card.toRepay' : 'money.cashInHand'),
          figure: format.money(Math.abs(cashInHand)),
          tone: isOverCashLimit(worker) ? 'danger' : 'warning',
          onPress: () => router.push(`/cash/${id}`),
        },
        {
          label: t('money.effects.owed'),
          figure: format.money(earningsOwed),
          tone: 'brand',
          onPress: () => router.push(`/earnings/${id}`),
        },
      ]}
    />
  );
}

export function HoldingRows({
  worker: { id, activeOrders, goodsInHand, differences, shift },
}: {
  worker: Member;
}) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const openLink = useOpenLink();
  const openOrders = (view: string) =>
    openLink(isOwner ? `/order?view=${view}&assigneeId=${id}` : `/my-orders?view=${view}`);
  const total = t(differences < 0 ? 'card.totalShortage' : 'card.totalOverage');
  return (
    <RowGroup>
      <Row
        icon="package"
        title={t('card.activeOrders')}
        value={format.number(activeOrders)}
        onPress={() => openOrders('active')}
      />
      <Row
        icon="rotate-ccw"
        tone="warning"
        title={t('card.goodsInHand')}
        value={format.number(goodsInHand)}
        onPress={() => openOrders('goods')}
      />
      <Row
        icon="briefcase"
        tone={differences < 0 ? 'danger' : 'info'}
        title={t('handoff.past')}
        detail={differences === 0 ? t('card.noDifference') : total}
        value={differences === 0 ? undefined : format.signedMoney(differences)}
        valueColor={differences < 0 ? 'danger' : 'strong'}
        onPress={() => router.push(`/handoffs?memberId=${id}`)}
      />
      <Row
        icon="book-open"
        tone="neutral"
        title={t('money.views.ledger')}
        onPress={() => router.push(`/ledger/${id}`)}
      />
      <Row
        icon="clock"
        tone="neutral"
        title={t('more.shifts')}
        detail={
          shift &&
          t('card.since', {
            transport: t(`transports.${shift.transport}`),
            time: format.moment(shift.startedAt),
          })
        }
        onPress={() => router.push(`/shifts?memberId=${id}`)}
      />
    </RowGroup>
  );
}
