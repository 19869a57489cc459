import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CameraModal } from '@/components/photo/CameraModal';
import { ZoomablePhoto } from '@/components/photo/ZoomablePhoto';
import { usePhotoActions, type PhotoRef } from '@/hooks/media.hooks';
import { AttachTile } from './AttachTile';
import type { FieldProps } from './FieldFrame';

/** Its value is a `PhotoRef` or null. A new photo is in durable storage before the form hears of it. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const photos = usePhotoActions();
  const { value, onChange } = useController({ control, name }).field;
  const [cameraOpen, setCameraOpen] = useState(false);
  const photo = value as PhotoRef | null;

  async function keep(uri: string) {
    // The camera stays up meanwhile, so that the form cannot be sent without its photo.
    onChange({ localFile: await photos.keep(uri).finally(() => setCameraOpen(false)) });
  }

  return (
    <>
      <AttachTile
        icon="camera"
        addLabel={label}
        hint={hint}
        removeLabel={t('photo.remove')}
        onAdd={() => setCameraOpen(true)}
        onRemove={() => onChange(null)}
      >
        {photo && (
          <ZoomablePhoto {...photo} label={t('photo.photo')} style={StyleSheet.absoluteFill} />
        )}
      </AttachTile>
      {cameraOpen && (
        <CameraModal title={label} onPhoto={keep} onClose={() => setCameraOpen(false)} />
      )}
    </>
  );
}
