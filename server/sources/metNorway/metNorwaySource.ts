import type { Credit } from '~/contract/common';
import { DAY_MS, MINUTE_MS } from '~/lib/time';
import type { WeatherSource } from '~/server/forecast/weatherSource';
import { createCachedWeatherSource } from '~/server/sources/upstream/cachedWeatherSource';
import { WEATHER_LICENCE_CREDIT } from '~/server/sources/upstream/licenceCredit';
import { requireWind } from '~/server/sources/upstream/requireWind';
import { createUpstreamClient, type SourceContext } from '~/server/sources/upstream/upstreamClient';
import { parseLocationforecast } from './parseLocationforecast';

/** The `compact` variant never has gusts or rain probability. */
const DEFAULT_URL = 'https://api.met.no/weatherapi/locationforecast/2.0/complete';

/** Follows the primary source's 4 s, and keeps a request within 8 s. */
const TIMEOUT_MS = 3000;

/** MET Norway allows an application 20 requests a second, which this shares among six copies. */
const MAX_PER_SECOND = 3;

/** What `Expires` gives in practice. */
const DEFAULT_LIFETIME_MS = 30 * MINUTE_MS;

const CREDITS: Credit[] = [
  { text: 'Weather data from MET Norway', url: 'https://api.met.no/' },
  WEATHER_LICENCE_CREDIT,
];

function getRefreshTime(headers: Headers, now: number): number {
  const expires = Date.parse(headers.get('Expires') ?? '');
  return Number.isNaN(expires) ? now + DEFAULT_LIFETIME_MS : Math.min(expires, now + DAY_MS);
}

/** The terms of service require caching until `Expires`, then a conditional request. */
export function createMetNorwaySource(context: SourceContext, url = DEFAULT_URL): WeatherSource {
  const client = createUpstreamClient(context, {
    name: 'met-norway',
    url,
    timeoutMs: TIMEOUT_MS,
    maxInFlight: 4,
    maxPerSecond: MAX_PER_SECOND,
  });

  return createCachedWeatherSource(context.getNow, ({ lat, lon }, previous) =>
    client.fetchJson({
      query: { lat, lon },
      headers: previous?.lastModified ? { 'If-Modified-Since': previous.lastModified } : {},
      parseReply(body, headers) {
        const now = context.getNow();
        const isUnchanged = body === undefined && previous !== undefined;
        const fields = isUnchanged ? previous.weather.fields : parseLocationforecast(body);
        return {
          weather: { fields: requireWind(fields, now), fetchedAt: now, credits: CREDITS },
          refreshAt: getRefreshTime(headers, now),
          lastModified: headers.get('Last-Modified') ?? previous?.lastModified,
        };
      },
    }),
  );
}
