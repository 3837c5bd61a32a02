import { DAY_MS } from '~/lib/time';
import { listForecastHours } from '~/server/forecast/forecastHours';
import type { WeatherFields } from '~/server/forecast/weatherSource';
import { UpstreamError } from './upstreamError';

/** A well-formed reply with no wind for the coming day must not replace the last good forecast. */
export function requireWind(fields: WeatherFields, now: number): WeatherFields {
  const hours = listForecastHours(fields, { start: now, end: now + DAY_MS });
  if (hours.every(hour => hour.windMs === null)) {
    throw new UpstreamError('no wind speed for the next 24 hours');
  }
  return fields;
}
