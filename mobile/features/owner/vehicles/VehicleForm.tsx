import { calls, VEHICLE_TYPES, type Vehicle } from '@tallyrun/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, NumberField, TextField } from '@/components/form';
import { TransportCards } from '@/components/TransportCards';
import { ActionBar, ScrollBody, SectionTitle } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useSaveVehicle } from '@/hooks/vehicles.hooks';
import { toast } from '@/stores/feedback.store';
import type { Format } from '@/utils/format';
import { goBack } from '@/utils/go-back';
import { InsuranceField, ServiceFields } from './ReminderFields';

function valuesOf(vehicle: Partial<Vehicle>, format: Format) {
  return {
    type: vehicle.type ?? 'car',
    plate: vehicle.plate ?? '',
    mileage: format.typedNumber(vehicle.mileage),
    costPerKm: format.typedRate(vehicle.costPerKm),
    garage: vehicle.garage ?? '',
    insuranceUntil: vehicle.insuranceUntil ?? null,
    nextServiceAt: vehicle.nextServiceAt ?? null,
    nextServiceKm: format.typedNumber(vehicle.nextServiceKm),
  };
}

/** Adds a vehicle, or changes the one that it is given. */
export function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const saveVehicle = useSaveVehicle();
  const [defaults] = useState(() => valuesOf(vehicle ?? {}, format));
  const { control, submit } = useDraftForm({
    name: `vehicle:${vehicle?.id ?? 'new'}`,
    schema: calls.saveVehicle.body,
    defaults,
  });
  const { field: type } = useController({ control, name: 'type' });

  const save = submit(async ({ mileage, nextServiceKm, ...details }, origin) => {
    // An untouched mileage is not sent: it would undo the kilometres of a shift that ended meanwhile.
    const retyped = mileage !== undefined && origin.values.mileage !== defaults.mileage;
    const body = { ...details, nextServiceKm: nextServiceKm ?? null, ...(retyped && { mileage }) };
    await saveVehicle(vehicle, body, origin);
    toast(t('vehicles.saved'));
    goBack();
  });

  return (
    <>
      <ScrollBody>
        <TransportCards
          label={t('ledger.type')}
          options={VEHICLE_TYPES.map((value) => ({ value, label: t(`transports.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
        <TextField
          control={control}
          name="plate"
          label={t('vehicles.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField
          control={control}
          name="mileage"
          label={t('vehicles.mileage')}
          hint={t(vehicle ? 'vehicles.mileageEditHint' : 'vehicles.mileageHint')}
          placeholder={defaults.mileage || '0'}
          unit={t('shifts.kmUnit')}
        />
        <AmountField
          control={control}
          name="costPerKm"
          label={t('vehicles.costPerKm')}
          hint={t('vehicles.costPerKmHint')}
        />
        <TextField
          control={control}
          name="garage"
          label={t('vehicles.garage')}
          placeholder={t('common.optional')}
        />
        <SectionTitle>{t('vehicles.reminders')}</SectionTitle>
        <InsuranceField control={control} name="insuranceUntil" optional />
        <ServiceFields control={control} date="nextServiceAt" km="nextServiceKm" />
      </ScrollBody>
      <ActionBar main={{ label: t('vehicles.save'), icon: 'check-circle', onPress: save }} />
    </>
  );
}
