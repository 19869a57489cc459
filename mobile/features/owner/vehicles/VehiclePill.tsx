import type { Vehicle } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { PendingPill, Pill } from '@/components/ui';
import type { Shown } from '@/services/outbox/preview';

export function VehiclePill({ vehicle }: { vehicle: Shown<Vehicle> }) {
  const { t } = useTranslation();
  if (vehicle.pending) return <PendingPill />;
  if (vehicle.taken) return <Pill tone="info" label={t('vehicles.taken')} />;
  if (vehicle.archived) return <Pill label={t('vehicles.archived')} />;
  return <Pill tone="success" label={t('vehicles.free')} />;
}
