import { calls, negate, type Debtor } from '@tallyrun/contract';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, MethodField, NoteField } from '@/components/form';
import { ActionBar, DetailHeader, Loaded, Screen, ScrollBody } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useDebt, usePaymentBlock, useRecordPayment } from '@/hooks/debts.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';
import { amountTyped } from '@/utils/amount-typed';
import { BalanceAfter } from './BalanceAfter';

export function PaymentScreen() {
  const { t } = useTranslation();
  const debt = useDebt(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      header={<DetailHeader title={t('debts.recordPayment')} subtitle={debt.data?.customer.name} />}
    >
      <Loaded read={debt}>{({ customer }) => <PaymentForm customer={customer} />}</Loaded>
    </Screen>
  );
}

function PaymentForm({ customer }: { customer: Debtor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recordPayment = useRecordPayment();
  const block = usePaymentBlock();
  const { control, submit } = useDraftForm({
    name: `payment:${customer.id}`,
    schema: calls.recordPayment.body,
    defaults: {
      amount: customer.balance > 0 ? format.typedAmount(customer.balance) : '',
      method: 'cash',
      note: '',
    },
  });
  const paid = amountTyped(useWatch({ control, name: 'amount' }));

  const save = submit(async (payment, origin) => {
    await recordPayment(customer, payment, origin);
    toast(t('debts.paymentSaved'));
    goBack();
  });

  return (
    <>
      <ScrollBody>
        <AmountField
          control={control}
          name="amount"
          label={t('common.amount')}
          aside={
            customer.balance > 0 &&
            t('debts.owesAmount', { amount: format.money(customer.balance) })
          }
          large
          autoFocus
        />
        <MethodField control={control} name="method" />
        {paid !== undefined && <BalanceAfter customer={customer} change={negate(paid)} />}
        <NoteField control={control} name="note" />
      </ScrollBody>
      <ActionBar
        main={{
          label: t('debts.savePayment'),
          icon: 'check-circle',
          locked: block && t(`debts.locks.${block}`),
          onPress: save,
        }}
      />
    </>
  );
}
