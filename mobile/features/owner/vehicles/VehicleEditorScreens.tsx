import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Loaded, Screen } from '@/components/ui';
import { useVehicle } from '@/hooks/vehicles.hooks';
import type { UpkeepKind } from '@/services/vehicles.api';
import { UpkeepForm } from './UpkeepForm';
import { VehicleForm } from './VehicleForm';

export function NewVehicleScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('vehicles.new')} />}>
      <VehicleForm />
    </Screen>
  );
}

function FormScreen({ form }: { form: UpkeepKind | 'edit' }) {
  const { t } = useTranslation();
  const read = useVehicle(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      header={<DetailHeader title={t(`vehicles.${form}.title`)} subtitle={read.data?.plate} />}
    >
      <Loaded read={read}>
        {(vehicle) =>
          form === 'edit' ? (
            <VehicleForm vehicle={vehicle} />
          ) : (
            <UpkeepForm vehicle={vehicle} kind={form} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export const EditVehicleScreen = () => <FormScreen form="edit" />;
export const ServiceScreen = () => <FormScreen form="service" />;
export const InsuranceScreen = () => <FormScreen form="insurance" />;
