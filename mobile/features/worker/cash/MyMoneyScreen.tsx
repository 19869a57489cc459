import { Screen } from '@/components/ui';
import { CashStatement } from '@/features/common/cash/CashStatement';
import { MoneyHeader } from '@/features/common/money/MoneyHeader';
import { MoneyTab } from '@/features/common/money/MoneyTab';
import { useWorkplace } from '@/hooks/account.hooks';

export const MyMoneyScreen = () => <MoneyTab cash={<MyCashScreen />} />;

function MyCashScreen() {
  const { member } = useWorkplace();
  return (
    <Screen header={<MoneyHeader view="cash" />}>
      <CashStatement worker={member} />
    </Screen>
  );
}
