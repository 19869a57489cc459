import type { Vehicle } from '@tallyrun/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TransportBadge } from '@/components/TransportIcon';
import {
  ActionBar,
  Button,
  DetailHeader,
  Loaded,
  ProfileCard,
  Screen,
  ScrollBody,
  Tiles,
} from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useSetArchived, useVehicle, useVehicleCosts } from '@/hooks/vehicles.hooks';
import { confirm, toast } from '@/stores/feedback.store';
import { dotted } from '@/utils/format';
import { goBack } from '@/utils/go-back';
import { VehicleCostsView } from './VehicleCostsView';
import { VehicleFacts } from './VehicleFacts';
import { VehiclePill } from './VehiclePill';

export function VehicleScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useVehicle(id);
  const costs = useVehicleCosts(id);
  const fullCost = costs.data?.fullCostPerKm ?? null;
  const refresh = () => Promise.all([read.refetch(), costs.refetch()]);
  const pill = read.data && <VehiclePill vehicle={read.data} />;
  return (
    <Screen header={<DetailHeader title={t('shifts.vehicle')} end={pill} />}>
      <Loaded read={read}>
        {(vehicle) => (
          <>
            <ScrollBody onRefresh={vehicle.pending ? undefined : refresh}>
              <ProfileCard
                picture={<TransportBadge large transport={vehicle.type} />}
                name={vehicle.plate}
                detail={dotted(t(`transports.${vehicle.type}`), vehicle.garage)}
              >
                <Tiles
                  tiles={[
                    {
                      label: t('vehicles.mileage'),
                      figure: format.km(vehicle.mileage),
                      tone: 'brand',
                    },
                    {
                      label: t('vehicles.fullCost'),
                      figure: fullCost === null ? '—' : format.rate(fullCost),
                      tone: 'warning',
                    },
                  ]}
                />
              </ProfileCard>
              <VehicleFacts vehicle={vehicle} />
              <Loaded read={costs}>{(data) => <VehicleCostsView id={id} costs={data} />}</Loaded>
              {!vehicle.archived && <RemoveButton vehicle={vehicle} />}
            </ScrollBody>
            <VehicleActions vehicle={vehicle} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function VehicleActions({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const setArchived = useSetArchived();
  const open = (form: 'edit' | 'service') => () => router.push(`/vehicle/${vehicle.id}/${form}`);
  return (
    <ActionBar
      other={{ label: t('common.edit'), onPress: open('edit') }}
      main={
        vehicle.archived
          ? {
              label: t('vehicles.restore'),
              icon: 'rotate-ccw',
              onPress: () => setArchived(vehicle, false),
            }
          : { label: t('vehicles.service.title'), onPress: open('service') }
      }
    />
  );
}

function RemoveButton({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const setArchived = useSetArchived();
  const way = vehicle.hasHistory ? 'archive' : 'delete';
  const icon = vehicle.hasHistory ? 'archive' : 'trash-2';

  async function remove() {
    const sure = await confirm({
      tone: 'danger',
      icon,
      title: t(`vehicles.${way}.question`, { plate: vehicle.plate }),
      message: t(`vehicles.${way}.meaning`),
      action: t(`vehicles.${way}.yes`),
    });
    if (!sure) return;
    await setArchived(vehicle, true);
    toast(t(`vehicles.${way}.done`));
    goBack();
  }

  return (
    <Button
      compact
      kind="danger"
      icon={icon}
      label={t(`vehicles.${way}.action`)}
      locked={vehicle.taken && t('vehicles.cannotArchive')}
      onPress={remove}
    />
  );
}
