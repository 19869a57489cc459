import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';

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
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variants[variant],
        { color: colors[color] },
        center && styles.center,
        figures && styles.figures,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
