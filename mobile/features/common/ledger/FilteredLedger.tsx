import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat } from '@/hooks/account.hooks';
import { useLedger, useLedgerTotals } from '@/hooks/ledger.hooks';
import { useLedgerFilter } from './ledger-filter';
import { LedgerRow } from './LedgerRow';
import { TotalTiles } from './TotalTiles';

/** The entries that the link's filter finds, under their totals. */
export function FilteredLedger({ add }: { add?: ButtonProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const filter = useLedgerFilter();
  const totals = useLedgerTotals(filter);
  return (
    <PagedList
      list={useLedger(filter)}
      as="rows"
      above={() => <TotalTiles totals={totals} only={filter.type} />}
      sectionOf={(line) => format.day(line.occurredAt)}
      renderItem={(line) => <LedgerRow line={line} />}
      empty={{
        icon: 'book-open',
        title: t('ledger.noneFoundTitle'),
        message: t('ledger.noneFound'),
        action: add,
      }}
    />
  );
}
