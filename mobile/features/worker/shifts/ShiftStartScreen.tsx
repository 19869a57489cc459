import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, Loaded, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useOpenShift } from '@/hooks/author.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useVehicles } from '@/hooks/vehicles.hooks';
import { ShiftStartForm } from './ShiftStartForm';

export function ShiftStartScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const shift = useOpenShift();
  const vehicles = useVehicles();
  // With no signal and no saved list, a shift can still start on foot.
  const fallback = useOnline() ? undefined : { items: [] };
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
        <Loaded read={{ ...vehicles, data: vehicles.data ?? fallback }}>
          {({ items }) => <ShiftStartForm vehicles={items} />}
        </Loaded>
      )}
    </Screen>
  );
}
