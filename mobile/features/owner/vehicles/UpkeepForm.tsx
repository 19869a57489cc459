import { date, kilometres, shape, upkeepFields, type Vehicle } from '@tallyrun/contract';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { AmountField, MethodField, NoteField } from '@/components/form';
import { PhotoField } from '@/components/form/PhotoField';
import { ActionBar, ScrollBody } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import type { PhotoRef } from '@/hooks/media.hooks';
import { useRecordUpkeep } from '@/hooks/vehicles.hooks';
import type { UpkeepKind } from '@/services/vehicles.api';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';
import { isoDate } from '@/utils/iso-date';
import { InsuranceField, ServiceFields } from './ReminderFields';

const yearAfter = (date: string) => isoDate(dayjs(date).add(1, 'year'));

/** Books a service or an insurance premium, and sets when the next is due. */
export function UpkeepForm({ vehicle, kind }: { vehicle: Vehicle; kind: UpkeepKind }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recordUpkeep = useRecordUpkeep();
  const today = format.today();
  const coveredUntil = vehicle.insuranceUntil ?? today;
  // Left blank, a reminder that went by the kilometre would quietly end.
  const needsKm = kind === 'service' && vehicle.nextServiceKm !== null;
  const reading = kilometres().moreThan(vehicle.odometer, 'too_small');
  const { control, setError, submit } = useDraftForm({
    name: `${kind}:${vehicle.id}`,
    schema: shape({
      ...upkeepFields,
      insuranceUntil: date().required('required'),
      nextServiceAt: date().nullable(),
      nextServiceKm: needsKm ? reading.required('required') : reading,
    }),
    defaults: {
      amount: '',
      method: 'cash',
      note: '',
      receipt: null as PhotoRef | null,
      insuranceUntil: yearAfter(coveredUntil > today ? coveredUntil : today),
      nextServiceAt: vehicle.nextServiceAt && yearAfter(today),
      nextServiceKm: '',
    },
  });

  const save = submit(async (checked, origin) => {
    const {
      amount,
      method,
      note,
      insuranceUntil,
      nextServiceAt = null,
      nextServiceKm = null,
    } = checked;
    const receiptFile = origin.values.receipt?.localFile;
    if (receiptFile && amount === undefined) {
      setError('amount', { type: 'required' }, { shouldFocus: true });
      return false;
    }
    const next = kind === 'service' ? { nextServiceAt, nextServiceKm } : { insuranceUntil };
    await recordUpkeep(
      vehicle,
      { kind, cost: { amount, method, note }, receiptFile, next },
      origin,
    );
    toast(t(`vehicles.${kind}.done`));
    goBack();
    return true;
  });

  return (
    <>
      <ScrollBody>
        <AmountField
          control={control}
          name="amount"
          label={t('vehicles.cost')}
          hint={t('vehicles.costHint')}
          large
          autoFocus
        />
        <MethodField control={control} name="method" />
        {kind === 'service' ? (
          <ServiceFields
            control={control}
            date="nextServiceAt"
            km="nextServiceKm"
            needsKm={needsKm}
            aside={t('vehicles.nowAt', { km: format.km(vehicle.odometer) })}
          />
        ) : (
          <InsuranceField control={control} name="insuranceUntil" />
        )}
        <PhotoField control={control} name="receipt" label={t('ledger.addReceipt')} />
        <NoteField control={control} name="note" />
      </ScrollBody>
      <ActionBar
        main={{ label: t(`vehicles.${kind}.save`), icon: 'check-circle', onPress: save }}
      />
    </>
  );
}
