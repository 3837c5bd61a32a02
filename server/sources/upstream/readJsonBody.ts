import { UpstreamError } from './upstreamError';

/** Over ten times the largest genuine reply. */
const MAX_BODY_BYTES = 2_000_000;

/** Like `response.json()`, but stops reading as soon as the body is known to be too large. */
export async function readJsonBody(response: Response): Promise<unknown> {
  const body: AsyncIterable<Uint8Array> | null = response.body;
  // Absent for a chunked body and too low for a compressed one, so the bytes are counted too.
  const declaredByteCount = Number(response.headers.get('Content-Length'));
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    // Leaving the loop cancels the download.
    if (declaredByteCount > MAX_BODY_BYTES || byteCount > MAX_BODY_BYTES) {
      throw new UpstreamError(`body exceeds ${MAX_BODY_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return JSON.parse(Buffer.concat(chunks).toString());
}
