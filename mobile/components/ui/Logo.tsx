import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/theme.hooks';

/** A tally of five. `assets/logo.svg` is the same drawing. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 88 88">
      <Rect width={88} height={88} rx={24} fill={colors.deep} />
      <Path
        d="M26 27v34M38 27v34M50 27v34M62 27v34"
        stroke={colors.onDeep}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M16 56L72 33" stroke={colors.accent} strokeWidth={6} strokeLinecap="round" />
    </Svg>
  );
}
