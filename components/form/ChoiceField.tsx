import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceGroup, type Choice } from '~/components/ui';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export interface ChoiceFieldProps<Draft extends FieldValues, Output> extends FieldProps<
  Draft,
  Output,
  string
> {
  choices: readonly Choice<string>[];
}

export function ChoiceField<Draft extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  choices,
}: ChoiceFieldProps<Draft, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceGroup<string>
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
