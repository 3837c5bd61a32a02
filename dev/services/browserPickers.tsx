import { useState, type ComponentProps } from 'react';
import { useTheme } from '~/hooks/useTheme';
import { formatMinuteOfDay } from '~/lib/format';
import { FONT_FAMILIES } from '~/lib/theme/fontFamilies';
import { DAY_MS, MINUTE_MS, toIsoDate } from '~/lib/time';
import type { DatePickerProps, Pickers, TimePickerProps } from '~/services/pickers';

interface PickerInputProps extends Pick<ComponentProps<'input'>, 'type' | 'min' | 'max'> {
  label: string;
  value: string;
  /** Called with the input's `valueAsNumber` whenever it holds a complete value. */
  onChange: (valueMs: number) => void;
}

function PickerInput({ label, value, onChange, ...props }: PickerInputProps) {
  const { palette } = useTheme();
  // A partly typed input reports an empty value. Writing `value` back would undo the typing.
  const [isIncomplete, setIsIncomplete] = useState(false);
  return (
    <input
      {...props}
      aria-label={label}
      value={isIncomplete ? '' : value}
      onBlur={() => setIsIncomplete(false)}
      onChange={({ target }) => {
        setIsIncomplete(target.value === '');
        if (target.value !== '') onChange(target.valueAsNumber);
      }}
      style={{
        minHeight: 48,
        padding: '0 6px 0 12px',
        border: `1px solid ${palette.outline}`,
        borderRadius: 12,
        background: palette.card,
        color: palette.foreground,
        font: `1rem ${FONT_FAMILIES.normal}`,
      }}
    />
  );
}

function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <PickerInput
      type='time'
      label={label}
      value={formatMinuteOfDay(value, 'HH:mm')}
      onChange={valueMs => onChange(valueMs / MINUTE_MS)}
    />
  );
}

function DatePicker({ label, value, minDay, maxDay, onChange }: DatePickerProps) {
  return (
    <PickerInput
      type='date'
      label={label}
      value={toIsoDate(value)}
      min={toIsoDate(minDay)}
      max={toIsoDate(maxDay)}
      onChange={valueMs => onChange(valueMs / DAY_MS)}
    />
  );
}

export const browserPickers: Pickers = { TimePicker, DatePicker };
