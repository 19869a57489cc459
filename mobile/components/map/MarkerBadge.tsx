import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { SIZE, type ColorName } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/theme.hooks';
import type { PlacedMarker } from './surface';

const PAINT = {
  brand: { fill: 'action', ink: 'onAction' },
  success: { fill: 'successTint', ink: 'success' },
  warning: { fill: 'warning', ink: 'warningTint' },
  danger: { fill: 'danger', ink: 'dangerTint' },
  info: { fill: 'info', ink: 'infoTint' },
  neutral: { fill: 'neutral', ink: 'neutralTint' },
  here: { fill: 'here', ink: 'onDeep' },
  cluster: { fill: 'strong', ink: 'card' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

/** How a marker looks on every surface: a disc in the middle of a thumb-sized square. */
export function MarkerBadge({ marker }: { marker: PlacedMarker }) {
  const { label, icon = 'map-pin', tone = 'brand' } = marker;
  const styles = useStyles();
  const { fill, ink } = PAINT[tone];
  const filled = { backgroundColor: useColors()[fill] };
  const haloed = tone === 'cluster' || tone === 'here' || marker.onDrag !== undefined;
  return (
    <View collapsable={false} style={styles.square}>
      {haloed && <View style={[StyleSheet.absoluteFill, styles.halo, filled]} />}
      <View style={[styles.disc, filled]}>
        {label ? (
          <Text variant="tag" color={ink} maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {label}
          </Text>
        ) : (
          <Icon name={icon} color={ink} size={15} />
        )}
      </View>
    </View>
  );
}

/** A badge with its name and its press, for surfaces whose markers are ordinary views. */
export function MarkerControl({ marker }: { marker: PlacedMarker }) {
  const badge = <MarkerBadge marker={marker} />;
  return marker.onPress ? (
    <Touchable aria-label={marker.name} onPress={marker.onPress}>
      {badge}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={marker.name}>
      {badge}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  square: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: SIZE.touch / 2, opacity: 0.22 },
  disc: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    borderWidth: 3,
    borderColor: colors.card,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
