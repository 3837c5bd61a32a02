/** Bodies in the providers' formats, with constant values, as they answer the backend's queries. */
import { DAY_MS, HOUR_MS, toEpochDay, toIsoInstant } from '~/lib/time';
import { listTimes, SECOND_MS } from '~/server/util/time';

function buildOpenMeteoReply(now: number, columns: Record<string, [value: number, unit: string]>) {
  const start = (toEpochDay(now) - 1) * DAY_MS;
  const times = listTimes({ start, end: start + 17 * DAY_MS }, HOUR_MS);
  const units: Record<string, string> = { time: 'unixtime' };
  const hourly: Record<string, number[]> = { time: times.map(time => time / SECOND_MS) };
  for (const [key, [value, unit]] of Object.entries(columns)) {
    units[key] = unit;
    hourly[key] = times.map(() => value);
  }
  return { utc_offset_seconds: 0, timezone: 'GMT', hourly_units: units, hourly };
}

export function buildForecastReply(now: number, windMs: number): object {
  return buildOpenMeteoReply(now, {
    cloud_cover: [40, '%'],
    precipitation: [0.2, 'mm'],
    precipitation_probability: [30, '%'],
    temperature_2m: [9.5, '°C'],
    wind_speed_10m: [windMs, 'm/s'],
    wind_gusts_10m: [windMs + 2, 'm/s'],
    wind_direction_10m: [250, '°'],
    pressure_msl: [1012.5, 'hPa'],
  });
}

export function buildMarineReply(now: number, waveHeightM: number): object {
  return buildOpenMeteoReply(now, {
    wave_height_marine_best_match: [waveHeightM, 'm'],
    wave_period_marine_best_match: [7.5, 's'],
    wave_direction_marine_best_match: [265, '°'],
    sea_surface_temperature_marine_best_match: [10.5, '°C'],
  });
}

export function buildMetNorwayReply(now: number, windMs: number): object {
  const start = Math.floor(now / HOUR_MS) * HOUR_MS;
  const timeseries = listTimes({ start, end: start + 55 * HOUR_MS }, HOUR_MS).map(time => ({
    time: toIsoInstant(time),
    data: {
      instant: { details: { air_temperature: 8, wind_from_direction: 200, wind_speed: windMs } },
      next_1_hours: { details: { precipitation_amount: 0 } },
    },
  }));
  return { type: 'Feature', properties: { timeseries } };
}
