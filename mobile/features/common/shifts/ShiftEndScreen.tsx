import {
  kilometres,
  kmDriven,
  LONG_SHIFT_KM,
  mileageCost,
  shape,
  type Shift,
} from '@tallyrun/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form';
import {
  ActionBar,
  DetailHeader,
  Loaded,
  Notice,
  Screen,
  ScrollBody,
  Tiles,
} from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useEndShift, useShift } from '@/hooks/shifts.hooks';
import type { ShownShift } from '@/services/previews/shifts';
import { confirm } from '@/stores/feedback.store';
import { dotted } from '@/utils/format';
import { ShiftFacts } from './ShiftFacts';
import { StillHeld } from './StillHeld';

export function ShiftEndScreen() {
  const { t } = useTranslation();
  const { isOwner } = useWorkplace();
  const shift = useShift(useLocalSearchParams<{ id: string }>().id);
  const title = t(isOwner ? 'shifts.close' : 'shifts.end');
  return (
    <Screen
      header={<DetailHeader title={title} subtitle={dotted(isOwner && shift.data?.memberName)} />}
    >
      <Loaded read={shift}>{(data) => <ShiftEndForm shown={data} action={title} />}</Loaded>
    </Screen>
  );
}

function readingOf({ odoStart }: Shift, isOwner: boolean) {
  const reading = kilometres().min(odoStart ?? 0, 'below_start');
  return odoStart === null || isOwner ? reading : reading.required('required');
}

function ShiftEndForm({ shown, action }: { shown: ShownShift; action: string }) {
  const { t } = useTranslation();
  const { company, format, isOwner } = useWorkplace();
  const endShift = useEndShift();
  const { summary, pending, ...shift } = shown;
  const { id, odoStart } = shift;
  const reading = readingOf(shift, isOwner);
  const { control, submit } = useDraftForm({
    name: `shift-end:${id}`,
    schema: shape({ odoEnd: reading }),
    defaults: { odoEnd: '' },
  });
  const typed = useWatch({ control, name: 'odoEnd' });
  const typedEnd = reading.isValidSync(typed) ? (reading.cast(typed) ?? null) : null;
  const km = kmDriven({ odoStart, odoEnd: typedEnd });
  const rate = shift.costPerKm ?? 0;

  const confirmDistance = () =>
    confirm({
      tone: 'warning',
      title: t('shifts.longTitle', { km: format.km(km) }),
      message: t('shifts.long'),
      action: t('shifts.readingRight'),
    });

  const end = submit(async ({ odoEnd }, origin) => {
    if (km > LONG_SHIFT_KM && !(await confirmDistance())) return false;
    await endShift(shift, { odoEnd: odoEnd ?? null, currency: company.currency }, origin);
    router.dismissTo(`/shift/${id}`);
    return true;
  });

  return (
    <>
      <ScrollBody>
        {odoStart !== null && (
          <>
            <NumberField
              control={control}
              name="odoEnd"
              label={t('shifts.odoEnd')}
              aside={t('shifts.startedWith', { km: format.km(odoStart) })}
              hint={isOwner ? t('shifts.odoEndUnknown') : undefined}
              unit={t('shifts.kmUnit')}
              large
              autoFocus
            />
            <Tiles
              tiles={[
                { label: t('shifts.driven'), figure: format.km(km), tone: 'brand' },
                {
                  label: t('shifts.mileageAt', { rate: format.rate(rate) }),
                  figure: format.money(mileageCost(km, rate, company.currency)),
                  tone: 'warning',
                },
              ]}
            />
          </>
        )}
        {isOwner ? <Notice tone="info" message={t('shifts.closing')} /> : <StillHeld />}
        <ShiftFacts shift={shown} />
      </ScrollBody>
      <ActionBar
        main={{
          label: action,
          icon: 'check-circle',
          locked: shift.status === 'closed' && t('shifts.hasEnded'),
          onPress: end,
        }}
      />
    </>
  );
}
