import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { etag, RETAINED_304_HEADERS } from 'hono/etag';
import type { Logger } from 'pino';
import { createFlowEndpoint } from './flow/flowEndpoint';
import { createForecastEndpoint } from './forecast/forecastEndpoint';
import type { WeatherSource } from './forecast/weatherSource';
import { createGeocodeEndpoint } from './geocode/geocodeEndpoint';
import type { PlaceSource } from './geocode/placeSource';
import { ApiError, sendError } from './http/apiError';
import type { Clock } from './http/endpoint';
import { createOpenApiDocument } from './http/openApi';
import { limitRate, type RateLimitOptions } from './http/rateLimit';
import { logRequests } from './http/requestLog';
import { createRouteHandler } from './http/routeHandler';
import { createSunMoonEndpoint } from './sunMoon/sunMoonEndpoint';
import { createTidesEndpoint } from './tides/tidesEndpoint';

export interface AppServices {
  weatherSource: WeatherSource;
  /** Adds to the built-in place search. */
  placeSource?: PlaceSource;
  getNow: Clock;
  logger: Logger;
  rateLimit: RateLimitOptions;
}

export function createApp(services: AppServices): Hono {
  const { getNow, logger } = services;
  const endpoints = [
    createForecastEndpoint(services.weatherSource, getNow),
    createTidesEndpoint(getNow),
    createFlowEndpoint(getNow),
    createSunMoonEndpoint(getNow),
    createGeocodeEndpoint(services.placeSource),
  ];
  const openApiDocument = createOpenApiDocument(endpoints);
  const app = new Hono();

  app.use(cors({ allowMethods: ['GET', 'HEAD'], exposeHeaders: ['ETag', 'Retry-After'] }));
  // Registered before the remaining middleware, so probes are neither logged nor rate limited.
  app.get('/health', context =>
    context.json({ status: 'ok' }, 200, { 'Cache-Control': 'no-store' }),
  );
  app.use(logRequests(logger));
  app.use(limitRate(services.rateLimit));
  app.use(etag({ retainedHeaders: [...RETAINED_304_HEADERS, 'access-control-allow-origin'] }));

  for (const endpoint of endpoints) app.get(endpoint.path, createRouteHandler(endpoint, getNow));
  app.get('/openapi.json', context => context.json(openApiDocument));

  app.notFound(context =>
    sendError(context, new ApiError('not_found', 'no such endpoint; see /openapi.json')),
  );
  app.onError((error, context) => {
    if (error instanceof ApiError) return sendError(context, error);
    logger.error({ stack: error.stack }, 'unhandled error');
    return sendError(context, new ApiError('internal_error', 'the server failed to answer'));
  });
  return app;
}
