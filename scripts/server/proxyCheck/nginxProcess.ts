import assert from 'node:assert/strict';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort, startServerProcess } from '~/scripts/server/serverProcess';

const CONFIG_URL = new URL('../../../deploy/nginx.conf', import.meta.url);

export interface NginxProcess {
  origin: string;
  /** Resolves to everything that nginx logged. */
  stop(): Promise<string>;
}

/** Runs the shipped configuration with only its ports changed. */
export async function startNginx(firstPort: number, secondPort: number): Promise<NginxProcess> {
  const port = await findFreePort();
  const ports: Record<string, number> = { 8080: port, 8787: firstPort, 8788: secondPort };
  const config = readFileSync(CONFIG_URL, 'utf8').replace(/(?<=127\.0\.0\.1:)\d+/g, shippedPort => {
    assert(shippedPort in ports, `nginx.conf has the unexpected port ${shippedPort}`);
    return String(ports[shippedPort]);
  });

  const prefix = mkdtempSync(path.join(tmpdir(), 'youngflood-nginx-'));
  process.once('exit', () => rmSync(prefix, { recursive: true, force: true }));
  // When root starts nginx, its workers run as another user.
  chmodSync(prefix, 0o755);
  const configPath = path.join(prefix, 'nginx.conf');
  writeFileSync(configPath, config);

  const nginx = await startServerProcess(
    ['nginx', '-p', prefix, '-c', configPath, '-e', 'stderr', '-g', 'daemon off;'],
    port,
    // Debian installs nginx outside an ordinary user's PATH.
    { PATH: `${process.env.PATH}:/usr/sbin` },
  );

  return {
    origin: nginx.origin,
    async stop() {
      await nginx.stop();
      return nginx.getOutput() + readFileSync(path.join(prefix, 'access.log'), 'utf8');
    },
  };
}
