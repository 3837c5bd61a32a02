import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '~/components/ui';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export interface TextFieldProps<Draft extends FieldValues, Output>
  extends
    FieldProps<Draft, Output, string>,
    Omit<InputProps, 'value' | 'onChangeText' | 'onBlur'> {}

export function TextField<Draft extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Draft, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message}
        isInvalid={invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
