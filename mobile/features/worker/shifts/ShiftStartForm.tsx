import {
  calls,
  subtract,
  TRANSPORTS,
  type Shift,
  type Transport,
  type Vehicle,
} from '@tallyrun/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, NumberField } from '@/components/form';
import { TransportCards } from '@/components/TransportCards';
import { ActionBar, ChoiceCards, Notice, ScrollBody } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useStartShift } from '@/hooks/shifts.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { dotted } from '@/utils/format';
import { goBack } from '@/utils/go-back';

interface ShiftStartFormProps {
  vehicles: Vehicle[];
  /** The form starts with its transport, and with its vehicle if that is free. */
  lastShift: Shift | undefined;
}

export function ShiftStartForm({ vehicles, lastShift }: ShiftStartFormProps) {
  const { t } = useTranslation();
  const { member, format } = useWorkplace();
  const startShift = useStartShift();
  const freeOf = (type: Transport | null) =>
    vehicles.filter((one) => one.type === type && !one.taken);
  const lastTransport = lastShift?.transport ?? null;
  const lastVehicle = freeOf(lastTransport).find(({ id }) => id === lastShift?.vehicleId);
  const { control, setValue, submit } = useDraftForm({
    name: 'shift-start',
    schema: calls.startShift.body.pick(['odoStart']),
    defaults: {
      transport: lastTransport,
      vehicleId: lastVehicle?.id ?? '',
      odoStart: format.typedNumber(lastVehicle?.odometer),
    },
  });
  const { field: transport } = useController({ control, name: 'transport' });
  const { field: vehicleId } = useController({ control, name: 'vehicleId' });

  const offered = vehicles.filter(({ type }) => type === transport.value);
  const vehicle = freeOf(transport.value).find(({ id }) => id === vehicleId.value);
  const motorised = transport.value !== null && transport.value !== 'foot';

  function chooseVehicle(chosen: Vehicle | undefined) {
    vehicleId.onChange(chosen?.id ?? '');
    setValue('odoStart', format.typedNumber(chosen?.odometer));
  }

  function chooseTransport(chosen: Transport) {
    const free = freeOf(chosen);
    transport.onChange(chosen);
    chooseVehicle(free.length === 1 ? free[0] : undefined);
  }

  function whyLocked() {
    if (member.status !== 'active') return t('failures.suspended');
    if (!transport.value) return t('shifts.chooseTransport');
    return motorised && !vehicle && t('shifts.chooseVehicle');
  }

  const confirmReading = (last: number, typed: number) =>
    confirm({
      tone: 'warning',
      title: t('shifts.readingTitle', { km: format.km(typed) }),
      message: t(typed > last ? 'shifts.readingAbove' : 'shifts.readingBelow', {
        gap: format.km(Math.abs(subtract(typed, last))),
        last: format.km(last),
      }),
      action: t('shifts.readingRight'),
    });

  const start = submit(async ({ odoStart }, origin) => {
    const ride = vehicle ? { vehicle, odoStart: odoStart ?? vehicle.odometer } : null;
    const differs = ride && ride.odoStart !== ride.vehicle.odometer;
    if (differs && !(await confirmReading(ride.vehicle.odometer, ride.odoStart))) return false;
    await startShift(ride, origin);
    toast(t('shifts.started'));
    goBack();
    return true;
  });

  return (
    <>
      <ScrollBody>
        <FieldFrame label={t('shifts.transport')}>
          <TransportCards
            label={t('shifts.transport')}
            options={TRANSPORTS.map((value) => ({
              value,
              label: t(`transports.${value}`),
              detail:
                value === 'foot'
                  ? t('shifts.noVehicle')
                  : t('shifts.free', { count: freeOf(value).length }),
            }))}
            value={transport.value ?? undefined}
            onChange={chooseTransport}
          />
        </FieldFrame>
        {motorised && offered.length === 0 && (
          <Notice tone="info" message={t('shifts.noneOfType')} />
        )}
        {offered.length > 0 && (
          <FieldFrame label={t('shifts.vehicle')}>
            <ChoiceCards
              label={t('shifts.vehicle')}
              options={offered.map(({ id, plate, taken, odometer, garage }) => ({
                value: id,
                label: plate,
                disabled: taken,
                detail: taken ? t('shifts.taken') : dotted(format.km(odometer), garage),
              }))}
              value={vehicle?.id}
              onChange={(chosen) => chooseVehicle(offered.find(({ id }) => id === chosen))}
            />
          </FieldFrame>
        )}
        {vehicle && (
          <NumberField
            control={control}
            name="odoStart"
            label={t('shifts.odoStart')}
            hint={t('shifts.odoStartHint')}
            placeholder={format.typedNumber(vehicle.odometer)}
            unit={t('shifts.kmUnit')}
            large
          />
        )}
      </ScrollBody>
      <ActionBar
        main={{ label: t('shifts.start'), icon: 'play', locked: whyLocked(), onPress: start }}
      />
    </>
  );
}
