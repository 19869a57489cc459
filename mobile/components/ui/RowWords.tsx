import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE, type ColorName } from '@/constants/theme';
import { clamp } from '@/utils/clamp';
import { FILL } from './Inline';
import { Text } from './Text';

export interface RowWordsProps {
  title: string;
  detail?: string | null;
  value?: string;
  valueColor?: ColorName;
  pill?: ReactNode;
}

// In letters, on a small phone.
const LINE = 27;

const NARROWEST_COLUMN = 130;
const MOST_LINES = 2.5;

const widthOf = (text: string, { fontSize }: { fontSize: number }) => text.length * fontSize * 0.5;

/** Text keeps a readable column, and what does not fit beside that moves below it. */
const columnFor = (textWidth: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: clamp(NARROWEST_COLUMN, textWidth / MOST_LINES, textWidth),
});

/** Short words stand beside their figure or pill. Long ones get the row's whole width. */
export function RowWords({ title, detail, value, valueColor = 'strong', pill }: RowWordsProps) {
  const figure = value !== undefined && (
    <Text variant="label" color={valueColor} figures>
      {value}
    </Text>
  );
  const titleWidth = widthOf(title, TYPE.label);
  const detailWidth = widthOf(detail ?? '', TYPE.small);
  const letters = Math.max(title.length, (detail?.length ?? 0) * 0.8) + (value?.length ?? 0);
  const crowded = value !== undefined && (Boolean(pill) || letters > LINE);
  const name = (
    <Text variant="label" style={crowded && columnFor(titleWidth)}>
      {title}
    </Text>
  );
  const more = detail ? (
    <Text variant="small" color="muted" style={crowded && columnFor(detailWidth)}>
      {detail}
    </Text>
  ) : null;

  if (!crowded)
    return (
      <View style={[styles.line, Boolean(pill) && styles.wraps]}>
        <View style={pill ? columnFor(Math.max(titleWidth, detailWidth)) : FILL}>
          {name}
          {more}
        </View>
        {figure}
        {pill}
      </View>
    );
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.wraps, more && styles.top]}>
        {name}
        {figure}
        {!more && pill}
      </View>
      {more && (
        <View style={[styles.line, styles.wraps]}>
          {more}
          {pill}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.tight },
  top: { alignItems: 'flex-start' },
  wraps: { flexWrap: 'wrap', rowGap: 4 },
});
