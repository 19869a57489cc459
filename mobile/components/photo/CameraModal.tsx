import { CameraView, useCameraPermissions } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FILL, IconBadge, IconButton, Inline, Text, Touchable } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/theme';
import { usePhotoActions } from '@/hooks/media.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import { DarkModal } from './DarkModal';

interface CameraModalProps {
  title: string;
  onPhoto: (uri: string) => Promise<void>;
  onClose: () => void;
}

/** Takes a photo and lets the user look at it first. Without a camera it offers the gallery. */
export function CameraModal({ title, onPhoto, onClose }: CameraModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photos = usePhotoActions();
  const [taken, setTaken] = useState<string>();

  async function pick() {
    const uri = await photos.pickFromGallery();
    if (uri) await onPhoto(uri);
  }

  return (
    <DarkModal title={title} onClose={onClose}>
      {taken ? (
        <>
          <Image
            source={{ uri: taken }}
            accessibilityLabel={t('photo.photo')}
            contentFit="contain"
            style={FILL}
          />
          <Inline gap={SPACE.gap} style={styles.controls}>
            <Button
              kind="secondary"
              icon="rotate-ccw"
              label={t('photo.retake')}
              onPress={() => setTaken(undefined)}
              style={FILL}
            />
            <Button
              icon="check"
              label={t('photo.use')}
              onPress={() => onPhoto(taken)}
              style={FILL}
            />
          </Inline>
        </>
      ) : (
        <Viewfinder onTaken={setTaken} onPick={pick} />
      )}
    </DarkModal>
  );
}

function Viewfinder({
  onTaken,
  onPick,
}: {
  onTaken: (uri: string | undefined) => void;
  onPick: () => Promise<void>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const [permission] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');

  if (state === 'broken' || permission?.granted === false) {
    return (
      <View style={styles.refusal}>
        <IconBadge large icon="camera-off" tone="neutral" />
        <Text variant="large" color="onDeep" center>
          {t('photo.noCamera')}
        </Text>
        <Button icon="image" label={t('photo.gallery')} onPress={onPick} />
      </View>
    );
  }
  return (
    <>
      <View style={FILL}>
        {permission && (
          <CameraView
            ref={camera}
            style={FILL}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('broken')}
          />
        )}
      </View>
      <Inline style={styles.controls}>
        <IconButton bare icon="image" color="onDeep" label={t('photo.gallery')} onPress={onPick} />
        <Touchable
          aria-label={t('photo.take')}
          disabled={state !== 'ready'}
          onPress={async () => onTaken((await camera.current?.takePictureAsync())?.uri)}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={styles.balance} />
      </Inline>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: {
    width: '100%',
    maxWidth: SIZE.sheet,
    alignSelf: 'center',
    minHeight: 116,
    justifyContent: 'space-between',
    padding: SPACE.gutter,
  },
  shutterRing: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: 38,
    borderWidth: 3,
    borderColor: colors.onDeep,
  },
  shutter: { flex: 1, borderRadius: 32, backgroundColor: colors.onDeep },
  balance: { width: SIZE.touch },
  refusal: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gutter,
    padding: 32,
  },
}));
