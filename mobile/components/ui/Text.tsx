import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme.hooks';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  center?: boolean;
  /** Digits of one width, for money. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  figures,
  style,
  ...props
}: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variants[variant],
        inks[color],
        center && styles.center,
        figures && styles.figures,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
