import type { HourForecast } from '~/contract/forecast';
import { roundTo } from '~/lib/math';
import { HOUR_MS, toIsoInstant, type Interval } from '~/lib/time';
import { listTimes } from '~/server/util/time';
import { getHourlyValue } from './hourlySeries';
import type { WeatherField, WeatherFields } from './weatherSource';

function getForecastHour(fields: WeatherFields, time: number): HourForecast {
  /** A value outside the physically possible range is a provider's fault, and counts as missing. */
  function readField(field: WeatherField, min: number, max: number): number | null {
    const value = getHourlyValue(fields[field], time);
    return value !== null && value >= min && value <= max ? roundTo(value, 2) : null;
  }

  return {
    time: toIsoInstant(time),
    cloudPct: readField('cloudPct', 0, 100),
    rainMm: readField('rainMm', 0, 500),
    rainProbPct: readField('rainProbPct', 0, 100),
    tempC: readField('tempC', -100, 70),
    windMs: readField('windMs', 0, 150),
    gustMs: readField('gustMs', 0, 150),
    windDirDeg: readField('windDirDeg', 0, 360),
    swellM: readField('swellM', 0, 40),
    swellPeriodS: readField('swellPeriodS', 0, 60),
    swellDirDeg: readField('swellDirDeg', 0, 360),
    seaTempC: readField('seaTempC', -5, 45),
    pressureHpa: readField('pressureHpa', 800, 1150),
  };
}

/** Every UTC hour that overlaps `interval`. */
export function listForecastHours(fields: WeatherFields, interval: Interval): HourForecast[] {
  const start = Math.floor(interval.start / HOUR_MS) * HOUR_MS;
  return listTimes({ ...interval, start }, HOUR_MS).map(time => getForecastHour(fields, time));
}
