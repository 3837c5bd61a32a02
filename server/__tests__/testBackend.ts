import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { pino } from 'pino';
import { startWeatherProviders } from '~/dev/server/fakeProviders/weatherProviders';
import { createApp } from '../app';
import { parseConfig } from '../config';
import { createLiveServices } from '../services';

export const NOW = Date.parse('2027-01-08T10:30:00Z');
export const PIER = 'lat=51.5&lon=-3.2';

const cleanups = [];

afterAll(() => cleanups.forEach(cleanup => cleanup()));

/** Serves `app` on a free loopback port until the test file ends. */
export async function serveApp(app) {
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  cleanups.push(() => server.close().closeAllConnections());
  await once(server, 'listening');

  return async function sendGet(path, headers = {}) {
    const response = await fetch(`http://127.0.0.1:${server.address().port}${path}`, { headers });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
}

/** The production wiring, with fake providers, a clock that the test moves and a captured log. */
export async function startTestBackend(environment = {}) {
  const providers = await startWeatherProviders(NOW);
  cleanups.push(providers.close);
  const clock = { now: NOW };
  const logLines = [];
  const logger = pino({ base: null, timestamp: false }, { write: line => logLines.push(line) });
  const config = parseConfig({ ...providers.environment, ...environment });
  const sendGet = await serveApp(createApp(createLiveServices(config, logger, () => clock.now)));
  return { sendGet, providers, clock, logLines };
}
