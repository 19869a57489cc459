import { number } from 'yup';
import { LIMITS } from '../api/limits';
import { readNumber } from './typed-number';

const whyNotANumber = ({ originalValue }: { originalValue: unknown }) =>
  (typeof originalValue === 'string' ? readNumber(originalValue).problem : undefined) ??
  'not_a_number';

/** A number with a fixed count of decimals. Forms may give it as typed text; JSON may not. */
function decimal(places: number, below: number) {
  const scale = 10 ** places;
  return number()
    .transform((value: unknown, typed: unknown) => {
      if (typeof typed !== 'string') return value;
      return typed.trim() === '' ? undefined : (readNumber(typed).value ?? NaN);
    })
    .typeError(whyNotANumber)
    .test('size', 'too_big', (value) => !value || Math.abs(value) < below)
    .test('decimals', 'too_many_decimals', (value) => {
      return !value || Math.round(value * scale) / scale === value;
    });
}

export const signedAmount = () => decimal(2, LIMITS.amount);
export const amountOrZero = () => signedAmount().min(0, 'negative');
export const positiveAmount = () => signedAmount().moreThan(0, 'not_positive');
export const ratePerKm = () => decimal(4, 1_000_000).min(0, 'negative');
export const kilometres = () => decimal(1, LIMITS.odometer).min(0, 'negative');

const between = (least: number, most: number) =>
  number().typeError('not_a_number').min(least, 'too_small').max(most, 'too_big');

export const wholeNumber = (least: number, most: number) =>
  between(least, most).integer('not_whole');
export const latitude = () => between(-90, 90);
export const longitude = () => between(-180, 180);
