import { add } from '@tallyrun/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';
import { BarPlot, type Bar, type BarPlotProps } from './BarPlot';
import { FittedFigure } from './FittedFigure';
import { IconButton } from './IconButton';
import { FILL, Inline } from './Inline';
import { Text } from './Text';

interface BarChartProps<Item extends Bar> extends Omit<BarPlotProps, 'chosen' | 'onChoose'> {
  bars: readonly Item[];
  formatValue: (value: number) => string;
  /** More about the chosen bar, below its figures. */
  children?: (chosen: Item) => ReactNode;
}

/**
 * Bars that may be stacked or negative. One is chosen, at first the last, and its figures show as
 * text. The arrows reach every bar without a steady finger or a sight of the drawing.
 */
export function BarChart<Item extends Bar>({
  formatValue,
  children,
  ...plot
}: BarChartProps<Item>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { bars, series } = plot;
  const [title, setTitle] = useState<string>();
  const bar = bars.find((one) => one.title === title) ?? bars.at(-1);
  if (!bar) return null;
  const chosen = bars.indexOf(bar);
  const choose = (index: number) => setTitle(bars.at(index % bars.length)?.title);

  return (
    <View style={styles.chart}>
      <Inline gap={0}>
        <View accessible role="status" aria-live="polite" style={FILL}>
          <Text color="muted">{bar.title}</Text>
          <FittedFigure color="strong">{formatValue(add(...bar.values))}</FittedFigure>
        </View>
        {bars.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('chart.previous')}
              onPress={() => choose(chosen - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('chart.next')}
              onPress={() => choose(chosen + 1)}
            />
          </>
        )}
      </Inline>
      <BarPlot {...plot} chosen={chosen} onChoose={choose} />
      {series.length > 1 &&
        series.map(({ label, color }, part) => {
          const value = formatValue(bar.values[part] ?? 0);
          return (
            <Inline key={label} accessible role="group" aria-label={`${label}: ${value}`}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text color="muted" style={FILL}>
                {label}
              </Text>
              <Text variant="label" color="strong" figures>
                {value}
              </Text>
            </Inline>
          );
        })}
      {children?.(bar)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.tight },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
