import { usePathname, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL, Icon, Inline, Logo, Text, Touchable } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useWorkplace } from '@/hooks/account.hooks';
import { themedStyles, useIsWide } from '@/hooks/theme.hooks';
import { useOpenLink } from './open-link';
import { TABS } from './tabs';

/** In a wide window the tabs stand at the side, and stay there while details and forms are open. */
export function BesideRail({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().window}>
      <SideRail />
      <View style={FILL}>{children}</View>
    </View>
  );
}

interface Visits {
  /** The tab that shows, or that the open screen was reached from. */
  current?: string;
  /** Each tab's link as it was left, with its view and filters. */
  links: Partial<Record<string, string>>;
}

function SideRail() {
  const { t } = useTranslation();
  const { company, member } = useWorkplace();
  const styles = useStyles();
  const wide = useIsWide();
  const { top } = useSafeAreaInsets();
  const openLink = useOpenLink();
  const tabs = TABS[member.role];
  const path = usePathname();
  const link = useUnstableGlobalHref();
  const [{ current, links }, setVisits] = useState<Visits>({ links: {} });
  const shown = tabs.find(({ route }) => `/${route}` === path)?.route;
  if (shown && (shown !== current || links[shown] !== link))
    setVisits({ current: shown, links: { ...links, [shown]: link } });
  if (!wide) return null;

  return (
    <View style={[styles.rail, { paddingTop: top }]}>
      <Inline gap={SPACE.gap} style={styles.brand}>
        <Logo size={40} />
        <Text variant="cardTitle" color="strong" numberOfLines={2} style={FILL}>
          {company.name}
        </Text>
      </Inline>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ route, title, icon }) => {
          const ink = route === current ? 'brand' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={route === current}
              onPress={() => openLink(links[route] ?? `/${route}`)}
              style={[styles.tab, route === current && styles.currentTab]}
            >
              <Icon name={icon} size={20} color={ink} />
              <Text variant="label" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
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
  window: { flex: 1, flexDirection: 'row' },
  rail: {
    width: 224,
    paddingHorizontal: SPACE.gap,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: { paddingVertical: SPACE.gutter, paddingHorizontal: 4 },
  tabs: { gap: 4 },
  tab: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  currentTab: { backgroundColor: colors.brandTint },
}));
