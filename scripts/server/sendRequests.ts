import { once } from 'node:events';
import { Agent, get, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';

export interface RequestResult {
  status: number | undefined;
  headers: IncomingHttpHeaders;
  durationMs: number;
}

interface LoadOptions {
  connectionCount?: number;
  /** Called with each path's index, just before it is requested. */
  onRequest?: (index: number) => void;
}

async function sendRequest(url: string, agent: Agent): Promise<RequestResult> {
  const start = performance.now();
  const request = get(url, { agent, headers: { 'Accept-Encoding': 'gzip' } });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  await finished(response.resume());
  const { statusCode: status, headers } = response;
  return { status, headers, durationMs: performance.now() - start };
}

/** Requests each path exactly once, with no retry. Rejects unless every status is 200. */
export async function sendRequests(
  origin: string,
  paths: readonly string[],
  { connectionCount = 10, onRequest }: LoadOptions = {},
): Promise<RequestResult[]> {
  const agent = new Agent({ keepAlive: true });
  const pendingPaths = paths.entries();
  const results: RequestResult[] = [];

  async function drainPaths(): Promise<void> {
    for (const [index, path] of pendingPaths) {
      onRequest?.(index);
      const result = await sendRequest(origin + path, agent);
      if (result.status !== 200) throw new Error(`GET ${path} returned ${result.status}`);
      results.push(result);
    }
  }

  try {
    await Promise.all(Array.from({ length: connectionCount }, drainPaths));
    return results;
  } finally {
    agent.destroy();
  }
}
