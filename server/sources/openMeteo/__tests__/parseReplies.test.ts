import { HOUR_MS } from '~/lib/time';
import { listForecastHours } from '~/server/forecast/forecastHours';
import { parseForecast } from '../parseForecast';
import { parseMarine } from '../parseMarine';

const START = Date.parse('2027-01-08T00:00Z');

function buildReply(columns, units = {}) {
  const time = [START / 1000, (START + HOUR_MS) / 1000];
  return { utc_offset_seconds: 0, hourly_units: units, hourly: { time, ...columns } };
}

function readHours(parseReply, reply) {
  return listForecastHours(parseReply(reply), { start: START, end: START + 2 * HOUR_MS });
}

describe('parseForecast', () => {
  test('moves rain, its probability and gusts back to the hour that they cover', () => {
    const reply = buildReply({
      wind_speed_10m: [3, 4],
      wind_gusts_10m: [5, 6],
      precipitation: [0, 1.5],
      precipitation_probability: [10, 80],
    });
    expect(readHours(parseForecast, reply)).toMatchObject([
      { windMs: 3, gustMs: 6, rainMm: 1.5, rainProbPct: 80 },
      { windMs: 4, gustMs: null, rainMm: null, rainProbPct: null },
    ]);
  });

  test.each([
    ['wind_speed_10m', 18, 'km/h', { windMs: 5 }],
    ['wind_speed_10m', 10, 'mp/h', { windMs: 4.47 }],
    ['wind_speed_10m', 18, 'kn', { windMs: 9.26 }],
    ['windspeed_10m', 5, 'm/s', { windMs: 5 }],
    ['temperature_2m', 50, '°F', { tempC: 10 }],
    ['precipitation', 0.1, 'inch', { rainMm: 2.54 }],
    ['wind_direction_10m', 360, '°', { windDirDeg: 360 }],
    ['wind_speed_10m', 0, 'm/s', { windMs: 0 }],
    ['wind_speed_10m', -999, 'm/s', { windMs: null }],
    ['cloud_cover', 250, '%', { cloudPct: null }],
  ])('reads %s of %d %s as %j', (key, value, unit, expected) => {
    const reply = buildReply({ [key]: [value, value] }, { [key]: unit });
    expect(readHours(parseForecast, reply)[0]).toMatchObject(expected);
  });

  test('converts local ISO times to UTC', () => {
    const hourly = { time: ['2027-01-07T19:00', '2027-01-07T20:00'], temperature_2m: [1, 2] };
    expect(readHours(parseForecast, { utc_offset_seconds: -18_000, hourly })[0].tempC).toBe(1);
  });

  test('does not shift Unix times by the UTC offset', () => {
    const reply = { ...buildReply({ temperature_2m: [1, 2] }), utc_offset_seconds: 3600 };
    expect(readHours(parseForecast, reply)[0].tempC).toBe(1);
  });

  test('does not fill missing rain with its probability', () => {
    const reply = buildReply({ precipitation: [null, null], precipitation_probability: [40, 40] });
    expect(readHours(parseForecast, reply)[0].rainMm).toBeNull();
  });

  test.each([
    ['an error object', { error: true, reason: 'No data' }],
    ['times that are not hourly', { hourly: { time: [0, 7200] } }],
    ['times that are not dates', { hourly: { time: ['soon'] } }],
    ['text for a value', buildReply({ wind_speed_10m: ['3', '4'] })],
  ])('rejects %s', (_, body) => {
    expect(() => parseForecast(body)).toThrow();
  });
});

describe('parseMarine', () => {
  test('takes the combined sea and not the swell component', () => {
    const reply = buildReply({ swell_wave_height: [0.26, 0.26], wave_height: [2.9, 2.9] });
    expect(readHours(parseMarine, reply)[0].swellM).toBe(2.9);
  });

  test("fills best_match's null tail from ECMWF before GFS", () => {
    const reply = buildReply({
      wave_height_ncep_gfswave025: [3, 3],
      wave_height_ecmwf_wam: [2, 2],
      wave_period_ecmwf_wam: [9, 9],
      wave_height_marine_best_match: [1, null],
      wave_period_marine_best_match: [6, null],
    });
    expect(readHours(parseMarine, reply)).toMatchObject([
      { swellM: 1, swellPeriodS: 6 },
      { swellM: 2, swellPeriodS: 9 },
    ]);
  });

  test("treats GFS's coastal zeros as missing", () => {
    const reply = buildReply({
      wave_height_marine_best_match: [2, null],
      wave_height_ncep_gfswave025: [0, 0],
      wave_period_ncep_gfswave025: [0, 0],
      wave_direction_ncep_gfswave025: [0, 0],
    });
    expect(readHours(parseMarine, reply)[1]).toMatchObject({
      swellM: null,
      swellPeriodS: null,
      swellDirDeg: null,
    });
  });

  test('keeps a flat sea that has a period', () => {
    const reply = buildReply({ wave_height: [0, 0], wave_period: [2, 2] });
    expect(readHours(parseMarine, reply)[0].swellM).toBe(0);
  });

  test('converts feet', () => {
    const reply = buildReply({ wave_height: [10, 10] }, { wave_height: 'ft' });
    expect(readHours(parseMarine, reply)[0].swellM).toBe(3.05);
  });

  test('reads the first of several positions', () => {
    const replies = [12, 20].map(value => buildReply({ sea_surface_temperature: [value, value] }));
    expect(readHours(parseMarine, replies)[0].seaTempC).toBe(12);
  });
});
