import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui';
import { useOrderCounts } from '@/hooks/orders.hooks';

const VIEWS = [
  'all',
  'draft',
  'open',
  'active',
  'goods',
  'delivered',
  'assigned',
  'picked_up',
  'refused',
  'returned',
  'cancelled',
] as const;
type OwnerView = (typeof VIEWS)[number];

export function useLinkedView(): OwnerView {
  const { view } = useLocalSearchParams();
  return VIEWS.find((known) => known === view) ?? 'all';
}

export function OrderFilters({ view }: { view: OwnerView }) {
  const { t } = useTranslation();
  const counts: Partial<Record<OwnerView, number>> | undefined = useOrderCounts();
  return (
    <Chips
      label={t('orderList.status')}
      options={VIEWS.map((value) => ({
        value,
        label: t(`orderList.views.${value}`),
        count: counts?.[value],
      }))}
      value={view}
      onChange={(chosen) => router.setParams({ view: chosen })}
    />
  );
}
