import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyaddr from 'proxy-addr';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { MINUTE_MS } from '~/lib/time';
import { SECOND_MS } from '~/server/util/time';
import { ApiError, sendError } from './apiError';

export interface RateLimitOptions {
  requestsPerMinute: number;
  /** Addresses, CIDR ranges or proxy-addr range names whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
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
}: RateLimitOptions): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const isTrusted = proxyaddr.compile(trustedProxies);
  const limiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: MINUTE_MS / SECOND_MS,
  });

  return async (context, next) => {
    const clientKey = toClientKey(proxyaddr(context.env.incoming, isTrusted));
    // Counts as `consume` does, but resolves instead of rejecting once the limit is exceeded.
    const { consumedPoints, msBeforeNext } = await limiter.penalty(clientKey);
    if (consumedPoints <= requestsPerMinute) return next();

    context.header('Retry-After', String(Math.ceil(msBeforeNext / SECOND_MS)));
    const message = `the limit is ${requestsPerMinute} requests a minute`;
    return sendError(context, new ApiError('rate_limited', message));
  };
}
