import type { Handler } from 'hono';
import { LRUCache } from 'lru-cache';
import { encodeReply, sendReply, type EncodedReply } from './encodedReply';
import type { Clock, Endpoint } from './endpoint';

/** Per endpoint. A 16-day reply is about 2 kB. */
const CACHE_BOUNDS = { max: 1500, maxSize: 4_000_000 };

export function createRouteHandler(endpoint: Endpoint, getNow: Clock): Handler {
  const repliesByUrl = new LRUCache<string, EncodedReply>({
    ...CACHE_BOUNDS,
    sizeCalculation: (reply, url) => reply.gzipBody.length + url.length,
  });

  return async context => {
    const now = getNow();
    let reply = repliesByUrl.get(context.req.url);
    if (!reply || reply.expiresAt <= now) {
      reply = encodeReply(await endpoint.handleRequest(context.req.queries()), now);
      if (!endpoint.usesProvider) repliesByUrl.set(context.req.url, reply);
    }
    return sendReply(context, reply, now);
  };
}
