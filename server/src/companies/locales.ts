import type { Answer, Language } from '@tallyrun/contract';
import { IANAZone } from 'luxon';
import { invalid } from '../http/refusal';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

/** These lists belong to the runtime, so the server's own decide, not the phone's. */
export function checkLocale({
  currency,
  timezone,
}: {
  currency?: string;
  timezone?: string;
}): void {
  if (currency !== undefined && !CURRENCIES.has(currency))
    throw invalid({ currency: 'not_allowed' });
  if (timezone !== undefined && !IANAZone.isValidZone(timezone))
    throw invalid({ timezone: 'not_allowed' });
}

export function listLocales(language: Language = 'en'): Answer<'getLocales'> {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return {
    currencies: [...CURRENCIES].map((code) => ({ code, name: names.of(code) ?? code })),
    timezones: Intl.supportedValuesOf('timeZone'),
  };
}
