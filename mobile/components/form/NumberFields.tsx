import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';
import { TextField, type TextFieldProps } from './TextField';

/** Its value is the typed text. The schema reads it as a number, and `amountTyped` does so for a live line. */
export function NumberField<Values extends FieldValues>({
  unit,
  ...field
}: TextFieldProps<Values> & { unit?: string }) {
  const after = unit !== undefined && (
    <Text color="muted" style={styles.unit}>
      {unit}
    </Text>
  );
  return (
    <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus after={after} {...field} />
  );
}

export function AmountField<Values extends FieldValues>(field: TextFieldProps<Values>) {
  const { currencySign, signComesLast, typedAmount } = useFormat();
  const sign = (
    <Text
      aria-hidden
      variant={field.large ? 'title' : 'large'}
      color={field.large ? 'strong' : 'muted'}
      style={signComesLast ? styles.unit : styles.leadingSign}
    >
      {currencySign}
    </Text>
  );
  const placed = signComesLast ? { after: sign } : { before: sign };
  return <NumberField {...placed} placeholder={typedAmount(0)} {...field} />;
}

const styles = StyleSheet.create({ unit: { marginRight: 14 }, leadingSign: { marginRight: -6 } });
