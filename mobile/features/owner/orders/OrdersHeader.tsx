import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Segments, TabHeader } from '@/components/ui';

const SIDES = ['orders', 'runs'] as const;

interface OrdersHeaderProps {
  side: (typeof SIDES)[number];
  /** Given while orders are being selected. The header then leaves its room to the list. */
  onDone?: () => void;
  children?: ReactNode;
}

export function OrdersHeader({ side, onDone, children }: OrdersHeaderProps) {
  const { t } = useTranslation();
  const add = () => router.push(side === 'runs' ? '/order/new?side=many' : '/order/new');
  return (
    <TabHeader
      title={t('tabs.orders')}
      end={
        onDone ? (
          <Button compact kind="secondary" label={t('common.done')} onPress={onDone} />
        ) : (
          <Button compact icon="plus" label={t('common.add')} onPress={add} />
        )
      }
    >
      {!onDone && (
        <Segments
          label={t('tabs.orders')}
          options={SIDES.map((value) => ({ value, label: t(`orderList.sides.${value}`) }))}
          value={side}
          onChange={(chosen) => router.setParams({ side: chosen })}
        />
      )}
      {children}
    </TabHeader>
  );
}
