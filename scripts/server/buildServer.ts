import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build:server']);
}
