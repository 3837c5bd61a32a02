import { formatAge } from '~/lib/format';
import { FORECAST_MAX_AGE_MS, type Endpoint, type Replies } from '../model/endpoint';

const MISSING_REPLY_MESSAGES: Record<Endpoint, string> = {
  forecast: 'No forecast available offline',
  tides: 'The tides couldn’t be loaded',
  flow: 'Tide flow couldn’t be loaded',
  sunMoon: 'Sun and moon times couldn’t be loaded',
};

export interface OutageInput {
  replies: Partial<Replies>;
  failedEndpoints: readonly Endpoint[];
  isOnline: boolean;
  now: number;
}

/** One message for each reply that is missing, and one if a cached forecast is standing in. */
export function describeOutage({ replies, failedEndpoints, isOnline, now }: OutageInput): string[] {
  const messages = failedEndpoints
    .filter(endpoint => !replies[endpoint])
    .map(endpoint => MISSING_REPLY_MESSAGES[endpoint]);
  if (!replies.forecast) return messages;

  const fetchedAt = Date.parse(replies.forecast.fetchedAt);
  const age = `updated ${formatAge(fetchedAt, now)}`;
  if (!isOnline) return [`Offline · ${age}`, ...messages];
  if (failedEndpoints.includes('forecast')) return [`Couldn’t refresh · ${age}`, ...messages];
  return now - fetchedAt > FORECAST_MAX_AGE_MS ? [`Forecast ${age}`, ...messages] : messages;
}
