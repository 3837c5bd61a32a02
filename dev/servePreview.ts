import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** These files have a hash in their names. Chromium keeps compiled code only for cached files. */
const IMMUTABLE_PATHS = ['/_expo/*', '/assets/*'];

// Serves the optimised browser build that `npm run build:preview` makes.
const app = new Hono()
  .on('GET', IMMUTABLE_PATHS, (context, next) => {
    context.header('Cache-Control', 'max-age=31536000, immutable');
    return next();
  })
  .use(serveStatic({ root: 'dev/dist-web' }));

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.env.APP_PORT) });
