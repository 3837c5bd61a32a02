import type { z } from 'zod';
import {
  flowReplySchema,
  forecastReplySchema,
  MAX_FORECAST_DAYS,
  sunMoonReplySchema,
  tidesReplySchema,
  type FlowReply,
  type ForecastReply,
  type StationQuery,
  type SunMoonReply,
  type TidesReply,
} from '~/contract';
import { DAY_MS, HOUR_MS } from '~/lib/time';
import type { Backend } from '~/services/backend';
import { fillWaveOutage } from '../util/fillWaveOutage';

/** Today and the longest six calendar months. */
export const OFFLINE_DAY_COUNT = 185;

export const FORECAST_MAX_AGE_MS = 3 * HOUR_MS;

export interface Replies {
  forecast: ForecastReply;
  tides: TidesReply;
  flow: FlowReply;
  sunMoon: SunMoonReply;
}

export const ENDPOINT_NAMES = ['forecast', 'tides', 'flow', 'sunMoon'] as const;
export type Endpoint = (typeof ENDPOINT_NAMES)[number];

interface EndpointDefinition<Reply> {
  schema: z.ZodType<Reply>;
  fetchReply: (backend: Backend, query: StationQuery) => Promise<Reply>;
  /** Fills the gaps in a partial reply from the cached replies for the same site. */
  completeReply?: (reply: Reply, readCachedReplies: () => Promise<Reply[]>) => Promise<Reply>;
  /** When a cached reply is refreshed. It is still shown after that. */
  maxAgeMs: number;
  /** How many days are kept for a mark that has been opened. */
  offlineDayCount: number;
}

export const ENDPOINTS: { [Name in Endpoint]: EndpointDefinition<Replies[Name]> } = {
  forecast: {
    schema: forecastReplySchema,
    fetchReply: (backend, query) => backend.getForecast(query),
    completeReply: fillWaveOutage,
    maxAgeMs: FORECAST_MAX_AGE_MS,
    offlineDayCount: MAX_FORECAST_DAYS,
  },
  tides: {
    schema: tidesReplySchema,
    fetchReply: (backend, query) => backend.getTides(query),
    maxAgeMs: Infinity,
    offlineDayCount: OFFLINE_DAY_COUNT,
  },
  flow: {
    schema: flowReplySchema,
    fetchReply: (backend, query) => backend.getFlow(query),
    // Slacks never change, but hourly samples cover only the first 16 days of a reply.
    maxAgeMs: DAY_MS,
    offlineDayCount: OFFLINE_DAY_COUNT,
  },
  sunMoon: {
    schema: sunMoonReplySchema,
    fetchReply: (backend, query) => backend.getSunMoon(query),
    maxAgeMs: Infinity,
    offlineDayCount: OFFLINE_DAY_COUNT,
  },
};
