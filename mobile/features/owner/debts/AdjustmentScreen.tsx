import { calls, negate, positiveAmount, type Debtor } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, FieldLink, TextField } from '@/components/form';
import { ActionBar, DetailHeader, Loaded, Screen, ScrollBody } from '@/components/ui';
import { BalanceAfter } from '@/features/common/debts/BalanceAfter';
import { useFormat } from '@/hooks/account.hooks';
import { useAdjustDebt, useDebt } from '@/hooks/debts.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { toast } from '@/stores/feedback.store';
import { amountTyped } from '@/utils/amount-typed';
import { goBack } from '@/utils/go-back';

// A phone's decimal keypad has no minus, so the direction is chosen apart from the amount.
const schema = calls.adjustDebt.body.shape({ amount: positiveAmount().required('required') });

export function AdjustmentScreen() {
  const { t } = useTranslation();
  const debt = useDebt(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      header={<DetailHeader title={t('debts.adjustTitle')} subtitle={debt.data?.customer.name} />}
    >
      <Loaded read={debt}>{({ customer }) => <AdjustmentForm customer={customer} />}</Loaded>
    </Screen>
  );
}

function AdjustmentForm({ customer }: { customer: Debtor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const adjust = useAdjustDebt();
  const { control, setValue, submit } = useDraftForm({
    name: `adjustment:${customer.id}`,
    schema,
    defaults: { direction: customer.balance > 0 ? 'lower' : 'raise', amount: '', reason: '' },
  });
  const [direction, typed] = useWatch({ control, name: ['direction', 'amount'] });
  const signed = (amount: number) => (direction === 'lower' ? negate(amount) : amount);
  const size = amountTyped(typed);

  const save = submit(async ({ amount, reason }, origin) => {
    await adjust(customer, { id: origin.id, amount: signed(amount), reason }, origin);
    toast(t('debts.adjusted'));
    goBack();
  });

  const writeOff = direction === 'lower' && customer.balance > 0 && (
    <FieldLink
      label={t('money.allOwed', { amount: format.money(customer.balance) })}
      onPress={() =>
        setValue('amount', format.typedAmount(customer.balance), { shouldValidate: true })
      }
    />
  );
  return (
    <>
      <ScrollBody>
        <ChoiceField
          control={control}
          name="direction"
          as="segments"
          label={t('debts.direction')}
          hint={t('debts.adjustHint')}
          options={[
            { value: 'lower', label: t('debts.lower') },
            { value: 'raise', label: t('debts.raise') },
          ]}
        />
        <AmountField
          control={control}
          name="amount"
          label={t('common.amount')}
          aside={writeOff}
          large
        />
        {size !== undefined && <BalanceAfter customer={customer} change={signed(size)} />}
        <TextField
          control={control}
          name="reason"
          label={t('money.reason')}
          placeholder={t('debts.reasonExample')}
          onEnter={save}
        />
      </ScrollBody>
      <ActionBar main={{ label: t('debts.saveAdjustment'), icon: 'check-circle', onPress: save }} />
    </>
  );
}
