import { METHODS } from '@tallyrun/contract';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui';
import type { FieldProps } from './FieldFrame';

/** Cash, card or transfer. It stands under an amount, and needs no label of its own. */
export function MethodField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  const { value, onChange } = useController(field).field;
  const options = METHODS.map((method) => ({ value: method, label: t(`money.methods.${method}`) }));
  return <Segments label={t('money.method')} options={options} value={value} onChange={onChange} />;
}
