import { useEffect, useState } from 'react';
import { serverNow } from '@/services/server-clock';
import { datesIn } from '@/utils/format';
import { useFormat } from './account.hooks';

const TICK_MS = 15_000;

/** The server's time, for screens that show ages or must notice midnight. */
export function useNow(): string {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function useDateIn(timezone: string): string {
  const dateOf = datesIn(timezone);
  return dateOf(useNow());
}

/** The company's date. It turns over at the company's midnight. */
export const useCompanyDate = () => useFormat().today();

/** A value once it has stopped changing, for searching as the user types. */
export function useSettled<Value>(value: Value, delayMs = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
