import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS, tintOf, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';

/** The number of a stop or a line, where a row would have its icon. */
export function NumberBadge({ number, tone }: { number: number | null; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[tintOf(tone)] }]}>
      <Text variant="label" color={tone} figures>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
