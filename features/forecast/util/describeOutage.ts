import type { Endpoint, Replies } from '../model/endpoint';
import { describeForecastAge, isForecastStale } from './forecastAge';

export const WAVE_OUTAGE_MESSAGE = 'The swell couldn’t be updated';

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
  if (replies.forecast.hasWaveOutage) messages.push(WAVE_OUTAGE_MESSAGE);

  const age = describeForecastAge(replies.forecast, now);
  if (!isOnline) return [`Offline · ${age}`, ...messages];
  if (failedEndpoints.includes('forecast')) return [`Couldn’t refresh · ${age}`, ...messages];
  return isForecastStale(replies.forecast, now) ? [`Forecast ${age}`, ...messages] : messages;
}
