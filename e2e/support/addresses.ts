/** Not the ports of `npm run dev`, so that it can keep running during the tests. */
export const APP_PORT = process.env.APP_PORT ?? '8181';
export const BACKEND_PORT = process.env.PORT ?? '8887';

export const APP_URL = `http://localhost:${APP_PORT}`;
export const BACKEND_URL = `http://127.0.0.1:${BACKEND_PORT}`;

/** With E2E_REUSE_SERVERS=1, nothing is built or started: the two ports are already being served. */
export const REUSES_SERVERS = process.env.E2E_REUSE_SERVERS === '1';
