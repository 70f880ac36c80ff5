import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { DEV_SERVER_PATH } from '@/scripts/toolchain';

import { type ApiClient, createApiClient } from './apiClient';

const LISTENING_PREFIX = 'Dev server listening on ';

export interface DevServer extends ApiClient {
  url: string;
  runJobs(): Promise<void>;
  stop(): Promise<void>;
}

function readServerUrl(output: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on('line', (line) => line.startsWith(LISTENING_PREFIX) && resolve(line.slice(LISTENING_PREFIX.length)))
      .on('close', () => reject(new Error('The dev server exited before it printed its address')));
  });
}

/** Starts a dev server on a free port, with a database of its own that `stop` drops. */
export async function startDevServer(hasDemoData: boolean): Promise<DevServer> {
  const child = spawn(DEV_SERVER_PATH, ['-temporary-database', `-seed=${hasDemoData}`], {
    env: { ...process.env, HTTP_ADDR: '127.0.0.1:0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await readServerUrl(child.stdout);
  const client = createApiClient(url);

  return {
    ...client,
    url,
    runJobs: () => client.post('/dev/jobs/run'),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
