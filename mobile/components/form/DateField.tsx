import { useController, type FieldValues } from 'react-hook-form';
import { DateInput } from './DateInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function DateField<Values extends FieldValues>({
  control,
  name,
  optional,
  ...frame
}: FieldProps<Values> & { optional?: boolean }) {
  const {
    field: { value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={error}>
      <DateInput
        label={frame.label}
        value={value}
        onChange={onChange}
        optional={optional}
        invalid={invalid}
      />
    </FieldFrame>
  );
}
