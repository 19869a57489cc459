import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import { hideToast, useFeedbackStore } from '@/stores/feedback.store';
import { buzz } from '@/utils/haptics';
import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';

const SHOWN_MS = 2800;
// Clears an action bar that stands on the tab bar.
const ABOVE_BARS = 158;

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useFeedbackStore((feedback) => feedback.toast);
  useEffect(() => {
    if (!toast) return;
    buzz('success');
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.place, { bottom: bottom + ABOVE_BARS }]}>
      {toast && (
        <Inline style={styles.toast}>
          <Icon name="check-circle" color="bright" />
          <Text variant="label" color="onInverse" style={styles.message}>
            {toast.message}
          </Text>
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverse,
  },
  message: { flexShrink: 1 },
}));
