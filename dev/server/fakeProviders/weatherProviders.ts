import {
  respondWithJson,
  startFakeProvider,
  type FakeProvider,
  type Responder,
} from './fakeProvider';
import { buildForecastReply, buildMarineReply, buildMetNorwayReply } from './replies';

/** Each provider has its own value, so that a reply shows which of them supplied it. */
export const FAKE_WEATHER = { primaryWindMs: 5, fallbackWindMs: 9, waveHeightM: 1.25 };

export interface FakeWeatherProviders extends Record<
  'forecast' | 'marine' | 'fallback',
  FakeProvider
> {
  /** The settings that point a backend at these providers. */
  environment: Record<string, string>;
  /** Makes all three providers respond in the same way. */
  setResponder(respond: Responder): void;
  close(): void;
}

export async function startWeatherProviders(now: number): Promise<FakeWeatherProviders> {
  const startProvider = (body: object) => startFakeProvider(respondWithJson(body));
  const forecast = await startProvider(buildForecastReply(now, FAKE_WEATHER.primaryWindMs));
  const marine = await startProvider(buildMarineReply(now, FAKE_WEATHER.waveHeightM));
  const fallback = await startProvider(buildMetNorwayReply(now, FAKE_WEATHER.fallbackWindMs));
  const providers = [forecast, marine, fallback];
  return {
    forecast,
    marine,
    fallback,
    environment: {
      FORECAST_URL: forecast.url,
      MARINE_URL: marine.url,
      FALLBACK_FORECAST_URL: fallback.url,
    },
    setResponder(respond) {
      for (const provider of providers) provider.respond = respond;
    },
    close: () => providers.forEach(provider => provider.close()),
  };
}
