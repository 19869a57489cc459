import { ENTRY_TYPES, OFFERED_CATEGORIES, type EntryType } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { categoryIcon, categoryName } from '@/components/money/describe-row';
import { Chip, ChipStrip, PickerSheet, type Option } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useWorkers } from '@/hooks/members.hooks';
import { useVehicles } from '@/hooks/vehicles.hooks';
import type { LedgerFilter } from '@/services/previews/ledger';
import { clearNarrowing, useIsNarrowed, useLedgerFilter } from './ledger-filter';
import { PeriodChip } from './PeriodChip';

const CATEGORIES = {
  income: ['delivery', 'debt_payment', ...OFFERED_CATEGORIES.income],
  expense: ['mileage', ...OFFERED_CATEGORIES.expense],
  earning: ['fee', ...OFFERED_CATEGORIES.earning],
} satisfies Record<EntryType, string[]>;

export function LedgerFilters({ companyWide }: { companyWide?: boolean }) {
  const { t } = useTranslation();
  const { shiftId, vehicleId, type, noReceipt } = useLedgerFilter();
  const narrowed = useIsNarrowed();
  const categories = new Set(type ? CATEGORIES[type] : Object.values(CATEGORIES).flat());
  return (
    <ChipStrip>
      {narrowed && (
        <Chip chosen={false} icon="x" label={t('common.clear')} onPress={clearNarrowing} />
      )}
      {!shiftId && <PeriodChip />}
      {vehicleId !== undefined && <VehicleChip />}
      {companyWide && <WorkerChip />}
      <FilterChip
        name="type"
        label={t('ledger.type')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`ledger.totals.${value}`) }))}
      />
      <FilterChip
        name="category"
        label={t('ledger.category')}
        options={[...categories].map((value) => ({
          value,
          label: categoryName(t, value),
          icon: categoryIcon(value),
        }))}
      />
      <Chip
        role="checkbox"
        aria-checked={noReceipt === true}
        chosen={noReceipt === true}
        icon="camera-off"
        label={t('ledger.noReceipt')}
        onPress={() => router.setParams({ noReceipt: noReceipt ? undefined : 'true' })}
      />
    </ChipStrip>
  );
}

function WorkerChip() {
  const { t } = useTranslation();
  const workers = useWorkers().data?.items ?? [];
  const { member: owner } = useWorkplace();
  const options = [...workers, owner].map(({ id, name }) => ({ value: id, label: name }));
  return <FilterChip name="memberId" label={t('common.courier')} options={options} />;
}

function VehicleChip() {
  const { t } = useTranslation();
  const vehicles = [useVehicles(), useVehicles(true)].flatMap(({ data }) => data?.items ?? []);
  const options = vehicles.map(({ id, plate }) => ({ value: id, label: plate }));
  return <FilterChip name="vehicleId" label={t('shifts.vehicle')} options={options} />;
}

interface FilterChipProps {
  name: keyof Pick<LedgerFilter, 'memberId' | 'vehicleId' | 'type' | 'category'>;
  label: string;
  options: Option<string | undefined>[];
}

function FilterChip({ name, label, options }: FilterChipProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const value = useLedgerFilter()[name];
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        aria-label={`${label}: ${shown ?? t('ledger.any')}`}
        chosen={value !== undefined}
        menu
        label={shown ?? label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          label={label}
          options={[{ value: undefined, label: t('ledger.any') }, ...options]}
          value={value}
          onChange={(chosen) => router.setParams({ [name]: chosen })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
