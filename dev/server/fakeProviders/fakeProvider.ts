import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

interface ReceivedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
}

export type Responder = (response: ServerResponse, request: ReceivedRequest) => void;

export interface FakeProvider {
  url: string;
  requests: ReceivedRequest[];
  /** Replace this to change how later requests are answered. */
  respond: Responder;
  close(): void;
}

export function respondWithJson(body: unknown, status = 200, headers = {}): Responder {
  const json = JSON.stringify(body);
  return response =>
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(json);
}

/** An HTTP server on a free loopback port, which records the requests that it receives. */
export async function startFakeProvider(respond: Responder): Promise<FakeProvider> {
  const server = createServer((incoming, response) => {
    const request = { url: new URL(incoming.url ?? '', provider.url), headers: incoming.headers };
    provider.requests.push(request);
    provider.respond(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const provider: FakeProvider = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    requests: [],
    respond,
    close: () => server.close().closeAllConnections(),
  };
  return provider;
}
