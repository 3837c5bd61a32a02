import { spawn, type ChildProcess } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({
  options: {
    live: { type: 'boolean', default: false },
    lan: { type: 'boolean', default: false },
  },
});

const appPort = process.env.APP_PORT ?? '8081';
const backendPort = process.env.PORT ?? '8787';

function spawnNode(nodeArguments: string[], variables: Record<string, string>): ChildProcess {
  return spawn(process.execPath, nodeArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...variables },
  });
}

const backend = spawnNode(
  ['--import', 'tsx', options.live ? 'server/main.ts' : 'dev/server/main.ts'],
  {
    HOST: options.lan ? '0.0.0.0' : '127.0.0.1',
    PORT: backendPort,
  },
);

const bundler = spawnNode(
  [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--go',
    '--port',
    appPort,
    options.lan ? '--lan' : '--localhost',
  ],
  {
    APP_VARIANT: 'development',
    BACKEND_URL: `http://localhost:${backendPort}`,
    // One bundle starts sooner than the chain of them that the entry's `import()` calls would load.
    EXPO_NO_METRO_LAZY: '1',
    // These three keep Expo's tools from calling anything outside this machine.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
);

function stopChildren(): void {
  backend.kill();
  bundler.kill();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

for (const child of [backend, bundler]) {
  child.on('exit', exitCode => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
