/** Bundles the backend into dist-server/main.mjs. */
import { buildServer } from './buildServer';

await buildServer();
