import { LIMITS, SIGNATURE_BOX } from '@tallyrun/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Signature } from '@/components/orders/Signature';
import { Button, FILL, Inline, Sheet, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import { clamp } from '@/utils/clamp';

interface SignaturePadProps {
  onSigned: (path: string) => void;
  onClose: () => void;
}

const within = (most: number, value: number) => Math.round(clamp(value, 0, most));

// Without these a browser takes the stroke for scrolling, or for selecting text.
const OWNS_THE_TOUCH: object = { touchAction: 'none', userSelect: 'none' };

export function SignaturePad({ onSigned, onClose }: SignaturePadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [path, setPath] = useState('');
  const [scale, setScale] = useState(1);
  // Android measures a moving touch from whatever lies under it, so the pad's corner is kept.
  const corner = useRef({ x: 0, y: 0 });

  function pointOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { width, height } = SIGNATURE_BOX;
    const { x, y } = corner.current;
    return `${within(width, (pageX - x) * scale)} ${within(height, (pageY - y) * scale)}`;
  }

  const draw = (segment: string) =>
    setPath((drawn) =>
      drawn.endsWith(segment) || drawn.length + segment.length > LIMITS.signatureLength
        ? drawn
        : drawn + segment,
    );

  function startStroke(touch: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = touch.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    // A line to itself, so that a tap leaves a dot.
    draw(`M${pointOf(touch)}L${pointOf(touch)}`);
  }

  return (
    <Sheet title={t('proof.signature')} onClose={onClose}>
      <Text color="muted">{t('proof.signHere')}</Text>
      <View
        onLayout={({ nativeEvent }) => setScale(SIGNATURE_BOX.width / nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={(touch) => draw(`L${pointOf(touch)}`)}
        style={[styles.pad, OWNS_THE_TOUCH]}
      >
        <View style={styles.baseline} />
        <Signature path={path} />
      </View>
      <Inline gap={SPACE.gap}>
        <Button
          kind="secondary"
          label={t('common.clear')}
          onPress={() => setPath('')}
          style={FILL}
        />
        <Button
          icon="check"
          label={t('common.done')}
          locked={path === '' && t('proof.signFirst')}
          onPress={() => onSigned(path)}
          style={FILL}
        />
      </Inline>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  baseline: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
}));
