import { View } from 'react-native';
import { useColors } from '@/hooks/theme.hooks';

/** A tally of five. `assets/logo.svg` is the same drawing, on a grid of 88. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  const unit = size / 88;
  // Plain views, which spare the first screens the SVG library.
  const stroke = (left: number, top: number, width: number, height: number) =>
    ({
      position: 'absolute',
      left: left * unit,
      top: top * unit,
      width: Math.round(width * unit),
      height: Math.round(height * unit),
      borderRadius: size,
    }) as const;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: 24 * unit, backgroundColor: colors.deep }}
    >
      {[23, 35, 47, 59].map((left) => (
        <View key={left} style={[stroke(left, 24, 6, 40), { backgroundColor: colors.onDeep }]} />
      ))}
      <View
        style={[
          stroke(10.7, 41.5, 66.6, 6),
          { backgroundColor: colors.accent, transform: [{ rotate: '-22.3deg' }] },
        ]}
      />
    </View>
  );
}
