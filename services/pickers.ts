import type { ComponentType } from 'react';
import type { EpochDay } from '~/lib/time';

interface PickerProps<Value> {
  /** The accessible name. */
  label: string;
  value: Value;
  /** `value` in words, for a platform whose picker has no field of its own. */
  valueText: string;
  onChange: (value: Value) => void;
}

/** The value is in minutes since midnight. It has no date or time zone. */
export type TimePickerProps = PickerProps<number>;

export interface DatePickerProps extends PickerProps<EpochDay> {
  minDay: EpochDay;
  maxDay: EpochDay;
}

export interface Pickers {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
