// The Date header counts whole seconds, so a smaller difference says nothing about the phone.
const NOISE_MS = 2000;

let offset = 0;

/** The phone's time, corrected by what the server last said. */
export const serverNow = (): string => new Date(Date.now() + offset).toISOString();

export const clockOffset = () => offset;

export function setClockOffset(milliseconds: number): void {
  if (Number.isFinite(milliseconds)) offset = Math.abs(milliseconds) < NOISE_MS ? 0 : milliseconds;
}
