import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments, TabHeader } from '@/components/ui';

const MONEY_VIEWS = ['ledger', 'cash', 'debts'] as const;
export type MoneyView = (typeof MONEY_VIEWS)[number];

interface MoneyHeaderProps {
  view: MoneyView;
  end?: ReactNode;
  children?: ReactNode;
}

export function MoneyHeader({ view, end, children }: MoneyHeaderProps) {
  const { t } = useTranslation();
  const options = MONEY_VIEWS.map((value) => ({ value, label: t(`money.views.${value}`) }));
  return (
    <TabHeader title={t('tabs.money')} end={end}>
      <Segments
        label={t('tabs.money')}
        options={options}
        value={view}
        onChange={(chosen) => router.setParams({ view: chosen })}
      />
      {children}
    </TabHeader>
  );
}
