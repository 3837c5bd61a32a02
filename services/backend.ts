import type { z } from 'zod';
import {
  flowReplySchema,
  forecastReplySchema,
  geocodeReplySchema,
  sunMoonReplySchema,
  tidesReplySchema,
  type FlowReply,
  type ForecastQuery,
  type ForecastReply,
  type GeocodeQuery,
  type GeocodeReply,
  type SpanQuery,
  type StationQuery,
  type SunMoonReply,
  type TidesReply,
} from '~/contract';

const REQUEST_TIMEOUT_MS = 10_000;

/** Each function rejects on a timeout, an error status or a reply that fails the contract. */
export interface Backend {
  getForecast: (query: ForecastQuery) => Promise<ForecastReply>;
  getTides: (query: StationQuery) => Promise<TidesReply>;
  getFlow: (query: StationQuery) => Promise<FlowReply>;
  getSunMoon: (query: SpanQuery) => Promise<SunMoonReply>;
  searchPlaces: (query: GeocodeQuery) => Promise<GeocodeReply>;
}

export type SendRequest = (url: string, options: { signal: AbortSignal }) => Promise<Response>;

function toQueryString(query: object): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
}

export function createHttpBackend(baseUrl: string, sendRequest: SendRequest = fetch): Backend {
  async function getReply<Reply>(path: string, query: object, schema: z.ZodType<Reply>) {
    const url = `${baseUrl}${path}?${toQueryString(query)}`;
    const response = await sendRequest(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
    return schema.parse(await response.json());
  }

  return {
    getForecast: query => getReply('/forecast', query, forecastReplySchema),
    getTides: query => getReply('/tides', query, tidesReplySchema),
    getFlow: query => getReply('/flow', query, flowReplySchema),
    getSunMoon: query => getReply('/sunmoon', query, sunMoonReplySchema),
    searchPlaces: query => getReply('/geocode', query, geocodeReplySchema),
  };
}
