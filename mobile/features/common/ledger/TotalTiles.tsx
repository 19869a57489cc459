import { ENTRY_TYPES, type Totals } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { ENTRY_TONES } from '@/components/money/describe-row';
import { Tiles } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';

const TOTAL_OF = { income: 'income', expense: 'expenses', earning: 'earnings' } as const;

/** Income, expenses and earnings. Totals that are not known show a dash, never a 0. */
export function TotalTiles({ totals }: { totals: Totals | null | undefined }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  return (
    <Tiles
      tiles={ENTRY_TYPES.map((type) => ({
        label: t(type === 'earning' && !isOwner ? 'ledger.myEarnings' : `ledger.totals.${type}`),
        figure: totals ? format.money(totals[TOTAL_OF[type]]) : '—',
        tone: ENTRY_TONES[type],
      }))}
    />
  );
}
