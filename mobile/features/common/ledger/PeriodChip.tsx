import { date } from '@tallyrun/contract';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput, FieldFrame } from '@/components/form';
import { Button, Chip, Chips, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useCompanyDate } from '@/hooks/clock.hooks';
import { firstOfLast, RECENT_DAYS, useLedgerFilter } from './ledger-filter';

const recentPeriods = (t: TFunction, today: string) =>
  RECENT_DAYS.map((days) => ({
    value: firstOfLast(days, today),
    label: days === 1 ? t('units.today') : t('units.lastDays', { days }),
  }));

export function PeriodChip() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useCompanyDate();
  const [open, setOpen] = useState(false);
  const filter = useLedgerFilter();
  // A link can hold anything.
  const [from = null, to = null] = [filter.from, filter.to ?? today].map((day) =>
    day && date().isValidSync(day) ? day : null,
  );
  const recent = recentPeriods(t, today).find(({ value }) => value === from && to === today);
  const dayName = (day: string) =>
    day.startsWith(today.slice(0, 4)) ? format.shortDate(day) : format.date(day);
  const label =
    recent?.label ?? [...new Set([from, to])].map((day) => (day ? dayName(day) : '…')).join(' – ');
  return (
    <>
      <Chip
        chosen
        aria-label={`${t('ledger.dates')}: ${label}`}
        icon="calendar"
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodSheet period={{ from, to }} today={today} onClose={() => setOpen(false)} />}
    </>
  );
}

interface PeriodSheetProps {
  period: Record<'from' | 'to', string | null>;
  today: string;
  onClose: () => void;
}

function PeriodSheet({ period, today, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(period);
  const { from, to } = typed;

  function show(first: string | null, last?: string | null) {
    onClose();
    router.setParams({ from: first ?? undefined, to: last ?? undefined });
  }

  return (
    <Sheet title={t('ledger.dates')} onClose={onClose}>
      <Chips
        wrap
        label={t('ledger.dates')}
        options={recentPeriods(t, today)}
        value={from && to === today ? from : undefined}
        onChange={show}
      />
      {(['from', 'to'] as const).map((end) => (
        <FieldFrame key={end} label={t(`ledger.${end}`)}>
          <DateInput
            optional
            label={t(`ledger.${end}`)}
            value={typed[end]}
            onChange={(day) => setTyped({ ...typed, [end]: day })}
          />
        </FieldFrame>
      ))}
      <Button
        label={t('ledger.showDates')}
        locked={from && to && to < from && t('ledger.datesReversed')}
        onPress={() => show(from, to ?? today)}
      />
    </Sheet>
  );
}
