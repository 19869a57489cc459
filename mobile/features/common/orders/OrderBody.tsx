import { pinOf } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ActionBar, Row, RowGroup, ScrollBody, SectionTitle } from '@/components/ui';
import type { Action } from '@/hooks/action.hooks';
import type { ShownOrder } from '@/services/previews/orders';
import { HeldDeliveries } from './HeldDeliveries';
import type { OrderActions } from './order-action';
import { OrderFacts } from './OrderFacts';
import { OrderMap } from './OrderMap';
import { OrderAmounts, OrderMoneyRows } from './OrderMoney';
import { OrderNotice } from './OrderNotice';
import { ProofCard } from './ProofCard';
import { Timeline } from './Timeline';

export interface OrderViewProps {
  order: ShownOrder;
  onRefresh: Action;
}

/** An order in full. Its first two actions are pinned to the bottom, and the rest are rows. */
export function OrderBody({
  order,
  onRefresh,
  actions,
}: OrderViewProps & { actions: OrderActions }) {
  const [main, other, ...rest] = actions.filter((action) => action !== false);
  return (
    <>
      <ScrollBody subject={order.id} onRefresh={onRefresh}>
        <HeldDeliveries order={order} />
        <OrderNotice order={order} />
        <OrderMap order={order} />
        <OrderFacts order={order} />
        <OrderAmounts order={order} />
        <DeliveryProof order={order} />
        <OrderMoneyRows order={order} />
        {rest.length > 0 && (
          <RowGroup>
            {rest.map(({ label, icon, kind, onPress }) => (
              <Row
                key={label}
                title={label}
                icon={icon}
                tone={kind === 'danger' ? 'danger' : 'neutral'}
                onPress={onPress}
              />
            ))}
          </RowGroup>
        )}
        <Timeline steps={order.timeline} />
      </ScrollBody>
      {main && <ActionBar main={main} other={other && { ...other, icon: undefined }} />}
    </>
  );
}

function DeliveryProof({ order }: { order: ShownOrder }) {
  const { t } = useTranslation();
  if (!order.deliveredAt) return null;
  const step = order.timeline.find(({ status }) => status === 'delivered');
  return (
    <>
      <SectionTitle>{t('proof.title')}</SectionTitle>
      <ProofCard
        proof={order}
        at={order.deliveredAt}
        position={pinOf(step ?? {})}
        door={pinOf(order)}
      />
    </>
  );
}
