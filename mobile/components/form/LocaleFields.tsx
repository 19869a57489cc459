import { getCalendars, getLocales } from 'expo-localization';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocales } from '@/hooks/account.hooks';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldFrame';

type LocaleFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

/** Browsers do not tell the currency, so there it starts out unchosen. */
export const deviceLocale = () => ({
  currency: getLocales()[0].currencyCode ?? '',
  timezone: getCalendars()[0].timeZone ?? '',
});

const distinct = (values: string[]) => [...new Set(values)].filter((value) => value !== '');

export function CurrencyField<Values extends FieldValues>(field: LocaleFieldProps<Values>) {
  const { t } = useTranslation();
  const currencies = [...(useLocales().data?.currencies ?? [])];
  const names = new Map(
    currencies.sort((a, b) => a.name.localeCompare(b.name)).map(({ code, name }) => [code, name]),
  );
  const chosen: string = useWatch(field);
  const options = distinct([
    deviceLocale().currency,
    chosen,
    'EUR',
    'USD',
    'GBP',
    ...names.keys(),
  ]).map((code) => ({
    value: code,
    label: names.get(code)?.replace(/^./, (initial) => initial.toUpperCase()) ?? code,
    detail: code,
  }));
  return <ChoiceField {...field} as="sheet" label={t('onboarding.currency')} options={options} />;
}

export function TimezoneField<Values extends FieldValues>(field: LocaleFieldProps<Values>) {
  const { t } = useTranslation();
  const zones = useLocales().data?.timezones ?? [];
  const chosen: string = useWatch(field);
  const options = distinct([deviceLocale().timezone, chosen, ...zones]).map((zone) => {
    const [city = zone, ...regions] = zone.replaceAll('_', ' ').split('/').reverse();
    return { value: zone, label: city, detail: regions.join(', ') };
  });
  return <ChoiceField {...field} as="sheet" label={t('onboarding.timezone')} options={options} />;
}
