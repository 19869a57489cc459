import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '@/components/form';
import { FILL, Inline } from '@/components/ui';
import { SPACE } from '@/constants/theme';

interface PriceFieldsProps<Values extends object> {
  control: Control<Values>;
  toCollect: Path<Values>;
  fee: Path<Values>;
  /** Under the amount to collect. */
  hint?: string;
}

/** Both must be typed, so neither shows a 0 that could pass for a value. */
export function PriceFields<Values extends object>({
  control,
  toCollect,
  fee,
  hint,
}: PriceFieldsProps<Values>) {
  const { t } = useTranslation();
  return (
    <Inline gap={SPACE.gap} style={styles.pair}>
      <View style={FILL}>
        <AmountField
          control={control}
          name={toCollect}
          label={t('order.toCollect')}
          hint={hint}
          placeholder=""
        />
      </View>
      <View style={FILL}>
        <AmountField control={control} name={fee} label={t('order.courierFee')} placeholder="" />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
