import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TYPE } from '@/constants/theme';
import { Text, type TextProps } from './Text';

// Manrope's widths as shares of the font size: separators are narrow, and all else is taken as a digit.
const widthOf = (figure: string) =>
  figure.length * 0.66 - (figure.match(/[.,\s]/g)?.length ?? 0) * 0.33;

/** The least room that keeps a figure on one line. */
export const roomFor = (figure: string) => Math.ceil(widthOf(figure) * TYPE.small.fontSize);

interface FittedFigureProps extends TextProps {
  children: string;
  /** Figures in boxes of the same width beside it, so that all get one size. */
  peers?: string[];
}

/** A figure that shrinks to its box, because a cut-off amount is a wrong amount. */
export function FittedFigure({
  variant = 'figure',
  children,
  peers = [],
  ...props
}: FittedFigureProps) {
  const [room, setRoom] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const fitting = Math.floor(room / fontScale / Math.max(...[children, ...peers].map(widthOf)));
  const fontSize = Math.max(
    TYPE.small.fontSize / fontScale,
    Math.min(TYPE[variant].fontSize, fitting),
  );
  return (
    // A hidden screen measures 0 wide.
    <View
      style={styles.box}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      <Text {...props} variant={variant} figures style={{ fontSize }}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignSelf: 'stretch' } });
