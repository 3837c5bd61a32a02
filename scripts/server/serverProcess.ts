import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FakeWeatherProviders } from '~/dev/server/fakeProviders/weatherProviders';
import packageJson from '~/package.json';

export interface ServerProcess {
  origin: string;
  port: number;
  child: ChildProcess;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Resolves to the exit code, or `null` if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilAnswering(origin: string, child: ChildProcess): Promise<boolean> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (child.exitCode === null && !signal.aborted) {
    const response = await fetch(`${origin}/health`, { method: 'HEAD', signal }).catch(() => null);
    if (response) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

/** The process inherits only PATH, so no setting in the caller's shell can reach it. */
export async function startServerProcess(
  [command, ...args]: [string, ...string[]],
  port: number,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const env = { PATH: process.env.PATH, NODE_ENV: 'production' as const, PORT: String(port) };
  const child = spawn(command, args, { env: { ...env, ...environment } });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  const closed = once(child, 'close').finally(() => process.off('exit', killChild));
  const chunks: Buffer[] = [];
  child.stdout.on('data', (chunk: Buffer) => chunks.push(chunk));
  child.stderr.on('data', (chunk: Buffer) => chunks.push(chunk));
  const getOutput = () => Buffer.concat(chunks).toString();

  const origin = `http://127.0.0.1:${port}`;
  if (!(await waitUntilAnswering(origin, child))) {
    throw new Error(`${child.spawnargs.join(' ')} did not start:\n${getOutput()}`);
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    if (!child.killed) child.kill(signal);
    await closed;
    return child.exitCode;
  }

  return { origin, port, child, getOutput, stop };
}

/** Runs the command of `npm run server`, with a rate limit that no load test reaches. */
export async function startBackend(
  providers: FakeWeatherProviders,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  // Not through npm, whose own process would receive the signals and have its memory measured.
  return startServerProcess(['sh', '-c', packageJson.scripts.server], await findFreePort(), {
    RATE_LIMIT_PER_MINUTE: '100000000',
    ...providers.environment,
    ...environment,
  });
}
