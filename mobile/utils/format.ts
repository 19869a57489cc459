import { currencyDecimals } from '@tallyrun/contract';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

interface FormatSettings {
  locale: string;
  currency: string;
  timezone: string;
  /** What "today" means. A new date makes a new format, so every screen is worded again at midnight. */
  companyDate: string;
  t: TFunction;
}

const MINUS = '−';

function numberFormats({ locale, currency, t }: FormatSettings) {
  const decimals = currencyDecimals(currency);
  const inCurrency = (most: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: Math.max(decimals, most),
    });
  const [exact, rate] = [inCurrency(2), inCurrency(4)];
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const decimalMark = plain.format(1.5).charAt(1);
  const money = (amount: number) => (amount < 0 ? MINUS : '') + exact.format(Math.abs(amount));
  const km = (distance: number) => t('units.km', { value: plain.format(distance) });
  /** A reading as the text that a field starts with. Three decimals get a fourth, or they could be thousands. */
  const typedNumber = (value?: number | null) =>
    String(value ?? '')
      .replace(/\.\d{3}$/, '$&0')
      .replace('.', decimalMark);

  return {
    money,
    signedMoney: (amount: number) => (amount > 0 ? '+' : '') + money(amount),
    rate: (perKm: number) => rate.format(perKm),
    currencySign: exact.format(0).replace(/\s*0(?:[.,]0+)?\s*/, ''),
    signComesLast: exact.format(0).startsWith('0'),
    number: (value: number) => plain.format(value),
    km,
    distance: (meters: number) =>
      meters < 995 ? t('units.meters', { value: Math.round(meters / 10) * 10 }) : km(meters / 1000),
    /** An amount as the text that a field starts with. Without one the field is blank. */
    typedAmount: (amount?: number | null) =>
      amount
        ?.toFixed(Number.isInteger(amount) ? Math.min(decimals, 2) : 2)
        .replace('.', decimalMark) ?? '',
    typedNumber,
    /** A rate shows both places of its cents, and any further ones that it has. */
    typedRate: (perKm?: number) => typedNumber(perKm).replace(/\D\d$/, '$&0'),
  };
}

/** An older Android throws on a zone's new name, and every system still knows the former one. */
const FORMER_NAMES: Partial<Record<string, string>> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const formatIn = (zone: string, locale: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, { ...options, timeZone: FORMER_NAMES[zone] ?? zone });

/** Gives the date, `YYYY-MM-DD`, of an instant in a timezone. A date stays as it is. */
export function datesIn(timeZone: string) {
  const numeric = formatIn(timeZone, 'en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (when: string) =>
    when.includes('T')
      ? numeric.format(new Date(when)).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2')
      : when;
}

function timeFormats({ locale, timezone: timeZone, companyDate, t }: FormatSettings) {
  const clock = formatIn(timeZone, locale, { timeStyle: 'short' });
  const dateOf = datesIn(timeZone);
  const calendar = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (when: string) => format.format(new Date(dateOf(when)));
  };
  const today = () => companyDate;
  const date = calendar({ day: 'numeric', month: 'short', year: 'numeric' });
  const weekday = calendar({ weekday: 'short', day: 'numeric', month: 'short' });
  const daysUntil = (when: string) => dayjs(dateOf(when)).diff(today(), 'day');
  const time = (instant: string) => clock.format(new Date(instant));

  function day(when: string): string {
    const ahead = daysUntil(when);
    if (ahead === 0) return t('units.today');
    if (ahead === -1) return t('units.yesterday');
    return Math.abs(ahead) < 180 ? weekday(when) : date(when);
  }

  function duration(seconds: number): string {
    const minutes = Math.max(1, Math.round(seconds / 60));
    return minutes < 60
      ? t('units.minutes', { minutes })
      : t('units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  }

  function ago(instant: string, now: string): string {
    const seconds = (Date.parse(now) - Date.parse(instant)) / 1000;
    if (seconds < 60) return t('units.justNow');
    return t('units.ago', {
      time:
        seconds < 86_400
          ? duration(seconds)
          : t('units.days', { count: Math.floor(seconds / 86_400) }),
    });
  }

  return {
    dateOf,
    today,
    daysUntil,
    time,
    date,
    dates: (from: string, to: string) => [...new Set([from, to])].map(date).join(' – '),
    day,
    shortDate: calendar({ day: 'numeric', month: 'short' }),
    month: calendar({ month: 'short' }),
    monthAndYear: calendar({ month: 'short', year: 'numeric' }),
    /** The time alone for today, and with its day otherwise. */
    moment: (instant: string) =>
      daysUntil(instant) === 0 ? time(instant) : `${day(instant)}, ${time(instant)}`,
    duration,
    ago,
  };
}

/** Money in the company's currency and times on the company's clock, in the user's language. */
export const createFormat = (settings: FormatSettings) => ({
  ...numberFormats(settings),
  ...timeFormats(settings),
});

export type Format = ReturnType<typeof createFormat>;

type Words = string | false | null | undefined;

/** Joins the parts of a detail line, leaving out those that are absent. */
export const dotted = (...parts: Words[]) => parts.filter(Boolean).join(' · ');

/** A long email then wraps before a dot or the @, and not inside a word. */
export const wrappable = (identity: string) => identity.replace(/[.@]/g, '\u200B$&');

/** Joins the sentences that apply into one message. */
export const sentences = (...parts: Words[]) => parts.filter(Boolean).join(' ');
