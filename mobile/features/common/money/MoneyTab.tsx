import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DebtsScreen } from '@/features/common/debts/DebtsScreen';
import { LedgerScreen } from '@/features/common/ledger/LedgerScreen';
import type { MoneyView } from './MoneyHeader';

/** Both roles have the same ledger and debts, and each has a cash side of its own. */
export function MoneyTab({ cash }: { cash: ReactNode }) {
  const { view } = useLocalSearchParams<{ view?: MoneyView }>();
  if (view === 'cash') return cash;
  return view === 'debts' ? <DebtsScreen /> : <LedgerScreen />;
}
