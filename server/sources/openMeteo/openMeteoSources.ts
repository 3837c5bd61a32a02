import type { Credit } from '~/contract/common';
import { MAX_FORECAST_DAYS } from '~/contract/query';
import { HOUR_MS } from '~/lib/time';
import type { WeatherFields, WeatherSource } from '~/server/forecast/weatherSource';
import { createCachedWeatherSource } from '~/server/sources/upstream/cachedWeatherSource';
import { WEATHER_LICENCE_CREDIT } from '~/server/sources/upstream/licenceCredit';
import { requireWind } from '~/server/sources/upstream/requireWind';
import { createUpstreamClient, type SourceContext } from '~/server/sources/upstream/upstreamClient';
import { FORECAST_QUERY, parseForecast } from './parseForecast';
import { MARINE_QUERY, parseMarine } from './parseMarine';

interface OpenMeteoAccess {
  /** Defaults to the customer host if there is an `apiKey`, and to the free host otherwise. */
  url?: string;
  apiKey?: string;
}

interface OpenMeteoApi {
  name: string;
  hostAndPath: string;
  query: Record<string, string>;
  creditText: string;
  parseFields: (body: unknown) => WeatherFields;
}

/** With the fallback's timeout after it, this keeps a request within 8 s. */
const TIMEOUT_MS = 4000;

/** The fastest models are rerun hourly. */
const REFRESH_INTERVAL_MS = HOUR_MS;

/** Per API. Without a key, a sixth call in flight from one address gets a 429. */
const MAX_IN_FLIGHT = { withKey: 8, withoutKey: 2 };

/** Days are UTC, so one past day is needed to reach the mark's midnight. */
const COMMON_QUERY = {
  timeformat: 'unixtime',
  timezone: 'GMT',
  past_days: 1,
  forecast_days: MAX_FORECAST_DAYS,
  cell_selection: 'sea',
};

function createOpenMeteoSource(
  context: SourceContext,
  { url, apiKey }: OpenMeteoAccess,
  api: OpenMeteoApi,
): WeatherSource {
  const client = createUpstreamClient(context, {
    name: api.name,
    url: url ?? `https://${apiKey ? 'customer-' : ''}${api.hostAndPath}`,
    timeoutMs: TIMEOUT_MS,
    maxInFlight: apiKey ? MAX_IN_FLIGHT.withKey : MAX_IN_FLIGHT.withoutKey,
  });
  const credits: Credit[] = [
    { text: api.creditText, url: 'https://open-meteo.com/' },
    WEATHER_LICENCE_CREDIT,
  ];

  return createCachedWeatherSource(context.getNow, ({ lat, lon }) =>
    client.fetchJson({
      query: { latitude: lat, longitude: lon, ...COMMON_QUERY, ...api.query, apikey: apiKey },
      parseReply(body) {
        const fetchedAt = context.getNow();
        const weather = { fields: api.parseFields(body), fetchedAt, credits };
        return { weather, refreshAt: fetchedAt + REFRESH_INTERVAL_MS };
      },
    }),
  );
}

export function createForecastSource(
  context: SourceContext,
  access: OpenMeteoAccess,
): WeatherSource {
  return createOpenMeteoSource(context, access, {
    name: 'open-meteo-forecast',
    hostAndPath: 'api.open-meteo.com/v1/forecast',
    query: FORECAST_QUERY,
    creditText: 'Weather data by Open-Meteo.com',
    parseFields: body => requireWind(parseForecast(body), context.getNow()),
  });
}

export function createMarineSource(context: SourceContext, access: OpenMeteoAccess): WeatherSource {
  return createOpenMeteoSource(context, access, {
    name: 'open-meteo-marine',
    hostAndPath: 'marine-api.open-meteo.com/v1/marine',
    query: MARINE_QUERY,
    creditText: 'Waves by Open-Meteo.com, from DWD, Météo-France, ECMWF and NOAA',
    parseFields: parseMarine,
  });
}
