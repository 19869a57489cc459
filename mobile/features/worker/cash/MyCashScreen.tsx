import { Screen } from '@/components/ui';
import { CashStatement } from '@/features/common/cash/CashStatement';
import { MoneyHeader } from '@/features/common/money/MoneyHeader';
import { useWorkplace } from '@/hooks/account.hooks';

export function MyCashScreen() {
  const { member } = useWorkplace();
  return (
    <Screen header={<MoneyHeader view="cash" />}>
      <CashStatement worker={member} />
    </Screen>
  );
}
