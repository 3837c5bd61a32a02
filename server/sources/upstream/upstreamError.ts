import { z } from 'zod';

/** A failure whose message is safe to log: it holds no URL and no part of a body. */
export class UpstreamError extends Error {}

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });
const namedErrorSchema = z.object({ name: z.string() });

/** Other errors' messages can quote the URL or the body, so only their code or name is used. */
export function describeFailure(error: unknown): string {
  if (error instanceof UpstreamError) return error.message;
  return (
    networkErrorSchema.safeParse(error).data?.cause.code ??
    namedErrorSchema.safeParse(error).data?.name ??
    'unknown error'
  );
}
