import { DAY_MS, HOUR_MS, parseIsoDate } from '~/lib/time';
import { createTestConditions, METRIC_FORMATTER } from '~/test/conditions';
import { getDoubleHighWaterM } from '~/test/doubleHighWater';
import { describeHour } from '../describeHour';

function describeTestHour(hourIndex, replyOptions = {}, facing) {
  const conditions = createTestConditions({
    firstDay: parseIsoDate('2027-01-09'),
    dayCount: 1,
    // High water at 03:00 and 15:00, low water at 09:00 and 21:00.
    getHeightM: time => 6 + 5 * Math.sin((Math.PI * time) / (6 * HOUR_MS)),
    ...replyOptions,
  });
  const [day] = conditions.days;
  return describeHour({
    conditions,
    day,
    hour: day.hours[hourIndex],
    formatter: METRIC_FORMATTER,
    facing,
  });
}

test('the heading gives the hour, its light and the size of the tide', () => {
  expect(describeTestHour(16)).toMatchObject({ title: 'Sat 16:00', subtitle: 'Dusk · Springs' });
});

test('a range under 0.1 m is described in place of a size', () => {
  const getHeightM = time => 0.03 * Math.sin(time / (2 * HOUR_MS));
  expect(describeTestHour(12, { getHeightM }).subtitle).toBe('Daylight · Very little tide here');
});

test('the tide gives its height, its direction and the next turn', () => {
  expect(describeTestHour(12).stats[0]).toEqual({
    label: 'Tide rising',
    value: '6.0 m',
    detail: 'HW 15:00',
  });
});

test('a turn after the last day in reach is not revealed', () => {
  expect(describeTestHour(23).stats[0].detail).toBe('flood');
});

test.each([
  [0.5, '1005 hPa rising'],
  [-0.5, '995 hPa falling'],
  [0.2, '1002 hPa steady'],
])('pressure that changes by %d hPa an hour reads %p', (hpaPerHour, expectedText) => {
  const getWeather = time => ({ pressureHpa: 1000 + (hpaPerHour * (time % DAY_MS)) / HOUR_MS });
  expect(describeTestHour(10, { getWeather }).extras).toContain(expectedText);
});

test('a missing swell is a dash, and the hour says that it is rated on wind', () => {
  const { stats } = describeTestHour(12, { getWeather: () => ({ swellM: null }) });
  expect(stats).toContainEqual({ label: 'Swell', value: '–', detail: 'rated on wind' });
});

test('a west wind at a mark that faces west is onshore', () => {
  const { stats } = describeTestHour(12, { getWeather: () => ({ windDirDeg: 270 }) }, 'W');
  expect(stats.map(stat => stat.label)).toContain('Onshore');
});

test('days with no weather leave out its figures', () => {
  const conditions = createTestConditions({ firstDay: parseIsoDate('2027-01-09'), dayCount: 1 });
  const hours = conditions.days[0].hours.map(hour => ({ ...hour, weather: null }));
  const day = { ...conditions.days[0], hours };
  const context = {
    conditions: { ...conditions, days: [day], hasFlow: false },
    day,
    hour: hours[12],
    formatter: METRIC_FORMATTER,
  };
  expect(describeHour(context)).toMatchObject({
    stats: [{ label: expect.stringMatching(/^Tide/) }],
    extras: null,
  });
});

test('between the peaks of a double high water the tide is high', () => {
  expect(describeTestHour(6, { getHeightM: getDoubleHighWaterM }).stats[0].label).toBe('Tide high');
});

test('after the timeline’s last sunset, the sun has set', () => {
  expect(describeTestHour(23).sunStat).toEqual({ label: 'Sun', value: '16:00', detail: 'set' });
});
