import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

/** Children side by side. Give one the `FILL` style to take the room that is left. */
export function Inline({ gap = SPACE.tight, style, ...props }: ViewProps & { gap?: number }) {
  return <View style={[styles.inline, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});

export const FILL = styles.fill;
