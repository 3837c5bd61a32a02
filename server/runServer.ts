import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { pino, type Logger } from 'pino';
import { parseConfig, type Config } from './config';
import { loadPlaceIndex } from './geocode/placeIndex';

/** Longer than nginx's 60 s, so that the proxy is always the side that closes an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Longer than the 8 s within which every request is answered. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

const IDLE_SWEEP_INTERVAL_MS = 50;

/** Stops accepting connections, lets requests in flight finish, then exits. */
function shutDown(server: Server, logger: Logger): void {
  if (!server.listening) return;
  logger.info('stopping');
  server.close(() => process.exit(0));
  // `close` ends only the connections that are idle now, not those that become idle later.
  setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
}

/** Runs the process: reads the settings, serves the app and stops on SIGINT or SIGTERM. */
export function runServer(buildApp: (config: Config, logger: Logger) => Hono): void {
  const logger = pino();
  process.on('uncaughtException', error => {
    logger.fatal({ stack: error.stack }, error.message);
    process.exit(1);
  });

  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;

  const handleRequest = getRequestListener(buildApp(config, logger).fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  server.listen(config.PORT, config.HOST, () => {
    process.on('SIGINT', () => shutDown(server, logger));
    process.on('SIGTERM', () => shutDown(server, logger));
    logger.info({ address: server.address() }, 'listening');
    void loadPlaceIndex();
  });
}
