import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';
import { FittedFigure } from './FittedFigure';
import { Text } from './Text';

interface HeroCardProps {
  label: string;
  figure: string;
  children?: ReactNode;
}

/** The one figure that a screen is about. */
export function HeroCard({ label, figure, children }: HeroCardProps) {
  const { deep, deepEnd } = useColors();
  return (
    <LinearGradient
      role="group"
      aria-label={label}
      colors={[deep, deepEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Text color="onDeep">{label}</Text>
      <FittedFigure variant="headline" color="onDeep">
        {figure}
      </FittedFigure>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: SPACE.gutter, borderRadius: RADIUS.card },
});
