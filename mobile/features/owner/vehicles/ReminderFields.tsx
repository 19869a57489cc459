import { SERVICE_NOTICE_KM, VEHICLE_NOTICE_DAYS } from '@tallyrun/contract';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, NumberField } from '@/components/form';

export function InsuranceField<Values extends FieldValues>(field: {
  control: Control<Values>;
  name: Path<Values>;
  optional?: boolean;
}) {
  const { t } = useTranslation();
  const hint = t('vehicles.daysNotice', { days: VEHICLE_NOTICE_DAYS });
  return <DateField {...field} label={t('vehicles.insuranceUntil')} hint={hint} />;
}

interface ServiceFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  date: Path<Values>;
  km: Path<Values>;
  /** Beside the reading's label. */
  aside?: string;
  needsKm?: boolean;
}

export function ServiceFields<Values extends FieldValues>({
  control,
  date,
  km,
  aside,
  needsKm,
}: ServiceFieldsProps<Values>) {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        control={control}
        name={date}
        label={t('vehicles.nextServiceAt')}
        hint={t('vehicles.daysNotice', { days: VEHICLE_NOTICE_DAYS })}
        optional
      />
      <NumberField
        control={control}
        name={km}
        label={t('vehicles.nextServiceKm')}
        aside={aside}
        hint={t('vehicles.kmNotice', { km: SERVICE_NOTICE_KM })}
        placeholder={needsKm ? undefined : t('common.optional')}
        unit={t('shifts.kmUnit')}
      />
    </>
  );
}
