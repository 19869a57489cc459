import { DebtsScreen } from '../debts/DebtsScreen';

export function MoneyScreen() {
  return <DebtsScreen />;
}
