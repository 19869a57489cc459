type NumberReading =
  | { value: number; problem?: undefined }
  | { value?: undefined; problem: 'not_a_number' | 'ambiguous_number' };

// Far more than any amount needs. The patterns below are slow on a page of spaces.
const LONGEST = 64;
const CURRENCY_SIGN = /^[A-Z]{0,3}\p{Sc}\s*|\s*\p{Sc}$/u;
const MINUS = /^[-−]\s*/;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*|-))?$/;
// Groups of two are how lakhs and crores are written.
const GROUPED = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*|-))?$/;

/**
 * Reads a number as people type it in any locale: `12,50`, `12.50`, `1.234,50`, `€1,234.50`.
 * `1.234` is a thousand in one country and a little over one in the next, so it is never guessed.
 */
export function readNumber(typed: string): NumberReading {
  if (typed.trim().length > LONGEST) return { problem: 'not_a_number' };
  const text = typed.normalize('NFKC').trim().replace(CURRENCY_SIGN, '');
  const digits = text.replace(MINUS, '').replace(CURRENCY_SIGN, '');
  if (AMBIGUOUS.test(digits)) return { problem: 'ambiguous_number' };

  const parts = /\d/.test(digits) ? (PLAIN.exec(digits) ?? GROUPED.exec(digits)) : null;
  if (!parts) return { problem: 'not_a_number' };

  const onlyDigits = (part = '') => part.replace(/\D/g, '');
  const size = Number(`0${onlyDigits(parts[1])}.${onlyDigits(parts.at(-1))}0`);
  return { value: MINUS.test(text) && size > 0 ? -size : size };
}
