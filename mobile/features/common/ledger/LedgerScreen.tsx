import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SectionTitle, type ButtonProps } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat, useWorkplace } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { useLedger } from '@/hooks/ledger.hooks';
import { useShift } from '@/hooks/shifts.hooks';
import { useToday } from '@/hooks/today.hooks';
import { MoneyHeader } from '../money/MoneyHeader';
import { FilteredLedger } from './FilteredLedger';
import { LedgerFilters } from './LedgerFilters';
import { LedgerRow } from './LedgerRow';
import { TotalTiles } from './TotalTiles';

/** The ledger side of the Money tab: the company's for the owner, their own for a worker. */
export function LedgerScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const add: ButtonProps = {
    label: t('ledger.addEntry'),
    icon: 'plus',
    onPress: () => router.push('/entry/new'),
  };
  const header = (
    <MoneyHeader view="ledger" end={<Button compact {...add} label={t('common.add')} />}>
      {isOwner && <LedgerFilters companyWide />}
    </MoneyHeader>
  );
  return (
    <Screen header={header}>
      {isOwner ? <FilteredLedger add={add} /> : <OwnLedger add={add} />}
    </Screen>
  );
}

function OwnLedger({ add }: { add: ButtonProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = useShift(useOpenShift()?.id).data;
  const today = useToday().data;
  const start = { label: t('shifts.start'), onPress: () => router.push('/shift/start') };
  return (
    <PagedList
      list={useLedger()}
      as="rows"
      above={() => (
        <>
          {!shift && <SectionTitle>{t('ledger.todaysTotals')}</SectionTitle>}
          <TotalTiles totals={shift ? shift.summary : today} />
        </>
      )}
      sectionOf={({ shiftId, occurredAt }) =>
        shiftId === shift?.id ? t('ledger.thisShift') : format.day(occurredAt)
      }
      renderItem={(line) => <LedgerRow line={line} />}
      empty={{
        icon: 'book-open',
        title: t('ledger.emptyTitle'),
        message: t(shift ? 'ledger.empty' : 'ledger.needsShift'),
        action: shift ? add : start,
      }}
    />
  );
}
