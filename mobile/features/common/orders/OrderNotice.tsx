import { ACTIVE_STATUSES, type Order } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { BlockNotice } from '@/components/orders/BlockNotice';
import { Notice } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDeliveryBlock } from '@/hooks/order-rights.hooks';

/** The one thing, if any, that keeps an order from going on. */
export function OrderNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const block = useDeliveryBlock(order);
  const { flag, suggestion, goodsInHand, assigneeName: name } = order;

  if (order.held) return null;
  if (flag) {
    return (
      <Notice
        tone={flag === 'locating' ? 'info' : 'warning'}
        icon="map-pin"
        lead={t(`draft.flags.${flag}`)}
        message={
          suggestion ? t('draft.didYouMean', { address: suggestion.label }) : t('draft.stays')
        }
      />
    );
  }
  if (goodsInHand) {
    return (
      <Notice
        tone="warning"
        icon="rotate-ccw"
        message={isOwner ? t('order.goodsWith', { name }) : t('order.goodsWithYou')}
      />
    );
  }
  return !isOwner && block && ACTIVE_STATUSES.includes(order.status) ? (
    <BlockNotice block={block} />
  ) : null;
}
