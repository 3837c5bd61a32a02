import type { Credit } from '~/contract/common';
import type { HourForecast } from '~/contract/forecast';
import type { Position } from '~/lib/geo';
import type { HourlySeries } from './hourlySeries';

export type WeatherField = Exclude<keyof HourForecast, 'time'>;

/** A field that the source does not supply is absent. */
export type WeatherFields = Partial<Record<WeatherField, HourlySeries>>;

export interface Weather {
  fields: WeatherFields;
  /** When the data was received from the provider, in epoch milliseconds. */
  fetchedAt: number;
  credits: Credit[];
  notice?: string;
  hasWaveOutage?: true;
}

export interface WeatherSource {
  /** Resolves to `null` when the source has no data to give. A provider's failure never rejects. */
  getWeather(position: Position): Promise<Weather | null>;
}
