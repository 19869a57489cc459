import { ENTRY_TYPES, type EntryType, type Totals } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ENTRY_TONES } from '@/components/money/describe-row';
import { Tiles } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';

const TOTAL_OF = { income: 'income', expense: 'expenses', earning: 'earnings' } as const;

interface TotalTilesProps {
  totals: Totals | null | undefined;
  /** The type that the list is filtered to. The others would read as a false 0. */
  only?: EntryType;
}

/** Income, expenses and earnings. Totals that are not known show a dash, never a 0. */
export function TotalTiles({ totals, only }: TotalTilesProps) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  return (
    <Tiles
      tiles={(only ? [only] : ENTRY_TYPES).map((type) => ({
        label: t(type === 'earning' && !isOwner ? 'money.myEarnings' : `ledger.totals.${type}`),
        figure: totals ? format.money(totals[TOTAL_OF[type]]) : '—',
        tone: ENTRY_TONES[type],
      }))}
    />
  );
}
