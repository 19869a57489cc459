import { useClockStore } from '@/stores/clock.store';
import type { ClockReading } from './outbox/outbox-item';

// The Date header counts whole seconds, so a smaller difference says nothing about the phone.
const NOISE_MS = 2000;
const SAVE_INTERVAL_MS = 60_000;

const launch = Math.random();
let savedAt = performance.now();

/** The stopwatch cannot be set, but stands still while the phone sleeps: it gives only a lower bound. */
const earliest = () => useClockStore.getState().notBefore + performance.now() - savedAt;

function save(offset: number, notBefore: number): void {
  savedAt = performance.now();
  useClockStore.setState({ offset: Math.round(offset), notBefore });
}

/** The phone's time, corrected by what the server last said and for a clock that was since set back. */
export function serverTime(): number {
  const { offset, notBefore } = useClockStore.getState();
  const [bound, phone] = [earliest(), Date.now()];
  if (phone + offset < bound - NOISE_MS) save(bound - phone, bound);
  else if (bound - notBefore > SAVE_INTERVAL_MS) save(offset, bound);
  return phone + useClockStore.getState().offset;
}

export const serverNow = (): string => new Date(serverTime()).toISOString();

export const readClock = (): ClockReading => ({
  time: serverTime(),
  offset: useClockStore.getState().offset,
  notBefore: earliest(),
  stopwatch: performance.now(),
  launch,
});

/** Takes in an answer's date. The server wrote it at some moment of the round trip. */
export function hearServerTime(date: number, roundTripMs: number): void {
  if (Number.isNaN(date)) return;
  const fits = (time: number) => time > date - NOISE_MS && time < date + roundTripMs + NOISE_MS;
  const known = useClockStore.getState().offset;
  const phone = Date.now();
  const offset = [known, 0].find((guess) => fits(phone + guess)) ?? date + 500 - phone;
  const gained = date - earliest();
  if (offset !== known || gained > SAVE_INTERVAL_MS) save(offset, date);
}
