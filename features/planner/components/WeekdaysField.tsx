import { useController, type Control } from 'react-hook-form';
import { FieldFrame } from '~/components/form';
import { MultiChoiceGroup } from '~/components/ui';
import { useFirstWeekday } from '../hooks/useFirstWeekday';
import type { WindowDraft } from '../model/fishingWindow';
import { listWeekdays } from '../util/calendar';
import { formatWeekday } from '../util/describeWindow';

const LABEL = 'Days';

export function WeekdaysField({ control }: { control: Control<WindowDraft> }) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const choices = listWeekdays(useFirstWeekday()).map(weekday => ({
    value: String(weekday),
    label: formatWeekday(weekday),
  }));
  return (
    <FieldFrame label={LABEL} error={fieldState.error?.message}>
      <MultiChoiceGroup
        isCompact
        label={LABEL}
        choices={choices}
        value={field.value.map(String)}
        onChange={values => field.onChange(values.map(Number))}
      />
    </FieldFrame>
  );
}
