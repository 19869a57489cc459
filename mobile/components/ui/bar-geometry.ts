import { clamp } from '@/utils/clamp';

const STEPS_WANTED = 4;
const FILLED_SHARE = 0.7;
const WIDEST_BAR = 48;

/** Each part of a bar as a span of values. Gains stack up from 0, and losses down from it. */
export function stack(values: readonly number[]): [low: number, high: number][] {
  let [bottom, top] = [0, 0];
  return values.map((value) => {
    if (value >= 0) return [top, (top += value)];
    bottom += value;
    return [bottom, bottom - value];
  });
}

/** Evenly spaced round values, highest first, that take in 0 and every bar. */
export function ticksFor(bars: readonly (readonly number[])[]): number[] {
  const ends = bars.flatMap((values) => stack(values).flat());
  const [least, most] = [Math.min(0, ...ends), Math.max(0, ...ends)];
  const rough = Math.max(1, (most - least) / STEPS_WANTED);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const lowest = Math.floor(least / step);
  const highest = Math.max(Math.ceil(most / step), lowest + 1);
  return Array.from({ length: highest - lowest + 1 }, (_, index) => (highest - index) * step);
}

/** Where values and bars lie in a plot of that size. */
export function plotOf(ticks: number[], barCount: number, width: number, height: number) {
  const [top, bottom] = [Math.max(...ticks), Math.min(...ticks)];
  const slot = width / barCount;
  const thickness = Math.min(slot * FILLED_SHARE, WIDEST_BAR);
  const y = (value: number) => ((top - value) / (top - bottom)) * height;
  return {
    slot,
    y,
    barAt: (x: number) => clamp(Math.floor(x / slot), 0, barCount - 1),
    outline: (index: number, [low, high]: [number, number]) =>
      `M${(index + 0.5) * slot - thickness / 2} ${y(low)}V${y(high)}h${thickness}V${y(low)}z`,
  };
}
