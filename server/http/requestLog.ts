import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { roundTo } from '~/lib/math';

/** Logs the matched route and never the URL or address, which would reveal a mark or its owner. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const start = performance.now();
    await next();
    const entry = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: roundTo(performance.now() - start, 1),
    };
    logger.info(entry, 'request');
  };
}
