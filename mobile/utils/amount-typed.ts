import { amountOrZero } from '@tallyrun/contract';

const amount = amountOrZero();

/** What an amount field holds, for a live line. Undefined while saving would refuse it. */
export const amountTyped = (typed: unknown) =>
  amount.isValidSync(typed) ? amount.cast(typed) : undefined;
