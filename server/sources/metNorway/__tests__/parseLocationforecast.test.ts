import { HOUR_MS, toIsoInstant } from '~/lib/time';
import { listForecastHours } from '~/server/forecast/forecastHours';
import { parseLocationforecast } from '../parseLocationforecast';

const MIDNIGHT = Date.parse('2027-01-08T00:00Z');

function buildStep(hour, details, periods = {}) {
  return {
    time: toIsoInstant(MIDNIGHT + hour * HOUR_MS),
    data: { instant: { details }, ...periods },
  };
}

const timeseries = [
  buildStep(
    5,
    { wind_speed: 3, wind_speed_of_gust: 6 },
    {
      next_1_hours: { details: { precipitation_amount: 0.4 } },
      next_6_hours: { details: { precipitation_amount: 9 } },
    },
  ),
  buildStep(
    6,
    { wind_speed: 4, wind_speed_of_gust: 7, wind_from_direction: 350 },
    {
      next_6_hours: { details: { precipitation_amount: 3, probability_of_precipitation: 70 } },
    },
  ),
  buildStep(12, { wind_speed: 10, wind_from_direction: 50 }),
];

const fields = parseLocationforecast({ properties: { timeseries } });
const hours = listForecastHours(fields, { start: MIDNIGHT, end: MIDNIGHT + 14 * HOUR_MS });

test('takes rain from the hour that follows a step', () => {
  expect(hours[5]).toMatchObject({ windMs: 3, gustMs: 6, rainMm: 0.4, rainProbPct: null });
});

test('interpolates wind between six-hourly steps, by the shorter arc', () => {
  expect(hours[9]).toMatchObject({ windMs: 7, windDirDeg: 20 });
});

test('spreads a six-hour rain total over its hours', () => {
  expect(hours.slice(6, 13).map(hour => hour.rainMm)).toEqual([...Array(6).fill(0.5), null]);
});

test('does not invent gusts after the last step that has one', () => {
  expect([hours[6].gustMs, hours[7].gustMs]).toEqual([7, null]);
});

test('has no values before the first step or after the last', () => {
  expect([hours[4].windMs, hours[12].windMs, hours[13].windMs]).toEqual([null, 10, null]);
});

test('rejects an empty series', () => {
  expect(() => parseLocationforecast({ properties: { timeseries: [] } })).toThrow();
});
