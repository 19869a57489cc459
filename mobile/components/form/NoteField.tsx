import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

export function NoteField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  return <TextField {...field} label={t('common.note')} placeholder={t('common.optional')} />;
}
