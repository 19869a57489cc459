import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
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
  return (
    <>
      {activeOrders > 0 && (
        <Notice
          tone="warning"
          icon="package"
          lead={t('shifts.ordersHeld', { count: activeOrders })}
          message={t('shifts.ordersHeldAdvice')}
        />
      )}
      {goodsInHand > 0 && (
        <Notice
          tone="warning"
          icon="rotate-ccw"
          lead={t('shifts.goodsHeld', { count: goodsInHand })}
          message={t('shifts.goodsHeldAdvice')}
        />
      )}
      {cashInHand > 0 && (
        <Notice
          tone="warning"
          icon="briefcase"
          lead={t('shifts.cashHeld', { amount: format.money(cashInHand) })}
          message={t('shifts.cashHeldAdvice')}
        />
      )}
    </>
  );
}
