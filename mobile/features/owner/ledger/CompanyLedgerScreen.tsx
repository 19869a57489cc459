import { useTranslation } from 'react-i18next';
import { DetailHeader, Screen } from '@/components/ui';
import { FilteredLedger } from '@/features/common/ledger/FilteredLedger';
import { LedgerFilters } from '@/features/common/ledger/LedgerFilters';

/** The rows behind a figure on a detail screen. Unlike the Money tab, it leads back there. */
export function CompanyLedgerScreen() {
  const { t } = useTranslation();
  const header = (
    <DetailHeader title={t('money.views.ledger')}>
      <LedgerFilters companyWide />
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <FilteredLedger />
    </Screen>
  );
}
