import type { Vehicle } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { categoryIcon } from '@/components/money/describe-row';
import { Avatar, Row, RowGroup, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import type { UpkeepKind } from '@/services/vehicles.api';
import { dotted } from '@/utils/format';
import { describeDues } from './describe-due';

export function VehicleFacts({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, driver, insuranceUntil, nextServiceAt, nextServiceKm, odometer } = vehicle;
  const nextService = dotted(
    nextServiceAt && format.date(nextServiceAt),
    nextServiceKm !== null && format.km(nextServiceKm),
  );
  return (
    <RowGroup>
      {driver && (
        <Row
          picture={<Avatar name={driver.name} />}
          title={t('vehicles.with', { name: driver.name })}
          onPress={() => router.push(`/member/${driver.id}`)}
        />
      )}
      <UpkeepRow
        vehicle={vehicle}
        kind="insurance"
        limit={insuranceUntil && format.date(insuranceUntil)}
      />
      <UpkeepRow vehicle={vehicle} kind="service" limit={nextService} />
      <Row
        icon="navigation"
        title={t('vehicles.costPerKm')}
        detail={t('vehicles.wear')}
        value={format.rate(vehicle.costPerKm)}
      />
      {odometer !== vehicle.mileage && (
        <Row
          icon="activity"
          title={t('vehicles.odometer')}
          detail={t('vehicles.odometerDetail')}
          value={format.km(odometer)}
        />
      )}
      <Row
        icon="clock"
        title={t('shifts.title')}
        onPress={() => router.push(`/shifts?vehicleId=${id}`)}
      />
    </RowGroup>
  );
}

interface UpkeepRowProps {
  vehicle: Vehicle;
  kind: UpkeepKind;
  limit: string | null;
}

function UpkeepRow({ vehicle, kind, limit }: UpkeepRowProps) {
  const { t } = useTranslation();
  const due = describeDues(t, useFormat(), vehicle).find((one) => one.kind === kind);
  return (
    <Row
      icon={categoryIcon(kind)}
      tone={due?.tone}
      title={t(`vehicles.${kind}.title`)}
      detail={limit ? t(`vehicles.${kind}.limit`, { limit }) : t(`vehicles.${kind}.noLimit`)}
      onPress={() => router.push(`/vehicle/${vehicle.id}/${kind}`)}
    >
      {due && (
        <Text variant="tag" color={due.tone}>
          {due.when}
        </Text>
      )}
    </Row>
  );
}
