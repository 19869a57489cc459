import { View } from 'react-native';
import { RADIUS, SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';
import type { ToggleProps } from './Toggle';

/** A browser has no switch of its own, so one is drawn under a checkbox that has no look. */
export function Toggle({ label, on, onFlip }: ToggleProps) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={on}
        onChange={onFlip}
        style={BARE}
      />
    </View>
  );
}

const BARE = {
  appearance: 'none',
  position: 'absolute',
  width: '100%',
  height: '100%',
  margin: 0,
  borderRadius: RADIUS.control,
  cursor: 'pointer',
} as const;

const useStyles = themedStyles((colors) => ({
  target: { height: SIZE.touch, justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onDeep,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
