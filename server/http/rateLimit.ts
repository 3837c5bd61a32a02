import type { IncomingMessage } from 'node:http';
import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { rateLimiter, type RateLimitInfo } from 'hono-rate-limiter';
import ipaddr from 'ipaddr.js';
import proxyaddr from 'proxy-addr';
import { MINUTE_MS } from '~/lib/time';
import { SECOND_MS } from '~/server/util/time';
import { ApiError, sendError } from './apiError';

export interface RateLimitOptions {
  requestsPerMinute: number;
  /** Addresses, CIDR ranges or proxy-addr range names whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
}

interface RateLimitEnv {
  Bindings: HttpBindings;
  Variables: { rateLimit: RateLimitInfo };
}

/** One IPv6 subscriber holds a whole /64, which is the first four 16-bit parts. */
const IPV6_PREFIX_PART_COUNT = 4;

function toClientKey(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.IPv6.parse(address);
  return parsed.isIPv4MappedAddress()
    ? parsed.toIPv4Address().toString()
    : parsed.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':');
}

export function limitRate({
  requestsPerMinute,
  trustedProxies,
}: RateLimitOptions): MiddlewareHandler {
  const isTrusted = proxyaddr.compile(trustedProxies);
  const getClientKey = (request: IncomingMessage) => toClientKey(proxyaddr(request, isTrusted));

  return rateLimiter<RateLimitEnv>({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    // Per-client headers must not be stored with replies in a shared cache.
    standardHeaders: false,
    keyGenerator: context => getClientKey(context.env.incoming),
    handler: context => {
      const { resetTime } = context.get('rateLimit');
      const waitMs = resetTime ? resetTime.getTime() - Date.now() : MINUTE_MS;
      context.header('Retry-After', String(Math.max(1, Math.ceil(waitMs / SECOND_MS))));
      const message = `the limit is ${requestsPerMinute} requests a minute`;
      return sendError(context, new ApiError('rate_limited', message));
    },
  });
}
