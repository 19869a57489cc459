import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Loaded, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useShifts } from '@/hooks/shifts.hooks';
import { useVehicles } from '@/hooks/vehicles.hooks';
import { ShiftStartForm } from './ShiftStartForm';

export function ShiftStartScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = useOpenShift();
  const vehicles = useVehicles();
  const past = useShifts();
  const online = useOnline();
  // With no signal and no saved list, a shift can still start on foot.
  const fleet = vehicles.data ?? (online ? undefined : { items: [] });
  const awaitsPast = online && !past.data && !past.error;
  return (
    <Screen header={<DetailHeader title={t('shifts.start')} />}>
      {shift ? (
        <EmptyState
          icon="clock"
          title={t('shifts.alreadyOpen')}
          message={t('shifts.since', { time: format.moment(shift.startedAt) })}
          action={{ label: t('shifts.view'), onPress: () => router.replace(`/shift/${shift.id}`) }}
        />
      ) : (
        <Loaded read={{ ...vehicles, data: awaitsPast ? undefined : fleet }}>
          {({ items }) => <ShiftStartForm vehicles={items} lastShift={past.data?.items[0]} />}
        </Loaded>
      )}
    </Screen>
  );
}
