import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, tintOf, type Tone } from '@/constants/theme';
import type { Action } from '@/hooks/action.hooks';
import { useColors } from '@/hooks/theme.hooks';
import { FittedFigure, roomFor } from './FittedFigure';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tile {
  label: string;
  figure: string;
  tone: Tone;
  onPress?: Action;
}

/** Two or three tinted figures side by side. */
export function Tiles({ tiles }: { tiles: Tile[] }) {
  const colors = useColors();
  const figures = tiles.map(({ figure }) => figure);
  const minWidth = Math.max(...figures.map(roomFor)) + 2 * SPACE.tight;
  return (
    <View style={styles.row}>
      {tiles.map(({ label, figure, tone, onPress }) => {
        const Box = onPress ? Touchable : View;
        return (
          <Box
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={`${label}: ${figure}`}
            onPress={onPress}
            style={[styles.tile, { minWidth, backgroundColor: colors[tintOf(tone)] }]}
          >
            <FittedFigure color={tone} center peers={figures}>
              {figure}
            </FittedFigure>
            <Text variant="tag" color={tone} center>
              {label}
            </Text>
          </Box>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flex: 1,
    paddingVertical: 10,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.control,
  },
});
