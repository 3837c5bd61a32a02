import { useController, type FieldValues } from 'react-hook-form';
import { useServices } from '~/hooks/useServices';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export interface TimeFieldProps<Draft extends FieldValues, Output> extends FieldProps<
  Draft,
  Output,
  number
> {
  formatClock: (minuteOfDay: number) => string;
}

/** Holds a time of day, in minutes since midnight. */
export function TimeField<Draft extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  formatClock,
}: TimeFieldProps<Draft, Output>) {
  const { TimePicker } = useServices().pickers;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <TimePicker
        label={label}
        value={field.value}
        valueText={formatClock(field.value)}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
