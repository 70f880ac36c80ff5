import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import type { i18n as I18n } from 'i18next';

import { createI18n, selectLanguage } from '@/locales/i18n';
import type { Language } from '@/types/api.gen';

import { type Accounts, createAccounts } from './accounts';
import { createSharedClock, getTimestamp, type SharedClock } from './clock';
import { type DevServer, startDevServer } from './devServer';
import { launchApp, type PhoneOptions } from './phone';

export interface Fixtures {
  /** Starts the server with the demo company and its simulator, on the real clock. */
  hasDemoData: boolean;
  language: Language;
  /** Returns the app's text for a key, for selectors that must work in both languages. */
  t: I18n['t'];
  server: DevServer;
  clock: SharedClock;
  accounts: Accounts;
  /** Opens the app in a browser context of its own. An uncaught error or a logged warning fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

/** Collects uncaught errors and console.warn or console.error calls. The browser's own messages have no arguments. */
function collectPageErrors(context: BrowserContext, pageErrors: string[]): void {
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    const isWarning = ['warning', 'error'].includes(message.type()) && message.args().length > 0;
    if (isWarning && !LIBRARY_WARNINGS.test(message.text())) pageErrors.push(message.text());
  });
}

/** What react-native-web logs about libraries that are written for phones. */
const LIBRARY_WARNINGS =
  /`useNativeDriver` is not supported|props\.pointerEvents is deprecated|style props are deprecated/;

export const test = base.extend<Fixtures>({
  hasDemoData: [false, { option: true }],
  language: ({ locale }, provide) => provide(selectLanguage([new Intl.Locale(locale ?? 'en').language])),
  t: ({ language }, provide) => provide(createI18n(language).t),

  async server({ hasDemoData }, provide) {
    const server = await startDevServer(hasDemoData);
    await provide(server);
    await server.stop();
  },

  clock: [
    async ({ server, hasDemoData }, provide) => {
      await provide(await createSharedClock(server, hasDemoData ? new Date() : new Date(getTimestamp('09:00'))));
    },
    { auto: true },
  ],

  accounts: ({ server, language }, provide) => provide(createAccounts(server, language)),

  async openPhone({ browser, server, clock }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      await clock.addPhone(context);
      return launchApp(context, server.url, options);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors and logged warnings').toEqual([]);
  },
});
