import { takeTurns } from '@/utils/take-turns';

// A phone runs one copy of the app, so it takes turns only with itself, and hears from nobody.

export const inTurn = takeTurns();

export const onStorageChange: (listener: (key: string) => void) => () => void = () => () =>
  undefined;
