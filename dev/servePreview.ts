import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

// Serves the optimised browser build that `npm run build:preview` makes.
serve({
  fetch: new Hono().use(serveStatic({ root: 'dev/dist-web' })).fetch,
  hostname: '127.0.0.1',
  port: Number(process.env.APP_PORT),
});
