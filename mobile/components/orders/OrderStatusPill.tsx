import type { Order, OrderStatus } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  open: 'brand',
  assigned: 'info',
  picked_up: 'info',
  delivered: 'success',
  refused: 'danger',
  returned: 'neutral',
  cancelled: 'neutral',
};

export function OrderStatusPill({ order }: { order: Pick<Order, 'status' | 'held' | 'flag'> }) {
  const { t } = useTranslation();
  const { status, held, flag } = order;
  if (held) return <Pill tone="warning" label={t('orders.held')} />;
  if (flag === 'locating') return <Pill label={t('orders.locating')} />;
  if (flag) return <Pill tone="warning" label={t('orders.flagged')} />;
  return <Pill tone={STATUS_TONES[status]} label={t(`orders.statuses.${status}`)} />;
}
