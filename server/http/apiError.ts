import type { Context } from 'hono';
import type { ErrorReply } from '~/contract/common';

const ERROR_STATUSES = {
  invalid_query: 400,
  not_found: 404,
  rate_limited: 429,
  internal_error: 500,
  source_unavailable: 502,
} as const;

/** An error whose message is meant for the client. */
export class ApiError extends Error {
  readonly code: keyof typeof ERROR_STATUSES;

  constructor(code: ApiError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

export function sendError(context: Context, { code, message }: ApiError): Response {
  const reply: ErrorReply = { error: { code, message } };
  return context.json(reply, ERROR_STATUSES[code], { 'Cache-Control': 'no-store' });
}
