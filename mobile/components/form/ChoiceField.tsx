import { useController, type FieldValues } from 'react-hook-form';
import { Chips, ChoiceCards, Segments, type Option } from '@/components/ui';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Select } from './Select';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  as: 'segments' | 'chips' | 'cards' | 'sheet';
  options: readonly Option<string>[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  as,
  options,
  ...frame
}: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const chooser = {
    label: frame.label,
    options,
    value: field.value as string,
    onChange: field.onChange,
  };
  const { error } = fieldState;
  return (
    <FieldFrame
      {...frame}
      error={error?.type === 'required' ? { ...error, type: 'not_allowed' } : error}
    >
      {as === 'segments' && <Segments {...chooser} />}
      {as === 'chips' && <Chips wrap {...chooser} />}
      {as === 'cards' && <ChoiceCards {...chooser} />}
      {as === 'sheet' && <Select invalid={fieldState.invalid} {...chooser} />}
    </FieldFrame>
  );
}
