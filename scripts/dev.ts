/** Starts the dev server, the phone bundler and the browser preview. With `--lan`, a phone can reach them. */
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { lanNetworkSync } from 'lan-network';

import { buildDevServer, DEV_SERVER_PATH, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './toolchain';

const SERVER_PORT = 8080;
const BUNDLER_PORT = 8081;
const PREVIEW_PORT = 8082;
const READINESS_POLL_INTERVAL_MS = 300;

const shutdown = new AbortController();

/** Starts a child process. When any child exits, the others are terminated. */
function startProcess(command: string, commandArguments: string[], environment: Record<string, string>): void {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  shutdown.signal.addEventListener('abort', () => child.kill());
  child.on('exit', (exitCode) => {
    if (!shutdown.signal.aborted) process.exitCode = exitCode ?? 1;
    shutdown.abort();
  });
}

function startBundler(expoArguments: string[]): void {
  startProcess(process.execPath, [EXPO_CLI_PATH, 'start', ...expoArguments], { ...EXPO_ENVIRONMENT, BROWSER: 'none' });
}

/** Resolves to true once `url` responds with 2xx, or to false if a child process exits first. */
async function waitUntilReady(url: string): Promise<boolean> {
  for (;;) {
    await sleep(READINESS_POLL_INTERVAL_MS);
    const response = await fetch(url).catch(() => undefined);
    if (shutdown.signal.aborted) return false;
    if (response?.ok) return true;
  }
}

async function main(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
  const host = isLan ? lanNetworkSync().address : 'localhost';
  const hostOption = isLan ? '--lan' : '--localhost';
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutdown.abort());

  console.log('Building the dev server...');
  buildDevServer();
  startProcess(DEV_SERVER_PATH, [], {
    HTTP_ADDR: `${isLan ? '0.0.0.0' : '127.0.0.1'}:${SERVER_PORT}`,
    PUBLIC_HOST: host,
  });
  if (!(await waitUntilReady(`http://127.0.0.1:${SERVER_PORT}/readyz`))) return;

  startBundler(['dev', '--dev-client', '--scheme=jornada', hostOption, `--port=${BUNDLER_PORT}`]);
  startBundler(['dev/preview', '--web', hostOption, `--port=${PREVIEW_PORT}`]);
  if (!(await waitUntilReady(`http://127.0.0.1:${PREVIEW_PORT}/status`))) return;

  console.log(`
Jornada is running. Ctrl-C stops it.
  Browser preview  http://${host}:${PREVIEW_PORT}
  Phone bundler    http://${host}:${BUNDLER_PORT}
  API              http://${host}:${SERVER_PORT}
`);
}

void main();
