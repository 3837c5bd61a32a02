import { forecastReplySchema } from '~/contract/forecast';
import { MAX_FORECAST_DAYS } from '~/contract/query';
import { roundTo } from '~/lib/math';
import { MINUTE_MS, toIsoInstant } from '~/lib/time';
import { ApiError } from '~/server/http/apiError';
import { defineEndpoint, type Clock, type Endpoint } from '~/server/http/endpoint';
import { forecastQuerySchema } from '~/server/http/query';
import { resolveLocalSpan } from '~/server/zone/localSpan';
import { listForecastHours } from './forecastHours';
import type { WeatherSource } from './weatherSource';

/** About 2 km. No source sees a mark's exact position, and marks in one cell share a forecast. */
const CELL_DEG = 0.02;

/** Short, so that a reply degraded by a provider's failure soon leaves HTTP caches. */
const MAX_CACHE_AGE_MS = 5 * MINUTE_MS;

function snapToCell(degrees: number): number {
  return roundTo(Math.round(degrees / CELL_DEG) * CELL_DEG, 2);
}

export function createForecastEndpoint(source: WeatherSource, getNow: Clock): Endpoint {
  return defineEndpoint({
    path: '/forecast',
    summary: `Hourly weather and waves from local midnight, for at most ${MAX_FORECAST_DAYS} days`,
    querySchema: forecastQuerySchema,
    replySchema: forecastReplySchema,
    usesProvider: true,
    async handleQuery({ lat, lon, days }) {
      const weather = await source.getWeather({ lat: snapToCell(lat), lon: snapToCell(lon) });
      if (!weather) throw new ApiError('source_unavailable', 'no weather source answered');

      const query = { lat, lon, days: Math.min(days, MAX_FORECAST_DAYS) };
      const span = resolveLocalSpan(query, getNow(), { paddingDays: 0 });
      const reply = {
        zone: span.zone,
        credits: weather.credits,
        fetchedAt: toIsoInstant(weather.fetchedAt),
        notice: weather.notice,
        hasWaveOutage: weather.hasWaveOutage,
        hours: listForecastHours(weather.fields, span.interval),
      };
      return { reply, validForMs: Math.min(span.validForMs, MAX_CACHE_AGE_MS) };
    },
  });
}
