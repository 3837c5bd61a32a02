import {
  createFormatter,
  describeForeignTimeZone,
  describeTimeZone,
  formatAge,
  formatDay,
} from '..';
import { DAY_MS, HOUR_MS, MINUTE_MS, parseIsoDate } from '../../time';

const metric = createFormatter({ units: 'metric', windUnit: 'kn', uses24HourClock: true });
const imperial = createFormatter({ units: 'imperial', windUnit: 'mph', uses24HourClock: false });

test.each([
  ['height', -0.12, '−0.1 m', '−0.4 ft'],
  ['height', -0.01, '0.0 m', '0.0 ft'],
  ['height', null, '–', '–'],
  ['wind', 5, '10 kn', '11 mph'],
  ['temperature', 0, '0°C', '32°F'],
  ['rain', 2.54, '2.5 mm', '0.10 in'],
  ['rain', 0.1, '0.1 mm', 'trace'],
  ['rain', 0, '0.0 mm', '0.00 in'],
  ['pressure', 1013.25, '1013 hPa', '29.92 inHg'],
  ['length', 61, '61 cm', '24 in'],
  ['weight', 1, '1.0 kg', '2.2 lb'],
])('a %s of %p is %p or %p', (quantity, value, expectedMetric, expectedImperial) => {
  expect([metric, imperial].map(formatter => formatter[quantity].format(value))).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

test.each([
  [0, '00:00', '12:00am'],
  [18 * 60 + 49, '18:49', '6:49pm'],
])('minute %i of the day is %p or %p', (minuteOfDay, expected24Hour, expected12Hour) => {
  expect([metric, imperial].map(formatter => formatter.formatClock(minuteOfDay))).toEqual([
    expected24Hour,
    expected12Hour,
  ]);
});

test('a day is formatted with its weekday', () => {
  expect(formatDay(parseIsoDate('2027-03-28'), 'full')).toBe('Sunday 28 March 2027');
});

test.each([
  [-5 * MINUTE_MS, 'just now'],
  [12 * MINUTE_MS, '12 minutes ago'],
  [1.9 * HOUR_MS, '1 hour ago'],
  [97 * HOUR_MS, '4 days ago'],
])('an age of %i ms is %p', (ageMs, expectedText) => {
  expect(formatAge(0, ageMs)).toBe(expectedText);
});

test.each([
  ['Australia/Sydney', 11, 'Sydney, UTC+11'],
  ['America/St_Johns', -3.5, 'St Johns, UTC−3:30'],
  ['Atlantic/Reykjavik', 0, 'Reykjavik, UTC'],
])('%s at %d hours is %p', (name, offsetHours, expectedText) => {
  const zone = { name, initialOffsetMs: offsetHours * HOUR_MS, transitions: [] };
  expect(describeTimeZone(zone, [{ start: 0, end: DAY_MS }])).toBe(`Times in ${expectedText}`);
});

test('a zone whose clock leaves the phone’s during the shown days is named', () => {
  const transitions = [{ time: HOUR_MS, offsetMs: HOUR_MS }];
  const zone = { name: 'Europe/London', initialOffsetMs: 0, transitions };
  const getPhoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  const note = describeForeignTimeZone(zone, [{ start: 0, end: DAY_MS }]);
  getPhoneOffset.mockRestore();
  expect(note).toBe('Times in London, UTC then UTC+1');
});
