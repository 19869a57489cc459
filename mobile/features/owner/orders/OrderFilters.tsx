import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip, Chips, Inline } from '@/components/ui';
import { useMember } from '@/hooks/members.hooks';
import { useOrderCounts } from '@/hooks/orders.hooks';
import { useIsWide } from '@/hooks/theme.hooks';

export const VIEWS = [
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

export function OrderFilters({ view, assigneeId }: { view: OwnerView; assigneeId?: string }) {
  const { t } = useTranslation();
  // A mouse cannot swipe to the chips that are out of view.
  const wrap = useIsWide();
  const ofCompany = useOrderCounts();
  const counts: Partial<Record<OwnerView, number>> | undefined = assigneeId ? undefined : ofCompany;
  return (
    <>
      <Chips
        wrap={wrap}
        label={t('orderList.status')}
        options={VIEWS.map((value) => ({
          value,
          label: t(`orderList.views.${value}`),
          count: counts?.[value],
        }))}
        value={view}
        onChange={(chosen) => router.setParams({ view: chosen })}
      />
      {assigneeId ? <AssigneeFilter id={assigneeId} /> : null}
    </>
  );
}

function AssigneeFilter({ id }: { id: string }) {
  const { t } = useTranslation();
  const name = useMember(id).data?.name ?? t('order.courier');
  return (
    <Inline>
      <Chip
        chosen
        icon="x"
        label={name}
        aria-label={t('orderList.everyCourier', { name })}
        onPress={() => router.setParams({ assigneeId: undefined })}
      />
    </Inline>
  );
}
