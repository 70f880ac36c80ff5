import type { BrowserContext, Page } from '@playwright/test';

import { DEVICE_SETTINGS_KEY, type DeviceSettings } from '@/dev/preview/device/deviceSettings';

import type { Session } from './accounts';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 16 };
const MIN_NOTCHED_PHONE_HEIGHT = 800;

export interface PhoneOptions {
  /** Starts the app signed in. */
  session?: Session;
  /** The path and query of the preview's URL, such as "/?billing=failure". */
  path?: string;
  device?: Partial<DeviceSettings>;
  /** Runs before the app loads, for example to intercept its first requests. */
  prepare?: (page: Page) => Promise<unknown>;
}

async function setSafeAreaInsets(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= MIN_NOTCHED_PHONE_HEIGHT;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS,
  });
}

/** Fills the storage on the first load only, so that a reload acts as a restart of the app. */
async function seedStorage(page: Page, { session, device }: PhoneOptions): Promise<void> {
  const settings: Partial<DeviceSettings> = { isPanelVisible: false, movement: 'manual', ...device };
  await page.addInitScript(
    ({ settingsKey, settingsJson, token }) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem(settingsKey)) return;
      sessionStorage.setItem(settingsKey, settingsJson);
      if (token) sessionStorage.setItem('sessionToken', token);
    },
    { settingsKey: DEVICE_SETTINGS_KEY, settingsJson: JSON.stringify(settings), token: session?.token },
  );
}

export async function launchApp(context: BrowserContext, apiUrl: string, options: PhoneOptions): Promise<Page> {
  const page = await context.newPage();
  await setSafeAreaInsets(page);
  await seedStorage(page, options);
  await options.prepare?.(page);

  const url = new URL(options.path ?? '/', String(process.env.PREVIEW_URL));
  url.searchParams.set('apiUrl', apiUrl);
  await page.goto(url.href);
  return page;
}
