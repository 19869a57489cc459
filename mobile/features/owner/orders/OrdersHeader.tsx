import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Segments, TabHeader } from '@/components/ui';

const SIDES = ['orders', 'runs'] as const;

interface OrdersHeaderProps {
  side: (typeof SIDES)[number];
  /** In place of the add button. */
  end?: ReactNode;
  children?: ReactNode;
}

export function OrdersHeader({ side, end, children }: OrdersHeaderProps) {
  const { t } = useTranslation();
  const add = () => router.push(side === 'runs' ? '/order/new?side=many' : '/order/new');
  return (
    <TabHeader
      title={t('tabs.orders')}
      end={end ?? <Button compact icon="plus" label={t('common.add')} onPress={add} />}
    >
      <Segments
        label={t('tabs.orders')}
        options={SIDES.map((value) => ({ value, label: t(`orderList.sides.${value}`) }))}
        value={side}
        onChange={(chosen) => router.setParams({ side: chosen })}
      />
      {children}
    </TabHeader>
  );
}
