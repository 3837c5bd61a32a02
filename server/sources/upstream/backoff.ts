import { clamp } from '~/lib/math';
import { HOUR_MS, MINUTE_MS } from '~/lib/time';
import type { Clock } from '~/server/http/endpoint';
import { SECOND_MS } from '~/server/util/time';

/** Open-Meteo's shortest quota window. */
const FIRST_THROTTLE_PAUSE_MS = MINUTE_MS;
const MAX_THROTTLE_PAUSE_MS = 16 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** After this many failures in a row, requests stop waiting for a provider that is down. */
const OUTAGE_FAILURE_COUNT = 20;
const OUTAGE_PAUSE_MS = 5 * SECOND_MS;

export interface Backoff {
  isPaused(): boolean;
  recordSuccess(): void;
  recordFailure(): void;
  /** Records a 429 response, with its `Retry-After` header. */
  recordThrottle(retryAfter: string | null): void;
}

/** `Retry-After` holds seconds or an HTTP date. Anything else asks for no delay. */
function parseRetryAfterMs(retryAfter: string, now: number): number {
  const isSeconds = /^\d+$/.test(retryAfter);
  const delayMs = isSeconds ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - now;
  return Number.isNaN(delayMs) ? 0 : clamp(delayMs, 0, MAX_RETRY_AFTER_MS);
}

export function createBackoff(getNow: Clock): Backoff {
  let pausedUntil = -Infinity;
  let throttlePauseMs = FIRST_THROTTLE_PAUSE_MS;
  let failureCount = 0;

  const isPaused = () => getNow() < pausedUntil;

  // Calls that were in flight when a pause began say nothing new, so they do not extend it.
  return {
    isPaused,
    recordSuccess() {
      failureCount = 0;
      if (!isPaused()) throttlePauseMs = FIRST_THROTTLE_PAUSE_MS;
    },
    recordFailure() {
      if (isPaused()) return;
      failureCount += 1;
      if (failureCount >= OUTAGE_FAILURE_COUNT) pausedUntil = getNow() + OUTAGE_PAUSE_MS;
    },
    recordThrottle(retryAfter) {
      if (isPaused()) return;
      const now = getNow();
      pausedUntil = now + (parseRetryAfterMs(retryAfter ?? '', now) || throttlePauseMs);
      throttlePauseMs = Math.min(2 * throttlePauseMs, MAX_THROTTLE_PAUSE_MS);
    },
  };
}
