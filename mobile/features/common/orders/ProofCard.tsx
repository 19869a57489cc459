import { metersBetween, type Point, type Proof } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Signature } from '@/components/orders/Signature';
import { ZoomablePhoto } from '@/components/photo/ZoomablePhoto';
import { Inline, Row, RowGroup } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import type { ShownOrder } from '@/services/previews/orders';
import { navigateTo } from '@/utils/reach';

interface ProofCardProps {
  proof: Pick<ShownOrder, keyof Proof | 'localFile'>;
  at: string;
  /** Where the worker stood, and where the order's pin is. */
  position: Point | null;
  door: Point | null;
}

export function ProofCard({ proof, at, position, door }: ProofCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { recipientName: name, proofPhotoKey, localFile, signature } = proof;
  const hasPhoto = Boolean(proofPhotoKey ?? localFile);
  return (
    <RowGroup>
      <Row
        icon="user-check"
        tone="success"
        title={t('proof.receivedByName', { name })}
        detail={format.moment(at)}
      />
      {position && (
        <Row
          icon="crosshair"
          title={
            door
              ? t('proof.fromThePin', { distance: format.distance(metersBetween(position, door)) })
              : t('proof.position')
          }
          detail={`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`}
          onPress={() => navigateTo(position)}
        />
      )}
      {(hasPhoto || signature) && (
        <Inline gap={SPACE.gap} style={styles.pictures}>
          {hasPhoto && (
            <ZoomablePhoto
              fileKey={proofPhotoKey}
              localFile={localFile}
              label={t('proof.photo')}
              style={styles.picture}
            />
          )}
          {signature ? (
            <View style={styles.picture}>
              <Signature path={signature} />
            </View>
          ) : null}
        </Inline>
      )}
    </RowGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  pictures: { paddingVertical: SPACE.gap },
  picture: {
    flex: 1,
    height: 132,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralTint,
  },
}));
