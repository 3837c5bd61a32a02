import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { DAY_MS } from '~/lib/time';
import { SECOND_MS } from '~/server/util/time';
import type { EndpointResult } from './endpoint';

/** Predictions change only with a release, which this lets reach every cache within a day. */
const MAX_CACHE_AGE_MS = DAY_MS;

const GZIP_LEVEL = 1;

/**
 * Sends JSON with its cache headers. The body is hashed and compressed here, synchronously, because
 * Hono's middleware does both through web streams, which cost more than a cached prediction.
 */
export function sendReply(context: Context, { reply, validForMs }: EndpointResult): Response {
  const body = Buffer.from(JSON.stringify(reply));
  const maxAgeSeconds = Math.floor(Math.min(validForMs, MAX_CACHE_AGE_MS) / SECOND_MS);
  const headers = {
    'Cache-Control': `public, max-age=${maxAgeSeconds}`,
    'Content-Type': 'application/json',
    // Weak, because the compressed and plain representations share it.
    ETag: `W/"${hash('sha1', body, 'base64url')}"`,
    Vary: 'Accept-Encoding',
  };
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  if (encoding !== 'gzip') return context.body(body, 200, headers);
  const compressedBody = gzipSync(body, { level: GZIP_LEVEL });
  return context.body(compressedBody, 200, { ...headers, 'Content-Encoding': 'gzip' });
}
