import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';
import { clamp } from '@/utils/clamp';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Anything beyond is drawn as empty or full. */
  share: number;
  color?: ColorName;
  track?: ColorName;
}

export function ProgressBar({
  label,
  share,
  color = 'bright',
  track = 'neutralTint',
}: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(clamp(share || 0, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[track] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
