import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useIsWide } from '@/hooks/theme.hooks';

interface ChipStripProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  ref?: Ref<ScrollView>;
  wrap?: boolean;
  children: ReactNode;
}

/** Chips that scroll sideways. On a wide screen they wrap, since a mouse scrolls only up and down. */
export function ChipStrip({ ref, wrap, ...group }: ChipStripProps) {
  const wraps = useIsWide() || wrap;
  const chips = <View style={[styles.group, wraps && styles.wrap]} {...group} />;
  if (wraps) return chips;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  stripContent: { paddingHorizontal: SPACE.gutter },
  group: { flexDirection: 'row', columnGap: SPACE.tight },
  wrap: { flexWrap: 'wrap' },
});
