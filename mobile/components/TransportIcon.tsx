import type { Transport } from '@tallyrun/contract';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, type ColorName } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/theme.hooks';

const ring = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`;

const WHEELS = `${ring(7, 18, 2)}${ring(17, 18, 2)}M9 18h6`;

// Feather has no vehicles, so these are drawn on its grid and with its stroke.
const OUTLINES: Record<Transport, string> = {
  foot: `${ring(13.5, 3.5, 1.5)}M12.5 8 11 14l3.5 3 1 5M10 17.5 7 22M6.5 12.5l1.5-3L12.5 8l2 3.5 3.5 1.5`,
  scooter: `${ring(5, 18, 2.5)}${ring(19, 18, 2.5)}M13 4h3l3 11.5M17.5 10 14 17H8M2 14a4 4 0 0 1 4-3h4v6M4 8h6`,
  car: `${WHEELS}M5 18H3a1 1 0 0 1-1-1v-5l3-5h9l4 5h2a2 2 0 0 1 2 2v3a1 1 0 0 1-1 1h-2M2 12h16M10 7v5`,
  van: `${WHEELS}M5 18H3a1 1 0 0 1-1-1V6a1 1 0 0 1 1-1h13.5l5.5 7v5a1 1 0 0 1-1 1h-2M13 5v7h9`,
  taxi: 'M4 12l2-6h12l2 6M4 12h16a1 1 0 0 1 1 1v5H3v-5a1 1 0 0 1 1-1M10 6V3h4v3M6 18v3M18 18v3M7 15h1M16 15h1',
};

interface TransportIconProps {
  transport: Transport;
  size?: number;
  color?: ColorName;
}

export function TransportIcon({ transport, size = 22, color = 'brand' }: TransportIconProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={OUTLINES[transport]}
        fill="none"
        stroke={useColors()[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Stands where an `IconBadge` would. */
export function TransportBadge({ transport, large }: { transport: Transport; large?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, large && styles.large]}>
      <TransportIcon transport={transport} size={large ? 36 : undefined} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: { padding: 9, borderRadius: RADIUS.control, backgroundColor: colors.brandTint },
  large: { padding: 16, borderRadius: 34 },
}));
