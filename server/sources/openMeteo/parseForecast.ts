import { HOUR_MS } from '~/lib/time';
import { createHourlySeries } from '~/server/forecast/hourlySeries';
import type { WeatherField, WeatherFields } from '~/server/forecast/weatherSource';
import { parseHourlyTable } from './hourlyTable';

interface Variable {
  field: WeatherField;
  name: string;
  /** An older spelling that the API also uses. */
  formerName?: string;
  /** Whether a value describes the hour that ends at its timestamp. */
  coversPrecedingHour?: boolean;
}

const VARIABLES: Variable[] = [
  { field: 'cloudPct', name: 'cloud_cover', formerName: 'cloudcover' },
  { field: 'rainMm', name: 'precipitation', coversPrecedingHour: true },
  { field: 'rainProbPct', name: 'precipitation_probability', coversPrecedingHour: true },
  { field: 'tempC', name: 'temperature_2m' },
  { field: 'windMs', name: 'wind_speed_10m', formerName: 'windspeed_10m' },
  {
    field: 'gustMs',
    name: 'wind_gusts_10m',
    formerName: 'windgusts_10m',
    coversPrecedingHour: true,
  },
  { field: 'windDirDeg', name: 'wind_direction_10m', formerName: 'winddirection_10m' },
  { field: 'pressureHpa', name: 'pressure_msl' },
];

export const FORECAST_QUERY = {
  hourly: VARIABLES.map(({ name }) => name).join(','),
  wind_speed_unit: 'ms',
};

export function parseForecast(body: unknown): WeatherFields {
  const table = parseHourlyTable(body);
  const fields: WeatherFields = {};
  for (const { field, name, formerName = name, coversPrecedingHour } of VARIABLES) {
    const column = table.readMergedColumn(table.listModels(name).length > 0 ? name : formerName);
    const start = coversPrecedingHour ? table.start - HOUR_MS : table.start;
    fields[field] = createHourlySeries(start, column);
  }
  return fields;
}
