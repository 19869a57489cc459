import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACE, TYPE, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme.hooks';
import { plotOf, stack, ticksFor } from './bar-geometry';
import { FILL } from './Inline';
import { Text } from './Text';

const HEIGHT = 148;
const CHARACTER_WIDTH = 8;

export interface Bar {
  /** A few characters for the axis. */
  label: string;
  /** Its full name, shown while it is chosen. */
  title: string;
  /** One for each series. */
  values: readonly number[];
}

export interface BarPlotProps {
  /** What the chart shows, for screen readers. */
  label: string;
  series: readonly { label: string; color: ColorName }[];
  bars: readonly Bar[];
  formatTick: (value: number) => string;
  chosen: number;
  onChoose: (index: number) => void;
}

/** The drawing of a `BarChart`. Each series is one path, so a year of days costs no more than a week. */
export function BarPlot({ label, series, bars, formatTick, chosen, onChoose }: BarPlotProps) {
  const colors = useColors();
  const [width, setWidth] = useState(1);
  const ticks = ticksFor(bars.map((bar) => bar.values));
  const stacks = bars.map((bar) => stack(bar.values));
  const { slot, y, barAt, outline } = plotOf(ticks, bars.length, width, HEIGHT - 1);
  const ruleAt = (value: number) => `M0 ${y(value) + 0.5}H${width}`;
  const labelWidth = (Math.max(...bars.map((bar) => bar.label.length)) + 1) * CHARACTER_WIDTH;
  const labelEvery = Math.ceil(labelWidth / slot);
  // Over thin bars, the label of the very last one would stick out of the plot.
  const lastLabelled = bars.length - 1 - Math.floor(labelWidth / 3 / slot);
  const choose = ({ nativeEvent }: GestureResponderEvent) => onChoose(barAt(nativeEvent.locationX));

  return (
    <View accessible role="img" aria-label={label} style={styles.plot}>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <Text key={tick} variant="small" color="muted" figures allowFontScaling={false}>
            {formatTick(tick)}
          </Text>
        ))}
      </View>
      <View
        style={[FILL, styles.touchArea]}
        // A hidden screen measures 0 wide.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={choose}
        onResponderRelease={choose}
      >
        <Svg width="100%" height={HEIGHT}>
          {bars.length > 1 && (
            <Path
              d={`M${(chosen + 0.5) * slot} 0V${HEIGHT}`}
              stroke={colors.outline}
              strokeWidth={Math.max(slot, 2)}
              strokeOpacity={slot < 4 ? 0.8 : 0.12}
            />
          )}
          <Path d={ticks.map(ruleAt).join('')} stroke={colors.border} />
          {series.map(({ color }, part) => (
            <Path
              key={color}
              d={stacks.map((spans, index) => outline(index, spans[part] ?? [0, 0])).join('')}
              fill={colors[color]}
            />
          ))}
          <Path d={ruleAt(0)} stroke={colors.outline} />
        </Svg>
        {bars.map(
          (bar, index) =>
            (lastLabelled - index) % labelEvery === 0 && (
              <Text
                key={index}
                variant="small"
                color="muted"
                center
                allowFontScaling={false}
                style={[
                  styles.label,
                  { width: labelWidth, left: (index + 0.5) * slot - labelWidth / 2 },
                ]}
              >
                {bar.label}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const LINE = TYPE.small.lineHeight;

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: SPACE.tight, marginTop: LINE / 2, marginRight: 4 },
  ticks: {
    height: HEIGHT + LINE,
    marginTop: -LINE / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  touchArea: { height: HEIGHT + LINE + 6, pointerEvents: 'box-only', userSelect: 'none' },
  label: { position: 'absolute', bottom: 0 },
});
