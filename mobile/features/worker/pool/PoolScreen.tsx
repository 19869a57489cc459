import type { Order, OrderSort } from '@tallyrun/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockNotice } from '@/components/orders/BlockNotice';
import { Chips, Pill, Screen, TabHeader } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useWorkplace } from '@/hooks/account.hooks';
import { useClaimBlock } from '@/hooks/order-rights.hooks';
import { useOrdersInHand } from '@/hooks/orders.hooks';
import { usePool } from '@/hooks/pool.hooks';
import { toast } from '@/stores/feedback.store';
import { buzz } from '@/utils/haptics';
import { PoolCard } from './PoolCard';

const SORTS = ['nearest', 'fee', 'oldest'] as const;

export function PoolScreen() {
  const { t } = useTranslation();
  const { maxActiveOrders: limit } = useWorkplace().member;
  const [sort, setSort] = useState<OrderSort>('nearest');
  const pool = usePool(sort);
  const block = useClaimBlock();
  const active = useOrdersInHand().data?.active.length;

  async function claim(order: Order) {
    if (await pool.claim(order)) toast(t('orders.done.claim'));
    else buzz('warning');
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.pool')}
          end={
            active !== undefined && (
              <Pill
                tone={active < limit ? 'brand' : 'warning'}
                label={t('orders.load', { active, limit })}
              />
            )
          }
        >
          <Chips<OrderSort>
            label={t('pool.sort')}
            options={SORTS.map((value) => ({ value, label: t(`pool.sorts.${value}`) }))}
            value={sort}
            onChange={setSort}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={sort}
        list={pool}
        as="cards"
        // The banner says offline, and the empty list says suspended.
        above={
          block && block !== 'offline' && block !== 'suspended'
            ? () => <BlockNotice block={block} />
            : undefined
        }
        renderItem={(order) => (
          <PoolCard
            order={order}
            locked={block && t(`orders.locks.${block}`)}
            onClaim={() => claim(order)}
          />
        )}
        empty={
          block === 'suspended'
            ? {
                icon: 'lock',
                tone: 'warning',
                title: t('pool.closedTitle'),
                message: t('failures.suspended'),
              }
            : {
                icon: 'inbox',
                title: t('pool.emptyTitle'),
                message: t('pool.empty'),
                action: {
                  label: t('pool.refresh'),
                  icon: 'refresh-cw',
                  kind: 'secondary',
                  onPress: pool.refetch,
                },
              }
        }
      />
    </Screen>
  );
}
