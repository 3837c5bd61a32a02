import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const SERVER_BUNDLE_PATH = `${PROJECT_ROOT}dist-server/main.mjs`;

export async function buildServer(): Promise<void> {
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['server/main.ts'],
    outfile: SERVER_BUNDLE_PATH,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
  });
}
