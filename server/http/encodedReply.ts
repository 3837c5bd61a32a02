import { hash } from 'node:crypto';
import { constants, gunzipSync, gzipSync } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { DAY_MS } from '~/lib/time';
import { SECOND_MS } from '~/server/util/time';
import type { EndpointResult } from './endpoint';

export interface EncodedReply {
  gzipBody: Uint8Array<ArrayBuffer>;
  etag: string;
  expiresAt: number;
}

/** Predictions change only with a release, which this lets reach every cache within a day. */
const MAX_CACHE_AGE_MS = DAY_MS;

/** Hashes and compresses here, and not in middleware, so that the result can be cached. */
export function encodeReply({ reply, validForMs }: EndpointResult, now: number): EncodedReply {
  const body = Buffer.from(JSON.stringify(reply));
  return {
    // Copied, because zlib returns a view that would keep its whole 16 kB buffer alive.
    gzipBody: new Uint8Array(gzipSync(body, { level: constants.Z_BEST_SPEED })),
    // Weak, because the compressed and plain representations share it.
    etag: `W/"${hash('sha1', body, 'base64url')}"`,
    expiresAt: now + Math.min(validForMs, MAX_CACHE_AGE_MS),
  };
}

export function sendReply(context: Context, reply: EncodedReply, now: number): Response {
  const maxAgeSeconds = Math.floor((reply.expiresAt - now) / SECOND_MS);
  const headers = {
    'Cache-Control': `public, max-age=${maxAgeSeconds}`,
    'Content-Type': 'application/json',
    ETag: reply.etag,
    Vary: 'Accept-Encoding',
  };
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  return encoding === 'gzip'
    ? context.body(reply.gzipBody, 200, { ...headers, 'Content-Encoding': 'gzip' })
    : context.body(gunzipSync(reply.gzipBody), 200, headers);
}
