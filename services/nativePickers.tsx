import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text, View } from 'react-native';
import { DAY_MS, MINUTE_MS, type EpochDay } from '~/lib/time';
import { nativeDevice } from './device';
import type { DatePickerProps, Pickers, TimePickerProps } from './pickers';

interface SystemPickerProps extends Pick<
  AndroidNativeProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'timeZoneName' | 'onValueChange'
> {
  label: string;
  valueText: string;
}

/** iOS draws a field of its own. Android has only a dialog, which this opens from a button. */
function SystemPicker({ label, valueText, ...options }: SystemPickerProps) {
  function openAndroidDialog() {
    const is24Hour = nativeDevice.getCalendarPreferences().uses24HourClock;
    DateTimePickerAndroid.open({ ...options, is24Hour });
  }

  if (Platform.OS === 'ios') {
    return (
      <View className='min-h-12 items-start justify-center'>
        <DateTimePicker {...options} display='compact' accessibilityLabel={label} />
      </View>
    );
  }
  return (
    <Pressable
      role='button'
      aria-label={`${label}, ${valueText}`}
      className='min-h-12 justify-center rounded-xl border border-outline bg-card px-3.5 active:bg-muted'
      onPress={openAndroidDialog}
    >
      <Text className='font-normal text-base text-foreground'>{valueText}</Text>
    </Pressable>
  );
}

/** Works in GMT, where no clock change skips or repeats a time. */
function TimePicker({ value, onChange, ...props }: TimePickerProps) {
  return (
    <SystemPicker
      {...props}
      mode='time'
      timeZoneName='GMT'
      value={new Date(DAY_MS + value * MINUTE_MS)}
      onValueChange={(_, date) => onChange(date.getUTCHours() * 60 + date.getUTCMinutes())}
    />
  );
}

function toPhoneNoon(day: EpochDay): Date {
  const date = new Date(day * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

function fromPhoneDate(date: Date): EpochDay {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Works in the phone's zone, so that the system calendar marks the right day as today. */
function DatePicker({ value, minDay, maxDay, onChange, ...props }: DatePickerProps) {
  return (
    <SystemPicker
      {...props}
      mode='date'
      value={toPhoneNoon(value)}
      minimumDate={toPhoneNoon(minDay)}
      maximumDate={toPhoneNoon(maxDay)}
      onValueChange={(_, date) => onChange(fromPhoneDate(date))}
    />
  );
}

export const nativePickers: Pickers = { TimePicker, DatePicker };
