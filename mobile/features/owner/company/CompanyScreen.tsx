import { calls, pinOf } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { AmountField, CurrencyField, TextField, TimezoneField } from '@/components/form';
import { AddressField } from '@/components/map/AddressField';
import { ActionBar, DetailHeader, Row, RowGroup, Screen, ScrollBody } from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { useCurrencyIsFree, useUpdateCompany } from '@/hooks/settings.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

export function CompanyScreen() {
  const { t } = useTranslation();
  const { company, format } = useWorkplace();
  const updateCompany = useUpdateCompany();
  const currencyIsFree = useCurrencyIsFree();
  const { control, setError, submit } = useDraftForm({
    name: 'company',
    schema: calls.updateCompany.body,
    defaults: {
      name: company.name,
      currency: company.currency,
      timezone: company.timezone,
      dailyGoal: company.dailyGoal > 0 ? format.typedAmount(company.dailyGoal) : '',
      address: company.base?.address ?? '',
      pin: company.base && pinOf(company.base),
    },
  });

  const save = submit(async ({ dailyGoal = 0, ...details }, origin) => {
    const { pin } = origin.values;
    const address = origin.values.address.trim();
    if (address && !pin) {
      setError('address', { message: t('company.baseNeedsPin') });
      return false;
    }
    await updateCompany(
      { ...details, dailyGoal, base: pin && { ...pin, address: address || company.name } },
      origin,
    );
    toast(t('common.saved'));
    goBack();
  });

  return (
    <Screen header={<DetailHeader title={t('company.title')} />}>
      <ScrollBody>
        <TextField
          control={control}
          name="name"
          label={t('onboarding.companyName')}
          autoCapitalize="words"
        />
        <AmountField
          control={control}
          name="dailyGoal"
          label={t('company.dailyGoal')}
          hint={t('company.dailyGoalHint')}
        />
        <TimezoneField control={control} name="timezone" hint={t('onboarding.timezoneHint')} />
        <AddressField
          control={control}
          name="address"
          pinName="pin"
          label={t('company.base')}
          hint={t('company.baseHint')}
          placeholder={t('common.optional')}
        />
        {currencyIsFree ? (
          <CurrencyField control={control} name="currency" hint={t('onboarding.currencyHint')} />
        ) : (
          <RowGroup>
            <Row
              icon="lock"
              tone="neutral"
              title={t('onboarding.currency')}
              detail={t('onboarding.currencyHint')}
              value={company.currency}
            />
          </RowGroup>
        )}
      </ScrollBody>
      <ActionBar main={{ label: t('common.save'), icon: 'check-circle', onPress: save }} />
    </Screen>
  );
}
