/** Finds and runs Go, the Expo CLI and Chromium for the scripts and the end-to-end tests. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

export const PROJECT_ROOT = path.join(__dirname, '..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const DEV_SERVER_PATH = path.join(PROJECT_ROOT, 'backend', 'bin', 'devserver');

/** Keeps the Expo CLI from contacting Expo's services and from downloading React Native DevTools. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs `go` in backend/ and returns its standard output. */
export function runGo(goArguments: string[]): string {
  return execFileSync('go', goArguments, {
    cwd: path.join(PROJECT_ROOT, 'backend'),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function runExpo(expoArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
}

export function buildDevServer(): void {
  runGo(['build', '-o', 'bin/', './dev/devserver']);
}

export function getChromiumLaunchOptions(): LaunchOptions {
  const command = String(process.env.CHROMIUM_PATH ?? 'chromium');
  const executablePath = findExecutable(command, { nothrow: true });
  if (!executablePath) throw new Error(`${command} was not found: set CHROMIUM_PATH to a Chromium or Chrome binary`);
  return { executablePath, args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'] };
}
