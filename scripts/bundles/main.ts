import { transformSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { z } from 'zod';
import { findUnshippableSources } from './findUnshippableSources';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'dist-native';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const exportArguments = [
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY],
    '--source-maps',
    // Hermes's compiler has no build for Linux on Arm.
    '--no-bytecode',
    // Metro's minifier takes nearly as long as Babel, so esbuild measures the minified size.
    '--no-minify',
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      APP_VARIANT: 'production',
      BACKEND_URL: 'https://backend.invalid',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}

function readOutput(fileName: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileName));
}

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

exportBundles();

const { fileMetadata } = metadataSchema.parse(JSON.parse(readOutput('metadata.json').toString()));

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const code = Buffer.from(transformSync(readOutput(bundle), { minify: true }).code);
  const { sources } = sourceMapSchema.parse(JSON.parse(readOutput(`${bundle}.map`).toString()));
  const assetBytes = assets.reduce((sum, asset) => sum + readOutput(asset.path).length, 0);
  console.log(
    `${platform}: ${formatSize(code.length)} of minified JavaScript (${formatSize(gzipSync(code).length)} gzipped) ` +
      `from ${sources.length} modules, and ${formatSize(assetBytes)} of assets`,
  );
  for (const source of findUnshippableSources(sources)) {
    console.error(`The ${platform} bundle must not contain ${source}`);
    process.exitCode = 1;
  }
}
