import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export function resolvePackagePath(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}

/** Unlike an import, this leaves the parsed file free to be garbage collected. */
export function readPackageJson(specifier: string): unknown {
  return JSON.parse(readFileSync(resolvePackagePath(specifier), 'utf8'));
}
