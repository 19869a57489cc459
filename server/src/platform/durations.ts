export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant: string, duration: number): string =>
  new Date(Date.parse(instant) + duration).toISOString();

export const before = (instant: string, duration: number): string => after(instant, -duration);

export const laterOf = (a: string, b: string): string => (a > b ? a : b);
