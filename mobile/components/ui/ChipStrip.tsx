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
  const wide = useIsWide();
  if (wrap) return <View style={[styles.group, styles.wrap]} {...group} />;
  // The same views at every width, so that turning a tablet does not close a chip's sheet.
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.stripContent, wide && styles.unscrolled]}
    >
      <View style={[styles.group, wide && [styles.wrap, styles.unscrolled]]} {...group} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  stripContent: { paddingHorizontal: SPACE.gutter },
  unscrolled: { width: '100%' },
  group: { flexDirection: 'row', columnGap: SPACE.tight },
  wrap: { flexWrap: 'wrap' },
});
