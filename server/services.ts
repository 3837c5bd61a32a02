import type { Logger } from 'pino';
import type { AppServices } from './app';
import type { Config } from './config';
import { combineWeatherSources } from './forecast/combineWeatherSources';
import type { Clock } from './http/endpoint';
import { createMetNorwaySource } from './sources/metNorway/metNorwaySource';
import { createForecastSource, createMarineSource } from './sources/openMeteo/openMeteoSources';
import { createPhotonSource } from './sources/photon/photonSource';

const PRODUCT_TOKEN = 'Youngflood/1.0';

/** The real providers, as the settings describe them. */
export function createLiveServices(
  config: Config,
  logger: Logger,
  getNow: Clock = Date.now,
): AppServices {
  const { FORECAST_API_KEY: apiKey, OPERATOR_CONTACT: contact, GEOCODER_URL: geocoderUrl } = config;
  if (!apiKey && !(config.FORECAST_URL && config.MARINE_URL)) {
    logger.warn("FORECAST_API_KEY is unset; Open-Meteo's free hosts are for non-commercial use");
  }
  if (!contact && !config.FALLBACK_FORECAST_URL) {
    logger.warn('OPERATOR_CONTACT is unset; MET Norway requires a contact in the User-Agent');
  }
  const userAgent = contact ? `${PRODUCT_TOKEN} (${contact})` : PRODUCT_TOKEN;
  const context = { logger, getNow, userAgent };

  return {
    weatherSource: combineWeatherSources({
      primary: createForecastSource(context, { url: config.FORECAST_URL, apiKey }),
      fallback: createMetNorwaySource(context, config.FALLBACK_FORECAST_URL),
      marine: createMarineSource(context, { url: config.MARINE_URL, apiKey }),
    }),
    placeSource: geocoderUrl ? createPhotonSource(context, geocoderUrl) : undefined,
    getNow,
    logger,
    rateLimit: {
      requestsPerMinute: config.RATE_LIMIT_PER_MINUTE,
      trustedProxies: config.TRUSTED_PROXIES,
    },
  };
}
