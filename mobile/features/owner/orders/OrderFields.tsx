import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { AddressField } from '@/components/map';
import { PriceFields } from '@/components/orders/PriceFields';
import { ScrollBody } from '@/components/ui';
import { CustomerFields } from './CustomerFields';
import type { OrderValues } from './order-form';

interface OrderFieldsProps {
  control: Control<OrderValues>;
  /** Further fields, before the optional ones. */
  children?: ReactNode;
}

export function OrderFields({ control, children }: OrderFieldsProps) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <CustomerFields control={control} />
      <AddressField control={control} name="address" pinName="pin" label={t('common.address')} />
      <PriceFields
        control={control}
        toCollect="amountToCollect"
        fee="courierFee"
        hint={t('orderEditor.prepaidHint')}
      />
      <TextField
        control={control}
        name="items"
        label={t('orderEditor.items')}
        placeholder={t('orderEditor.itemsHint')}
        icon="package"
      />
      {children}
      <TextField
        control={control}
        name="note"
        label={t('orderEditor.note')}
        placeholder={t('orderEditor.noteHint')}
        multiline
      />
      <TextField
        control={control}
        name="reference"
        label={t('orderEditor.reference')}
        placeholder={t('common.optional')}
        autoCorrect={false}
      />
    </ScrollBody>
  );
}
