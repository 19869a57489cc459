import { calls } from '@tallyrun/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyField, deviceLocale, TextField, TimezoneField } from '@/components/form';
import { ActionBar, ScrollBody } from '@/components/ui';
import { useAccountActions } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';

export function CreateCompanyForm({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const account = useAccountActions();
  const { control, submit } = useDraftForm({
    name: 'create-company',
    schema: calls.createCompany.body,
    defaults: { name: '', ownerName: '', ...deviceLocale() },
  });
  return (
    <>
      <ScrollBody>
        {children}
        <TextField
          control={control}
          name="name"
          label={t('onboarding.companyName')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <TextField
          control={control}
          name="ownerName"
          label={t('onboarding.yourName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <CurrencyField control={control} name="currency" hint={t('onboarding.currencyHint')} />
        <TimezoneField control={control} name="timezone" hint={t('onboarding.timezoneHint')} />
      </ScrollBody>
      <ActionBar
        main={{
          label: t('onboarding.createAction'),
          onPress: submit((company) => account.createCompany(company)),
        }}
      />
    </>
  );
}
