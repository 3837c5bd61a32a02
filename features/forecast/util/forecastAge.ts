import type { ForecastReply } from '~/contract';
import { formatAge } from '~/lib/format';
import { FORECAST_MAX_AGE_MS } from '../model/endpoint';

/** Counted from when the backend received the forecast, which can be long before the app did. */
export function isForecastStale(forecast: ForecastReply, now: number): boolean {
  return now - Date.parse(forecast.fetchedAt) >= FORECAST_MAX_AGE_MS;
}

/** "updated 4 hours ago". */
export function describeForecastAge(forecast: ForecastReply, now: number): string {
  return `updated ${formatAge(Date.parse(forecast.fetchedAt), now)}`;
}
