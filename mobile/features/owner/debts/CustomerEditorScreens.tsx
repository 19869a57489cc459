import {
  amountOrZero,
  negate,
  phone,
  requiredText,
  shape,
  text,
  type Debtor,
} from '@tallyrun/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, TextField } from '@/components/form';
import { ActionBar, DetailHeader, Loaded, Screen, ScrollBody } from '@/components/ui';
import { useAddCustomer, useDebt, useUpdateCustomer } from '@/hooks/debts.hooks';
import { useDraftForm } from '@/hooks/form.hooks';
import { toast } from '@/stores/feedback.store';
import { goBack } from '@/utils/go-back';

const schema = shape({
  name: requiredText(),
  phone: phone().defined(),
  address: text().defined(),
  opening: amountOrZero(),
});

export function NewCustomerScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('debts.newCustomer')} />}>
      <CustomerForm />
    </Screen>
  );
}

export function EditCustomerScreen() {
  const { t } = useTranslation();
  const debt = useDebt(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen header={<DetailHeader title={t('debts.editContact')} />}>
      <Loaded read={debt}>{({ customer }) => <CustomerForm customer={customer} />}</Loaded>
    </Screen>
  );
}

function CustomerForm({ customer }: { customer?: Debtor }) {
  const { t } = useTranslation();
  const addCustomer = useAddCustomer();
  const updateCustomer = useUpdateCustomer();
  const { control, submit } = useDraftForm({
    name: `customer:${customer?.id ?? 'new'}`,
    schema,
    defaults: {
      name: customer?.name ?? '',
      phone: customer?.phone ?? '',
      address: customer?.address ?? '',
      opening: '',
      side: 'owes',
    },
  });

  const save = submit(async ({ opening = 0, ...contact }, origin) => {
    if (customer) {
      await updateCustomer(customer.id, contact, origin);
      goBack();
    } else {
      await addCustomer(contact, origin.values.side === 'owes' ? opening : negate(opening), origin);
      router.replace(`/customer/${origin.id}`);
    }
    toast(t('common.saved'));
  });

  return (
    <>
      <ScrollBody>
        <TextField
          control={control}
          name="name"
          label={t('debts.name')}
          icon="user"
          autoCapitalize="words"
          autoFocus={!customer}
        />
        <TextField
          control={control}
          name="phone"
          label={t('common.phone')}
          icon="phone"
          inputMode="tel"
          placeholder={t('common.optional')}
        />
        <TextField
          control={control}
          name="address"
          label={t('common.address')}
          icon="map-pin"
          placeholder={t('common.optional')}
        />
        {!customer && (
          <>
            <AmountField
              control={control}
              name="opening"
              label={t('debts.openingBalance')}
              hint={t('debts.openingHint')}
            />
            <ChoiceField
              control={control}
              name="side"
              as="segments"
              label={t('debts.openingSide')}
              options={[
                { value: 'owes', label: t('debts.theirDebt') },
                { value: 'credit', label: t('debts.theirCredit') },
              ]}
            />
          </>
        )}
      </ScrollBody>
      <ActionBar main={{ label: t('debts.saveCustomer'), icon: 'check-circle', onPress: save }} />
    </>
  );
}
