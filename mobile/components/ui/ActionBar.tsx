import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE, SPACE } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/theme.hooks';
import { Button, type ButtonProps } from './Button';

interface ActionBarProps {
  main: ButtonProps;
  other?: ButtonProps | false;
}

/** A screen's one big action, pinned to the bottom and above the keyboard. */
export function ActionBar({ main, other }: ActionBarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const aboveTabs = use(TabBarLayoutContext) !== undefined && !wide;
  return (
    <View style={[styles.bar, !aboveTabs && { paddingBottom: bottom }]}>
      <View style={[READABLE, styles.buttons]}>
        {other && <Button kind="secondary" style={styles.other} {...other} />}
        <Button style={[styles.main, other && styles.sharing]} {...main} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  buttons: {
    flexDirection: 'row',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
  },
  // Each starts from the width of its label, so that neither wraps while both fit.
  other: { flexGrow: 2, flexShrink: 1, paddingHorizontal: SPACE.gap },
  main: { flexGrow: 3, maxWidth: '100%' },
  sharing: { maxWidth: '62%', paddingHorizontal: SPACE.gap },
}));
