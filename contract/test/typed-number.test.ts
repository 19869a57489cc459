import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountOrZero, readNumber } from '../src';

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  ['1.234,50', 1234.5],
  ['1,234.50', 1234.5],
  ['1.234.567', 1_234_567],
  [' € 12,5 ', 12.5],
  ['R$ 7', 7],
  ['12,-', 12],
  [',5', 0.5],
  ['0,125', 0.125],
  ['−15 €', -15],
  ['-0', 0],
  ['１２．５', 12.5],
])('%s reads as %d', (typed, value) => {
  expect(readNumber(typed)).toEqual({ value });
});

test.each(['1.234', '1,234', '$12,500'])(
  '%s can be read two ways, so it is not guessed',
  (typed) => {
    expect(readNumber(typed)).toEqual({ problem: 'ambiguous_number' });
  },
);

test.each(['', '.', 'ten', '1e3', '0x10', 'Infinity', '1,2,3', '1,234,56', '12 50', '--1'])(
  '"%s" is not a number',
  (typed) => {
    expect(readNumber(typed)).toEqual({ problem: 'not_a_number' });
  },
);

test.each(['en', 'de', 'es', 'fr', 'de-CH', 'en-IN'])(
  'any amount as %s writes it reads back',
  (locale) => {
    const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    const field = amountOrZero();
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 14n - 1n), (cents) => {
        const amount = Number(cents) / 100;
        expect(field.validateSync(format(amount))).toBe(amount);
      }),
      { seed: 1 },
    );
  },
);

test('a third decimal is refused, not rounded', () => {
  expect(() => amountOrZero().validateSync('0,125')).toThrow('too_many_decimals');
});
