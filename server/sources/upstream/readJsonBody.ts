import { UpstreamError } from './upstreamError';

/** Over ten times the largest genuine reply. */
const MAX_BODY_BYTES = 2_000_000;

/** Like `response.json()`, but stops reading a body that is too large. */
export async function readJsonBody(body: AsyncIterable<Uint8Array> | null): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new UpstreamError(`body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return JSON.parse(Buffer.concat(chunks).toString());
}
