import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Loaded, Screen } from '@/components/ui';
import { useHolder } from '@/hooks/cash.hooks';
import { CashStatement } from './CashStatement';

export function MemberCashScreen() {
  const { t } = useTranslation();
  const holder = useHolder(useLocalSearchParams<{ memberId: string }>().memberId);
  return (
    <Screen header={<DetailHeader title={t('money.methods.cash')} subtitle={holder.data?.name} />}>
      <Loaded read={holder}>{(worker) => <CashStatement worker={worker} />}</Loaded>
    </Screen>
  );
}
