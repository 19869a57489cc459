import { pinOf, type HeldDelivery, type OrderDetail } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { methodWord } from '@/components/money/describe-row';
import { HeldNotice } from '@/components/orders/HeldNotice';
import { Notice, RowGroup, SumLine } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { dotted } from '@/utils/format';
import { ProofCard } from './ProofCard';

/** Late deliveries with their proof. An accepted one has become the order's own proof. */
export function HeldDeliveries({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const shown = order.heldDeliveries.filter(({ status }) => status !== 'accepted');
  // A worker is not shown a colleague's.
  if (order.held && shown.length === 0)
    return <Notice tone="warning" icon="pause-circle" message={t('failures.delivery_held')} />;
  return shown.map((delivery) => <Held key={delivery.id} order={order} delivery={delivery} />);
}

function Held({ order, delivery }: { order: OrderDetail; delivery: HeldDelivery }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amountDue, collectedAmount, method } = delivery;
  return (
    <>
      <HeldNotice delivery={delivery} />
      <ProofCard
        proof={delivery}
        at={delivery.occurredAt}
        position={pinOf(delivery)}
        door={pinOf(order)}
      />
      {delivery.status === 'waiting' && (
        <RowGroup>
          {amountDue !== null && amountDue !== order.amountToCollect && (
            <SumLine label={t('held.dueThen')} value={format.money(amountDue)} />
          )}
          <SumLine label={t('held.dueNow')} value={format.money(order.amountToCollect)} />
          <SumLine
            total
            label={dotted(t('order.collected'), methodWord(t, method))}
            value={format.money(collectedAmount)}
          />
        </RowGroup>
      )}
    </>
  );
}
