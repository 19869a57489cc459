import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useOrdersInHand } from '@/hooks/orders.hooks';
import { useToday } from '@/hooks/today.hooks';

/** What the worker would take home. It warns, and never stops a shift from ending. */
export function StillHeld() {
  const { t } = useTranslation();
  const format = useFormat();
  const cashInHand = useToday().data?.cashInHand ?? 0;
  const orders = useOrdersInHand().data;
  const activeOrders = orders?.active.length ?? 0;
  const goodsInHand = orders?.goods.length ?? 0;
  if (activeOrders === 0 && goodsInHand === 0 && cashInHand <= 0) return null;
  return (
    <RowGroup>
      {activeOrders > 0 && (
        <Row
          tone="warning"
          icon="package"
          title={t('shifts.ordersHeld', { count: activeOrders })}
          detail={t('shifts.ordersHeldAdvice')}
        />
      )}
      {goodsInHand > 0 && (
        <Row
          tone="warning"
          icon="rotate-ccw"
          title={t('shifts.goodsHeld', { count: goodsInHand })}
          detail={t('shifts.goodsHeldAdvice')}
        />
      )}
      {cashInHand > 0 && (
        <Row
          tone="warning"
          icon="briefcase"
          title={t('shifts.cashHeld', { amount: format.money(cashInHand) })}
          detail={t('shifts.cashHeldAdvice')}
        />
      )}
    </RowGroup>
  );
}
