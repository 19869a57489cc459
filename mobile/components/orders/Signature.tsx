import { SIGNATURE_BOX } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/hooks/theme.hooks';

/** Draws a signature over the whole of its parent. */
export function Signature({ path }: { path: string }) {
  const { t } = useTranslation();
  const { strong } = useColors();
  return (
    <View role="img" aria-label={t('proof.signature')} style={styles.sheet}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
      >
        <Path
          d={path}
          fill="none"
          stroke={strong}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
