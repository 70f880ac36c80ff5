import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { buildDevServer, PROJECT_ROOT, runExpo } from '@/scripts/toolchain';

const PREVIEW_EXPORT_DIRECTORY = path.join(PROJECT_ROOT, 'output', 'preview');

/** Builds the dev server, and exports and serves the preview unless PREVIEW_URL names a running one. */
export default async function setUpSuite(): Promise<(() => void) | undefined> {
  buildDevServer();
  if (process.env.PREVIEW_URL) return undefined;

  runExpo(['export', '--platform=web', '--no-minify', `--output-dir=${PREVIEW_EXPORT_DIRECTORY}`, 'dev/preview']);
  const previewServer = createServer(sirv(PREVIEW_EXPORT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  return () => previewServer.close().closeAllConnections();
}
