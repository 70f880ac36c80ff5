import { registerRootComponent } from 'expo';
import { type ComponentType, lazy } from 'react';

import type { Services } from '@/services/services';

import type * as appModule from './createApp';

/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module at its first require call. */
function loadApp(services: Services): ComponentType {
  require('@/services/native/intlPolyfills');
  const { createApp } = require('./createApp') as typeof appModule;
  return createApp(services);
}
/* eslint-enable @typescript-eslint/no-require-imports */

/** The location task shows notifications without the store, which otherwise sets the language. */
async function restoreLanguage({ i18n, offlineCache }: Services): Promise<void> {
  const account = await offlineCache.loadAccount();
  if (account) await i18n.changeLanguage(account.user.language);
}

/**
 * Registers a root component that loads the store, the screens and the polyfills on its first render. While the app is
 * closed, Android can evaluate the bundle again for each location fix, and the location task needs only `services`.
 */
export function registerPhoneApp(services: Services): void {
  void restoreLanguage(services);
  registerRootComponent(lazy(async () => ({ default: loadApp(services) })));
}
