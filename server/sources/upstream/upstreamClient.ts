import PQueue from 'p-queue';
import type { Logger } from 'pino';
import type { Clock } from '~/server/http/endpoint';
import { SECOND_MS } from '~/server/util/time';
import { createBackoff } from './backoff';
import { readJsonBody } from './readJsonBody';
import { describeFailure, UpstreamError } from './upstreamError';

/** What every source needs from the process. */
export interface SourceContext {
  logger: Logger;
  getNow: Clock;
  userAgent: string;
}

interface UpstreamOptions {
  /** Identifies the provider in logs. */
  name: string;
  url: string;
  /** Covers the wait in the queue, the request and the body. */
  timeoutMs: number;
  maxInFlight: number;
  maxPerSecond?: number;
}

interface UpstreamRequest<Result> {
  /** Added, encoded, to the URL's own query. An undefined value is left out. */
  query: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  /** `body` is undefined for a 304. Throwing makes the call a failure. */
  parseReply: (body: unknown, headers: Headers) => Result;
}

export interface UpstreamClient {
  /** Resolves to `null` if the call fails, or is skipped because of a backoff or a full queue. */
  fetchJson<Result>(request: UpstreamRequest<Result>): Promise<Result | null>;
}

/** Further calls could not be served within their timeout, so they are refused at once. */
const MAX_QUEUE_LENGTH = 1000;

export function createUpstreamClient(
  { logger, getNow, userAgent }: SourceContext,
  options: UpstreamOptions,
): UpstreamClient {
  const backoff = createBackoff(getNow);
  const queue = new PQueue({
    concurrency: options.maxInFlight,
    interval: SECOND_MS,
    intervalCap: options.maxPerSecond ?? Infinity,
  });

  async function sendRequest<Result>(request: UpstreamRequest<Result>, signal: AbortSignal) {
    const url = new URL(options.url);
    for (const [name, value] of Object.entries(request.query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const headers = { 'User-Agent': userAgent, ...request.headers };
    const response = await fetch(url, { headers, signal });

    if (response.status === 304) return request.parseReply(undefined, response.headers);
    if (response.ok) return request.parseReply(await readJsonBody(response), response.headers);
    if (response.status === 429) backoff.recordThrottle(response.headers.get('Retry-After'));
    await response.body?.cancel();
    throw new UpstreamError(`status ${response.status}`);
  }

  return {
    async fetchJson(request) {
      if (backoff.isPaused() || queue.size >= MAX_QUEUE_LENGTH) return null;
      const signal = AbortSignal.timeout(options.timeoutMs);

      async function runQueuedCall() {
        if (backoff.isPaused()) return null;
        const result = await sendRequest(request, signal);
        backoff.recordSuccess();
        return result;
      }

      try {
        return await queue.add(runQueuedCall, { signal });
      } catch (error) {
        backoff.recordFailure();
        logger.warn({ source: options.name, reason: describeFailure(error) }, 'source failed');
        return null;
      }
    },
  };
}
