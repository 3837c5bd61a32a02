import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY_MS, HOUR_MS, parseIsoDate } from '~/lib/time';
import { nativeDevice } from '../device';
import { nativePickers } from '../nativePickers';

const { DatePicker, TimePicker } = nativePickers;

function moveIosPicker(label: string, offsetMs: number) {
  const picker = screen.getByLabelText(label);
  fireEvent(picker, 'change', { nativeEvent: { timestamp: picker.props.date + offsetMs } });
}

afterEach(() => jest.restoreAllMocks());

test('the iOS time picker reports minutes since midnight', () => {
  const onChange = jest.fn();
  render(<TimePicker label='From' value={0} valueText='00:00' onChange={onChange} />);
  moveIosPicker('From', 5.5 * HOUR_MS);
  expect(onChange).toHaveBeenCalledWith(330);
});

test('the iOS date picker reports a calendar date', () => {
  const onChange = jest.fn();
  const day = parseIsoDate('2027-03-27');
  render(
    <DatePicker
      label='Day'
      value={day}
      valueText=''
      minDay={day}
      maxDay={day + 7}
      onChange={onChange}
    />,
  );
  moveIosPicker('Day', 2 * DAY_MS);
  expect(onChange).toHaveBeenCalledWith(parseIsoDate('2027-03-29'));
});

test('on Android a button opens the dialog at the current time, in the phone’s clock format', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(nativeDevice, 'getCalendarPreferences')
    .mockReturnValue({ uses24HourClock: false, firstWeekday: 0 });
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  render(<TimePicker label='From' value={330} valueText='5:30am' onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'From, 5:30am' }));
  expect(openDialog.mock.lastCall?.[0]).toMatchObject({
    mode: 'time',
    is24Hour: false,
    timeZoneName: 'GMT',
    value: new Date('1970-01-02T05:30Z'),
  });
});
