import { useController, type FieldValues } from 'react-hook-form';
import { InputBox, type InputBoxProps } from '@/components/ui';
import { useAction, type Action } from '@/hooks/action.hooks';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  InputBoxProps & {
    /** What the keyboard's enter key does. */
    onEnter?: Action;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  aside,
  hint,
  problems,
  onEnter,
  ...input
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { run } = useAction(onEnter);
  return (
    <FieldFrame label={label} aside={aside} hint={hint} problems={problems} error={error}>
      <InputBox
        ref={ref}
        aria-label={label}
        invalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={run}
        {...input}
      />
    </FieldFrame>
  );
}
