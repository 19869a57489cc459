import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeCash } from '@/components/money/describe-cash';
import { Row, RowGroup } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { usePendingHandoffOf } from '@/hooks/handoffs.hooks';

/** What the worker holds of the company's. `goods` is undefined until their orders are known. */
export function InHand({ cash, goods }: { cash: number; goods?: number }) {
  const { t } = useTranslation();
  const { format, member } = useWorkplace();
  const { tone, detail } = describeCash(t, format, cash, member.cashLimit);
  const handoff = usePendingHandoffOf(member.id);
  return (
    <RowGroup>
      <Row
        icon="briefcase"
        tone={tone}
        title={t(cash < 0 ? 'money.companyOwesYou' : 'money.cashInHand')}
        detail={handoff ? t('today.handoffPending') : detail}
        value={format.money(Math.abs(cash))}
        onPress={() => router.navigate('/my-money?view=cash')}
      />
      {goods !== undefined && (
        <Row
          icon="rotate-ccw"
          tone={goods > 0 ? 'warning' : 'neutral'}
          title={t('card.goodsInHand')}
          detail={t(goods > 0 ? 'orderList.bringBack' : 'orderList.noGoodsTitle')}
          value={format.number(goods)}
          onPress={() => router.navigate('/my-orders?view=goods')}
        />
      )}
    </RowGroup>
  );
}
