import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { themedStyles } from '@/hooks/theme.hooks';
import type { Tab } from './tabs';

export function TabBar({ state, navigation, insets, tabs }: BottomTabBarProps & { tabs: Tab[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ route, title, icon }) => {
        const current = state.routes[state.index]?.name === route;
        const ink = current ? 'brand' : 'muted';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={current}
            onPress={() => navigation.navigate(route, undefined, { merge: true })}
            style={styles.tab}
          >
            <Icon name={icon} size={23} color={ink} />
            <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${title}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
