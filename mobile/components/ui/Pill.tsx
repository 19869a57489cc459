import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, tintOf, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[tintOf(tone)] }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Marks what is still in the outbox. */
export function PendingPill() {
  return <Pill label={useTranslation().t('common.pending')} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
