import { AsyncLocalStorage } from 'node:async_hooks';
import { Hono } from 'hono';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createApp } from '~/server/app';
import { ApiError, sendError } from '~/server/http/apiError';
import { FIRST_YEAR, LAST_YEAR } from '~/server/http/query';
import { describeIssues } from '~/server/util/describeIssues';
import { createSampleWeatherSource, WEATHER_SCENARIOS } from './sampleWeatherSource';

/** Query parameters by which the app's dev panel controls a request. */
const controlsSchema = z.object({
  devWeather: z
    .enum(WEATHER_SCENARIOS, `must be one of ${WEATHER_SCENARIOS.join(', ')}`)
    .default('changeable'),
  devNow: z.coerce
    .number(`must be epoch milliseconds in the years ${FIRST_YEAR} to ${LAST_YEAR}`)
    .min(Date.UTC(FIRST_YEAR, 0))
    .max(Date.UTC(LAST_YEAR + 1, 0))
    .optional(),
});

/** The real app with sample weather, a clock that each request can set, and no rate limit. */
export function createDevApp(logger: Logger): Hono {
  const controls = new AsyncLocalStorage<z.infer<typeof controlsSchema>>();
  const getNow = () => controls.getStore()?.devNow ?? Date.now();
  const getScenario = () => controls.getStore()?.devWeather ?? 'changeable';

  const app = createApp({
    weatherSource: createSampleWeatherSource(getScenario, getNow),
    getNow,
    // A line per request would bury Expo's output.
    logger: logger.child({}, { level: 'warn' }),
    rateLimit: { requestsPerMinute: Number.MAX_SAFE_INTEGER, trustedProxies: [] },
  });

  return new Hono().all('*', async context => {
    const { data, error } = controlsSchema.safeParse(context.req.query());
    if (error) return sendError(context, new ApiError('invalid_query', describeIssues(error)));
    const response = await controls.run(data, () => app.fetch(context.req.raw, context.env));
    // The browser must not reuse a reply after the code or the clock has changed.
    response.headers.set('Cache-Control', 'no-store');
    return response;
  });
}
