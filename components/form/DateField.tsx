import { useController, type FieldValues } from 'react-hook-form';
import { useServices } from '~/hooks/useServices';
import { formatDay } from '~/lib/format';
import type { EpochDay } from '~/lib/time';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

export interface DateFieldProps<Draft extends FieldValues, Output> extends FieldProps<
  Draft,
  Output,
  EpochDay
> {
  minDay: EpochDay;
  maxDay: EpochDay;
  /** Called after the field has taken the picked day. */
  onPick?: (day: EpochDay) => void;
}

export function DateField<Draft extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onPick,
  ...limits
}: DateFieldProps<Draft, Output>) {
  const { DatePicker } = useServices().pickers;
  const { field, fieldState } = useController({ control, name });

  function handleChange(day: EpochDay) {
    field.onChange(day);
    onPick?.(day);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DatePicker
        label={label}
        value={field.value}
        valueText={formatDay(field.value, 'full')}
        onChange={handleChange}
        {...limits}
      />
    </FieldFrame>
  );
}
