import type { Debtor } from '@tallyrun/contract';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, TextField } from '@/components/form';
import { Avatar, IconButton, Pill, Row, RowGroup } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { useCustomersLike } from '@/hooks/orders.hooks';
import { dotted } from '@/utils/format';
import type { OrderValues } from './order-form';

/** An existing customer, suggested as their name or phone is typed, or else a new one. */
export function CustomerFields({ control }: { control: Control<OrderValues> }) {
  const { t } = useTranslation();
  const { value: known, onChange: setKnown } = useController({ control, name: 'known' }).field;
  const { value: address, onChange: setAddress } = useController({
    control,
    name: 'address',
  }).field;
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const [typingIn, setTypingIn] = useState<'name' | 'phone'>();

  function choose(customer: Debtor) {
    setKnown({ id: customer.id, name: customer.name, phone: customer.phone });
    if (address.trim() === '') setAddress(customer.address);
  }

  if (known) {
    return (
      <FieldFrame label={t('common.customer')}>
        <RowGroup>
          <Row
            picture={<Avatar name={known.name} />}
            title={known.name}
            detail={known.phone}
            control={
              <IconButton
                icon="x"
                label={t('orderEditor.otherCustomer')}
                onPress={() => setKnown(null)}
              />
            }
          />
        </RowGroup>
      </FieldFrame>
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.customer')}
        placeholder={t('orderEditor.customerHint')}
        icon="user"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => setTypingIn('name')}
      />
      {typingIn === 'name' && <Suggestions typed={name} onChoose={choose} />}
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        placeholder={t('common.optional')}
        icon="phone"
        inputMode="tel"
        autoComplete="off"
        onFocus={() => setTypingIn('phone')}
      />
      {typingIn === 'phone' && <Suggestions typed={phone} onChoose={choose} />}
    </>
  );
}

function Suggestions({ typed, onChoose }: { typed: string; onChoose: (customer: Debtor) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const customers = useCustomersLike(typed);
  if (customers.length === 0) return null;
  return (
    <RowGroup>
      {customers.map((customer) => (
        <Row
          key={customer.id}
          picture={<Avatar name={customer.name} />}
          title={customer.name}
          detail={dotted(customer.address, customer.phone)}
          pill={
            customer.balance > 0 && (
              <Pill
                tone="warning"
                label={t('debts.owesAmount', { amount: format.money(customer.balance) })}
              />
            )
          }
          chevron={false}
          onPress={() => onChoose(customer)}
        />
      ))}
    </RowGroup>
  );
}
