import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField, TextField } from '@/components/form';
import { AddressField } from '@/components/map';
import { FILL, Inline, ScrollBody } from '@/components/ui';
import { SPACE } from '@/constants/theme';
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
      <AddressField
        control={control}
        name="address"
        pinName="pin"
        label={t('orderEditor.address')}
      />
      <Inline gap={SPACE.gap} style={styles.amounts}>
        <View style={FILL}>
          <AmountField
            control={control}
            name="amountToCollect"
            label={t('order.toCollect')}
            hint={t('orderEditor.prepaidHint')}
            placeholder=""
          />
        </View>
        <View style={FILL}>
          <AmountField
            control={control}
            name="courierFee"
            label={t('order.courierFee')}
            placeholder=""
          />
        </View>
      </Inline>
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

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-start' } });
