import type { ClockReading, OutboxItem, Write } from './outbox-item';

// The Date header counts whole seconds, and an answer takes a moment.
const NOISE_MS = 3000;

/** What is sure to have passed between two readings. Across a restart, the stopwatch knows nothing. */
const ranBetween = (earlier: ClockReading, later: ClockReading) =>
  earlier.launch === later.launch ? later.stopwatch - earlier.stopwatch : 0;

/** The phone has not slept between them, and its clock has not been set. */
export const ranSteadily = (earlier: ClockReading, later: ClockReading) =>
  Math.abs(later.time - earlier.time - ranBetween(earlier, later)) < NOISE_MS;

/** A write as if it had been made at another time. Older times that it quotes stay. */
export function redated<Made extends Write>(write: Made, madeAt: string): Made {
  const isItsOwn = (time: string) =>
    time.includes('T') && Math.abs(Date.parse(time) - Date.parse(write.madeAt)) < NOISE_MS;
  const { payload, preview } = write;
  const moved = JSON.stringify({ payload, preview }, (field, value: unknown) =>
    field.endsWith('At') && isItsOwn(String(value)) ? madeAt : value,
  );
  return { ...write, ...(JSON.parse(moved) as Pick<Write, 'payload' | 'preview'>), madeAt };
}

/**
 * The items that were dated by a clock set ahead, oldest first and with their true times. One shows
 * by being later than it can be: than now, or than the next such item, less what the app ran between.
 */
export function datedBack(items: readonly OutboxItem[], now: ClockReading): OutboxItem[] {
  const mended: OutboxItem[] = [];
  let next = now;
  for (const { clock, ...item } of [...items].reverse()) {
    if (!clock) continue;
    const latest = Math.max(next.time - ranBetween(clock, next), clock.notBefore);
    if (clock.time < latest + NOISE_MS) continue;
    // Exact, unless the clock has been set again since.
    const corrected = clock.time - clock.offset + now.offset;
    const fits = corrected > clock.notBefore - NOISE_MS && corrected < latest;
    next = { ...clock, time: fits ? corrected : latest };
    mended.unshift(redated(item, new Date(next.time).toISOString()));
  }
  return mended;
}
