import { defineConfig, type Project } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/toolchain';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

function createCaptureProject(variant: string, use: Project['use']): Project {
  return { name: `capture-${variant}`, testMatch: '**/*.capture.ts', timeout: 240_000, use };
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test runs a dev server and up to three phones, so more workers only add contention.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Montevideo',
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    createCaptureProject('dark', { colorScheme: 'dark' }),
    createCaptureProject('light', { colorScheme: 'light' }),
    createCaptureProject('spanish', { colorScheme: 'dark', locale: 'es-UY', viewport: SMALL_PHONE_VIEWPORT }),
  ],
});
