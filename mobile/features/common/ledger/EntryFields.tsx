import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttachTile, ChoiceField } from '@/components/form';
import { PhotoField } from '@/components/form/PhotoField';
import { ZoomablePhoto } from '@/components/photo/ZoomablePhoto';
import type { PhotoRef } from '@/hooks/media.hooks';
import { useVehicles } from '@/hooks/vehicles.hooks';
import type { EntryValues } from './entry-values';

interface EntryFieldProps {
  control: Control<EntryValues>;
}

/** Shows the entry's own receipt until it is removed, and then offers the camera. */
export function ReceiptField({ control, earlier }: EntryFieldProps & { earlier: PhotoRef | null }) {
  const { t } = useTranslation();
  const { value: kept, onChange: setKept } = useController({ control, name: 'keepsReceipt' }).field;
  const label = t('ledger.addReceipt');
  if (!earlier || !kept) return <PhotoField control={control} name="newReceipt" label={label} />;
  return (
    <AttachTile
      icon="camera"
      addLabel={label}
      removeLabel={t('photo.remove')}
      onAdd={() => setKept(true)}
      onRemove={() => setKept(false)}
    >
      <ZoomablePhoto {...earlier} label={t('ledger.receipt')} style={StyleSheet.absoluteFill} />
    </AttachTile>
  );
}

/** Counts an office expense among a vehicle's costs. */
export function VehicleField({ control }: EntryFieldProps) {
  const { t } = useTranslation();
  const vehicles = useVehicles().data?.items ?? [];
  if (vehicles.length === 0) return null;
  return (
    <ChoiceField
      as="sheet"
      control={control}
      name="vehicleId"
      label={t('shifts.vehicle')}
      options={[
        { value: '', label: t('shifts.noVehicle') },
        ...vehicles.map(({ id, plate }) => ({ value: id, label: plate })),
      ]}
    />
  );
}
