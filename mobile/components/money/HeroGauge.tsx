import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { SPACE, type ColorName } from '@/constants/theme';

interface HeroGaugeProps {
  share: number;
  color: ColorName;
  label: string;
  aside: string;
}

/** How far the figure of a `HeroCard` is toward a goal or a limit. */
export function HeroGauge({ aside, ...bar }: HeroGaugeProps) {
  return (
    <View style={styles.gauge}>
      <ProgressBar track="onDeepFaint" {...bar} />
      <View style={styles.captions}>
        <Text variant="small" color="onDeep">
          {bar.label}
        </Text>
        <Text variant="small" color="onDeep">
          {aside}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACE.tight, marginTop: 4 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.gap,
  },
});
