import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FILL, IconButton, Touchable } from '@/components/ui';
import { usePhotoActions, type PhotoRef } from '@/hooks/media.hooks';
import { DarkModal } from './DarkModal';
import { Photo } from './Photo';

// The gesture libraries are large, so a browser fetches them late. Offline, the photo shows without zoom.
const PinchToZoom = lazy(() =>
  import('./PinchToZoom').catch(() => ({
    default: ({ children }: { children: ReactNode }) => <>{children}</>,
  })),
);

type LabelledPhoto = PhotoRef & { label: string };

export function PhotoViewer({ onClose, ...photo }: LabelledPhoto & { onClose: () => void }) {
  const { t } = useTranslation();
  const photos = usePhotoActions();
  const { fileKey, label } = photo;
  const whole = <Photo {...photo} contentFit="contain" style={FILL} />;
  const share = fileKey ? (
    <IconButton
      bare
      icon="share"
      color="onDeep"
      label={t('photo.share')}
      onPress={() => photos.share(fileKey, label)}
    />
  ) : null;
  return (
    <DarkModal title={label} onClose={onClose} end={share}>
      <Suspense fallback={whole}>
        <PinchToZoom>{whole}</PinchToZoom>
      </Suspense>
    </DarkModal>
  );
}

/** A photo that opens full screen, where it can be zoomed, saved or shared. */
export function ZoomablePhoto({
  style,
  contentFit,
  ...photo
}: LabelledPhoto & { style: StyleProp<ViewStyle>; contentFit?: 'contain' }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photo.open', { name: photo.label })}
        onPress={() => setOpen(true)}
        style={[styles.frame, style]}
      >
        <Photo {...photo} contentFit={contentFit} style={FILL} />
      </Touchable>
      {open && <PhotoViewer {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
