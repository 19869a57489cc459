import { useLocalSearchParams } from 'expo-router';
import { CashDeskScreen } from '@/features/owner/cash/CashDeskScreen';
import { MyCashScreen } from '@/features/worker/cash/MyCashScreen';
import { useWorkplace } from '@/hooks/account.hooks';
import { DebtsScreen } from '../debts/DebtsScreen';
import { LedgerScreen } from '../ledger/LedgerScreen';
import type { MoneyView } from './MoneyHeader';

export function MoneyScreen() {
  const { isOwner } = useWorkplace();
  const { view } = useLocalSearchParams<{ view?: MoneyView }>();
  if (view === 'cash') return isOwner ? <CashDeskScreen /> : <MyCashScreen />;
  return view === 'debts' ? <DebtsScreen /> : <LedgerScreen />;
}
