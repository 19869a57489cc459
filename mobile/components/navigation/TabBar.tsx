import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FILL, Icon, Inline, Logo, Text, Touchable } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import type { Tab } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  tabs: Tab[];
  /** At the side, for a wide window. */
  rail: boolean;
}

export function TabBar({ state, navigation, insets, tabs, rail }: TabBarProps) {
  const { t } = useTranslation();
  const { company } = useWorkplace();
  const styles = useStyles();
  return (
    <View
      style={[
        rail ? [styles.rail, { paddingTop: insets.top }] : styles.bar,
        { paddingBottom: insets.bottom },
      ]}
    >
      {rail && (
        <Inline gap={SPACE.gap} style={styles.brand}>
          <Logo size={40} />
          <Text variant="cardTitle" color="strong" numberOfLines={2} style={FILL}>
            {company.name}
          </Text>
        </Inline>
      )}
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {tabs.map(({ route, title, icon }) => {
          const current = state.routes[state.index]?.name === route;
          const ink = current ? 'brand' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(route, undefined, { merge: true })}
              style={rail ? [styles.railTab, current && styles.currentRailTab] : styles.barTab}
            >
              <Icon name={icon} size={rail ? 20 : 23} color={ink} />
              <Text
                variant={rail ? 'label' : 'tag'}
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${title}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 3 },
  rail: {
    width: 224,
    paddingHorizontal: SPACE.gap,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: { paddingVertical: SPACE.gutter, paddingHorizontal: 4 },
  railTabs: { gap: 4 },
  railTab: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  currentRailTab: { backgroundColor: colors.brandTint },
}));
